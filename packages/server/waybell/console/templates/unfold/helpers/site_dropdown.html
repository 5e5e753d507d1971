{% if site_dropdown %}
  <form class="organization-menu" method="post" action="{% url 'admin:switch_organization' %}" x-cloak x-show="openDropdown" x-on:click.outside="openDropdown = false">
    {% csrf_token %}
    {% for choice in site_dropdown %}
      <button name="organization" value="{{ choice.pk }}" {% if choice == organization %}aria-current="true"{% endif %}>
        <span>{{ choice.name }}</span>
        {% if choice == organization %}<span class="material-symbols-outlined" aria-hidden="true">check</span>{% endif %}
      </button>
    {% endfor %}
  </form>
{% endif %}
