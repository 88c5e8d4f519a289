import multipart from '@fastify/multipart';
import { Refusal } from '../../Refusal.js';
import { readMultipartParts } from './multipartParts.js';
import { perTechnician } from './rates.js';
import { companyParams, objectOf, refusal, text, withToken } from './schemas.js';

const MAX_PART_COUNT = 50;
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

export default async function reports(app) {
  const { uploadBytes, rates } = app.config.limits;
  // Only refused uploads count against the rate, so a backlog is never slowed.
  const checkRefusalRate = app.createRateLimit(perTechnician(rates.refusedUploads));

  // Text fields are streamed too, so that their limit and decoding do not depend on their Content-Type.
  await app.register(multipart, { isPartAFile: () => true, limits: { parts: MAX_PART_COUNT, fileSize: uploadBytes } });

  async function receiveUpload(request, reply) {
    const { isExceeded, ttlInSeconds } = await checkRefusalRate(request, { increment: false });
    if (isExceeded) {
      reply.header('retry-after', ttlInSeconds);
      throw new Refusal(429, 'tooManyRequests', `Too many refused uploads. Try again in ${ttlInSeconds} seconds.`);
    }
    return app.services.uploads.receive(request.technician, readMultipartParts(request, uploadBytes));
  }

  app.post('/companies/:companyId/reports', { schema, config }, async (request, reply) => {
    try {
      const { id, isNew } = await receiveUpload(request, reply);
      return reply.code(isNew ? 201 : 200).send({ id });
    } catch (error) {
      // A phone reads the response only after it has sent the whole body, so the remainder is drained.
      request.raw.unpipe().resume();
      if (error.statusCode < 429) await checkRefusalRate(request);
      throw error;
    }
  });
}
