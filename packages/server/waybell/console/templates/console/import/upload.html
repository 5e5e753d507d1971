{% extends "admin/base_site.html" %}

{% block content %}
  <div class="medium-page stack">
    {% if report.errors %}
      <section class="panel is-critical" role="alert">
        <h2>{{ report.errors|length|floatformat:"g" }} problem{{ report.errors|pluralize }} in {{ upload.file_name }}</h2>
        <p>Nothing was imported. Correct the file and upload it again.</p>
        {% include "console/import/problems.html" with problems=report.errors %}
      </section>
    {% endif %}

    <form class="panel" method="post" action="{% url 'admin:import' kind %}" enctype="multipart/form-data" novalidate>
      <p class="introduction">{{ importer.introduction }}</p>
      {% include "console/parts/organization_field.html" %}
      {% include "console/parts/fields.html" %}
      <div class="button-row">
        <button class="console-button is-primary">Preview</button>
        <span>Nothing changes until you confirm.</span>
      </div>
    </form>

    <section class="panel">
      <div class="panel-heading">
        <h2>Columns</h2>
        <div class="button-row">
          <a class="console-button" href="{% url 'admin:import_template' kind 'xlsx' %}"><span class="material-symbols-outlined" aria-hidden="true">download</span> Excel template</a>
          <a class="console-button" href="{% url 'admin:import_template' kind 'csv' %}"><span class="material-symbols-outlined" aria-hidden="true">download</span> CSV template</a>
        </div>
      </div>
      <table class="console-table">
        <tbody>
          {% for column in importer.columns %}
            <tr>
              <td class="no-wrap"><strong>{{ column.name }}</strong></td>
              <td>{% if column.is_required %}<span class="badge is-accent">Required</span>{% else %}<span class="badge">Optional</span>{% endif %}</td>
              <td>{{ column.description }}</td>
            </tr>
          {% endfor %}
        </tbody>
      </table>
    </section>
  </div>
{% endblock %}
