import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startServer } from '../../support/server.js';

const BUSINESS = { name: 'Ξενοδοχείο Υπόδειγμα Α.Ε.', address: 'Οδός Υποδείγματος 8, Βόλος' };

const server = await startServer({ lookupVat: async (vatNumber) => (vatNumber === '099900015' ? BUSINESS : null) });
after(server.stop);

const requestBusiness = (vatNumber) => fetch(`${server.url}/registry/vat/${encodeURIComponent(vatNumber)}`);

for (const vatNumber of ['099900015', 'EL099900015', 'gr 099.900.015', ' 099-900/015 ']) {
  test(`"${vatNumber}" finds the business without a token`, async () => {
    assert.deepEqual(await (await requestBusiness(vatNumber)).json(), BUSINESS);
  });
}

for (const vatNumber of ['099900016', '99900015', '000000000', 'abcdefghi', '']) {
  test(`the invalid VAT number "${vatNumber}" gets 400`, async () => {
    const response = await requestBusiness(vatNumber);
    assert.equal(response.status, 400);
    assert.match((await response.json()).message, /^vat: /);
  });
}

test('a valid VAT number that is not in the registry gets 404', async () => {
  assert.equal((await requestBusiness('999000018')).status, 404);
});

test('malformed percent-encoding gets 400 in the API’s error format', async () => {
  const response = await fetch(`${server.url}/registry/vat/%E0%A4%A`);
  assert.equal(response.status, 400);
  assert.deepEqual(Object.keys(await response.json()), ['code', 'message']);
});
