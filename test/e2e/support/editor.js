import { expect } from '@playwright/test';
import i18n from '../../../i18n.js';

const FIELD_KEYS = {
  name: 'customer.name',
  vatNumber: 'customer.vatNumber',
  address: 'customer.address',
  phone: 'customer.phone',
  email: 'customer.email',
  siteAddress: 'customer.site',
  arrival: 'times.arrival.time',
  departure: 'times.departure.time',
  diagnosis: 'work.diagnosis',
  tasksDone: 'work.tasksDone',
  model: 'equipment.model',
  serial: 'equipment.serial',
  description: 'parts.description',
  code: 'parts.code',
  quantity: 'parts.quantity',
  technicianName: 'signatures.technicianName',
};

/** The least that the customer can sign. */
const SIGNABLE = {
  name: 'Example Bakery',
  workType: 'breakdown',
  arrival: '10:00',
  departure: '12:30',
  diagnosis: 'The cold room does not cool.',
  technicianName: 'Sample Technician',
};

/** Returns `partCount` valid rows for `reopenWithParts`. */
export const createParts = (partCount) =>
  Array.from({ length: partCount }, (_, index) => ({
    id: `part-${index}`,
    description: `Copper fitting ${index + 1}`,
    code: `CF-${1001 + index}`,
    quantity: '2',
  }));

/** The report editor on a phone: its controls, and the steps that a technician takes in it. */
export function editorOn(phone, language = 'en') {
  const t = i18n.getFixedT(language);
  const named = (role, name, within = phone) => within.getByRole(role, { name, exact: true });

  /** `key` is the button's text, under `editor` in the locales. */
  const button = (key, values) => named('button', t(`editor.${key}`, values));
  const field = (name, within) => named('textbox', t(`editor.${FIELD_KEYS[name]}`), within);
  const section = (name) => named('group', t(`editor.${name}.title`));
  const row = (list, position) => named('group', t(`editor.${list}.row`, { position }));
  const heading = named('heading', t('editor.title'));

  async function type(fields, within) {
    for (const [name, text] of Object.entries(fields)) await field(name, within).fill(text);
  }

  async function addRow(list, fields = {}) {
    await section(list).waitFor();
    const rowCount = await section(list)
      .getByRole('group', { name: t(`editor.${list}.row`, { position: '' }) })
      .count();
    const newRow = row(list, rowCount + 1);
    await button(`${list}.add`).click();
    await type(fields, newRow);
    return newRow;
  }

  async function choosePhotos(files, source = 'gallery') {
    const [chooser] = await Promise.all([phone.waitForEvent('filechooser'), button(`photos.${source}`).click()]);
    await chooser.setFiles(files);
    await expect(button(`photos.${source}`)).not.toHaveAttribute('aria-busy', 'true', { timeout: 120_000 });
  }

  /** Enters what is given, and touches nothing else. `photos` are files for the gallery. */
  async function enter({ workType, needsAnotherVisit, equipment = [], parts = [], photos, colleagues = [], ...texts }) {
    await type(texts);
    if (workType) await named('radio', t(`common.workType.${workType}`)).click();
    if (needsAnotherVisit) await named('switch', t('editor.work.anotherVisit')).check();
    for (const fields of equipment) await addRow('equipment', fields);
    for (const fields of parts) await addRow('parts', fields);
    if (photos) await choosePhotos(photos);
    for (const name of colleagues) await named('checkbox', name).click();
  }

  async function closeDraft() {
    await named('button', t('common.back')).click();
    await expect(heading).toBeHidden();
  }

  /** Opens the first draft that Home lists. */
  async function reopenDraft() {
    await phone
      .getByRole('button', { name: t('common.report.draft') })
      .first()
      .click();
    await section('signatures').waitFor();
  }

  return {
    button,
    field,
    section,
    row,
    heading,
    addRow,
    choosePhotos,
    closeDraft,
    reopenDraft,
    enter,
    undoButton: named('button', t('common.undo')),
    total: section('times').getByRole('status').first(),
    suggestions: named('group', t('editor.suggestions')).getByRole('button'),

    /** From Home. */
    async startNew() {
      await named('button', t('home.newReport')).click();
      await field('name').waitFor();
    },

    /** Closes the draft, replaces its stored `parts` and opens it again, which is faster than typing a long list. */
    async reopenWithParts(parts) {
      // Opening a draft waits for its pending saves, which would otherwise overwrite the UPDATE.
      await closeDraft();
      await reopenDraft();
      await closeDraft();
      await phone.sql(`UPDATE drafts SET form = json_set(form, '$.parts', json(?))`, [JSON.stringify(parts)]);
      await reopenDraft();
    },

    /** Enters all that signing needs, and whatever else is given. */
    fillIn: (fields) => enter({ ...SIGNABLE, ...fields }),

    /** The newest draft's form, as it is on disk. */
    async storedForm() {
      const [draft] = await phone.sql('SELECT form FROM drafts ORDER BY rowid DESC');
      return JSON.parse(draft.form);
    },
  };
}
