import { versionOf } from '@fieldslip/rules';
import { isUuid } from '../database/ids.js';

const BATCH = 200;

const tombstoneOf = ({ companyId, id, document }) => ({
  companyId,
  id,
  prefix: document.prefix,
  sequence: document.sequence,
  ...versionOf(document),
});

/** Deletion on request. Rows go in one transaction and files right after; the sweep finishes what a crash leaves. */
export function createErasure({ database: { sequelize, Company, ErasedReport, Report }, sweeper }) {
  return {
    /** Answers how many went. `within(transaction)` first deletes whatever else must go with them. */
    async eraseReports(companyId, ids, { within } = {}) {
      const erased = await sequelize.transaction(async (transaction) => {
        await within?.(transaction);
        let count = 0;
        for (let start = 0; start < ids.length; start += BATCH) {
          const where = { companyId, id: ids.slice(start, start + BATCH).filter(isUuid) };
          const reports = await Report.findAll({ where, order: ['id'], lock: true, raw: true, transaction });
          await ErasedReport.bulkCreate(reports.map(tombstoneOf), { transaction });
          count += await Report.destroy({ where: { companyId, id: reports.map(({ id }) => id) }, transaction });
        }
        return count;
      });
      await sweeper.removeDiscarded();
      return erased;
    },

    /** Whether there was such a company. Its phones get 401 from then on. */
    async eraseCompany(id) {
      const existed = isUuid(id) && (await Company.destroy({ where: { id } })) > 0;
      await sweeper.removeDiscarded();
      return existed;
    },
  };
}
