import { hash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import { foldText } from '@fieldslip/rules';
import { Op } from 'sequelize';
import { MEGABYTE } from '../../limits.js';
import { readTable } from '../tables/index.js';
import { TableError } from '../tables/TableError.js';
import { TASK_COLUMNS } from './columns.js';
import { createTaskRowParser } from './taskRows.js';

const MAX_UNPACKED_BYTES = 20 * MEGABYTE;
const MAX_HEADING_LENGTH = 80;

/** Returns a hash that is equal for duplicate tasks. */
function getImportKey({ customerName, address, vatNumber, phone, workType, notes, dueAt, technicianId }) {
  const texts = [customerName, address, vatNumber, phone, workType, notes, technicianId].map(foldText);
  return hash('sha256', JSON.stringify([...texts, new Date(dueAt)]));
}

/** Tasks from a spreadsheet: `preview` saves nothing, and `save` takes the tasks of its rows that have no problem. */
export function createTaskImport({ config: { limits }, database: { sequelize, Company, Task, Technician } }) {
  const rosterOf = (companyId, options) => Technician.findAll({ where: { companyId, removedAt: null }, ...options });

  /** Those of `tasks` that repeat neither an earlier one nor a stored one, imported or typed. */
  async function newAmong(companyId, tasks, transaction) {
    const keys = tasks.map(getImportKey);
    const stored = await Task.findAll({
      where: {
        companyId,
        [Op.or]: [{ importKey: keys }, { dueAt: tasks.map(({ dueAt }) => dueAt), status: ['open', 'done'] }],
      },
      raw: true,
      transaction,
    });
    const seen = new Set(stored.flatMap((task) => [task.importKey, getImportKey(task)]));
    return tasks.filter((_, at) => !seen.has(keys[at]) && seen.add(keys[at]));
  }

  async function readRowsWithinLimits(bytes) {
    if (bytes.length > limits.taskFileBytes) {
      throw new TableError('tooLarge', { megabytes: limits.taskFileBytes / MEGABYTE });
    }
    const rows = [];
    const ignoredHeadings = new Set();
    const onIgnoredCell = (heading) => ignoredHeadings.add(heading.slice(0, MAX_HEADING_LENGTH));
    let characterCount = 0;
    for await (const batch of readTable(bytes, TASK_COLUMNS, {
      maxUnpackedBytes: MAX_UNPACKED_BYTES,
      onIgnoredCell,
    })) {
      for (const row of batch) {
        rows.push(row);
        if (rows.length > limits.taskFileRows) throw new TableError('tooManyRows', { most: limits.taskFileRows });
        // Every cell of a small workbook can refer to one long shared string.
        for (const value of Object.values(row.values)) characterCount += value.length;
        if (characterCount > 2 * limits.taskFileBytes) throw new TableError('unpacksTooLarge');
      }
      await setImmediate();
    }
    if (rows.length === 0) throw new TableError('noRows');
    return { tableRows: rows, ignoredHeadings: [...ignoredHeadings] };
  }

  return {
    /**
     * Returns `{ rows: [{ line, sheet, task, technicianName, problems, isDuplicate }], ignoredHeadings }`, or throws a
     * TableError. `ignoredHeadings` names the non-empty columns that were not read.
     */
    async preview(company, bytes) {
      const { tableRows, ignoredHeadings } = await readRowsWithinLimits(bytes);
      const parseRow = createTaskRowParser(company, await rosterOf(company.id), tableRows);
      const rows = [];
      for (const tableRow of tableRows) {
        rows.push(parseRow(tableRow));
        // Yields to the event loop, so that a large file does not block other requests.
        await setImmediate();
      }

      const validTasks = rows.filter(({ problems }) => problems.length === 0).map(({ task }) => task);
      const newTasks = new Set(await newAmong(company.id, validTasks));
      return {
        ignoredHeadings,
        rows: rows.map((row) => ({ ...row, isDuplicate: row.problems.length === 0 && !newTasks.has(row.task) })),
      };
    },

    /** Answers `{ created, duplicates }`. The task of a technician who was removed since the preview goes to anyone. */
    save: ({ id: companyId }, tasks) =>
      sequelize.transaction(async (transaction) => {
        await Company.findByPk(companyId, { lock: transaction.LOCK.NO_KEY_UPDATE, transaction });
        const roster = new Set(
          (await rosterOf(companyId, { lock: transaction.LOCK.SHARE, transaction })).map(({ id }) => id),
        );
        const fresh = await newAmong(companyId, tasks, transaction);
        await Task.bulkCreate(
          fresh.map((task) => ({
            ...task,
            companyId,
            technicianId: roster.has(task.technicianId) ? task.technicianId : null,
            importKey: getImportKey(task),
          })),
          { transaction, returning: false },
        );
        return { created: fresh.length, duplicates: tasks.length - fresh.length };
      }),
  };
}
