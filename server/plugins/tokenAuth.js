import fastifyPlugin from 'fastify-plugin';
import { unauthorized } from '../Refusal.js';

const BEARER = /^Bearer +(\S+)$/i;

/** Lets in only a technician's token, and only under its own company's id. Sets `request.technician`. */
export default fastifyPlugin(async (app) => {
  app.decorateRequest('technician', null);

  app.addHook('onRequest', async (request, reply) => {
    const [, token] = BEARER.exec(request.headers.authorization ?? '') ?? [];
    const technician = token && (await app.services.technicians.authenticate(token));
    const { companyId } = request.params;
    if (!technician || (companyId !== undefined && companyId.toLowerCase() !== technician.companyId)) {
      reply.header('www-authenticate', 'Bearer');
      throw unauthorized();
    }
    request.technician = technician;
  });
});
