import { callbackify } from 'node:util';
import { Op } from 'sequelize';
import { hashSecret, newSecret } from '../secrets.js';

const toRow = (session) => ({
  companyId: session.companyId ?? null,
  data: { ...session },
  expiresAt: session.cookie.expires,
});

/** The cookie secret and the @fastify/session store. Both are in PostgreSQL, so all server instances share them. */
export function createSessions({ database: { ServerSecret, Session } }) {
  async function getCookieSecret() {
    await ServerSecret.bulkCreate([{ name: 'cookies', value: newSecret() }], { ignoreDuplicates: true });
    return (await ServerSecret.findByPk('cookies')).value;
  }

  const getSession = async (id) => (await Session.findByPk(hashSecret(id), { raw: true }))?.data;

  async function insertSession(id, session) {
    await Session.destroy({ where: { expiresAt: { [Op.lt]: new Date() } } });
    await Session.upsert({ idHash: hashSecret(id), ...toRow(session) });
  }

  /** Throws ENOENT if `generation` is outdated, so an in-flight request cannot restore a destroyed session. */
  async function updateSession(id, generation, session) {
    const where = { idHash: hashSecret(id), data: { [Op.contains]: { __fastifySessionMetadata: { generation } } } };
    const [updatedCount] = await Session.update(toRow(session), { where });
    if (updatedCount === 0) throw Object.assign(new Error('Session not found.'), { code: 'ENOENT' });
  }

  const deleteSession = async (id) => Session.destroy({ where: { idHash: hashSecret(id) } });

  return {
    getCookieSecret,
    store: {
      get: callbackify(getSession),
      set: callbackify(insertSession),
      compareAndSet: callbackify(updateSession),
      destroy: callbackify(deleteSession),
    },
  };
}
