<ol class="stop-times">
  {% for stop_name, widget in rows %}
    <li><span>{{ stop_name }}</span>{% include widget.template_name %}</li>
  {% endfor %}
</ol>
