{% extends "console/public/base.html" %}

{% block body %}
  <p>If that address has a Waybell account, a link is on its way. Nothing after a few minutes? Look in your spam folder.</p>
  <a class="text-link" href="{% url 'console-password-reset' %}">Try another address</a>
{% endblock %}
