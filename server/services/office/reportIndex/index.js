import { updateDuplicateFlags, updateFollowUpFlags, updateStates } from './derivedColumns.js';
import { insertEntries } from './entries.js';
import { addSearchTerms, removeSearchTerms } from './searchTerms.js';

const BATCH_SIZE = 200;

const PEEK_QUEUE = 'SELECT id FROM report_index_queue WHERE company_id = $companyId ORDER BY received_at LIMIT 1';

const DEQUEUE_BATCH = `
  DELETE FROM report_index_queue WHERE company_id = $companyId AND (received_at, id) IN (
    SELECT received_at, id FROM report_index_queue WHERE company_id = $companyId
    ORDER BY received_at, id LIMIT ${BATCH_SIZE}
  ) RETURNING id`;

// Erasure does not remove a sequence number from this table, so an erased report is not shown as a gap.
const ADD_SEQUENCES = `
  INSERT INTO received_sequences
    SELECT $companyId, prefix, (array_agg(technician_id))[1], range_agg(int4range(sequence, sequence, '[]'))
    FROM unnest($prefixes::text[], $sequences::integer[], $technicianIds::uuid[])
      AS received (prefix, sequence, technician_id)
    GROUP BY prefix
  ON CONFLICT (company_id, prefix) DO UPDATE SET sequences = received_sequences.sequences + excluded.sequences`;

const RECORD_ERASED_INVOICED_VISITS = `
  INSERT INTO erased_invoiced_visits
    SELECT company_id, visit_id FROM report_index
    WHERE company_id = $companyId AND id = ANY($reportIds) AND invoiced_at IS NOT NULL
  ON CONFLICT DO NOTHING`;

const SET_NEEDS_ANOTHER_VISIT = `
  UPDATE report_index SET needs_another_visit = $needsAnotherVisit WHERE company_id = $companyId AND id = $id
  RETURNING case_id AS "caseId"`;

const addSequences = (query, reports) =>
  query(ADD_SEQUENCES, {
    prefixes: reports.map(({ document }) => document.prefix),
    sequences: reports.map(({ document }) => document.sequence),
    technicianIds: reports.map(({ technicianId }) => technicianId),
  });

/**
 * Maintains `report_index` and its derived tables. Uploads are indexed in batches, in the background and before every
 * page that reads the index. A lock on the company row serializes writers; it does not block uploads.
 */
export function createReportIndex({ database }) {
  const { sequelize, Company, Report, ReportIndexEntry } = database;

  /** Returns `query(sql, bind)`, which runs in `transaction` and binds `$companyId`. */
  async function lockCompany(companyId, transaction) {
    await Company.findByPk(companyId, { attributes: ['id'], lock: transaction.LOCK.NO_KEY_UPDATE, transaction });
    return (sql, bind) => database.select(sql, { ...bind, companyId }, { transaction });
  }

  /** Calls `callback({ query, transaction })` in a transaction that holds the company's lock. */
  const runLocked = (companyId, callback) =>
    sequelize.transaction(async (transaction) =>
      callback({ query: await lockCompany(companyId, transaction), transaction }),
    );

  /** Returns true if the batch was full, in which case the queue may hold more reports. */
  const indexBatch = (companyId) =>
    runLocked(companyId, async ({ query, transaction }) => {
      const reportIds = (await query(DEQUEUE_BATCH)).map(({ id }) => id);
      const where = { companyId, id: reportIds };
      const reports = await Report.findAll({ where, order: ['receivedAt'], raw: true, transaction });
      if (reports.length > 0) {
        const entries = await insertEntries(query, reports);
        await addSearchTerms(query, reportIds);
        await addSequences(query, reports);
        await updateStates(query, entries);
        await updateFollowUpFlags(query, entries);
        await updateDuplicateFlags(query, entries);
      }
      return reportIds.length === BATCH_SIZE;
    });

  return {
    runLocked,

    /** Returns null if the company has no reports. */
    getMaxEntryId: (companyId) => ReportIndexEntry.max('entryId', { where: { companyId } }),

    /** Stops at the first partial batch, so continuous uploads cannot delay the caller indefinitely. */
    async indexPendingReports(companyId) {
      let hasPending = (await database.select(PEEK_QUEUE, { companyId })).length > 0;
      while (hasPending) hasPending = await indexBatch(companyId);
    },

    /** Indexes one batch per company. Returns true if the queue may hold more reports. */
    async indexNextBatches() {
      let hasPending = false;
      for (const { id } of await database.select('SELECT DISTINCT company_id AS id FROM report_index_queue')) {
        if (await indexBatch(id)) hasPending = true;
      }
      return hasPending;
    },

    /** Overrides the flag in the report's index entry. The signed document keeps its own value. */
    setNeedsAnotherVisit: (companyId, id, needsAnotherVisit) =>
      runLocked(companyId, async ({ query }) => {
        const entries = await query(SET_NEEDS_ANOTHER_VISIT, { id, needsAnotherVisit });
        await updateFollowUpFlags(query, entries);
      }),

    /** Call it within the `transaction` that erases the reports. */
    async removeEntries(companyId, reportIds, transaction) {
      const query = await lockCompany(companyId, transaction);
      const where = { companyId, id: reportIds };
      const entries = await ReportIndexEntry.findAll({ where, transaction });
      await removeSearchTerms(query, reportIds);
      await query(RECORD_ERASED_INVOICED_VISITS, { reportIds });
      await ReportIndexEntry.destroy({ where, transaction });
      await updateDuplicateFlags(query, entries);
    },
  };
}
