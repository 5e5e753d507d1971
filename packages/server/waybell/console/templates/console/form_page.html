{% extends "admin/base_site.html" %}

{% block extrahead %}{{ block.super }}{{ form.media }}{% endblock %}

{% block content %}
  <div class="narrow-page stack">
    <form class="panel" method="post" novalidate>
      <p class="introduction">{{ view.introduction }}</p>
      {% include "console/parts/organization_field.html" %}
      {% include "console/parts/fields.html" %}
      <button class="console-button is-primary">{{ view.submit_label }}</button>
    </form>
    {% block after_form %}{% endblock %}
  </div>
{% endblock %}
