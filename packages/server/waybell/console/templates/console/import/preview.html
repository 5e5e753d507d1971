{% extends "admin/base_site.html" %}

{% block content %}
  <div class="medium-page stack">
    <form class="welcome panel-heading" method="post" action="{% url 'admin:confirm_import' kind %}" x-data="{ isSubmitted: false }" x-on:submit="isSubmitted = true">
      {% csrf_token %}
      {% include "console/parts/organization_field.html" %}
      <input type="hidden" name="upload" value="{{ upload.pk }}">
      <div><h2>Preview of {{ upload.file_name }}</h2><p>Nothing has changed yet.</p></div>
      <div class="button-row">
        <a class="console-button" href="{% url 'admin:import' kind %}">Choose another file</a>
        <button class="console-button is-primary" x-bind:disabled="isSubmitted">Import {{ changes|length|floatformat:"g" }} {{ importer.record_name }}{{ changes|pluralize }}</button>
      </div>
    </form>

    <dl class="statistics">
      {% for action, count in report.count_actions.items %}<div><dt>{{ action }}</dt><dd>{{ count|floatformat:"g" }}</dd></div>{% endfor %}
    </dl>

    {% if report.warnings %}
      <section class="panel is-caution">
        <h2>{{ report.warnings|length|floatformat:"g" }} thing{{ report.warnings|pluralize }} to check before you import</h2>
        {% include "console/import/problems.html" with problems=report.warnings %}
      </section>
    {% endif %}
    {% if report.ignored_headers %}
      <p class="notice">These columns are not imported: {{ report.ignored_headers|join:", " }}.</p>
    {% endif %}
    {% if drawing.markers|length > 1 %}
      <figure class="panel is-flush">
        {% include "console/parts/drawing.html" with label="The locations in this file" %}
        <figcaption>New and updated locations. One that is far from the rest usually has a typing mistake.</figcaption>
      </figure>
    {% endif %}

    <section class="panel">
      <table class="console-table">
        <thead><tr><th class="row-number">Row</th><th>Result</th><th>{{ importer.record_name|capfirst }}</th><th>Details</th></tr></thead>
        <tbody>
          {% for change in changes|slice:row_limit %}
            <tr>
              <td class="number">{{ change.row_number }}</td>
              <td><span class="badge is-{{ change.action|lower }}">{{ change.action }}</span></td>
              <td class="record-name"><strong>{{ change.name }}</strong></td>
              <td>{{ change.details }}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
      {% if changes|length > row_limit %}<p>Showing the first {{ row_limit }}. All of them are imported.</p>{% endif %}
    </section>
  </div>
{% endblock %}
