{% if unknown_devices %}
  <section class="panel is-caution unknown-devices">
    <h2>{{ unknown_devices|length }} unknown device{{ unknown_devices|pluralize }}</h2>
    <p>These trackers have a valid key, but no vehicle has their device ID. Add a vehicle, or correct the device ID on a vehicle's page.</p>
    <ul class="item-list">
      {% for device_id, last_seen in unknown_devices %}
        <li>
          <code>{{ device_id }}</code>
          <span class="item-text">Last seen {{ last_seen|lower }}</span>
          <a class="console-button" href="{% url 'admin:fleet_vehicle_add' %}?device_id={{ device_id|urlencode:'' }}">Add as a vehicle</a>
        </li>
      {% endfor %}
    </ul>
  </section>
{% endif %}
