import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import sharp from 'sharp';
import { startServer } from '../../support/server.js';

const server = await startServer();
after(server.stop);

const WIDE_LOGO = await sharp({ create: { width: 1200, height: 300, channels: 4, background: '#00000000' } })
  .webp()
  .toBuffer();

test('logoUrl serves a PNG with the original aspect ratio and alpha channel, without a token', async () => {
  const { code } = await server.addCompany({ logo: WIDE_LOGO });

  const response = await fetch(code.logoUrl);

  assert.equal(response.headers.get('content-type'), 'image/png');
  const { format, width, height, hasAlpha } = await sharp(await response.arrayBuffer()).metadata();
  assert.deepEqual({ format, width, height, hasAlpha }, { format: 'png', width: 600, height: 150, hasAlpha: true });
});

test('a company without a logo gets 404, although another company has one', async () => {
  await server.addCompany({ logo: WIDE_LOGO });
  const { company } = await server.addCompany();

  assert.equal((await fetch(`${server.url}/companies/${company.id}/logo`)).status, 404);
});

test('an unknown or malformed company id gets 404', async () => {
  for (const companyId of [randomUUID(), 'not-a-uuid']) {
    assert.equal((await fetch(`${server.url}/companies/${companyId}/logo`)).status, 404, companyId);
  }
});
