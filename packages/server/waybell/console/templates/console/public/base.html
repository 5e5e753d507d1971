{% extends "unfold/layouts/unauthenticated.html" %}

{% block content %}
  <main class="public-page">
    <div class="brand"><img src="{{ site_icon }}" alt=""> Waybell</div>
    <h1>{% block heading %}{{ title }}{% endblock %}</h1>
    {% block body %}{% endblock %}
  </main>
{% endblock %}
