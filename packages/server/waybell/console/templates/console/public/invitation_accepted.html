{% extends "console/public/base.html" %}

{% block heading %}You have joined {{ invitation.organization.name }}{% endblock %}

{% block body %}
  <p>Open the Waybell app on your phone and sign in with <strong>{{ invitation.email }}</strong>.</p>
{% endblock %}
