import { ForeignKeyConstraintError } from 'sequelize';
import { batchCalls } from '../batching.js';

const REPORT_ERASED_SQLSTATE = 'FS001';
const FIELDS = ['companyId', 'id', 'technicianId', 'documentText', 'fileKey', 'photoCount', 'bytes'];

// The fixed order prevents deadlocks between batches that contain the same reports.
const INSERT_REPORTS = `
  INSERT INTO reports (company_id, id, technician_id, document, file_key, photo_count, bytes)
  SELECT * FROM unnest($1::uuid[], $2::uuid[], $3::uuid[], $4::json[], $5::uuid[], $6::smallint[], $7::integer[])
  ORDER BY 1, 2
  ON CONFLICT (company_id, id) DO NOTHING RETURNING file_key AS "fileKey"`;

const isReportOrCompanyErased = (error) =>
  error.parent?.code === REPORT_ERASED_SQLSTATE || error instanceof ForeignKeyConstraintError;

/**
 * Returns `insertReport(row)`, which resolves after the commit to whether the row was inserted. Concurrent calls share
 * one commit. If it rejects, the outcome is unknown: the connection may have failed after the commit.
 */
export function createReportInserter(database) {
  async function insertBatch(rows) {
    try {
      const columns = FIELDS.map((field) => rows.map((row) => row[field]));
      const insertedKeys = (await database.select(INSERT_REPORTS, columns)).map(({ fileKey }) => fileKey);
      return rows.map(({ fileKey }) => insertedKeys.includes(fileKey));
    } catch (error) {
      if (!isReportOrCompanyErased(error)) throw error;
      if (rows.length === 1) return [false];
      // One row rolled the whole statement back, so each is retried alone.
      return (await Promise.all(rows.map((row) => insertBatch([row])))).flat();
    }
  }

  return batchCalls(insertBatch);
}
