import BackendError from '../../api/BackendError.js';

/** Answers the office's final refusal of a call, or null when it went through. Any other failure is thrown on. */
export const refusalOf = (call) =>
  call.then(
    () => null,
    (error) => (error instanceof BackendError && !error.isTemporary ? error : Promise.reject(error)),
  );

/** Notes a refusal, and answers whether it stands: one earned by a token that has since been replaced does not. */
export async function recordRefusal(tx, { companyId, portalToken }, { kind, itemId }, refusal) {
  const { changes } = await tx.run(
    `INSERT OR REPLACE INTO delivery_failures (companyId, kind, itemId, problem, reason)
     SELECT id, ?, ?, ?, ? FROM companies WHERE id = ? AND portalToken = ?`,
    [kind, itemId, refusal.kind, refusal.reason, companyId, portalToken],
  );
  return changes > 0;
}

/** Puts everything of a company that was refused back in the queue. */
export async function requeueRefused(tx, companyId) {
  await tx.run(`UPDATE reports SET uploadState = 'pending' WHERE companyId = ? AND uploadState = 'failed'`, [
    companyId,
  ]);
  await tx.run('DELETE FROM delivery_failures WHERE companyId = ?', [companyId]);
}
