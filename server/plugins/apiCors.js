import cors from '@fastify/cors';
import fastifyPlugin from 'fastify-plugin';

const API_PATH = /^\/(companies\/|tasks\/|registry\/|health|openapi\.json)/;

const CORS_OPTIONS = {
  origin: '*',
  methods: ['GET', 'POST'],
  allowedHeaders: ['Authorization', 'Content-Type', 'Installation-Id'],
  exposedHeaders: ['Retry-After'],
  maxAge: 7200,
};

// @fastify/cors handles preflights with one wildcard route, which also matches the office's paths.
const getCorsOptions = async ({ url }) => (API_PATH.test(url) ? CORS_OPTIONS : { origin: false });

/** Allows any origin to call the API, without credentials. */
export default fastifyPlugin(async (app) => {
  await app.register(cors, { delegator: getCorsOptions });
});
