{% csrf_token %}
{% for error in form.non_field_errors %}<p class="notice is-critical" role="alert">{{ error }}</p>{% endfor %}
{% for field in form %}{% include "console/parts/field.html" %}{% endfor %}
