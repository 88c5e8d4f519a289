import BackendError from '../api/BackendError.js';
import { readCompany } from '../companies/companyRows.js';
import { coalesce } from './coalesce.js';
import { refusalOf } from './errands/refusals.js';
import { installationIdOf } from './installation.js';
import { storeCode } from './setupCodes.js';
import { reportedTaskIds, storeTasks } from './taskRows.js';

const isUnauthorized = (failure) => failure.kind === 'unauthorized';

async function storeRoster(tx, companyId, roster) {
  await tx.run('DELETE FROM technicians WHERE companyId = ?', [companyId]);
  await tx.insertAll(
    'technicians',
    roster.map(({ id, fullName, isSelf }) => ({ companyId, id, fullName, isSelf })),
  );
}

async function storeGrantedPrefix(database, companyId, roster) {
  const prefix = roster.find(({ isSelf }) => isSelf)?.prefix;
  if (!prefix) return;
  await database.run('UPDATE companies SET prefix = ?1, grantedPrefix = ?1 WHERE id = ?2', [prefix, companyId]);
}

/** Fetches rosters and tasks. A failure leaves the stored copy, and is noted on the company for Home's hint. */
export function createRefresher(core, { signal }) {
  const { backend, database, device, pendingCodes } = core;
  const refreshers = new Map();

  /** Runs `write` only if the company still holds the token that it had at the request. Resolves to whether it ran. */
  const whileLinked = ({ id, portalToken }, write) =>
    database.transaction(async (tx) => {
      const company = await readCompany(tx, id);
      const isLinked = !signal.aborted && company?.portalToken === portalToken;
      if (isLinked) await write(tx, company);
      return isLinked;
    });

  async function fetchRoster(company) {
    const installationId = await installationIdOf(core, company);
    const roster = await backend.technicians.list({ ...company, installationId }, { signal });
    // The prefix belongs to this installation, even if the token was replaced or removed during the request.
    await storeGrantedPrefix(database, company.id, roster);
    await whileLinked(company, (tx) => storeRoster(tx, company.id, roster));
  }

  async function fetchTasks(company) {
    const reportedIds = await reportedTaskIds(database, company.id);
    const tasks = await backend.tasks.list(company, { signal });
    await whileLinked(company, (tx) => storeTasks(tx, company.id, tasks, reportedIds));
  }

  /** Stores the newest pending code that the office accepts, and discards the older and the revoked ones. */
  async function verifyPendingCodes(id) {
    const codes = await pendingCodes.list(id);
    if (codes.length === 0 || !(await device.network.isConnected())) return;
    const company = await readCompany(database, id);
    if (!company?.portalToken) return;
    for (const code of codes) {
      // Unlike a roster request, this one does not claim the code's prefix.
      const refusal = await refusalOf(backend.tasks.list({ ...company, portalToken: code.portalToken }, { signal }));
      if (!refusal) {
        const isStored = await whileLinked(company, (tx) => storeCode(tx, device, code));
        if (isStored) await pendingCodes.remove(id, codes);
        return;
      }
      if (isUnauthorized(refusal)) await pendingCodes.remove(id, [code]);
    }
  }

  async function failureToFetch(company) {
    if (backend.hasAddress && !(await device.network.isConnected())) return new BackendError('unreachable');
    const results = await Promise.allSettled([fetchRoster(company), fetchTasks(company)]);
    const failures = results.flatMap(({ reason }) => reason ?? []);
    return failures.find(isUnauthorized) ?? failures[0] ?? null;
  }

  async function refreshOnce(id) {
    // After a failure the codes stay pending for the next refresh, and the current token stays in use.
    await verifyPendingCodes(id).catch(() => {});
    const company = await readCompany(database, id);
    if (!company?.portalToken || signal.aborted) return null;
    const failure = await failureToFetch(company);
    await whileLinked(company, async (tx, { refreshProblem }) => {
      if (!failure) await tx.update('companies', id, { refreshProblem: null, refreshedAt: device.now().toISOString() });
      // Losing the signal does not make a refused token good again.
      else if (refreshProblem !== 'unauthorized') {
        await tx.update('companies', id, { refreshProblem: failure.kind ?? 'notStored' });
      }
    });
    return failure;
  }

  /** Answers why the company could not be refreshed, or null. */
  function refresh(id) {
    if (!refreshers.has(id))
      refreshers.set(
        id,
        coalesce(() => refreshOnce(id)),
      );
    return refreshers.get(id)();
  }

  return { refresh };
}
