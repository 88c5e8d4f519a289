import { lettersOf } from './letters.js';

/** Gives every phone a prefix of its own: `B3-` is the third series of a company's second technician. */
export function createSeries({ database: { sequelize, Series, Technician } }) {
  /** The caller holds the technician's row lock. Without `codePrefix`, the series is a new setup code's own. */
  async function open({ id: technicianId, companyId, ordinal }, { codePrefix, installationId, transaction }) {
    const earlier = await Series.count({ where: { technicianId }, transaction });
    const prefix = `${lettersOf(ordinal)}${earlier + 1}-`;
    await Series.create(
      { companyId, prefix, technicianId, codePrefix: codePrefix ?? prefix, installationId },
      { transaction },
    );
    return prefix;
  }

  /** The code's own prefix for the first installation that asks, a fresh one for each later one. */
  const prefixFor = ({ id: technicianId, prefix: codePrefix }, installationId) =>
    sequelize.transaction(async (transaction) => {
      const technician = await Technician.findByPk(technicianId, { lock: transaction.LOCK.NO_KEY_UPDATE, transaction });
      const ofCode = { technicianId, codePrefix };
      const known = await Series.findOne({ where: { ...ofCode, installationId }, transaction });
      if (known) return known.prefix;

      const [claimed] = await Series.update(
        { installationId },
        { where: { ...ofCode, installationId: null }, transaction },
      );
      return claimed ? codePrefix : open(technician, { codePrefix, installationId, transaction });
    });

  return { open, prefixFor };
}
