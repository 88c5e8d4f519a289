import { foldText } from '@fieldslip/rules';
import { findFormCustomer } from '../customers/formCustomer.js';
import { wordsFilter } from '../database/paging.js';

const MOST_SUGGESTIONS = 5;

// What a correction took out was a mistake, and is not offered again.
const CURRENT = 'reportId NOT IN (SELECT reportId FROM report_summaries WHERE isReplaced = 1)';

/** What the technician would otherwise type again, from this company's signed reports alone. */
export function createSuggestions({ database, equipment }) {
  function mostUsed({ table, columns, keys }, companyId, typed) {
    const words = wordsFilter(keys.join(` || ' ' || `), typed);
    return database.all(
      `SELECT ${columns} FROM (
         SELECT count(*) AS uses, max(rowid) AS latest FROM ${table}
         WHERE companyId = ? AND ${keys[0]} > '' ${words.sql} AND ${CURRENT}
         GROUP BY ${keys} ORDER BY uses DESC, latest DESC LIMIT ${MOST_SUGGESTIONS}
       ) CROSS JOIN ${table} ON ${table}.rowid = latest ORDER BY uses DESC, latest DESC`,
      [companyId, ...words.params],
    );
  }

  async function lastUsed({ table, column, key }, companyId, typed) {
    const row = await database.first(
      `SELECT ${column} FROM ${table} WHERE companyId = ? AND ${key} = nullif(?, '') AND ${column} <> '' AND ${CURRENT}
       ORDER BY rowid DESC LIMIT 1`,
      [companyId, foldText(typed)],
    );
    return row?.[column] ?? null;
  }

  return {
    async models(companyId, typed) {
      const rows = await mostUsed({ table: 'equipment_lines', columns: 'model', keys: ['modelKey'] }, companyId, typed);
      return rows.map(({ model }) => model);
    },

    parts: (companyId, typed) =>
      mostUsed(
        { table: 'part_lines', columns: 'description, code', keys: ['descriptionKey', 'codeKey'] },
        companyId,
        typed,
      ),

    /** The model last written beside a serial, or null. */
    modelOf: (companyId, serial) =>
      lastUsed({ table: 'equipment_lines', column: 'model', key: 'serialKey' }, companyId, serial),

    /** The description last written beside a part's code, or null. */
    partOf: (companyId, code) =>
      lastUsed({ table: 'part_lines', column: 'description', key: 'codeKey' }, companyId, code),

    equipmentOf: async (companyId, form) =>
      equipment.ofCustomer((await findFormCustomer(database, companyId, form))?.id),

    async lastSigner(companyId, form) {
      const row = await database.first(
        `SELECT signerName FROM report_summaries AS summary CROSS JOIN signatures USING (reportId)
         WHERE customerId = ? AND role = 'customer' ORDER BY signedAtMs DESC, summary.rowid DESC LIMIT 1`,
        [(await findFormCustomer(database, companyId, form))?.id],
      );
      return row?.signerName ?? null;
    },
  };
}
