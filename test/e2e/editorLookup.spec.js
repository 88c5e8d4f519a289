import { FIXED_BUSINESS } from '../../dev/backend/memoryRoutes.js';
import { expect, KNOWN_CUSTOMER, test as base } from './support/editorFixtures.js';

const VALID_VAT_NUMBER = '999000020';
const LOOKUP_URL = '**/registry/vat/*';

const test = base.extend({
  phone: async ({ openPhone, server }, use) => use(await openPhone({ apiUrl: server.url })),
});

/** Runs `startLookup()` and returns its request as a paused Playwright route. */
async function interceptLookup(phone, startLookup) {
  const routes = [];
  await phone.route(LOOKUP_URL, (route) => routes.push(route), { times: 1 });
  await startLookup();
  await expect.poll(() => routes.length).toBe(1);
  return routes[0];
}

test('acceptance 5: the lookup button fills in the name and address', async ({ editor }) => {
  await editor.enter({ name: 'Exam', vatNumber: VALID_VAT_NUMBER });
  await expect(editor.field('address')).toBeEmpty();

  await editor.button('lookup.action').click();

  await expect(editor.field('name')).toHaveValue(FIXED_BUSINESS.name);
  await expect(editor.field('address')).toHaveValue(FIXED_BUSINESS.address);
});

test('acceptance 6: offline, the lookup asks for manual entry', async ({ phone, editor, watchdog }) => {
  watchdog.expectFailedRequest(/\/registry\/vat\//);
  await phone.setOffline(true);
  await editor.enter({ name: 'Exam', vatNumber: VALID_VAT_NUMBER });

  await editor.button('lookup.action').click();
  await expect(editor.section('customer')).toContainText('Lookup unavailable – enter manually');

  const customer = { name: 'Example Hotel', address: '2 Sample Street' };
  await editor.enter(customer);
  await expect.poll(editor.storedForm).toMatchObject({ customer });
});

test('lookup: starts by itself for a valid number beside an empty name', async ({ editor }) => {
  await editor.field('vatNumber').pressSequentially('el 999 000 020');

  await expect(editor.field('name')).toHaveValue(FIXED_BUSINESS.name);
});

test('lookup: a wrong check digit shows a field error', async ({ editor }) => {
  await editor.enter({ vatNumber: '999000021' });
  await editor.button('lookup.action').click();

  await expect(editor.section('customer').getByRole('alert')).toContainText('This is not a valid VAT number.');
});

test('lookup: a customer on the phone is offered before the registry', async ({ openDraftWithHistory }) => {
  const editor = await openDraftWithHistory();

  await editor.enter({ vatNumber: KNOWN_CUSTOMER.vatNumber });
  await expect(editor.suggestions).toContainText([KNOWN_CUSTOMER.name]);
  await expect(editor.field('name')).toBeEmpty();

  await editor.suggestions.click();
  await expect(editor.field('address')).toHaveValue(KNOWN_CUSTOMER.address);
});

test('lookup: a late response keeps a name that was typed after the request', async ({ phone, editor }) => {
  const route = await interceptLookup(phone, () => editor.enter({ vatNumber: VALID_VAT_NUMBER }));
  await editor.enter({ name: 'Example Hotel' });

  await route.continue();

  await expect(editor.field('address')).toHaveValue(FIXED_BUSINESS.address);
  await expect(editor.field('name')).toHaveValue('Example Hotel');
});

test('lookup: a late response for a number that has changed is ignored', async ({ phone, editor }) => {
  const route = await interceptLookup(phone, () => editor.enter({ vatNumber: VALID_VAT_NUMBER }));
  await editor.enter({ vatNumber: '0999' });

  await Promise.all([phone.waitForEvent('requestfinished'), route.continue()]);
  await editor.enter({ phone: '210' });

  await expect.poll(editor.storedForm).toMatchObject({ customer: { name: '', address: '', phone: '210' } });
});

test('lookup: a different typed address moves to the work site', async ({ editor }) => {
  await editor.enter({ address: '9 Harbour Road', vatNumber: VALID_VAT_NUMBER });

  await expect(editor.field('address')).toHaveValue(FIXED_BUSINESS.address);
  await expect(editor.field('siteAddress')).toHaveValue('9 Harbour Road');
  await expect(editor.section('customer')).toContainText('The earlier address is now the work site.');
});

test('lookup: the address of a mistyped number does not become the work site', async ({ phone, editor }) => {
  const route = await interceptLookup(phone, () => editor.enter({ vatNumber: KNOWN_CUSTOMER.vatNumber }));
  await route.fulfill({ response: await route.fetch(), json: { name: 'Unrelated Ltd', address: '3 Other Street' } });
  await expect(editor.field('address')).toHaveValue('3 Other Street');

  await editor.enter({ vatNumber: VALID_VAT_NUMBER });
  await editor.button('lookup.action').click();

  await expect(editor.field('address')).toHaveValue(FIXED_BUSINESS.address);
  await expect(editor.field('siteAddress')).toBeEmpty();
});

test('lookup: Undo restores the name that the registry replaced', async ({ editor }) => {
  await editor.enter({ name: 'Corner Bakery', vatNumber: VALID_VAT_NUMBER });
  await editor.button('lookup.action').click();

  await editor.undoButton.click();

  await expect(editor.field('name')).toHaveValue('Corner Bakery');
});
