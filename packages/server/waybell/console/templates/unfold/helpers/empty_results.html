<div class="empty-state">
  <span class="icon-tile is-large material-symbols-outlined" aria-hidden="true">{{ cl.model_admin.icon }}</span>
  {% if cl.query or cl.has_active_filters %}
    <h2>No {{ cl.opts.verbose_name_plural }} match</h2>
    <p>Try another search, or clear the filters.</p>
    <div class="button-row"><a class="console-button" href="?">Show all</a></div>
  {% else %}
    <h2>No {{ cl.opts.verbose_name_plural }} yet</h2>
    <p>{{ cl.model_admin.empty_text }}</p>
    {% include "console/parts/list_actions.html" %}
  {% endif %}
</div>
