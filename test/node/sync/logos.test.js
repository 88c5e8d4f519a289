import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS, startLinkedPhone } from '../../support/linkedPhone.js';
import { LOGO_PNG, SIGNATURE_PNG } from '../../support/phone.js';

const readLogo = async (phone, companyId) =>
  phone.device.files.stored.get((await phone.companies.get(companyId)).logoPath);

test("a scan stores the office's logo on the phone", async (t) => {
  const { phone, companyId } = await startLinkedPhone(t, { logo: LOGO_PNG });
  assert.deepEqual(await readLogo(phone, companyId), LOGO_PNG);
});

for (const logoUrl of [
  'https://other.invalid/logo',
  'https://a.invalid//other.invalid/logo',
  '//other.invalid/logo',
  'x:@other.invalid/logo',
]) {
  test(`logoUrl ${logoUrl} is requested from the app's own backend`, async (t) => {
    const { phone, code, getRequests } = await startLinkedPhone(t);
    await phone.scanCode({ ...code, logoUrl });
    assert.equal(getRequests('/logo')[0].origin, getRequests('/tasks')[0].origin);
  });
}

test('the logo request carries no token', async (t) => {
  const { getRequests } = await startLinkedPhone(t, { logo: LOGO_PNG });
  assert.equal(getRequests('/logo')[0].headers.has('Authorization'), false);
});

test('a logo response that is not a PNG is discarded and requested again later', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout', 'Date'], now: Date.now() });
  const { phone, office, companyId } = await startLinkedPhone(t, { logo: Buffer.from('<html>Sign in</html>') });
  assert.equal(await readLogo(phone, companyId), undefined);
  office.logo = LOGO_PNG;
  await phone.waitForIdle(t.mock.timers.tick(MINUTE_MS));
  assert.deepEqual(await readLogo(phone, companyId), LOGO_PNG);
});

test('a download in progress does not overwrite a logo that the user selects', async (t) => {
  const { phone, code, companyId, deferResponse } = await startLinkedPhone(t, { logo: LOGO_PNG });
  const { releaseResponse } = await deferResponse('/logo', () => phone.sync.link(code));
  await phone.companies.edit(companyId, { logoUri: phone.device.files.addTemporary(SIGNATURE_PNG) });
  await phone.waitForIdle(releaseResponse());
  assert.deepEqual(await readLogo(phone, companyId), SIGNATURE_PNG);
});
