import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, describe, test } from 'node:test';
import { reportDocument, uploadForm } from '../../support/reportDocument.js';
import { startServer } from '../../support/server.js';

const server = await startServer();
after(server.stop);

// Read from the OpenAPI description, so that a new route is covered automatically.
const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
const securedRoutes = Object.entries(paths).flatMap(([path, operations]) =>
  Object.entries(operations)
    .filter(([, operation]) => operation.security)
    .map(([method, operation]) => ({ path, method: method.toUpperCase(), hasBody: Boolean(operation.requestBody) })),
);

test('four routes require a token', () => {
  assert.equal(securedRoutes.length, 4);
});

test('concurrent lookups each resolve to the technician of their own token', async () => {
  const [first, second] = [await server.addCompany(), await server.addCompany()];
  const tokens = [second.code.portalToken, 'unknown-token', first.code.portalToken];

  const technicians = await Promise.all(tokens.map((token) => server.services.technicians.authenticate(token)));

  assert.deepEqual(
    technicians.map((technician) => technician?.id),
    [second.technician.id, undefined, first.technician.id],
  );
});

for (const { path, method, hasBody } of securedRoutes) {
  async function assertUnauthorized(companyId, token) {
    const response = await fetch(
      server.url + path.replace('{companyId}', companyId).replace('{taskId}', randomUUID()),
      {
        method,
        headers: token ? { authorization: `Bearer ${token}` } : {},
        body: hasBody ? uploadForm(reportDocument()) : undefined,
      },
    );
    assert.equal(response.status, 401);
    assert.equal((await response.json()).code, 'unauthorized');
    assert.deepEqual(await server.storedFiles(), []);
  }

  describe(`${method} ${path} responds 401 to`, () => {
    test('a missing token', async () => {
      const { company } = await server.addCompany();
      await assertUnauthorized(company.id, undefined);
    });

    test('an unknown token', async () => {
      const { company } = await server.addCompany();
      await assertUnauthorized(company.id, 'unknown-token');
    });

    test('the office key', async () => {
      const { company, officeKey } = await server.addCompany();
      await assertUnauthorized(company.id, officeKey);
    });

    test('a token that a new setup code revoked', async () => {
      const { company, technician, code } = await server.addCompany();
      await server.call(code, `/companies/${company.id}/tasks`);
      await server.services.technicians.issueCode(company.id, technician.id);
      await assertUnauthorized(company.id, code.portalToken);
    });

    test('the token of a removed technician', async () => {
      const { company, technician, code } = await server.addCompany();
      await server.services.technicians.remove(company.id, technician.id);
      await assertUnauthorized(company.id, code.portalToken);
    });

    test('the token of a deleted company', async () => {
      const { company, code } = await server.addCompany();
      await server.services.erasure.eraseCompany(company.id);
      await assertUnauthorized(company.id, code.portalToken);
    });

    if (path.includes('{companyId}')) {
      test('the token of another company', async () => {
        const { company } = await server.addCompany();
        const { code: otherCode } = await server.addCompany();
        await assertUnauthorized(company.id, otherCode.portalToken);
      });
    }
  });
}
