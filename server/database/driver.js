import pg from 'pg';

/**
 * Sequelize adds its `error` listener one tick after connecting, so a connection terminated in that tick would raise
 * an uncaught exception. The error is not lost: the connection's next query rejects.
 */
class Client extends pg.Client {
  constructor(config) {
    super(config);
    this.on('error', () => {});
  }
}

/** The value for Sequelize's `dialectModule` option. */
export const postgresDriver = { ...pg, Client };
