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
    const added = row(list, (await field(list === 'parts' ? 'description' : 'model').count()) + 1);
    await button(`${list}.add`).click();
    await type(fields, added);
    return added;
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

  return {
    button,
    field,
    section,
    row,
    heading,
    addRow,
    choosePhotos,
    enter,
    total: section('times').getByRole('status').first(),
    suggestions: named('group', t('editor.suggestions')).getByRole('button'),

    /** From Home. */
    async startNew() {
      await named('button', t('home.newReport')).click();
      await field('name').waitFor();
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
