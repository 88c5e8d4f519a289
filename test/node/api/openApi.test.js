import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startServer } from '../../support/server.js';

const server = await startServer({ env: { PUBLIC_URL: 'https://fieldslip.example.com' } });
after(server.stop);

const description = await (await fetch(`${server.url}/openapi.json`)).json();
const uploadOperation = description.paths['/companies/{companyId}/reports'].post;

test('the description lists the API routes and no office page', () => {
  const routes = Object.entries(description.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method} ${path}`),
  );

  assert.deepEqual(routes.sort(), [
    'get /companies/{companyId}/logo',
    'get /companies/{companyId}/tasks',
    'get /companies/{companyId}/technicians',
    'get /health',
    'get /registry/vat/{vat}',
    'post /companies/{companyId}/reports',
    'post /tasks/{taskId}/done',
  ]);
});

test('the description names PUBLIC_URL as its server', () => {
  assert.deepEqual(description.servers, [{ url: 'https://fieldslip.example.com' }]);
});

test('the upload operation describes its multipart fields', () => {
  const { properties } = uploadOperation.requestBody.content['multipart/form-data'].schema;
  assert.deepEqual(Object.keys(properties), ['report', 'pdf', 'photos']);
});

test('the upload operation describes its status codes', () => {
  assert.deepEqual(Object.keys(uploadOperation.responses), ['200', '201', '400', '401', '409', '413', '429', '507']);
});
