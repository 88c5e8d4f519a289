import { companyPath } from './client.js';
import { rosterSchema } from './replySchemas.js';

/** The roster. The phone's own row carries the prefix that this installation numbers with. */
export const createTechnicianService = (client) => ({
  list: (link, { signal } = {}) =>
    client.json(
      { url: companyPath(link, 'technicians'), headers: { 'Installation-Id': link.installationId }, link, signal },
      rosterSchema,
    ),
});
