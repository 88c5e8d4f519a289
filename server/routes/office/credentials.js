import { fileNamePart } from '@fieldslip/rules';
import { toBuffer, toString } from 'qrcode';
import { sendFile } from './downloads.js';
import { NO_INPUT, objectSchema, STRING } from './schemas.js';

const BASE64URL = { type: 'string', pattern: '^[\\w-]{2,2000}$' };
const KEY_DOWNLOAD_SCHEMA = { body: objectSchema({ officeKey: BASE64URL }, ['officeKey']) };
const CODE_DOWNLOAD_SCHEMA = {
  body: objectSchema({ encodedCode: BASE64URL, fullName: STRING }, ['encodedCode', 'fullName']),
};

const QR_OPTIONS = { errorCorrectionLevel: 'M', scale: 10 };

// A single byte segment, so that a scanner detects the encoding from the whole payload.
const toQrSegments = (payload) => [{ data: payload, mode: 'byte' }];

/** A browser's download history stores URLs, including data: URLs, so the QR code is inline and downloads are POSTs. */
export default async function credentialsRoutes(app) {
  app.get('/credentials', { schema: NO_INPUT }, async (request, reply) => {
    const credentials = reply.consumeCredentials();
    if (!credentials) return reply.code(410).renderPage('error', { errorKey: 'credentialsGone' });

    const { officeKey, code, technicianId } = credentials;
    if (!code) return reply.renderPage('credentials', { officeKey });

    const { fullName } = await app.services.technicians.get(request.company.id, technicianId);
    const payload = Buffer.from(JSON.stringify(code));
    const svg = await toString(toQrSegments(payload), { ...QR_OPTIONS, type: 'svg' });
    const setupCode = { fullName, prefix: code.prefix, svg, encodedCode: payload.toString('base64url') };
    return reply.renderPage('credentials', { officeKey, setupCode });
  });

  app.post('/credentials/key', { schema: KEY_DOWNLOAD_SCHEMA }, ({ body, t }, reply) =>
    sendFile(reply, `${t('credentials.keyFileName')}.txt`, Buffer.from(body.officeKey)),
  );

  app.post('/credentials/code', { schema: CODE_DOWNLOAD_SCHEMA }, async ({ body }, reply) => {
    const png = await toBuffer(toQrSegments(Buffer.from(body.encodedCode, 'base64url')), QR_OPTIONS);
    return sendFile(reply, `Fieldslip ${fileNamePart(body.fullName)}.png`, png);
  });
}
