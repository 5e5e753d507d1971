{% extends "console/public/base.html" %}

{% block heading %}{% if validlink %}{{ title }}{% else %}This link no longer works{% endif %}{% endblock %}

{% block body %}
  {% if validlink %}
    <p>You will be signed out on every phone and browser.</p>
    <form method="post" novalidate>
      {% include "console/parts/fields.html" %}
      <button class="console-button is-primary">Change password</button>
    </form>
  {% else %}
    <p>It has expired, or it was already used.</p>
    <a class="console-button is-primary" href="{% url 'console-password-reset' %}">Get a new link</a>
  {% endif %}
{% endblock %}
