{% extends "admin/base_site.html" %}
{% load admin_urls %}

{% block content %}
  <form class="narrow-page panel stack" method="post">
    {% csrf_token %}
    {% include "console/parts/organization_field.html" %}
    <input type="hidden" name="post" value="yes">
    {% if queryset %}<input type="hidden" name="action" value="delete_selected">{% endif %}
    {% for record in queryset %}<input type="hidden" name="_selected_action" value="{{ record.pk }}">{% endfor %}

    {% if protected %}
      <h2>{{ object }} has to stay</h2>
      <p>{{ protected|join:" " }}</p>
    {% else %}
      <h2>{{ page_admin.delete_label }} {% if queryset|length > 1 %}{{ queryset|length }} {{ opts.verbose_name_plural }}{% else %}{% firstof object queryset.0 %}{% endif %}?</h2>
      {% if queryset|length > 1 %}<p><strong>{{ queryset|join:", " }}</strong></p>{% endif %}
      <p>{% firstof page_admin.deletion_note "This cannot be undone." %}</p>
    {% endif %}
    <div class="button-row">
      {% if not protected %}<button class="console-button is-danger">{{ page_admin.delete_label }}</button>{% endif %}
      <a class="console-button" href="{% url opts|admin_urlname:'changelist' %}">{{ protected|yesno:"Back,Cancel" }}</a>
    </div>
  </form>
{% endblock %}
