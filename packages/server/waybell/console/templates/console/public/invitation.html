{% extends "console/public/base.html" %}

{% block heading %}Join {{ invitation.organization.name }}{% endblock %}

{% block body %}
  <p>
    You are invited as {% if invitation.role == "admin" %}an admin{% else %}a member{% endif %}.
    You sign in with <strong>{{ invitation.email }}</strong>{% if not form %} and the password that you already have{% endif %}.
  </p>
  <form method="post" novalidate>
    {% include "console/parts/fields.html" %}
    <button class="console-button is-primary">Accept invitation</button>
  </form>
{% endblock %}
