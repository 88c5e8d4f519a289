import { fileNamePart } from '@fieldslip/rules';
import { toDataURL } from 'qrcode';
import { NO_INPUT } from './schemas.js';

// A single byte segment, so that a scanner detects the encoding from the whole payload.
const renderQrCode = (code) =>
  toDataURL([{ data: Buffer.from(JSON.stringify(code)), mode: 'byte' }], { errorCorrectionLevel: 'M', scale: 10 });

export default async function credentialsRoutes(app) {
  app.get('/credentials', { schema: NO_INPUT }, async (request, reply) => {
    const credentials = reply.consumeCredentials();
    if (!credentials) return reply.code(410).renderPage('error', { errorKey: 'credentialsGone' });

    const { officeKey, code, technicianId } = credentials;
    if (!code) return reply.renderPage('credentials', { officeKey });

    const { fullName } = await app.services.technicians.get(request.company.id, technicianId);
    const imageUrl = await renderQrCode(code);
    const setupCode = { fullName, prefix: code.prefix, imageUrl, fileName: fileNamePart(fullName) };
    return reply.renderPage('credentials', { officeKey, setupCode });
  });
}
