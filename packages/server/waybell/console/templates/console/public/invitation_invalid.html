{% extends "console/public/base.html" %}

{% block heading %}This invitation no longer works{% endblock %}

{% block body %}
  <p>It has expired, was withdrawn or was already accepted. If you accepted it, just sign in. Otherwise, ask your admin to send it again.</p>
  <a class="text-link" href="{% url 'admin:index' %}">Admins: sign in to the console</a>
{% endblock %}
