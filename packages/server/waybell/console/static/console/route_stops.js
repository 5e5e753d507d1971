// The Move up and Move down buttons of a route's stops. They swap the stops of two rows and leave
// the rows where they are, so Django's numbering of saved and new rows stays valid.

const ROW_SELECTOR = '.form-group:not(.empty-form, :has(.delete:checked))';

function copySelectedOptions(select) {
  return [...select.selectedOptions].map(option => new Option(option.text, option.value, true, true));
}

function replaceOptions(select, options) {
  select.replaceChildren(...options);
  select.dispatchEvent(new Event('change', { bubbles: true }));
}

function moveStop(button) {
  const offset = button.dataset.moveOffset;
  const row = button.closest(ROW_SELECTOR);
  const rows = [...button.closest('table').querySelectorAll(ROW_SELECTOR)];
  const targetRow = row && rows[rows.indexOf(row) + Number(offset)];
  if (!targetRow) {
    return;
  }
  const selects = [row.querySelector('select'), targetRow.querySelector('select')];
  const [rowOptions, targetOptions] = selects.map(copySelectedOptions);
  replaceOptions(selects[0], targetOptions);
  replaceOptions(selects[1], rowOptions);
  targetRow.querySelector(`[data-move-offset="${offset}"]`).focus();
}

document.addEventListener('click', event => {
  const button = event.target.closest('[data-move-offset]');
  if (button) {
    moveStop(button);
  }
});
