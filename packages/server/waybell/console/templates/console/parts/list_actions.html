<div class="button-row">
  {% for link in cl.model_admin.list_links %}
    <a class="console-button{% if not has_add_permission %} is-primary{% endif %}" href="{{ link.url }}">
      <span class="material-symbols-outlined" aria-hidden="true">{{ link.icon }}</span> {{ link.title }}
    </a>
  {% endfor %}
  {% if has_add_permission %}{% include "unfold/helpers/add_link.html" %}{% endif %}
</div>
