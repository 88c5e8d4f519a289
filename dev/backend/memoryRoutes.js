import { isValidVat, reportSchema } from '@fieldslip/rules';

export const FIXED_BUSINESS = { name: 'Example Ltd', address: '1 Main St, Athens' };

export const refusal = (status, code) => ({ status, body: { code, message: code } });

const bytesOf = async (file) => new Uint8Array(await file.arrayBuffer());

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
  const own = office.tasks.filter(({ technicianId }) => [null, technician.id].includes(technicianId));
  return { status: 200, body: own.map(({ technicianId, ...task }) => task) };
}

function finishTask({ office, id }) {
  const task = office.tasks.find((each) => each.id === id);
  if (!task) return refusal(404, 'notFound');
  task.status = 'done';
  return { status: 204 };
}

async function storeReport({ office, data }) {
  const document = JSON.parse(data.get('report'));
  const files = [...data.getAll('pdf'), ...data.getAll('photos')];
  if (!reportSchema.isValidSync(document) || files.length !== document.photos.length + 1)
    return refusal(400, 'invalid');
  const [pdf, ...photos] = await Promise.all(files.map(bytesOf));
  const held = office.reports.get(document.id);
  if (held && JSON.stringify(held.document) !== JSON.stringify(document)) return refusal(409, 'conflict');
  if (!held) office.reports.set(document.id, { document, pdf, photos });
  return { status: held ? 200 : 201, body: { id: document.id } };
}

function serveLogo({ offices, id }) {
  const logo = offices.find((office) => office.id === id)?.logo;
  return logo ? { status: 200, bytes: logo } : refusal(404, 'notFound');
}

const lookUpVat = ({ id }) => (isValidVat(id) ? { status: 200, body: FIXED_BUSINESS } : refusal(400, 'invalid'));

const withToken = (handler) => (request) => {
  const isCaller = ({ code }) => code && request.headers.get('Authorization') === `Bearer ${code.portalToken}`;
  const office = request.offices.find(({ technicians }) => technicians.some(isCaller));
  if (!office) return refusal(401, 'unauthorized');
  return handler({ ...request, office, technician: office.technicians.find(isCaller) });
};

const ofOwnCompany = (handler) =>
  withToken((request) => (request.id === request.office.id ? handler(request) : refusal(401, 'unauthorized')));

const ROUTES = [
  [/^get \/companies\/([^/]+)\/technicians$/, ofOwnCompany(listTechnicians)],
  [/^get \/companies\/([^/]+)\/tasks$/, ofOwnCompany(listTasks)],
  [/^post \/companies\/([^/]+)\/reports$/, ofOwnCompany(storeReport)],
  [/^post \/tasks\/([^/]+)\/done$/, withToken(finishTask)],
  [/^get \/companies\/([^/]+)\/logo$/, serveLogo],
  [/^get \/registry\/vat\/([^/]+)$/, lookUpVat],
];

/** Answers `{ status, body }` to a request whose `line` is like `get /companies/ID/tasks`. */
export async function answer(offices, request) {
  for (const [pattern, handler] of ROUTES) {
    const [, id] = pattern.exec(request.line) ?? [];
    if (id) return handler({ ...request, offices, id: decodeURIComponent(id) });
  }
  return refusal(404, 'notFound');
}
