import assert from 'node:assert/strict';
import { subscribe } from 'node:diagnostics_channel';
import { after, describe, test } from 'node:test';
import { createOfficeClient } from '../../support/officeClient.js';
import { photoEntry } from '../../support/reportDocument.js';
import { startServer } from '../../support/server.js';
import { openWorkbook } from '../../support/tables.js';
import { createTestOffice, dumpCompanyRows, getFormAction, TASK_FORM } from '../../support/testOffice.js';

// Routes are collected from Fastify, so that a new route is covered without editing this file.
const routes = [];
subscribe('fastify.initialization', ({ fastify }) => {
  fastify.addHook('onRoute', ({ method, url }) => routes.push({ method, url }));
});
const server = await startServer();
after(server.stop);

const PRIVATE_TEXT = 'Confidential';
const owner = await createTestOffice(server, { name: PRIVATE_TEXT, technicianName: PRIVATE_TEXT });
const task = await owner.createTask({ customerName: PRIVATE_TEXT, dueDay: '2020-01-01' });
const report = await owner.uploadReport({
  customer: { name: PRIVATE_TEXT },
  photos: [photoEntry()],
  needsAnotherVisit: true,
});
const undoUrl = getFormAction(await owner.markInvoiced(report), '/office/invoicing/undo');
await owner.uploadReport({ sequence: 2, customer: { name: PRIVATE_TEXT } });
await owner.getPage('/office');
const ownerRows = await dumpCompanyRows(server, owner.company.id);

// Valid input for every route, with the owner's ids wherever a route takes one.
const OWNER_IDS = { reports: report.id, tasks: task.id, technicians: owner.technician.id };
const QUERY = `${undoUrl.split('?')[1]}&maxEntryId=1000000`;
const FORM = { ...TASK_FORM, ids: report.id, name: 'X', fullName: 'X', reportCount: 1, encodedFile: 'eA' };

function buildPath(routeUrl) {
  const resource = routeUrl.split('/')[2];
  return `${routeUrl.replace(':id', OWNER_IDS[resource]).replace(':photoNumber', '1')}?${QUERY}`;
}

const requestRoute = (client, { method, url }) =>
  method === 'GET' ? client.getPage(buildPath(url)) : client.postForm(buildPath(url), FORM);

const officeRoutes = routes.filter(({ method, url }) => url.startsWith('/office') && method !== 'HEAD');
const otherCompany = await createTestOffice(server);
const technicianClient = createOfficeClient(server.url, { authorization: `Bearer ${owner.code.portalToken}` });

test('the office routes were collected', () => {
  assert.ok(officeRoutes.length > 30);
});

for (const route of officeRoutes) {
  describe(`${route.method} ${route.url}`, () => {
    test('redirects a technician’s token to the sign-in page', async () => {
      assert.match((await requestRoute(technicianClient, route)).path, /^\/sign-in/);
    });

    test('neither shows nor changes another company’s data', async () => {
      const { text } = await requestRoute(otherCompany, route);
      assert.ok(!text.includes(PRIVATE_TEXT));
      assert.deepEqual(await dumpCompanyRows(server, owner.company.id), ownerRows);
    });

    if (route.url.includes(':id')) {
      test('returns 404 for another company’s id', async () => {
        assert.equal((await requestRoute(otherCompany, route)).status, 404);
      });
    }
    if (route.url.includes(':id') && route.method === 'GET') {
      test('returns 200 for the company’s own id', async () => {
        assert.equal((await requestRoute(owner, route)).status, 200);
      });
    }
  });
}

const postUrls = officeRoutes.filter(({ method }) => method === 'POST').map(({ url }) => url);
for (const url of ['/', '/sign-in', '/sign-out', ...postUrls]) {
  test(`POST ${url} rejects a missing CSRF token and another browser’s token`, async () => {
    for (const token of ['', await otherCompany.getCsrfToken()]) {
      const { status } = await owner.postForm(buildPath(url), { ...FORM, _csrf: token });
      assert.equal(status, 403);
    }
  });
}

test('exports filtered by another company’s ids are empty', async () => {
  for (const query of ['', `report=${report.id}`, `customer=${report.id}`, `technician=${owner.technician.id}`]) {
    const workbook = await openWorkbook(await otherCompany.downloadFile(`/office/reports/export.xlsx?${query}`));
    const zip = await otherCompany.downloadFile(`/office/reports/pdfs.zip?${query}`);
    assert.equal(workbook.worksheets[0].rowCount, 1);
    assert.ok(!zip.includes('%PDF'));
  }
});

test('a task cannot be assigned to another company’s technician', async () => {
  const form = { ...TASK_FORM, technicianId: owner.technician.id };
  assert.equal((await otherCompany.postForm('/office/tasks/new', form)).status, 400);
});
