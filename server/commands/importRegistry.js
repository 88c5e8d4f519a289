import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { createInstance } from 'i18next';
import { readDatabaseUrl } from '../config.js';
import { openDatabase } from '../database/index.js';
import { OperatorError } from '../OperatorError.js';
import { importRegistry } from '../services/registry/importRegistry.js';
import { TableError } from '../services/tables/TableError.js';
import { runCommand } from './runCommand.js';

const PROGRESS_STEP = 50000;

const words = JSON.parse(await readFile(new URL('../locales/en/import.json', import.meta.url)));
const t = await createInstance().init({
  lng: 'en',
  resources: { en: { translation: { import: words } } },
  interpolation: { escapeValue: false },
});

const place = (line, sheet) => (sheet ? `${line} of sheet "${sheet}"` : line);

function createReporter() {
  let nextProgress = PROGRESS_STEP;
  const reporter = {
    skipped: 0,
    onBadRow: ({ line, sheet, message, value }) => skip(line, sheet, t(message, { value })),
    onOverruled: ({ line, sheet, vat, laterLine, laterSheet }) =>
      skip(
        line,
        sheet,
        `${vat} comes again, with other details, in line ${place(laterLine, laterSheet)}, which counts.`,
      ),
    onProgress(read) {
      for (; read >= nextProgress; nextProgress += PROGRESS_STEP) console.log(`Read ${nextProgress} rows…`);
    },
  };
  function skip(line, sheet, why) {
    reporter.skipped += 1;
    console.log(`Line ${place(line, sheet)}: ${why}`);
  }
  return reporter;
}

await runCommand(async ([file, ...extra]) => {
  if (!file || extra.length > 0) throw new OperatorError('Usage: npm run registry:import -- FILE');
  // npm moves to the project's root before it runs a script.
  const path = resolve(process.env.INIT_CWD ?? '', file);
  const database = await openDatabase(readDatabaseUrl(process.env));
  const reporter = createReporter();
  try {
    const { read, loaded } = await importRegistry(database, path, reporter);
    if (read === 0) throw new TableError('noRows');
    console.log(`Businesses loaded: ${loaded}. Rows skipped: ${reporter.skipped}.`);
    if (loaded === 0) process.exitCode = 1;
  } catch (cause) {
    if (cause instanceof TableError)
      throw new OperatorError(`${t(cause.key, cause.values)} Nothing was loaded.`, { cause });
    if (cause.path === path || cause.code === 'EISDIR')
      throw new OperatorError(`Cannot read ${path} (${cause.code}).`, { cause });
    throw cause;
  } finally {
    await database.close();
  }
});
