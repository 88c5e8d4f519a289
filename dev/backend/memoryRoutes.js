import { isDeepStrictEqual } from 'node:util';
import { isValidVat, LIMITS, reportSchema } from '@fieldslip/rules';

export const FIXED_BUSINESS = { name: 'Example Ltd', address: '1 Main St, Athens' };

const PDF_SIGNATURE = Buffer.from('%PDF-');
const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

export const createErrorResponse = (status, message) => ({ status, body: { code: 'error', message } });

const readBytes = async (file) => new Uint8Array(await file.arrayBuffer());
const hasSignature = (bytes, signature) => signature.equals(bytes.subarray(0, signature.length));

function listTechnicians({ office, technician, headers }) {
  const installationId = headers.get('Installation-Id');
  const body = office.technicians.map(({ id, fullName }) => ({
    id,
    fullName,
    isSelf: id === technician.id,
    ...(id === technician.id && installationId && { prefix: office.prefixFor(technician, installationId) }),
  }));
  return { status: 200, body };
}

function listTasks({ office, technician }) {
  const visibleTasks = office.tasks.filter(({ technicianId }) => [null, technician.id].includes(technicianId));
  return { status: 200, body: visibleTasks.map(({ technicianId, ...task }) => task) };
}

function completeTask({ office, id }) {
  const task = office.tasks.find((candidate) => candidate.id === id);
  if (!task) return createErrorResponse(404, 'Unknown task');
  task.status = 'done';
  return { status: 204 };
}

/** Returns the error response for an invalid upload, or null. */
function validateUpload({ document, pdf, photos }) {
  try {
    reportSchema.validateSync(document);
  } catch (error) {
    return createErrorResponse(400, `report.${error.path}: invalid`);
  }
  if (!hasSignature(pdf, PDF_SIGNATURE)) return createErrorResponse(400, 'pdf: not a PDF file');
  if (photos.length !== document.photos.length || !photos.every((photo) => hasSignature(photo, JPEG_SIGNATURE))) {
    return createErrorResponse(400, `photos: expected ${document.photos.length} JPEG files`);
  }
  if (pdf.length > LIMITS.pdfBytes || photos.some((photo) => photo.length > LIMITS.photoBytes)) {
    return createErrorResponse(413, 'A file exceeds its size limit');
  }
  return null;
}

async function storeReport({ office, data }) {
  const document = JSON.parse(data.get('report'));
  const [pdf, ...photos] = await Promise.all([data.get('pdf'), ...data.getAll('photos')].map(readBytes));
  const errorResponse = validateUpload({ document, pdf, photos });
  if (errorResponse) return errorResponse;

  const storedReport = office.reports.get(document.id);
  if (storedReport && !isDeepStrictEqual(storedReport.document, document)) {
    return createErrorResponse(409, 'A different document has this id');
  }
  if (!storedReport) office.reports.set(document.id, { document, pdf, photos });
  return { status: storedReport ? 200 : 201, body: { id: document.id } };
}

function getLogo({ offices, id }) {
  const logo = offices.find((office) => office.id === id)?.logo;
  return logo ? { status: 200, bytes: logo } : createErrorResponse(404, 'The company has no logo');
}

const lookupVat = ({ id }) =>
  isValidVat(id) ? { status: 200, body: FIXED_BUSINESS } : createErrorResponse(400, 'vat: invalid');

const requireToken = (handler) => (request) => {
  const isCaller = ({ code }) => code && request.headers.get('Authorization') === `Bearer ${code.portalToken}`;
  const office = request.offices.find(({ technicians }) => technicians.some(isCaller));
  if (!office) return createErrorResponse(401, 'Unknown token');
  return handler({ ...request, office, technician: office.technicians.find(isCaller) });
};

const requireCompanyToken = (handler) =>
  requireToken((request) =>
    request.id === request.office.id ? handler(request) : createErrorResponse(401, 'Token of another company'),
  );

const ROUTES = [
  [/^get \/companies\/([^/]+)\/technicians$/, requireCompanyToken(listTechnicians)],
  [/^get \/companies\/([^/]+)\/tasks$/, requireCompanyToken(listTasks)],
  [/^post \/companies\/([^/]+)\/reports$/, requireCompanyToken(storeReport)],
  [/^post \/tasks\/([^/]+)\/done$/, requireToken(completeTask)],
  [/^get \/companies\/([^/]+)\/logo$/, getLogo],
  [/^get \/registry\/vat\/([^/]+)$/, lookupVat],
];

/** Dispatches on `request.method` and `request.path`. Returns `{ status, body }` or `{ status, bytes }`. */
export async function routeRequest(offices, request) {
  for (const [pattern, handler] of ROUTES) {
    const [, id] = pattern.exec(`${request.method} ${request.path}`) ?? [];
    if (id) return handler({ ...request, offices, id: decodeURIComponent(id) });
  }
  return createErrorResponse(404, 'Unknown route');
}
