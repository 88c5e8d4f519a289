import assert from 'node:assert/strict';
import { readdir, readFile, rm } from 'node:fs/promises';
import { after, test } from 'node:test';
import { createOfficeClient } from '../../support/officeClient.js';
import { correctionOf, photoEntry } from '../../support/reportDocument.js';
import { startServer } from '../../support/server.js';
import { createTestOffice, TASK_FORM } from '../../support/testOffice.js';

const server = await startServer();
after(server.stop);

const LOCALES_DIRECTORY = new URL('../../../server/locales/', import.meta.url);
const localeFiles = await readdir(new URL('en/', LOCALES_DIRECTORY));
const TRANSLATION_KEY = new RegExp(`\\b(${localeFiles.map((name) => name.replace('.json', '')).join('|')})\\.[a-z]`);

const MARKUP = `"'></textarea></title><u data-user>{{count}} $t(common.save) &lt;`;
const office = await createTestOffice(server, { name: MARKUP, address: MARKUP, technicianName: MARKUP });
const document = await office.uploadReport({
  prefix: MARKUP,
  customer: { name: MARKUP, address: MARKUP, phone: MARKUP, email: MARKUP },
  case: { id: MARKUP, title: MARKUP },
  siteAddress: MARKUP,
  diagnosis: `Πίεση <2 bar & "R32"\n${MARKUP}`,
  equipment: [{ model: MARKUP, serial: MARKUP }],
  parts: [{ description: MARKUP, code: MARKUP, quantity: 1 }],
  photos: [photoEntry(MARKUP)],
  technician: MARKUP,
  colleagues: [MARKUP],
  needsAnotherVisit: true,
});
await office.markInvoiced(document);
await office.uploadDocument(correctionOf(document, { sequence: 3 }));
await office.uploadReport({ prefix: MARKUP, sequence: 3 });
await office.createTask({ customerName: MARKUP, address: MARKUP, notes: MARKUP, dueDay: '2020-01-01' });

/** Every HTML page reachable by links from the overview, plus the responses that echo form input. */
async function loadAllPages(language) {
  await office.getPage(`/language/${language}`);
  const csv = `Customer,Date\n"${MARKUP.replaceAll('"', '""')}",<u data-user>\n`;
  const pages = [
    await office.postForm('/office/tasks/new', { ...TASK_FORM, customerName: MARKUP }),
    await office.postForm('/office/tasks/new', { customerName: MARKUP, notes: MARKUP }),
    await office.postForm('/office/technicians', { fullName: MARKUP }),
    await office.postForm('/office/tasks/import', { file: Buffer.from(csv) }),
  ];
  const urls = new Set(['/office', '/sign-in', '/unknown']);
  for (const url of urls) {
    const page = await office.getPage(url);
    if (!page.headers.get('content-type').startsWith('text/html')) continue;
    pages.push(page);
    // Following links on filtered lists would only enumerate combinations of filters.
    if (url.includes('?')) continue;
    for (const link of page.html.querySelectorAll('a[href^="/office"]')) urls.add(link.getAttribute('href'));
  }
  return pages;
}

const pages = [...(await loadAllPages('el')), ...(await loadAllPages('en'))];

test('no link leads to an error page', () => {
  const failedPaths = pages.filter(({ status }) => status !== 200).map(({ path }) => path);
  assert.deepEqual(new Set(failedPaths), new Set(['/office/tasks/new', '/unknown']));
});

test('users’ text creates no element on any page', () => {
  for (const { path, html } of pages) assert.equal(html.querySelectorAll('[data-user]').length, 0, path);
});

test('users’ text is not interpolated by the translation library', () => {
  for (const { path, text } of pages) assert.ok(!text.replaceAll(MARKUP, '').includes('</title>'), path);
});

test('no page shows a translation key or an empty placeholder', () => {
  for (const { path, text } of pages) {
    const ownText = text.replaceAll(MARKUP, '');
    assert.doesNotMatch(ownText, TRANSLATION_KEY, path);
    assert.doesNotMatch(ownText, /\{\{|undefined|NaN|\[object/, path);
  }
});

test('a report’s text keeps its special characters and line breaks', async () => {
  const { html } = await office.getPage(`/office/reports/${document.id}`);
  assert.ok(html.textContent.includes(document.diagnosis));
});

test('a customer name cannot break the Content-Disposition header', async () => {
  const { id } = await office.uploadReport({ customer: { name: 'Ω"/\r\nX' } });
  const { headers } = await office.getPage(`/office/reports/${id}/pdf`);
  assert.equal(
    headers.get('content-disposition'),
    `inline; filename="A1-1 _ X.pdf"; filename*=UTF-8''A1-1%20%CE%A9%20X.pdf`,
  );
});

test('Greek and English have the same translation keys', async () => {
  const listKeys = (value, path) =>
    typeof value === 'string' ? [path] : Object.keys(value).flatMap((key) => listKeys(value[key], `${path}.${key}`));
  const readKeys = async (language, fileName) =>
    listKeys(JSON.parse(await readFile(new URL(`${language}/${fileName}`, LOCALES_DIRECTORY))), fileName).sort();
  for (const fileName of localeFiles) assert.deepEqual(await readKeys('el', fileName), await readKeys('en', fileName));
});

test('the language follows Accept-Language until the user selects one', async () => {
  const client = createOfficeClient(server.url, { 'accept-language': 'el-GR,el;q=0.9,en;q=0.8' });
  assert.match((await client.getPage('/sign-in')).text, /Είσοδος στη γραμματεία/);
  assert.match((await client.getPage('/language/en?returnTo=/sign-in')).text, /Open your office/);
});

test('a form over the body limit returns a 413 page', async () => {
  const page = await office.postForm('/office/tasks/new', { notes: 'x'.repeat(1024 * 1024) });
  assert.equal(page.status, 413);
  assert.match(page.text, /That is too large/);
});

test('a PDF missing from the disk returns a 500 page without the file path', async () => {
  const { id } = await office.uploadReport();
  await rm(server.services.files.pdfPath(await server.services.reportDetails.getReport(office.company.id, id)));
  const page = await office.getPage(`/office/reports/${id}/pdf`);
  assert.equal(page.status, 500);
  assert.match(page.text, /Something went wrong/);
  assert.ok(!page.text.includes(server.filesDir));
});

test('a database failure returns a 500 page', async (context) => {
  context.mock.method(server.database.sequelize, 'query', async () => {
    throw new Error('Connection terminated');
  });
  const page = await office.getPage('/office');
  assert.equal(page.status, 500);
  assert.match(page.text, /Something went wrong/);
});
