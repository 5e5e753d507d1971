{% extends "console/public/base.html" %}

{% block body %}
  <p>{{ explanation }}</p>
  <a class="text-link" href="{% url 'admin:index' %}">Go to the console</a>
{% endblock %}
