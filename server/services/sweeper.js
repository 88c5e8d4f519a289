import { isUuid } from '../database/ids.js';

const BATCH = 500;

const SELECT_UNKNOWN_KEYS = `
  SELECT key FROM unnest($1::uuid[]) AS key WHERE NOT EXISTS (SELECT FROM reports WHERE file_key = key)`;

/** Removes files that no report owns. Any number of instances may do so at once. */
export function createSweeper({ config, database: { DiscardedFile, Report, select }, files }) {
  async function removeDiscarded() {
    for (;;) {
      const batch = await DiscardedFile.findAll({ limit: BATCH, order: ['fileKey'], raw: true });
      if (batch.length === 0) return;
      await files.removeForGood(batch);
      await DiscardedFile.destroy({ where: { fileKey: batch.map(({ fileKey }) => fileKey) } });
    }
  }

  async function removeBrokenUploads() {
    // Twice the longest request, so that no instance can still be receiving it.
    const marked = await files.markedBefore(Date.now() - 2 * config.limits.requestMs);
    for (const fileKey of marked.filter(isUuid)) {
      const wasStored = (await Report.count({ where: { fileKey } })) > 0;
      await (wasStored ? files.unmark(fileKey) : files.abandon(fileKey));
    }
  }

  return {
    removeDiscarded,

    /** Returns the keys of files that have neither a report nor a marker, as a restored backup can contain. */
    async findOrphanKeys() {
      const orphanKeys = [];
      for await (const fileKeys of files.listUnmarkedKeys()) {
        const rows = await select(SELECT_UNKNOWN_KEYS, [fileKeys.filter(isUuid)]);
        for (const { key } of rows) orphanKeys.push(key);
      }
      return orphanKeys;
    },

    async sweep() {
      await removeDiscarded();
      await removeBrokenUploads();
    },
  };
}
