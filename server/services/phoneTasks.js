import { subDays } from 'date-fns/subDays';
import { Op } from 'sequelize';
import { isUuid } from '../database/ids.js';

const DAYS_SHOWN_DONE = 7;

/** Tasks as a technician's phone reads and finishes them. */
export function createPhoneTasks({ database: { Task } }) {
  return {
    async fetch({ companyId, id }) {
      const theirs = { companyId, [Op.or]: [{ technicianId: id }, { technicianId: null }] };
      const latelyDone = { status: 'done', doneAt: { [Op.gte]: subDays(new Date(), DAYS_SHOWN_DONE) } };
      // Marked before reading, so that an edit in between never shows as fetched.
      await Task.update({ fetchedAt: new Date() }, { where: { ...theirs, status: 'open', fetchedAt: null } });
      return Task.findAll({
        where: { [Op.and]: [theirs, { [Op.or]: [{ status: 'open' }, latelyDone] }] },
        order: ['dueAt', 'id'],
        raw: true,
      });
    },

    /** Whether the company has such a task. One cancelled meanwhile becomes done too: the visit did take place. */
    async finish(companyId, id) {
      if (!isUuid(id)) return false;
      const [changed] = await Task.update(
        { status: 'done', doneAt: new Date() },
        { where: { companyId, id, status: { [Op.ne]: 'done' } } },
      );
      return changed > 0 || (await Task.count({ where: { companyId, id } })) > 0;
    },
  };
}
