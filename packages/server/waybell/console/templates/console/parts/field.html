<div class="form-field group{% if field.errors %} errors{% endif %}">
  <label for="{{ field.id_for_label }}">{{ field.label }}</label>
  {{ field }}
  {% if field.errors %}<p class="field-error" id="{{ field.auto_id }}_error" role="alert">{{ field.errors|join:" " }}</p>{% endif %}
  {% if field.help_text %}<p class="field-help" id="{{ field.auto_id }}_helptext">{{ field.help_text }}</p>{% endif %}
</div>
