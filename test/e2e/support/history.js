import { at } from '../../support/phone.js';
import { openTab } from './companies.js';
import { test as base } from './fixtures.js';
import { seedPhone } from './seedPhone.js';

export { expect } from './fixtures.js';

export const BAKERY = {
  name: 'Αρτοποιείο ΠΑΠΑΔΌΠΟΥΛΟΣ',
  vatNumber: '099900015',
  address: 'Οδός Δοκιμής 5, Βόλος',
  phone: '24210 00001',
};
export const HOTEL = { name: 'Ξενοδοχείο Υπόδειγμα', vatNumber: '999000018', address: 'Λεωφόρος Δείγματος 8, Πάτρα' };
export const COLD_ROOM = { id: 'cold-room', model: 'Cold room CR-40', serial: 'CR40-2291' };
export const OPEN_CASE_TITLE = 'The cold room does not cool';

const createTimes = (date) => ({ arrival: at('10:00', date), departure: at('12:30', date) });

/** Four visits of 2:30. The bakery has A1 and A2 in one open case, and A3 in a closed one. The hotel has A4. */
async function createHistory(services) {
  const companyId = await services.addCompany();
  const firstReport = await services.writeReport(companyId, {
    ...createTimes('2026-11-20'),
    customer: BAKERY,
    siteAddress: 'Back store',
    diagnosis: OPEN_CASE_TITLE,
    equipment: [COLD_ROOM],
    parts: [{ id: 'drier', description: 'Filter drier', code: 'DML-083', quantity: '1' }],
    needsAnotherVisit: true,
  });
  await services.finish(await services.drafts.continueFrom(firstReport.id), {
    ...createTimes('2026-12-02'),
    diagnosis: 'Refrigerant leak at the valve',
    parts: [{ id: 'refrigerant', description: 'Refrigerant R32', code: '', quantity: '1,5' }],
    needsAnotherVisit: true,
  });
  await services.writeReport(companyId, { ...createTimes('2026-12-10'), customer: BAKERY, diagnosis: 'Oven service' });
  await services.writeReport(companyId, { ...createTimes('2026-12-15'), customer: HOTEL, diagnosis: 'Boiler lockout' });
}

/** In these tests, `phone` starts with the reports of `createHistory`. */
export const test = base.extend({
  async phone({ phone }, use) {
    await seedPhone(phone, createHistory);
    await use(phone);
  },
});

export const getReportCard = (container, number) =>
  container.getByRole('button', { name: new RegExp(`\\b${number}\\b.*Breakdown`) });

export async function openCustomer(phone, { name }) {
  await openTab(phone, 'Customers');
  await phone.getByRole('button', { name }).click();
}
