import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { startServer } from '../../support/server.js';

const server = await startServer();
after(server.stop);

const logo = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'navy' } })
  .png()
  .toBuffer();
const { code } = await server.addCompany({ logo });

const ROUTES = [
  '/companies/:companyId/technicians',
  '/companies/:companyId/tasks',
  '/companies/:companyId/logo',
  '/registry/vat/099900015',
];

for (const route of ROUTES) {
  test(`GET ${route} forbids caching`, async () => {
    const response = await server.call(code, route.replace(':companyId', code.companyId));

    assert.equal(response.status, 200);
    assert.equal(response.headers.get('cache-control'), 'no-store');
  });
}
