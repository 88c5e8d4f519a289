import { notFound } from '../../Refusal.js';

/** Returns `record`, or throws a 404. Services return null for unknown ids and for other companies' ids. */
export function requireFound(record) {
  if (!record) throw notFound('Record not found.');
  return record;
}

/** The route config of a form whose values are preserved when its session has ended. */
export const RECOVERABLE = { isRecoverable: true };

/** The company's technicians, including removed ones, and their names by id. */
export async function loadTechnicians({ server, company }) {
  const technicians = await server.services.technicians.list(company.id);
  return { technicians, technicianNames: Object.fromEntries(technicians.map(({ id, fullName }) => [id, fullName])) };
}

/** The signed-in company's report with the route's `id` parameter. */
export const loadReport = async ({ server, company, params }) =>
  requireFound(await server.services.reportDetails.getReport(company.id, params.id));
