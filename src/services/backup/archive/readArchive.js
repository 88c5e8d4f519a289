import { strFromU8 } from 'fflate';
import { damagedArchive, foreignArchive, newerArchive } from '../refusals.js';
import { openZip } from '../zip/openZip.js';
import { BACKUP_FORMAT, MANIFEST_NAME, MOST_FILE_BYTES, MOST_JSON_BYTES, pageName, RECORDS_A_PAGE } from './layout.js';
import { manifestSchema } from './manifestSchema.js';

/** Runs a check on what an archive holds. Whatever it trips over, the archive is damaged. */
function orDamaged(check) {
  try {
    return check();
  } catch (error) {
    throw damagedArchive(error);
  }
}

export const checkShape = (schema, value) =>
  orDamaged(() => schema.validateSync(value, { strict: true, disableStackTrace: true }));

async function openArchive(reader) {
  // Someone who unpacks a backup and zips it again puts everything inside one more folder.
  const roots = [];
  const zip = await openZip(reader, (name) => {
    if (roots.length < 2 && `/${name}`.endsWith(`/${MANIFEST_NAME}`)) roots.push(name.slice(0, -MANIFEST_NAME.length));
  });
  if (roots.length !== 1) throw foreignArchive();

  async function readJson(name) {
    const bytes = await zip.read(roots[0] + name, MOST_JSON_BYTES);
    return orDamaged(() => JSON.parse(strFromU8(bytes)));
  }

  const manifest = await readJson(MANIFEST_NAME);
  if (Number.isInteger(manifest?.format) && manifest.format > BACKUP_FORMAT) throw newerArchive();
  checkShape(manifestSchema, manifest);

  return {
    manifest,
    readFile: (name) => zip.read(roots[0] + name, MOST_FILE_BYTES),

    async forEachPage(kind, visit) {
      for (let index = 0; index < manifest.pages[kind]; index += 1) {
        const records = await readJson(pageName(kind, index));
        if (!Array.isArray(records) || records.length > RECORDS_A_PAGE[kind]) throw damagedArchive();
        await visit(records);
      }
    },
  };
}

/** Opens the backup at `path` for as long as `work` takes. Whatever is read from it has passed its checksum. */
export async function readArchive(files, path, work) {
  const reader = await files.openReader(await files.uriOf(path));
  try {
    return await work(await openArchive(reader));
  } finally {
    await reader.close();
  }
}
