import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, open, readdir, stat, unlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LIMITS } from '@fieldslip/rules';
import { OperatorError } from '../OperatorError.js';

const SHARDS = Array.from({ length: 256 }, (_, shard) => shard.toString(16).padStart(2, '0'));

function unlessMissing(error) {
  if (error.code !== 'ENOENT') throw error;
}

const syncAndClose = (handle) => handle.sync().finally(() => handle.close());

async function syncFolder(path) {
  // Windows cannot sync a folder.
  if (process.platform !== 'win32') await syncAndClose(await open(path));
}

/**
 * Reports' PDFs and photos. Each upload writes under a random key of its own, so no file is ever replaced. An empty
 * file in incoming/ marks the key until its fate is known. Only marked keys are swept, so a server that is started on
 * the wrong database deletes no report's files.
 */
export function createFiles({ config: { filesDir } }) {
  const incoming = join(filesDir, 'incoming');
  const reports = join(filesDir, 'reports');

  const folderOf = (fileKey) => join(reports, fileKey.slice(0, 2));
  const pdfPath = ({ fileKey }) => join(folderOf(fileKey), `${fileKey}.pdf`);
  const photoPath = ({ fileKey }, index) => join(folderOf(fileKey), `${fileKey}-${Number(index) + 1}.jpg`);
  const checkWritable = () => access(incoming, constants.W_OK);
  const unmark = (fileKey) => unlink(join(incoming, fileKey)).catch(unlessMissing);

  async function remove({ fileKey, photoCount }) {
    const photos = Array.from({ length: photoCount }, (_, index) => photoPath({ fileKey }, index));
    await Promise.all([pdfPath({ fileKey }), ...photos].map((path) => unlink(path).catch(unlessMissing)));
  }

  async function abandon(fileKey) {
    await remove({ fileKey, photoCount: LIMITS.photos });
    await unmark(fileKey);
  }

  return {
    pdfPath,
    photoPath,
    checkWritable,
    unmark,
    abandon,

    async prepare() {
      try {
        const folders = [incoming, ...SHARDS.map(folderOf)];
        await Promise.all(folders.map((folder) => mkdir(folder, { recursive: true, mode: 0o750 })));
        await checkWritable();
        await Promise.all([reports, filesDir].map(syncFolder));
      } catch (cause) {
        throw new OperatorError(`Cannot write to ${filesDir} (${cause.code}). Check FILES_DIR.`, { cause });
      }
    },

    /** Starts one upload's files. Each is synced while the next arrives, and `sync()` waits for them all. */
    async begin() {
      const fileKey = randomUUID();
      const syncs = [];
      await writeFile(join(incoming, fileKey), '');

      async function write(path, chunks) {
        const file = await open(path, 'wx', 0o640);
        const written = file.writeFile(chunks);
        const synced = written.finally(() => syncAndClose(file));
        // A failure surfaces in sync(), unless the upload is abandoned before that.
        synced.catch(() => {});
        syncs.push(synced);
        await written;
      }

      return {
        fileKey,
        writePdf: (chunks) => write(pdfPath({ fileKey }), chunks),
        writePhoto: (index, chunks) => write(photoPath({ fileKey }, index), chunks),
        sync: () => Promise.all([...syncs, syncFolder(folderOf(fileKey))]),
      };
    },

    /** Removes the files of `{ fileKey, photoCount }` entries so that a power cut brings none back. */
    async removeForGood(entries) {
      await Promise.all(entries.map(remove));
      for (const folder of new Set(entries.map((entry) => folderOf(entry.fileKey)))) await syncFolder(folder);
    },

    /** The names marked before that time. */
    async markedBefore(time) {
      const names = await readdir(incoming);
      const marks = await Promise.all(names.map((name) => stat(join(incoming, name)).catch(unlessMissing)));
      return names.filter((_, at) => marks[at]?.mtimeMs < time);
    },
  };
}
