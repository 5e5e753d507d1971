{% extends "admin/base_site.html" %}

{% block content %}
  <section class="medium-page panel">
    <h2>History</h2>
    <p>{{ action_list|yesno:"Edits made on this record's page.,Nobody has edited this record on its page." }} Imports are not listed.</p>
    {% if action_list %}
      <table class="console-table">
        <thead><tr><th>When</th><th>Who</th><th>What</th></tr></thead>
        <tbody>
          {% for action in action_list %}
            <tr><td class="no-wrap">{{ action.action_time }}</td><td>{{ action.user.name }}</td><td>{{ action.get_change_message }}</td></tr>
          {% endfor %}
        </tbody>
      </table>
      {% if action_list.has_next %}<a class="text-link" href="?{{ page_var }}={{ action_list.next_page_number }}">Later edits</a>{% endif %}
    {% endif %}
  </section>
{% endblock %}
