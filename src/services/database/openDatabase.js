import { Mutex } from 'async-mutex';
import { createListeners } from '../../helpers/listeners.js';
import { migrate } from './migrate.js';
import { inTransaction, statementsOn } from './statements.js';

export const DATABASE_NAME = 'fieldslip.db';

// FULL keeps an issued number through a power cut. secure_delete leaves no trace of an erased customer.
const PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA busy_timeout = 5000;
  PRAGMA cache_size = -16000;`;

async function connect(sqlite) {
  const connection = await sqlite.open(DATABASE_NAME);
  try {
    await connection.execAsync(PRAGMAS);
    await migrate(connection);
    return connection;
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}

/**
 * The one connection, behind one queue, so that an autosave never lands inside another caller's transaction.
 * Inside `transaction`, use only its `tx`: a call on the database itself would wait for ever.
 */
export async function openDatabase(sqlite) {
  const queue = new Mutex();
  const listeners = createListeners();
  let connection = await connect(sqlite);

  const enqueueOperation = (work, onChange) =>
    queue.runExclusive(async () => {
      connection ??= await connect(sqlite);
      return work(statementsOn(connection, onChange));
    });

  async function enqueueAndNotify(work) {
    let hasChanged = false;
    const result = await enqueueOperation(work, () => (hasChanged = true));
    if (hasChanged) listeners.notify();
    return result;
  }

  return {
    all: (sql, params) => enqueueAndNotify((statements) => statements.all(sql, params)),
    first: (sql, params) => enqueueAndNotify((statements) => statements.first(sql, params)),
    run: (sql, params) => enqueueAndNotify((statements) => statements.run(sql, params)),
    transaction: (work) => enqueueAndNotify((tx) => inTransaction(connection, () => work(tx))),

    /** Like `run`, for a table that no subscriber reads. A notification repeats every live query and sync check. */
    runWithoutNotifying: (sql, params) => enqueueOperation((statements) => statements.run(sql, params)),

    /** Several reads with no write between them. */
    snapshot: enqueueAndNotify,

    /** Hears of each committed write that changed a row. */
    subscribe: listeners.subscribe,

    /**
     * Truncates the write-ahead log, which still contains deleted rows. It never rejects: the deletion is already
     * committed, and start-up repeats the checkpoint.
     */
    purgeLog: () => enqueueAndNotify(() => connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)')).catch(() => {}),

    /** Deletes the database's files. The next query finds an empty one. */
    destroy: () =>
      enqueueAndNotify(async () => {
        await connection.closeAsync();
        connection = null;
        await sqlite.remove(DATABASE_NAME);
      }),

    notify: listeners.notify,
  };
}
