import multipart from '@fastify/multipart';
import { invalidField, Refusal, tooLarge } from '../../Refusal.js';
import { perTechnician } from './rates.js';
import { companyParams, objectOf, refusal, text, withToken } from './schemas.js';

const MOST_PARTS = 50;
const fileOf = (contentMediaType) => ({ type: 'string', format: 'binary', contentMediaType });
const receipt = (description) => ({ description, ...objectOf({ id: text }) });

const schema = withToken({
  summary: 'Hand in a signed report',
  params: companyParams,
  consumes: ['multipart/form-data'],
  response: {
    200: receipt('It was already here, or the office has erased it'),
    201: receipt('Durably stored with all its files'),
    400: refusal('An invalid document, or a file missing, extra or of the wrong kind'),
    409: refusal('A different document has this id'),
    413: refusal('Over a limit in bytes'),
    507: refusal("The company's storage or the disk is full"),
  },
});

// The body is checked as it streams, so this schema only describes it.
const body = objectOf(
  { report: { ...text, description: 'The report document, as JSON' }, pdf: fileOf('application/pdf') },
  { photos: { type: 'array', items: fileOf('image/jpeg'), description: 'One for each of report.photos, in order' } },
);
const config = { swaggerTransform: ({ url }) => ({ url, schema: { ...schema, body } }) };

/** Whatever goes wrong while reading a request is its sender's doing. */
async function* fromSender(source) {
  try {
    yield* source;
  } catch (error) {
    throw invalidField('body', `not whole multipart/form-data (${error.message})`);
  }
}

async function* partsOf(request) {
  for await (const { fieldname, filename, file } of fromSender(request.parts())) {
    yield { field: fieldname?.slice(0, 100), isFile: filename !== undefined, chunks: fromSender(file) };
  }
}

export default async function reports(app) {
  const { uploadBytes, rates } = app.config.limits;
  // Only refusals count against the rate, so that no backlog is ever slowed.
  const refusals = app.createRateLimit(perTechnician(rates.refusedUploads));

  // Text fields stream too, so that one rule limits and decodes them whatever type their sender names.
  await app.register(multipart, { isPartAFile: () => true, limits: { parts: MOST_PARTS, fileSize: uploadBytes } });

  async function receive(request, reply) {
    const { isExceeded, ttlInSeconds } = await refusals(request, { increment: false });
    if (isExceeded) {
      reply.header('retry-after', ttlInSeconds);
      throw new Refusal(429, 'tooManyRequests', `Too many refused uploads. Try again in ${ttlInSeconds} seconds.`);
    }
    if (Number(request.headers['content-length']) > uploadBytes) throw tooLarge('body', uploadBytes);
    return app.services.uploads.receive(request.technician, partsOf(request));
  }

  app.post('/companies/:companyId/reports', { schema, config }, async (request, reply) => {
    try {
      const { id, isNew } = await receive(request, reply);
      return reply.code(isNew ? 201 : 200).send({ id });
    } catch (error) {
      // A phone reads the answer only once it has sent everything, so the rest is let through and dropped.
      request.raw.unpipe().resume();
      if (error.statusCode < 429) await refusals(request);
      throw error;
    }
  });
}
