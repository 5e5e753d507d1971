{% extends "console/public/base.html" %}

{% block body %}
  <p>Enter the e-mail that you sign in with. We will send you a link to choose a new password.</p>
  <form method="post" novalidate>
    {% include "console/parts/fields.html" %}
    <button class="console-button is-primary">Send link</button>
  </form>
{% endblock %}
