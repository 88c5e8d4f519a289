import ArchiveError from '../ArchiveError.js';
import { KINDS, listFiles } from './layout.js';
import { checkContent, checkShape } from './readArchive.js';
import { areDistinct, RECORD_RULES, RECORD_SCHEMAS } from './recordSchemas.js';

/** Reads and validates every record and file that a restore would. Returns the record count of each kind. */
export async function checkArchive({ manifest, forEachPage, readFile }, advance) {
  const companyIds = manifest.companies.map(({ id }) => id);
  if (!areDistinct(companyIds)) throw new ArchiveError('damaged');
  const knownCompanyIds = new Set(companyIds);

  function checkRecord(kind, record) {
    checkShape(RECORD_SCHEMAS[kind], record);
    // Unknown fields are stored too, and nesting that JSON.parse accepts can overflow the stack in JSON.stringify.
    checkContent(() => JSON.stringify(record));
    if (RECORD_RULES[kind]?.(record, knownCompanyIds) === false) throw new ArchiveError('damaged');
  }

  async function checkFiles(kind, record) {
    for (const file of listFiles(kind, record)) {
      const bytes = await readFile(file);
      await advance(bytes?.length ?? 0);
    }
  }

  await checkFiles('manifest', manifest);
  const recordCounts = {};
  for (const kind of KINDS) {
    recordCounts[kind] = 0;
    await forEachPage(kind, async (records) => {
      for (const record of records) {
        checkRecord(kind, record);
        await checkFiles(kind, record);
      }
      recordCounts[kind] += records.length;
      await advance(0);
    });
  }
  return recordCounts;
}
