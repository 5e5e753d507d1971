{% extends "console/form_page.html" %}

{% block after_form %}
  {% if assignments %}
    <section class="panel">
      <h2>Covered today</h2>
      <p>To give the runs back, hand over again with the two vehicles swapped. Any runs of the spare's own move too.</p>
      <table class="console-table">
        <thead><tr><th>Run</th><th>Usual vehicle</th><th>Today</th></tr></thead>
        <tbody>
          {% for assignment in assignments %}
            <tr>
              <td>{{ assignment.run.route }}: {{ assignment.run }}</td>
              <td>{{ assignment.run.vehicle|default:"None" }}</td>
              <td><strong>{{ assignment.vehicle }}</strong></td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </section>
  {% endif %}
{% endblock %}
