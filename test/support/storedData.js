import { CHECKLISTS_DIRECTORY } from '../../src/services/storage/createRestoreChecks.js';

const byContent = (one, other) => (JSON.stringify(one) < JSON.stringify(other) ? -1 : 1);

/** Every row of every table, by the table's name. */
export async function storedRows({ database }) {
  const rows = {};
  for (const { name } of await database.all(`SELECT name FROM sqlite_schema WHERE type = 'table'`)) {
    rows[name] = (await database.all(`SELECT * FROM ${name}`)).sort(byContent);
  }
  return rows;
}

export const isRestoreChecklist = (path) => path.startsWith(`${CHECKLISTS_DIRECTORY}/`);

/** Every file, by its path, except the cache and the checklists of a restore. */
export const storedFiles = ({ device }) =>
  new Map([...device.files.stored].filter(([path]) => !path.startsWith('cache/') && !isRestoreChecklist(path)));

export const storedData = async (phone) => ({
  rows: await storedRows(phone),
  files: storedFiles(phone),
  settings: phone.settings.get(),
});
