{% extends "admin/base_site.html" %}

{% block content %}
  <div class="medium-page stack">
    <p class="notice is-caution"><strong>Copy this now.</strong> The key is shown only once. If you lose it, revoke it and create another.</p>
    <section class="panel">
      <h2>Track with a phone</h2>
      <div class="key-guide">
        <ol class="numbered-list">
          <li>Install <strong>Traccar Client</strong> on the phone that rides in the vehicle.</li>
          <li>
            In its settings, paste this as the <strong>Server URL</strong>:
            {% include "console/parts/copy_field.html" with value=tracker_url label="Server URL" %}
          </li>
          <li>
            Set <strong>Device identifier</strong> to
            {% if key.vehicle.device_id %}<code>{{ key.vehicle.device_id }}</code>{% else %}the vehicle's device ID in Waybell{% endif %}.
          </li>
          <li>Choose the highest accuracy, and turn on the heartbeat so that a parked vehicle does not show as offline.</li>
          <li>Turn tracking on.</li>
        </ol>
        <figure>
          <img src="{{ qr_code_uri }}" alt="The server URL as a QR code">
          <figcaption>Scan to get the URL onto the phone</figcaption>
        </figure>
      </div>
    </section>
    <section class="panel stack">
      <h2>Hardware trackers and card readers</h2>
      <p>Give your supplier this key. They send it as a bearer token to <code>{{ public_url }}/ingest/traccar</code>, <code>/ingest/positions</code> or <code>/ingest/attendance</code>.</p>
      {% include "console/parts/copy_field.html" with value=secret label="Key" %}
    </section>
    <div class="button-row"><a class="console-button is-primary" href="{% url 'admin:console_tracker_changelist' %}">Check trackers</a></div>
  </div>
{% endblock %}
