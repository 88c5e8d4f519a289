import { damagedArchive } from '../refusals.js';
import { filesOf, KINDS } from './layout.js';
import { checkShape } from './readArchive.js';
import { areDistinct, RECORD_RULES, RECORD_SCHEMAS } from './recordSchemas.js';

/** Reads every record and file that a restore would, and answers how many records of each kind there are. */
export async function checkArchive({ manifest, forEachPage, readFile }, advance) {
  const companyIds = manifest.companies.map(({ id }) => id);
  if (!areDistinct(companyIds)) throw damagedArchive();
  const knownCompanies = new Set(companyIds);

  async function checkFiles(kind, record) {
    for (const { name } of filesOf(kind, record)) await advance((await readFile(name)).length);
  }

  await checkFiles('manifest', manifest);
  const counts = {};
  for (const kind of KINDS) {
    counts[kind] = 0;
    await forEachPage(kind, async (records) => {
      for (const record of records) {
        checkShape(RECORD_SCHEMAS[kind], record);
        if (RECORD_RULES[kind]?.(record, knownCompanies) === false) throw damagedArchive();
        await checkFiles(kind, record);
      }
      counts[kind] += records.length;
      await advance(0);
    });
  }
  return counts;
}
