{% load admin_urls %}
{% if cl %}
  <a class="console-button is-primary" href="{% url cl.opts|admin_urlname:'add' %}">
    <span class="material-symbols-outlined" aria-hidden="true">add</span>
    {% if cl.model_admin.add_label %}{{ cl.model_admin.add_label }}{% else %}Add {{ cl.opts.verbose_name }}{% endif %}
  </a>
{% endif %}
