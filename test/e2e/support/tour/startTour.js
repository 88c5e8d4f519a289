import i18n from '../../../../i18n.js';
import { stubBackend } from './backendStub.js';
import { CURRENT_TIME } from './records.js';

const LOCALES = { el: 'el-GR', en: 'en-GB' };

/**
 * Opens a fresh install and returns the context that each tour segment receives. A segment calls
 * `checkpoint(name, locator)` on every screen; once `locator` is visible, `onCheckpoint(name, phone)` runs.
 */
export async function startTour({ openPhone, previewUrl, language = 'el', onCheckpoint, ...contextOptions }) {
  let backend;
  const phone = await openPhone({
    ...contextOptions,
    locale: LOCALES[language],
    apiUrl: previewUrl,
    async before(page) {
      await page.clock.setSystemTime(CURRENT_TIME);
      backend = await stubBackend(page);
    },
  });

  const t = i18n.getFixedT(language);
  const getByKey = (role, key, values) => phone.getByRole(role, { name: t(key, values), exact: true }).last();
  const pressButton = (key, values) => getByKey('button', key, values).click();

  async function checkpoint(name, locator) {
    await locator.waitFor();
    await onCheckpoint(name, phone);
  }

  return {
    phone,
    backend,
    language,
    t,
    checkpoint,
    getByKey,
    pressButton,
    dialog: phone.getByRole('dialog').last(),
    getText: (text) => phone.getByText(text).filter({ visible: true }).first(),
    pressRow: (text) => phone.getByRole('button', { name: text }).first().click(),
    openTab: (name) => getByKey('tab', `common.tabs.${name}`).click(),
    goBack: () => pressButton('common.back'),

    async chooseFile(buttonKey, file) {
      const [fileChooser] = await Promise.all([phone.waitForEvent('filechooser'), pressButton(buttonKey)]);
      await fileChooser.setFiles(file);
    },
  };
}
