// Progressive enhancement: every page works without this script.

const RESUBMIT_DELAY_MS = 5000;

function enablePrintButton(button) {
  button.hidden = false;
  button.addEventListener('click', () => window.print());
}

function enableCopyButton(button) {
  button.hidden = !navigator.clipboard;
  button.addEventListener('click', async () => {
    await navigator.clipboard.writeText(document.getElementById(button.dataset.copy).textContent);
    button.querySelector('span').textContent = button.dataset.copiedLabel;
  });
}

function collapseOnMobile(details) {
  details.open = window.matchMedia('(width >= 48rem)').matches;
}

function enableRowSelection(form) {
  const selectAll = form.querySelector('[data-select-all]');
  const counter = form.querySelector('[data-count-label]');
  const checkboxes = [...form.querySelectorAll('[name=ids]')];
  selectAll.hidden = false;
  form.addEventListener('change', ({ target }) => {
    if (target === selectAll) {
      for (const checkbox of checkboxes) checkbox.checked = selectAll.checked;
    }
    const selectedCount = checkboxes.filter((checkbox) => checkbox.checked).length;
    selectAll.checked = selectedCount > 0 && selectedCount === checkboxes.length;
    selectAll.indeterminate = selectedCount > 0 && !selectAll.checked;
    counter.textContent = `${counter.dataset.countLabel} ${selectedCount}`;
  });
}

/** A date input uses the browser's field order, which may be month first, so its description spells the date out. */
function showFullDate(input) {
  const description = document.getElementById(input.getAttribute('aria-describedby'));
  const dateFormat = new Intl.DateTimeFormat(document.documentElement.lang, { dateStyle: 'full', timeZone: 'UTC' });
  const updateDescription = () => {
    description.textContent = input.valueAsDate ? dateFormat.format(input.valueAsDate) : '';
  };
  updateDescription();
  input.addEventListener('input', updateDescription);
}

/** A double click must not create two tasks, or revoke the setup code that the first click issued. */
function preventDoubleSubmit(form) {
  let submittedAt = -Infinity;
  form.addEventListener('submit', (event) => {
    if (event.timeStamp - submittedAt < RESUBMIT_DELAY_MS) event.preventDefault();
    else submittedAt = event.timeStamp;
  });
}

document.querySelectorAll('[data-print]').forEach(enablePrintButton);
document.querySelectorAll('[data-copy]').forEach(enableCopyButton);
document.querySelectorAll('[data-collapse-on-mobile]').forEach(collapseOnMobile);
document.querySelectorAll('[data-selection]').forEach(enableRowSelection);
document.querySelectorAll('[type=date][aria-describedby]:not([aria-invalid])').forEach(showFullDate);
document.querySelectorAll('form[method=post]').forEach(preventDoubleSubmit);
