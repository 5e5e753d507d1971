{% if drawing %}
  <div class="two-columns route-summary">
    <figure class="panel is-flush">
      {% include "console/parts/drawing.html" with label="The route's line and stops" color=original.color is_dashed=original.has_real_line|yesno:",yes" %}
      <figcaption>{{ drawing.markers|length }} stops · {{ original.has_real_line|yesno:"The line follows the roads,Straight lines between the stops" }}</figcaption>
    </figure>
    <section class="panel">
      <div class="panel-heading">
        <h2>Runs</h2>
        <a class="console-button" href="{% url 'admin:fleet_scheduledrun_add' %}?route={{ original.pk }}">Add run</a>
      </div>
      <ul class="item-list">
        {% for run, departure, days in runs %}
          <li>
            <strong class="number">{{ departure }}</strong>
            <a class="item-text text-link" href="{% url 'admin:fleet_scheduledrun_change' run.pk %}">{{ run.name }}</a>
            <span>{{ days }}{% if days and run.vehicle %} · {% endif %}{{ run.vehicle|default:"" }}</span>
          </li>
        {% empty %}
          <li>No runs yet. A run gives this route a time at each stop.</li>
        {% endfor %}
        {% if original.run_count > runs|length %}
          <li><a class="text-link" href="{% url 'admin:fleet_scheduledrun_changelist' %}?route__id__exact={{ original.pk }}">All {{ original.run_count }} runs</a></li>
        {% endif %}
      </ul>
    </section>
  </div>
{% endif %}
