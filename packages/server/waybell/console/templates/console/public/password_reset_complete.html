{% extends "console/public/base.html" %}

{% block body %}
  <p>You are signed out everywhere. Go back to the Waybell app and sign in with your new password.</p>
  <a class="text-link" href="{% url 'admin:index' %}">Admins: sign in to the console</a>
{% endblock %}
