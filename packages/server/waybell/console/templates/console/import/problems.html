<table class="console-table">
  <thead><tr><th class="row-number">Row</th><th>Column</th><th>What to check</th></tr></thead>
  <tbody>
    {% for problem in problems|slice:row_limit %}
      <tr><td class="number">{{ problem.row_number }}</td><td class="no-wrap"><strong>{{ problem.column_name }}</strong></td><td>{{ problem.message }}</td></tr>
    {% endfor %}
  </tbody>
</table>
{% if problems|length > row_limit %}<p>Showing the first {{ row_limit }}.</p>{% endif %}
