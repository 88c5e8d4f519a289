import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { startServer } from '../../support/server.js';
import { createTestOffice, TASK_FORM } from '../../support/testOffice.js';

const server = await startServer();
after(server.stop);

const office = await createTestOffice(server);
await office.uploadReport();

const EDGE_CASES = ['', ' ', '\0', '$1', '-1', '1e99', '0000-01-01', '9999-12-31', '99999999999999_1', 'x'.repeat(600)];
const anyText = fc.oneof(fc.constantFrom(...EDGE_CASES), fc.string({ unit: 'binary' }), fc.uuid());
const anyFormValue = fc.oneof(anyText, fc.array(anyText, { maxLength: 2 }), anyText.map(Buffer.from));
const RUN_OPTIONS = { seed: 1, numRuns: 40 };

const FORMS = {
  '/office/company': { name: 'A', vatNumber: '', email: '', timeZone: 'UTC', logo: '', encodedLogo: '' },
  '/office/tasks/new': { ...TASK_FORM, technicianId: '', workType: '', vatNumber: '', notes: '' },
  '/office/technicians': { fullName: 'A' },
  '/office/invoicing/mark': { ids: '' },
  '/office/tasks/import': { file: '' },
  '/office/tasks/import/save': { encodedFile: '' },
  '/sign-in': { officeKey: 'A', returnTo: '/', _csrf: await office.getCsrfToken() },
};
for (const [path, form] of Object.entries(FORMS)) {
  test(`no field value makes POST ${path} fail with a 5xx`, () =>
    fc.assert(
      fc.asyncProperty(fc.constantFrom(...Object.keys(form)), anyFormValue, async (name, value) => {
        assert.ok((await office.postForm(path, { ...form, [name]: value })).status < 500);
      }),
      RUN_OPTIONS,
    ));
}

test('no edge case in a filter makes the report list fail with a 5xx', async () => {
  for (const name of ['q', 'from', 'to', 'after', 'customer']) {
    for (const value of EDGE_CASES) {
      assert.ok((await office.searchReports({ [name]: value })).status < 500, `${name}=${value}`);
    }
  }
});

const FILE_PART = '--x\r\nContent-Disposition: form-data; name="logo"; filename="a"\r\n\r\nabc';
const MALFORMED_BODIES = [
  ['no boundary', 'multipart/form-data', 'abc'],
  ['a truncated file', 'multipart/form-data; boundary=x', FILE_PART],
  ['no parts', 'multipart/form-data; boundary=x', 'abc'],
  ['an unsupported content type', 'application/json', '{}'],
];
for (const [description, contentType, body] of MALFORMED_BODIES) {
  test(`a form body with ${description} returns a 4xx`, { timeout: 60000 }, async () => {
    const options = { method: 'POST', headers: { 'content-type': contentType }, body };
    assert.match(String((await office.sendRequest('/office/company', options)).status), /^4/);
  });
}

for (const [description, prefix] of Object.entries({ file: FILE_PART, preamble: '' })) {
  test(
    `a chunked form whose ${description} exceeds 30 MB returns 413 before it ends`,
    { timeout: 60000 },
    async (context) => {
      const headers = { 'content-type': 'multipart/form-data; boundary=x' };
      const request = httpRequest(server.url, { method: 'POST', headers });
      context.after(() => request.destroy());
      request.write(prefix.padEnd(30 * 1024 * 1024 + 1, 'a'));
      const [response] = await once(request, 'response');
      assert.equal(response.statusCode, 413);
    },
  );
}
