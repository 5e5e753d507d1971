{% extends "admin/change_list.html" %}

{% block nav-global-side %}{% include "console/parts/list_actions.html" %}{% endblock %}

{% block content %}
  {% if page_admin.introduction %}<p class="introduction">{{ page_admin.introduction }}</p>{% endif %}
  {{ block.super }}
{% endblock %}
