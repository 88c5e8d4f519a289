import csrfProtection from '@fastify/csrf-protection';
import formbody from '@fastify/formbody';
import multipart from '@fastify/multipart';
import fastifyPlugin from 'fastify-plugin';
import { ValidationError } from 'yup';
import { MAX_ENCODED_LOGO_BYTES, toRetainedValues } from '../../forms/fileFields.js';
import { MEGABYTE } from '../../limits.js';
import { limitBodySize } from '../limitBodySize.js';

// A body up to this size is read completely, so that a form with an oversized file keeps its other values.
const MAX_FORM_BYTES = 30 * MEGABYTE;

/** Parses form bodies and requires a CSRF token on every POST. */
export default fastifyPlugin(async (app) => {
  app.removeAllContentTypeParsers();
  await app.register(formbody);
  app.addHook('preValidation', async (request) => {
    if (request.isMultipart()) limitBodySize(request, MAX_FORM_BYTES);
  });
  await app.register(multipart, {
    attachFieldsToBody: 'keyValues',
    // An oversized file is truncated to one byte over the limit, and its field's validation rejects it.
    throwFileSizeLimit: false,
    limits: { files: 1, fields: 12, fieldSize: MAX_ENCODED_LOGO_BYTES, fileSize: app.config.limits.logoBytes + 1 },
  });
  await app.register(csrfProtection, { cookieOpts: { ...app.cookieOptions, signed: true }, logLevel: 'info' });

  // The multipart parser's errors have no status code, so the error handler recognizes them by this flag.
  app.decorateRequest('isParsingBody', false);
  app.addHook('preParsing', async (request) => {
    request.isParsingBody = true;
  });
  app.addHook('preValidation', async (request) => {
    request.isParsingBody = false;
  });

  app.addHook('preValidation', (request, reply, done) => {
    if (request.method === 'POST' && !request.is404) app.csrfProtection(request, reply, done);
    else done();
  });

  /** Returns `submit()`. On a ValidationError, renders `view` with the submitted values and each field's error. */
  app.decorateReply('handleForm', async function (view, viewData, submit) {
    try {
      return await submit();
    } catch (error) {
      if (!ValidationError.isError(error)) throw error;
      const errors = Object.fromEntries(error.inner.map(({ path, message }) => [path, `validation.${message}`]));
      const values = await toRetainedValues(this.request.body);
      return this.code(400).renderPage(view, { ...viewData, values, errors });
    }
  });
});
