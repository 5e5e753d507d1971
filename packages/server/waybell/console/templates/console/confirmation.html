{% extends "admin/base_site.html" %}
{% load admin_urls %}

{% block content %}
  <form class="narrow-page panel stack" method="post">
    {% csrf_token %}
    {% include "console/parts/organization_field.html" %}
    <input type="hidden" name="post" value="yes">
    {% if queryset %}<input type="hidden" name="action" value="{{ request.POST.action }}">{% endif %}
    {% for record in queryset %}<input type="hidden" name="_selected_action" value="{{ record.pk }}">{% endfor %}

    {% firstof action_label page_admin.delete_label as verb %}
    {% if protected %}
      <h2>{{ object }} has to stay</h2>
      <p>{{ protected|join:" " }}</p>
    {% else %}
      <h2>{{ verb }} {% if queryset|length > 1 %}{{ queryset|length }} {{ opts.verbose_name_plural }}{% else %}{% firstof object queryset.0 %}{% endif %}?</h2>
      {% if queryset|length > 1 %}<p><strong>{{ queryset|join:", " }}</strong></p>{% endif %}
      <p>{% firstof action_note page_admin.deletion_note "This cannot be undone." %}</p>
    {% endif %}
    <div class="button-row">
      {% if not protected %}<button class="console-button is-danger">{{ verb }}</button>{% endif %}
      <a class="console-button" href="{% url opts|admin_urlname:'changelist' %}">{{ protected|yesno:"Back,Cancel" }}</a>
    </div>
  </form>
{% endblock %}
