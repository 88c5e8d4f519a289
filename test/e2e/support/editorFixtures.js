import { SIGNATURE_PNG } from '../../support/phone.js';
import { addCompany, switchCompany } from './companies.js';
import { editorOn } from './editor.js';
import { test as base } from './fixtures.js';
import { seedPhone } from './seedPhone.js';

export { expect } from './fixtures.js';

const COMPANY_WITH_HISTORY = 'Example Cooling';
export const COMPANY_WITHOUT_HISTORY = 'Sample Heating';
export const KNOWN_CUSTOMER = { name: 'Αρτοποιείο Παράδειγμα', vatNumber: '099900015', address: '5 Sample Street' };
export const KNOWN_EQUIPMENT = { model: 'Cold room CR-40', serial: 'CR40-2291' };
export const FREQUENT_PART = { description: 'Filter drier', code: 'DML-083' };
export const RARE_PART = { description: 'Air filter', code: 'AF-12' };
export const LAST_SIGNER = 'Shift Manager';

const createRows = (...rows) => rows.map((row, index) => ({ id: `row-${index}`, quantity: '1', ...row }));

async function writeHistory(services) {
  const companyId = await services.addCompany({ name: COMPANY_WITH_HISTORY });
  await services.addCompany({ name: COMPANY_WITHOUT_HISTORY });
  await services.writeReport(companyId, { customer: KNOWN_CUSTOMER, parts: createRows(FREQUENT_PART) });

  const draftId = await services.drafts.start({ companyId });
  await services.fillIn(draftId, {
    customer: KNOWN_CUSTOMER,
    equipment: createRows(KNOWN_EQUIPMENT),
    parts: createRows(FREQUENT_PART, RARE_PART),
  });
  await services.signing.signAsTechnician(draftId, { png: SIGNATURE_PNG });
  await services.signAsCustomer(draftId, LAST_SIGNER);
  await services.signing.finalize(draftId);
}

/** Adds a company to `phone`, opens a new draft and returns the editor. */
export async function openBlankDraft(phone, company) {
  await addCompany(phone, company);
  const editor = editorOn(phone);
  await editor.startNew();
  return editor;
}

export const test = base.extend({
  /** The editor on a blank draft, on a phone with one company and no reports. */
  editor: async ({ phone }, use) => use(await openBlankDraft(phone)),

  /** `openDraftWithHistory(companyName)` seeds two reports for `KNOWN_CUSTOMER`, then returns the editor on a new draft. */
  openDraftWithHistory: ({ phone }, use) =>
    use(async (companyName = COMPANY_WITH_HISTORY) => {
      await seedPhone(phone, writeHistory);
      await switchCompany(phone, companyName);
      const editor = editorOn(phone);
      await editor.startNew();
      return editor;
    }),
});
