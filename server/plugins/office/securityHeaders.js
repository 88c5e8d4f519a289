import helmet from '@fastify/helmet';
import fastifyPlugin from 'fastify-plugin';

const SELF = ["'self'"];
const NONE = ["'none'"];

/** The CSP allows only same-origin resources, plus data: images for Bootstrap's controls and an unsaved logo. */
export default fastifyPlugin(async (app) => {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: NONE,
        scriptSrc: SELF,
        styleSrc: SELF,
        fontSrc: SELF,
        imgSrc: [...SELF, 'data:'],
        formAction: SELF,
        baseUri: NONE,
        frameAncestors: NONE,
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
  });
});
