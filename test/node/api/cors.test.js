import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startServer } from '../../support/server.js';

const server = await startServer();
after(server.stop);

const { company, code } = await server.addCompany();
const origin = 'https://app.example.com';

const ROUTES = [
  ['GET', '/companies/:companyId/technicians'],
  ['GET', '/companies/:companyId/tasks'],
  ['POST', '/tasks/unknown/done'],
  ['POST', '/companies/:companyId/reports'],
  ['GET', '/companies/:companyId/logo'],
  ['GET', '/registry/vat/099900015'],
];

for (const [method, route] of ROUTES) {
  const path = route.replace(':companyId', company.id);

  test(`${method} ${route} passes a preflight with the phone’s headers`, async () => {
    const { status, headers } = await fetch(server.url + path, {
      method: 'OPTIONS',
      headers: { origin, 'access-control-request-method': method },
    });

    assert.equal(status, 204);
    assert.equal(headers.get('access-control-allow-origin'), '*');
    assert.equal(headers.get('access-control-allow-headers'), 'Authorization, Content-Type, Installation-Id');
  });

  test(`${method} ${route} allows any origin, without cookies`, async () => {
    const { headers } = await server.call(code, path, { method, headers: { origin } });

    assert.equal(headers.get('access-control-allow-origin'), '*');
    assert.equal(headers.get('access-control-allow-credentials'), null);
    assert.equal(headers.get('set-cookie'), null);
  });
}

test('a 401 is readable from any origin', async () => {
  const response = await fetch(`${server.url}/companies/${company.id}/tasks`, { headers: { origin } });

  assert.equal(response.status, 401);
  assert.equal(response.headers.get('access-control-allow-origin'), '*');
});

for (const method of ['GET', 'OPTIONS']) {
  test(`${method} on an office page allows no origin`, async () => {
    for (const path of ['/', '/sign-in', '/office/reports']) {
      const { headers } = await fetch(server.url + path, {
        method,
        headers: { origin, 'access-control-request-method': 'POST' },
        redirect: 'manual',
      });
      assert.equal(headers.get('access-control-allow-origin'), null, path);
    }
  });
}
