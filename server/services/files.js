import { randomUUID } from 'node:crypto';
import { access, constants, mkdir, open, readdir, stat, unlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LIMITS } from '@fieldslip/rules';
import { OperatorError } from '../OperatorError.js';
import { batchCalls } from './batching.js';
import { createSyncedFile } from './syncedFile.js';

const FILE_KEY_LENGTH = 36;
const SHARDS = Array.from({ length: 256 }, (_, shard) => shard.toString(16).padStart(2, '0'));

function unlessMissing(error) {
  if (error.code !== 'ENOENT') throw error;
}

/** The key's first two digits select its directory. Uploads within one second share it, and thus its fsync. */
const createFileKey = () => SHARDS[Math.floor(Date.now() / 1000) % SHARDS.length] + randomUUID().slice(2);

async function syncDirectory(path) {
  // Windows cannot sync a directory.
  if (process.platform === 'win32') return;
  const handle = await open(path);
  await handle.sync().finally(() => handle.close());
}

const syncDirectoryInBatch = batchCalls(async (paths) => {
  await Promise.all([...new Set(paths)].map(syncDirectory));
  return paths;
});

/**
 * Reports' PDFs and photos. Each upload writes under a random key of its own, so no file is ever replaced. An empty
 * file in incoming/ marks the key until its fate is known. Only marked keys are swept, so a server that is started on
 * the wrong database deletes no report's files.
 */
export function createFiles({ config: { filesDir } }) {
  const incoming = join(filesDir, 'incoming');
  const reports = join(filesDir, 'reports');

  const getShardDirectory = (fileKey) => join(reports, fileKey.slice(0, 2));
  const pdfPath = ({ fileKey }) => join(getShardDirectory(fileKey), `${fileKey}.pdf`);
  const photoPath = ({ fileKey }, index) => join(getShardDirectory(fileKey), `${fileKey}-${Number(index) + 1}.jpg`);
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
        const directories = [incoming, ...SHARDS.map(getShardDirectory)];
        await Promise.all(directories.map((directory) => mkdir(directory, { recursive: true, mode: 0o750 })));
        await checkWritable();
        await Promise.all([reports, filesDir].map(syncDirectory));
      } catch (cause) {
        throw new OperatorError(`Cannot write to ${filesDir} (${cause.code}). Check FILES_DIR.`, { cause });
      }
    },

    /** Marks a new key and returns its writer. `sync()` makes all its files durable; `discard()` deletes them. */
    async createFileSet() {
      const fileKey = createFileKey();
      const createdFiles = [];
      await writeFile(join(incoming, fileKey), '');

      function writeNewFile(path, chunks) {
        const file = createSyncedFile(path);
        createdFiles.push(file);
        return file.write(chunks);
      }

      return {
        fileKey,
        writePdf: (chunks) => writeNewFile(pdfPath({ fileKey }), chunks),
        writePhoto: (index, chunks) => writeNewFile(photoPath({ fileKey }, index), chunks),

        async sync() {
          await Promise.all(createdFiles.map((file) => file.opened));
          await Promise.all([
            ...createdFiles.map((file) => file.synced),
            syncDirectoryInBatch(getShardDirectory(fileKey)),
          ]);
        },

        async discard() {
          await Promise.all(createdFiles.map((file) => file.destroy()));
          await abandon(fileKey);
        },
      };
    },

    /** Removes the files of `{ fileKey, photoCount }` entries so that a power cut brings none back. */
    async removeForGood(entries) {
      await Promise.all(entries.map(remove));
      for (const directory of new Set(entries.map((entry) => getShardDirectory(entry.fileKey))))
        await syncDirectory(directory);
    },

    /** Yields the keys of finished uploads, one directory at a time. */
    async *listUnmarkedKeys() {
      for (const shard of SHARDS) {
        const names = (await readdir(getShardDirectory(shard)).catch(unlessMissing)) ?? [];
        // Read second: an upload creates its marker before its files, and deletes it after its commit.
        const markedKeys = await readdir(incoming);
        const fileKeys = new Set(names.map((name) => name.slice(0, FILE_KEY_LENGTH)));
        yield [...fileKeys].filter((fileKey) => !markedKeys.includes(fileKey));
      }
    },

    /** The names marked before that time. */
    async markedBefore(time) {
      const names = await readdir(incoming);
      const marks = await Promise.all(names.map((name) => stat(join(incoming, name)).catch(unlessMissing)));
      return names.filter((_, at) => marks[at]?.mtimeMs < time);
    },
  };
}
