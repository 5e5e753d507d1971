{# Only a route's stops have an ordering field. unfold can drag only saved rows, and only with a pointer. #}
{% if inline_admin_formset.opts.ordering_field %}
  <span class="row-order">
    <span class="material-symbols-outlined drag-handle" aria-hidden="true" {% if inline_admin_form.original %}x-sort:handle{% else %}data-is-disabled{% endif %}>drag_indicator</span>
    <button type="button" class="material-symbols-outlined" data-move-offset="-1" aria-label="Move up" title="Move up">arrow_upward</button>
    <button type="button" class="material-symbols-outlined" data-move-offset="1" aria-label="Move down" title="Move down">arrow_downward</button>
  </span>
{% endif %}
