{% extends "console/public/base.html" %}

{% block title %}Sign in | Waybell{% endblock %}
{% block heading %}Sign in to the console{% endblock %}

{% block body %}
  <p>{% if user.is_authenticated %}{{ user.email }} is not an admin. Sign in with an admin's account.{% else %}Use the same e-mail and password as in the app.{% endif %}</p>
  <form method="post" action="{{ app_path }}" novalidate>
    {% include "console/parts/fields.html" %}
    <button class="console-button is-primary">Sign in</button>
  </form>
  <a class="text-link" href="{% url 'console-password-reset' %}">Forgot password?</a>
{% endblock %}
