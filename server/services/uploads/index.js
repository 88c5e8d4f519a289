import { isDeepStrictEqual } from 'node:util';
import { Refusal, unauthorized } from '../../Refusal.js';
import { createReportInserter } from './insertReport.js';
import { createReceipt } from './receipt.js';

const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT'];

/** Receives reports. Files reach the disk before the row commits, so a stored report always has them all. */
export function createUploads({ config, database, files }) {
  const { ErasedReport, Report } = database;
  const insertReport = createReportInserter(database);

  /** Throws a 409 Refusal if `document.id` belongs to a different document. */
  async function isStoredOrErased(companyId, document) {
    const where = { companyId, id: document.id };
    const stored = await Report.findOne({ where, attributes: ['document'], raw: true });
    if (stored && !isDeepStrictEqual(stored.document, document)) {
      throw new Refusal(409, 'conflict', 'A different report with this id is already stored.');
    }
    return Boolean(stored) || (await ErasedReport.count({ where })) > 0;
  }

  async function storeUpload(sender, parts) {
    const { companyId } = sender;
    const fileSet = await files.createFileSet();
    const availableBytes = config.limits.companyStorageBytes - sender.storedBytes;
    const { received, receivePart, checkComplete } = createReceipt({ fileSet, availableBytes });
    try {
      for await (const part of parts) await receivePart(part);
      checkComplete();
      await fileSet.sync();
    } catch (error) {
      await fileSet.discard();
      const isStorageFull = error.statusCode === 507 || DISK_FULL_CODES.includes(error.code);
      if (!isStorageFull || !received.document || !(await isStoredOrErased(companyId, received.document))) throw error;
      return { id: received.document.id, isNew: false };
    }

    const { document, text: documentText, photoCount, bytes } = received;
    const { fileKey } = fileSet;
    // If this throws, the key stays marked, and the sweeper later checks whether the row exists.
    const isNew = await insertReport({
      companyId,
      id: document.id,
      technicianId: sender.id,
      documentText,
      fileKey,
      photoCount,
      bytes,
    });
    await (isNew ? files.unmark(fileKey) : fileSet.discard());
    // A report that is neither new nor known belongs to a company that was deleted during the upload.
    if (!isNew && !(await isStoredOrErased(companyId, document))) throw unauthorized();
    return { id: document.id, isNew };
  }

  return {
    /**
     * Returns `{ id, isNew }`, or throws a Refusal.
     * @param sender from `technicians.authenticate`
     * @param parts `{ field, isFile, chunks }` for `report`, `pdf` and each of `photos`, as they arrive
     */
    async receive(sender, parts) {
      try {
        return await storeUpload(sender, parts);
      } catch (cause) {
        if (!DISK_FULL_CODES.includes(cause.code)) throw cause;
        throw new Refusal(507, 'storageFull', "The server's disk is full.", { cause });
      }
    },
  };
}
