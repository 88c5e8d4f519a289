import swagger from '@fastify/swagger';
import fastifyPlugin from 'fastify-plugin';

/** Serves the description that the routes' schemas add up to. Routes without a tag, the office's, stay out of it. */
export default fastifyPlugin(async (app) => {
  await app.register(swagger, {
    hideUntagged: true,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Fieldslip', description: "What a technician's phone asks of the office.", version: '1.0.0' },
      servers: [{ url: app.config.publicUrl }],
      components: { securitySchemes: { portalToken: { type: 'http', scheme: 'bearer' } } },
    },
  });

  app.get('/openapi.json', { schema: { hide: true } }, async () => app.swagger());
});
