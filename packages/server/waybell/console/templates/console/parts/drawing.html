<svg class="drawing" viewBox="0 0 {{ drawing.width }} {{ drawing.height }}" role="img" aria-label="{{ label }}" {% if color %}style="--line-color: {{ color }}"{% endif %}>
  <polyline class="drawing-casing" points="{{ drawing.line_points }}"/>
  <polyline class="drawing-line{% if is_dashed %} is-dashed{% endif %}" points="{{ drawing.line_points }}"/>
  {% for marker in drawing.markers reversed %}
    <g transform="translate({{ marker.x }} {{ marker.y }})">
      <title>{{ marker.name }}</title>
      {% if drawing.line_points and drawing.markers|length <= 30 %}
        <circle r="10"/><text class="drawing-number" dy="3.5">{{ forloop.revcounter }}</text>
      {% else %}
        <circle r="4"/>
        {% if drawing.markers|length <= 8 %}<text class="drawing-label" x="10" dy="4">{{ marker.name }}</text>{% endif %}
      {% endif %}
    </g>
  {% endfor %}
  <g class="drawing-scale" transform="translate(16 {{ drawing.height|add:'-14' }})">
    <path d="M0 -5V0H{{ drawing.scale_bar_width }}V-5"/>
    <text x="{{ drawing.scale_bar_width|add:'8' }}">{{ drawing.scale_bar_label }}</text>
  </g>
  <g class="drawing-scale" transform="translate({{ drawing.width|add:'-22' }} 16)">
    <path d="M-5 6L0 0L5 6M0 0V14"/><text y="28" text-anchor="middle">N</text>
  </g>
</svg>
