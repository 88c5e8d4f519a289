import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { reportSchema } from '@fieldslip/rules';
import { isRestoreChecklist, storedRows } from '../storedData.js';

const FILE_PATH = /\b(reports|logos|settings)\/[\w./-]+\.(jpg|png|pdf)/g;
const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

// Bookkeeping that the next refresh or start rewrites.
const TRANSIENT_COLUMNS = ['refreshProblem', 'refreshedAt', 'reminderId', 'reminderAt', 'reminderDueAt'];
const omitTransientColumns = (key, value) => (TRANSIENT_COLUMNS.includes(key) ? undefined : value);

async function serializeRows(phone) {
  const { trash, file_journal, ...rowsByTable } = await storedRows(phone);
  return Object.entries({ ...rowsByTable, settings: [phone.settings.get()] }).flatMap(([table, rows]) =>
    rows.map((row) => `${table} ${JSON.stringify(row, omitTransientColumns)}`),
  );
}

/**
 * The user's data as sorted lines, comparable between runs: ids are masked, and each file path is replaced by the hash
 * of its content. Fails if a row references a missing file.
 */
export async function readState(phone) {
  function hashFile(path) {
    const bytes = phone.device.files.stored.get(path);
    assert.ok(bytes, `Referenced file ${path} is missing`);
    return createHash('sha1').update(bytes).digest('hex');
  }
  const lines = await serializeRows(phone);
  return lines.map((line) => line.replace(FILE_PATH, hashFile).replace(UUID, 'ID')).sort();
}

export async function assertNoOrphanedFiles(phone) {
  const referencedPaths = new Set((await serializeRows(phone)).join('\n').match(FILE_PATH));
  const orphanedPaths = [...phone.device.files.stored.keys()].filter(
    (path) => !referencedPaths.has(path) && !isRestoreChecklist(path),
  );
  assert.deepEqual(orphanedPaths, []);
}

export async function assertDatabaseIntegrity({ database }) {
  assert.deepEqual(await database.all('PRAGMA integrity_check'), [{ integrity_check: 'ok' }]);
  assert.deepEqual(await database.all('PRAGMA foreign_key_check'), []);
}

/** Renders every signed report from its document and image files. Stores the PDFs that are still missing. */
export async function assertReportsPrintable({ database, pdf, reports }) {
  for (const { id, number } of await database.all(`SELECT id, number FROM reports WHERE status <> 'draft'`)) {
    reportSchema.validateSync((await reports.get(id)).document);
    const { html } = await pdf.preview(id);
    assert.ok(html.includes(number), `The printed report lacks its number ${number}`);
  }
}

export function assertTextNotStored({ device }, text) {
  const { databaseFiles, files, keyValue, reminders } = device.captureStorage();
  const stores = [...databaseFiles, ...files, ...keyValue, ['reminders', JSON.stringify(reminders)]];
  const matchingNames = stores.filter(([, content]) => content.includes(text)).map(([name]) => name);
  assert.deepEqual(matchingNames, [], `"${text}" is still stored in ${matchingNames}`);
}
