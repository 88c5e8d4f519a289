import { createReadStream } from 'node:fs';
import { fileNamePart } from '@fieldslip/rules';
import { sendFile } from './downloads.js';
import { loadReport, requireFound } from './requestHelpers.js';
import { ID_PARAM, objectSchema, UUID } from './schemas.js';

const PHOTO_SCHEMA = { params: objectSchema({ id: UUID, photoNumber: { type: 'integer', minimum: 1 } }) };

export default async function reportFileRoutes(app) {
  const { files } = app.services;

  app.get('/reports/:id/pdf', { schema: ID_PARAM }, async (request, reply) => {
    const report = await loadReport(request);
    const { number, customer } = report.document;
    const fileName = `${fileNamePart(number)} ${fileNamePart(customer.name)}.pdf`;
    return sendFile(reply, fileName, createReadStream(files.pdfPath(report)), 'inline');
  });

  app.get('/reports/:id/photos/:photoNumber', { schema: PHOTO_SCHEMA }, async (request, reply) => {
    const { photoNumber } = request.params;
    const report = await loadReport(request);
    requireFound(report.document.photos[photoNumber - 1]);
    const fileName = `${fileNamePart(report.document.number)} (${photoNumber}).jpg`;
    return sendFile(reply, fileName, createReadStream(files.photoPath(report, photoNumber - 1)), 'inline');
  });
}
