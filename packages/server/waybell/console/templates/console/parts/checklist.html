<div class="medium-page stack" hx-get="{% url 'admin:setup_status' %}" hx-trigger="every 5s" hx-swap="none">
  <header class="welcome">
    <h2>Get {{ organization.name }} on the map</h2>
    <p>It takes about 15 minutes. {{ done_count }} of {{ steps|length }} steps done.</p>
    <progress value="{{ done_count }}" max="{{ steps|length }}" aria-label="Steps done"></progress>
  </header>
  {% if unknown_device_count %}
    <p class="notice is-caution">
      A tracker is reporting, but no vehicle has its device ID.
      <a class="text-link" href="{% url 'admin:console_tracker_changelist' %}">See which</a>
    </p>
  {% endif %}
  <ol class="panel item-list checklist">
    {% for step in steps %}
      <li>
        {% if step.is_done %}
          <span class="step-marker is-done material-symbols-outlined" role="img" aria-label="Done">check</span>
        {% else %}
          <span class="step-marker{% if step == next_step %} is-next{% endif %}">{{ forloop.counter }}</span>
        {% endif %}
        <div class="item-text"><h3>{{ step.title }}</h3><p>{{ step.description }}</p></div>
        <a class="console-button{% if step == next_step %} is-primary{% endif %}" href="{{ step.url }}">{{ step.action_label }}</a>
      </li>
    {% endfor %}
  </ol>
</div>
