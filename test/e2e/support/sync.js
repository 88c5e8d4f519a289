import i18n from '../../../i18n.js';
import { barcodePng } from './fakeCamera.js';
import { test as base, expect } from './fixtures.js';
import { getButton } from './signing.js';

export { expect, getButton };

export const COMPANY_NAME = 'Δείγμα Ψυκτική Ε.Π.Ε.';
export const TASK_CUSTOMER = 'Example Bakery';

export const getTaskCard = (phone, customerName = TASK_CUSTOMER) => phone.getByRole('button', { name: customerName });
export const getUploadStatus = (phone) => phone.getByRole('status', { name: 'Upload status' });
export const getNotice = (phone, text) => phone.getByRole('status').filter({ hasText: text });

export const renderSetupCode = (code) => barcodePng(JSON.stringify(code));

/** Scans and confirms the code in front of the camera, starting from the empty Home or the Companies tab. */
export async function scanAndConfirm(phone, language = 'en') {
  const t = i18n.getFixedT(language);
  await getButton(phone, t('companies.scan')).click();
  await getButton(phone, t('sync.preview.confirm')).click();
  await expect(phone.getByRole('heading', { name: t('sync.preview.title') })).toBeHidden();
}

/** Creates a company with one technician on `server`. Returns its setup `code` and the operations of its office. */
export async function createOffice(server, details) {
  const { company, technician, code } = await server.addCompany({ name: COMPANY_NAME, ...details });
  return {
    code,
    reissueCode: async () => (await server.services.technicians.issueCode(company.id, technician.id)).code,
    addColleague: (fullName) => server.services.technicians.add(company.id, { fullName }),
    addTask: (fields) =>
      server.database.Task.create({
        companyId: company.id,
        customerName: TASK_CUSTOMER,
        dueAt: new Date(Date.now() + 24 * 3600_000),
        ...fields,
      }),
  };
}

export const test = base.extend({
  office: async ({ server }, use) => use(await createOffice(server)),

  /** `openLinkedPhone({ time })`: a phone that has scanned the code of `office`. `time` installs a fake clock. */
  async openLinkedPhone({ openPhone, server, camera, office }, use) {
    await use(async ({ time } = {}) => {
      const phone = await openPhone({ apiUrl: server.url, before: (page) => time && page.clock.install({ time }) });
      await camera.show(await renderSetupCode(office.code));
      await scanAndConfirm(phone);
      return phone;
    });
  },
});
