import { shortText } from '@fieldslip/rules';
import { object } from 'yup';
import { isUuid } from '../database/ids.js';
import { batchCalls } from './batching.js';
import { hashSecret, newSecret } from './secrets.js';
import { setupCodeOf } from './setupCodes.js';
import { checkValues, fieldMistake } from './validation.js';

export const technicianNameField = shortText().required('technicianNameRequired');
const technicianSchema = object({ fullName: technicianNameField });

// Every API request runs this query, so it also returns the storage usage that an upload needs.
const SELECT_BY_TOKEN_HASHES = `
  SELECT id, company_id AS "companyId", prefix, token_hash AS "tokenHash",
    last_contact_at > now() - interval '1 minute' AS "hasRecentContact",
    (SELECT coalesce(sum(bytes), 0)::float8 FROM storage_counters WHERE company_id = technicians.company_id) AS "storedBytes"
  FROM technicians WHERE token_hash = ANY($1)`;

/** A company's technicians and their setup codes. An id of another company, or no id at all, finds nothing. */
export function createTechnicians({ config, database, series }) {
  const { sequelize, Company, Task, Technician } = database;

  const get = async (companyId, id, options) =>
    isUuid(id) ? Technician.findOne({ where: { companyId, id }, ...options }) : null;

  async function giveCode(company, technician, transaction) {
    const token = newSecret();
    const prefix = await series.open(technician, { transaction });
    await technician.update(
      { tokenHash: hashSecret(token), prefix, codeIssuedAt: new Date(), removedAt: null },
      { transaction },
    );
    return { technician, code: setupCodeOf({ company, prefix, token, publicUrl: config.publicUrl }) };
  }

  /** Adds a technician within a transaction that has made or locked the company's row. */
  async function enrol(company, fullName, transaction) {
    const earlier = await Technician.count({ where: { companyId: company.id }, transaction });
    if (earlier >= config.limits.technicians) throw fieldMistake('fullName', 'tooManyTechnicians');
    const technician = await Technician.create(
      { companyId: company.id, ordinal: earlier + 1, fullName },
      { transaction },
    );
    return giveCode(company, technician, transaction);
  }

  const findByTokenHash = batchCalls(async (tokenHashes) => {
    const rows = await database.select(SELECT_BY_TOKEN_HASHES, [tokenHashes]);
    return tokenHashes.map((tokenHash) => rows.find((row) => row.tokenHash === tokenHash) ?? null);
  });

  const withLocked = (companyId, id, change) =>
    sequelize.transaction(async (transaction) => {
      const technician = await get(companyId, id, { lock: transaction.LOCK.NO_KEY_UPDATE, transaction });
      return technician && change(technician, transaction);
    });

  return {
    get,
    enrol,

    /** In the order they were added, removed ones included. */
    list: (companyId) => Technician.findAll({ where: { companyId }, order: ['ordinal'] }),

    /** Answers `{ technician, code }`. Only the token's hash is kept, so the code cannot be shown again. */
    async add(companyId, values) {
      const { fullName } = await checkValues(technicianSchema, values);
      return sequelize.transaction(async (transaction) => {
        const company = await Company.findByPk(companyId, { lock: transaction.LOCK.NO_KEY_UPDATE, transaction });
        return company && enrol(company, fullName, transaction);
      });
    },

    async rename(companyId, id, values) {
      const technician = await get(companyId, id);
      return technician && technician.update(await checkValues(technicianSchema, values));
    },

    /** Revokes the old code, and brings a removed technician back. Answers as `add` does. */
    issueCode: (companyId, id) =>
      withLocked(companyId, id, async (technician, transaction) =>
        giveCode(await Company.findByPk(companyId, { transaction }), technician, transaction),
      ),

    /** Revokes their code and hands their open tasks to anyone. Their reports stay. */
    remove: (companyId, id) =>
      withLocked(companyId, id, async (technician, transaction) => {
        await Task.update(
          { technicianId: null, fetchedAt: null },
          { where: { companyId, technicianId: id, status: 'open' }, transaction },
        );
        return technician.update({ tokenHash: null, removedAt: new Date() }, { transaction });
      }),

    /** Returns the token's technician as `{ id, companyId, prefix, storedBytes }`, or null. */
    async authenticate(token) {
      const technician = await findByTokenHash(hashSecret(token));
      if (technician && !technician.hasRecentContact) {
        await Technician.update({ lastContactAt: new Date() }, { where: { id: technician.id } });
      }
      return technician;
    },
  };
}
