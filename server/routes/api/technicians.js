import { perTechnician } from './rates.js';
import { companyParams, objectOf, refusal, text, withToken } from './schemas.js';

const schema = withToken({
  summary: "The company's technicians",
  params: companyParams,
  headers: {
    type: 'object',
    properties: {
      'installation-id': { ...text, maxLength: 100, description: 'A uuid that the phone makes on linking the company' },
    },
  },
  response: {
    200: {
      description: 'With Installation-Id, the isSelf row adds the prefix for that installation',
      type: 'array',
      items: objectOf({ id: text, fullName: text, isSelf: { type: 'boolean' } }, { prefix: text }),
    },
    400: refusal('Installation-Id is too long'),
  },
});

export default async function technicians(app) {
  const config = { rateLimit: perTechnician(app.config.limits.rates.phoneRequests) };

  app.get('/companies/:companyId/technicians', { schema, config }, async ({ technician: self, headers }) => {
    const installationId = headers['installation-id']?.toLowerCase();
    const prefix = installationId ? await app.services.series.prefixFor(self, installationId) : undefined;
    const everyone = await app.services.technicians.list(self.companyId);
    return everyone
      .filter(({ removedAt }) => !removedAt)
      .map(({ id, fullName }) =>
        id === self.id ? { id, fullName, isSelf: true, prefix } : { id, fullName, isSelf: false },
      );
  });
}
