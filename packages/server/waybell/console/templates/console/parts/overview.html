<div class="stack">
  <header class="welcome panel-heading">
    <div><h2>{{ organization.name }}</h2><p>{{ overview.today|date:"l, F j" }}</p></div>
    <div class="button-row">
      <a class="console-button" href="{% url 'admin:spare_vehicle' %}"><span class="material-symbols-outlined" aria-hidden="true">swap_horiz</span> Send a spare</a>
      <a class="console-button" href="{% url 'admin:fleet_serviceexception_add' %}"><span class="material-symbols-outlined" aria-hidden="true">weather_snowy</span> Delay or cancel runs</a>
    </div>
  </header>

  <dl class="statistics">
    <div><dt>Vehicles reporting</dt><dd>{{ overview.reporting_count|floatformat:"g" }} <small>of {{ overview.vehicle_count|floatformat:"g" }}</small></dd></div>
    <div><dt>Trips under way</dt><dd>{{ overview.active_trip_count|floatformat:"g" }}</dd></div>
    <div><dt>Runs today</dt><dd>{{ overview.run_count|floatformat:"g" }}</dd></div>
    <div><dt>Open alerts</dt><dd>{{ overview.open_alert_count|floatformat:"g" }}</dd></div>
  </dl>

  <div class="two-columns">
    <section class="panel">
      <h2>Needs attention</h2>
      <ul class="item-list">
        {% for item in overview.attention_items %}
          {% include "console/parts/overview_item.html" with tone="is-caution" %}
        {% empty %}
          <li>
            <span class="icon-tile is-positive material-symbols-outlined" aria-hidden="true">check</span>
            Every tracker is set up, and no document is about to expire.
          </li>
        {% endfor %}
      </ul>
    </section>
    <section class="panel">
      <h2>Holidays and service changes</h2>
      <ul class="item-list">
        {% for item in overview.calendar_items %}
          {% include "console/parts/overview_item.html" %}
        {% empty %}
          <li><span class="item-text">Nothing is coming up.</span><a class="console-button" href="{% url 'admin:fleet_holiday_add' %}">Add holiday</a></li>
        {% endfor %}
      </ul>
    </section>
  </div>
</div>
