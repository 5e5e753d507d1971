{% extends "admin/base_site.html" %}

{% block content %}
  {% if overview %}{% include "console/parts/overview.html" %}{% else %}{% include "console/parts/checklist.html" %}{% endif %}
{% endblock %}
