import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { LOGGER } from '../../../server/logging.js';
import { createOfficeClient, getText, signInOverHttp } from '../../support/officeClient.js';
import { startServer } from '../../support/server.js';
import { createTestOffice, dumpCompanyRows, getFieldError } from '../../support/testOffice.js';

const logLines = [];
const server = await startServer({ logger: { ...LOGGER, stream: { write: (line) => logLines.push(line) } } });
after(server.stop);

const isSignedIn = async (client) => (await client.getPage('/office')).path === '/office';

/** A second server instance on the same database. */
async function startSecondInstance(context, options) {
  const instance = await startServer({ storage: { env: server.env, remove() {} }, ...options });
  context.after(instance.stop);
  return instance;
}

function copyClient(client, serverUrl) {
  const copy = createOfficeClient(serverUrl);
  for (const [name, value] of client.cookies) copy.cookies.set(name, value);
  return copy;
}

/** The Set-Cookie headers of the CSRF, language, session and credentials cookies. */
async function collectCookieHeaders(serverUrl) {
  const client = createOfficeClient(serverUrl);
  const responses = [await client.sendRequest('/'), await client.sendRequest('/language/el')];
  const body = new URLSearchParams({ _csrf: await client.getCsrfToken(), name: 'A', technicianName: 'B' });
  responses.push(await client.sendRequest('/', { method: 'POST', body }));
  const cookieHeaders = responses.flatMap(({ headers }) => headers.getSetCookie());
  assert.equal(client.cookies.size, 4);
  return cookieHeaders;
}

test('a key pasted with surrounding whitespace signs in', async () => {
  const { officeKey } = await server.addCompany();
  assert.ok(await isSignedIn(await signInOverHttp(server.url, ` ${officeKey}\r\n`)));
});

test('a technician’s token is not an office key', async () => {
  const { code } = await server.addCompany();
  const page = await createOfficeClient(server.url).postForm('/sign-in', { officeKey: code.portalToken });
  assert.equal(page.status, 401);
  assert.match(getFieldError(page, 'officeKey'), /opens no office/);
});

test('signing in returns to the requested page', async () => {
  const { officeKey } = await server.addCompany();
  const client = createOfficeClient(server.url);
  const { html } = await client.getPage('/office/reports?invoicing=open');
  const returnTo = html.querySelector('[name=returnTo]').getAttribute('value');
  assert.equal((await client.postForm('/sign-in', { officeKey, returnTo })).path, '/office/reports?invoicing=open');
});

test('returnTo accepts only a path', async () => {
  const { host } = new URL(server.url);
  for (const returnTo of [server.url, `//${host}`, `/\\${host}`]) {
    const path = `/language/el?${new URLSearchParams({ returnTo })}`;
    assert.equal((await createOfficeClient(server.url).sendRequest(path)).status, 400);
  }
});

test('signing out invalidates the session cookie', async () => {
  const office = await createTestOffice(server);
  const copy = copyClient(office, server.url);
  await office.postForm('/sign-out');
  assert.equal(await isSignedIn(copy), false);
});

test('a form opened for one company is rejected after signing in to another', async () => {
  const office = await createTestOffice(server);
  const staleToken = await office.getCsrfToken();
  await office.postForm('/sign-in', { officeKey: (await server.addCompany()).officeKey });
  assert.equal((await office.postForm('/office/company', { name: 'A', _csrf: staleToken })).status, 403);
});

test('a session expires after 30 days', async (context) => {
  const office = await createTestOffice(server);
  context.mock.timers.enable({ apis: ['Date'], now: Date.now() + 31 * 24 * 60 * 60 * 1000 });
  assert.equal(await isSignedIn(office), false);
});

test('replacing the key signs out every other browser', async () => {
  const office = await createTestOffice(server);
  const colleague = await signInOverHttp(server.url, office.officeKey);
  await office.postForm('/office/company/key');
  assert.equal(await isSignedIn(office), true);
  assert.equal(await isSignedIn(colleague), false);
});

test('only the new key signs in after a replacement', async () => {
  const office = await createTestOffice(server);
  const newKey = getText((await office.postForm('/office/company/key')).html.querySelector('#office-key'));
  await assert.rejects(signInOverHttp(server.url, office.officeKey), /401/);
  assert.ok(await isSignedIn(await signInOverHttp(server.url, newKey)));
});

test('a new key appears in no URL, log line or table', async () => {
  const office = await createTestOffice(server);
  const page = await office.postForm('/office/company/key');
  const newKey = getText(page.html.querySelector('#office-key'));
  const storedData = [await dumpCompanyRows(server, office.company.id), await office.company.reload()];
  assert.ok(logLines.length > 0);
  assert.ok(!JSON.stringify([page.path, logLines, storedData]).includes(newKey));
});

test('a new key is shown once', async () => {
  const office = await createTestOffice(server);
  const { path } = await office.postForm('/office/company/key');
  assert.equal((await office.getPage(path)).status, 410);
});

test('a session is valid on another server instance', async (context) => {
  const office = await createTestOffice(server);
  const instance = await startSecondInstance(context);
  assert.ok(await isSignedIn(copyClient(office, instance.url)));
});

test('every cookie is HttpOnly and SameSite', async () => {
  for (const header of await collectCookieHeaders(server.url)) assert.match(header, /HttpOnly; SameSite=Lax/);
});

test('every cookie is Secure if PUBLIC_URL is https', async (context) => {
  const instance = await startSecondInstance(context, { env: { PUBLIC_URL: 'https://localhost' } });
  for (const header of await collectCookieHeaders(instance.url)) assert.match(header, /; Secure/);
});

test('pages have a strict CSP, and allow neither caching nor other origins', async () => {
  const { headers } = await createOfficeClient(server.url, { origin: 'http://localhost' }).getPage('/');
  assert.equal(
    headers.get('content-security-policy'),
    "default-src 'none';script-src 'self';style-src 'self';font-src 'self';img-src 'self' data:;" +
      "form-action 'self';base-uri 'none';frame-ancestors 'none'",
  );
  assert.equal(headers.get('cache-control'), 'no-store');
  assert.equal(headers.get('access-control-allow-origin'), null);
});

for (const [rateName, path] of Object.entries({ signIn: '/sign-in', companyCreation: '/' })) {
  test(`POST ${path} is rate-limited without affecting existing sessions`, async (context) => {
    const limits = { rates: { [rateName]: { max: 1, timeWindow: 600000 } } };
    const instance = await startSecondInstance(context, { limits });
    const colleague = copyClient(await createTestOffice(server), instance.url);
    const client = createOfficeClient(instance.url);

    await client.postForm(path, { officeKey: 'x' });
    const page = await client.postForm(path, { officeKey: 'x' });

    assert.equal(page.status, 429);
    assert.match(page.text, /Too many attempts/);
    assert.ok(await isSignedIn(colleague));
  });
}
