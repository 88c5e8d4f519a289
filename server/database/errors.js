import { ConnectionError } from 'sequelize';

const DISK_FULL_SQLSTATE = '53100';
// The classes for connection exceptions, transaction rollbacks, insufficient resources and operator intervention.
const TRANSIENT_SQLSTATE = /^(08|40|53|57)\w{3}$/;
const SOCKET_ERROR_CODES = ['ECONNRESET', 'EPIPE', 'ETIMEDOUT'];
// pg gives these errors no code.
const CONNECTION_LOST_MESSAGE = /^Connection terminated|is not queryable$/;

// Sequelize wraps a driver error as `parent`, except while it initializes a connection.
const getDriverError = (error) => error.parent ?? error;

export const isDatabaseDiskFull = (error) => getDriverError(error).code === DISK_FULL_SQLSTATE;

/** Returns true if the failed operation may succeed when it is retried. */
export function isTransientDatabaseError(error) {
  const { code, message } = getDriverError(error);
  return (
    error instanceof ConnectionError ||
    TRANSIENT_SQLSTATE.test(code) ||
    SOCKET_ERROR_CODES.includes(code) ||
    CONNECTION_LOST_MESSAGE.test(message)
  );
}
