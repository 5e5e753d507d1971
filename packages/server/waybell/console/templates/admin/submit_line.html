{% load admin_urls %}
<div id="submit-row" class="submit-bar">
  <div class="container button-row">
    {% if show_save %}
      <button class="console-button is-primary" form="{{ opts.model_name }}_form" name="_save">{{ page_admin.save_label }}</button>
    {% endif %}
    {% if show_save_and_add_another and add %}
      <button class="console-button" form="{{ opts.model_name }}_form" name="_addanother">{{ page_admin.save_label }} and add another</button>
    {% endif %}
    {% if not page_admin.is_single_record %}
      {% url opts|admin_urlname:"changelist" as list_url %}
      <a class="console-button" href="{% add_preserved_filters list_url %}">Cancel</a>
    {% endif %}
    {% if show_delete_link and original %}
      <a class="console-button is-destructive" href="{% url opts|admin_urlname:'delete' original.pk|admin_urlquote %}">{{ page_admin.delete_label }} {{ opts.verbose_name }}</a>
    {% endif %}
  </div>
</div>
