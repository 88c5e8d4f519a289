import { isDeepStrictEqual } from 'node:util';
import { ForeignKeyConstraintError } from 'sequelize';
import { Refusal, unauthorized } from '../../Refusal.js';
import { createReceipt } from './receipt.js';

const ERASED = 'FS001';
const DISK_FULL = ['ENOSPC', 'EDQUOT'];

const INSERT = `
  INSERT INTO reports (company_id, id, technician_id, document, file_key, photo_count, bytes)
  VALUES ($1, $2, $3, $4, $5, $6, $7) ON CONFLICT (company_id, id) DO NOTHING RETURNING id`;

/** Receives reports. Files reach the disk before the row commits, so a stored report always has them all. */
export function createUploads({ config, database, files }) {
  const { ErasedReport, Report } = database;

  /** Whether this report is here or was erased. Throws when its id belongs to a different document. */
  async function isSettled(companyId, document) {
    const where = { companyId, id: document.id };
    const stored = await Report.findOne({ where, attributes: ['document'], raw: true });
    if (stored && !isDeepStrictEqual(stored.document, document)) {
      throw new Refusal(409, 'conflict', 'A different report with this id is already stored.');
    }
    return Boolean(stored) || (await ErasedReport.count({ where })) > 0;
  }

  /** Whether a row was added. When this throws, nobody can say: the connection may have broken after the commit. */
  async function insert({ companyId, id }, { document, text, photoCount, bytes }, fileKey) {
    try {
      return (await database.select(INSERT, [companyId, document.id, id, text, fileKey, photoCount, bytes])).length > 0;
    } catch (error) {
      if (error.parent?.code === ERASED || error instanceof ForeignKeyConstraintError) return false;
      throw error;
    }
  }

  async function store(sender, parts) {
    const fileSet = await files.begin();
    const room = config.limits.companyStorageBytes - sender.storedBytes;
    const { received, take, checkWhole } = createReceipt({ fileSet, room });
    try {
      for await (const part of parts) await take(part);
      checkWhole();
      await fileSet.sync();
    } catch (error) {
      await files.abandon(fileSet.fileKey);
      const lacksRoom = error.statusCode === 507 || DISK_FULL.includes(error.code);
      if (!lacksRoom || !received.document || !(await isSettled(sender.companyId, received.document))) throw error;
      return { id: received.document.id, isNew: false };
    }

    // If this throws, the files stay marked and the sweep asks the database later.
    const isNew = await insert(sender, received, fileSet.fileKey);
    await (isNew ? files.unmark(fileSet.fileKey) : files.abandon(fileSet.fileKey));
    // Neither new nor known: the company was deleted during the upload.
    if (!isNew && !(await isSettled(sender.companyId, received.document))) throw unauthorized();
    return { id: received.document.id, isNew };
  }

  return {
    /**
     * Answers `{ id, isNew }`, or throws a Refusal.
     * @param sender from `technicians.authenticate`
     * @param parts `{ field, isFile, chunks }` for `report`, `pdf` and each of `photos`, as they arrive
     */
    async receive(sender, parts) {
      try {
        return await store(sender, parts);
      } catch (cause) {
        if (!DISK_FULL.includes(cause.code)) throw cause;
        throw new Refusal(507, 'storageFull', "The server's disk is full.", { cause });
      }
    },
  };
}
