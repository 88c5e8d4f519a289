import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { sampleLogo } from '../../../dev/samples/pictures.js';
import { createOfficeClient } from '../../support/officeClient.js';
import { startServer } from '../../support/server.js';
import { createTestOffice, getFieldError, getFieldValue } from '../../support/testOffice.js';

const server = await startServer();
after(server.stop);

const COMPANY_FORM = { name: 'Ψυκτική "Αιγαίου" & Σία', address: 'Ερμού 1', technicianName: 'Νίκος' };
const submitCompany = (values) => createOfficeClient(server.url).postForm('/', { ...COMPANY_FORM, ...values });
const fetchLogo = ({ company }) => fetch(`${server.url}/companies/${company.id}/logo`);

test('creating a company shows its office key and first QR code', async () => {
  const { html } = await submitCompany({ logo: Buffer.alloc(0) });
  assert.match(html.querySelector('#office-key').textContent, /^[\w-]{43}$/);
  assert.ok(html.querySelector('.setup-code svg'));
});

test('the page with the key and the QR code has no data: URL or query string', async () => {
  const { html } = await submitCompany();
  const urls = ['href', 'src', 'action'].flatMap((name) =>
    html.querySelectorAll(`[${name}]`).map((element) => element.getAttribute(name)),
  );
  assert.ok(urls.length > 0);
  for (const url of urls) assert.match(url, /^[/#][a-z\d/.-]*$/);
});

test('the key is downloaded as an attachment', async () => {
  const office = await createTestOffice(server);
  const { headers, text } = await office.postForm('/office/credentials/key', { officeKey: office.officeKey });
  assert.equal(headers.get('content-disposition'), 'attachment; filename="Fieldslip office key.txt"');
  assert.equal(text, office.officeKey);
});

const INVALID_VALUES = [
  ['a blank name', 'name', ' ', /Enter the company’s name/],
  ['a blank technician', 'technicianName', '', /Enter the technician’s name/],
  ['an 8-digit VAT number', 'vatNumber', '99900001', /has 9 digits/],
  ['a wrong VAT check digit', 'vatNumber', '999000019', /not a valid VAT number/],
  ['an invalid email address', 'email', 'office', /like name@example.com/],
  ['a 501-character phone number', 'phone', '1'.repeat(501), /500 characters/],
  ['a name too long for a QR code', 'name', 'Α'.repeat(400), /don’t fit in a QR code/],
  ['a logo that is not an image', 'logo', Buffer.from('text'), /not a PNG/],
  ['a 6 MB logo', 'logo', Buffer.alloc(6 * 1024 * 1024), /up to 5 MB/],
];
for (const [description, field, value, expectedError] of INVALID_VALUES) {
  test(`${description} returns the filled-in form with the field’s error`, async () => {
    const page = await submitCompany({ [field]: value });
    assert.equal(page.status, 400);
    assert.match(getFieldError(page, field), expectedError);
    assert.equal(getFieldValue(page, 'address'), COMPANY_FORM.address);
  });
}

test('saving the details normalizes the VAT number', async () => {
  const office = await createTestOffice(server);
  const page = await office.postForm('/office/company', { name: COMPANY_FORM.name, vatNumber: 'el 099 900 015' });
  assert.equal(getFieldValue(page, 'name'), COMPANY_FORM.name);
  assert.equal(getFieldValue(page, 'vatNumber'), '099900015');
});

test('an uploaded logo is re-encoded as a small PNG', async () => {
  const office = await createTestOffice(server);
  const logo = await sharp(await sampleLogo({ width: 2400, height: 600 }))
    .jpeg()
    .toBuffer();
  await office.postForm('/office/company', { name: 'A', logo });
  const { format, width, height } = await sharp(await (await fetchLogo(office)).arrayBuffer()).metadata();
  assert.deepEqual({ format, width, height }, { format: 'png', width: 600, height: 150 });
});

test('saving without a file keeps the logo', async () => {
  const office = await createTestOffice(server, { logo: await sampleLogo() });
  await office.postForm('/office/company', { name: 'A', logo: Buffer.alloc(0) });
  assert.equal((await fetchLogo(office)).status, 200);
});

test('"Remove the logo" deletes it', async () => {
  const office = await createTestOffice(server, { logo: await sampleLogo() });
  await office.postForm('/office/company', { name: 'A', removeLogo: 'on' });
  assert.equal((await fetchLogo(office)).status, 404);
});

/** Submits the details with a logo and a blank name. Resolves to the logo in the returned form. */
async function getRetainedLogo(office) {
  return getFieldValue(await office.postForm('/office/company', { name: '', logo: await sampleLogo() }), 'encodedLogo');
}

test('a logo is saved once another field’s error is corrected', async () => {
  const office = await createTestOffice(server);
  await office.postForm('/office/company', { name: 'A', encodedLogo: await getRetainedLogo(office) });
  assert.equal((await fetchLogo(office)).status, 200);
});

test('a new company gets its logo once another field’s error is corrected', async () => {
  const encodedLogo = getFieldValue(await submitCompany({ name: '', logo: await sampleLogo() }), 'encodedLogo');
  const page = await submitCompany({ encodedLogo, logo: Buffer.alloc(0) });
  assert.match(JSON.parse(Buffer.from(getFieldValue(page, 'encodedCode'), 'base64url')).logoUrl, /\/logo$/);
});

test('"Remove the logo" discards a retained logo', async () => {
  const office = await createTestOffice(server);
  await office.postForm('/office/company', { name: 'A', encodedLogo: await getRetainedLogo(office), removeLogo: 'on' });
  assert.equal((await fetchLogo(office)).status, 404);
});

test('an invalid logo is reported together with another field’s error', async () => {
  assert.match((await submitCompany({ name: '', logo: Buffer.from('text') })).text, /can’t be used as a logo/);
});
