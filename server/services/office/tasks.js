import { TZDate } from '@date-fns/tz';
import { addBusinessDays } from 'date-fns/addBusinessDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { Op } from 'sequelize';
import { createTaskFormSchema } from '../../forms/taskForm.js';
import { checkValues } from '../validation.js';
import { instantAt } from '../zonedTimes.js';
import { buildPage, PAGE_SIZE } from './pagination.js';

const DEFAULT_DUE_HOUR = 9;

/** 09:00 in `timeZone` on the next business day. */
export const getDefaultDueTime = (timeZone) =>
  new Date(setHours(startOfDay(addBusinessDays(TZDate.tz(timeZone), 1)), DEFAULT_DUE_HOUR));

/** The task fields that identify the customer and work site of a report `document`. */
export const getCustomerFields = (document) => ({
  customerName: document.customer.name,
  address: document.siteAddress || document.customer.address,
  vatNumber: document.customer.vatNumber || null,
  phone: document.customer.phone || null,
});

const encodeCursor = ({ dueAt, id }) => `${dueAt.getTime()}_${id}`;

function buildKeysetCondition(cursor, isAscending) {
  const [epochMs, id] = cursor.split('_');
  const dueAt = new Date(Number(epochMs));
  const [inclusive, exclusive] = isAscending ? [Op.gte, Op.gt] : [Op.lte, Op.lt];
  return { dueAt: { [inclusive]: dueAt }, [Op.or]: [{ dueAt: { [exclusive]: dueAt } }, { id: { [exclusive]: id } }] };
}

/** The office's operations on tasks. Every update clears `fetchedAt`, which the phone's next fetch sets again. */
export function createTasks({ database: { sequelize, Task, Technician }, technicians, reportIndex }) {
  async function parseTaskForm(company, values) {
    const activeTechnicians = (await technicians.list(company.id)).filter(({ removedAt }) => !removedAt);
    const technicianIds = activeTechnicians.map(({ id }) => id);
    const schema = createTaskFormSchema({ timeZone: company.timeZone, technicianIds });
    const { dueDay, dueTime, ...task } = await checkValues(schema, values);
    return { ...task, dueAt: instantAt(dueDay, dueTime, company.timeZone) };
  }

  /** Returns `id`, or null (anyone) for a removed technician. The row lock delays a concurrent removal. */
  async function resolveAssignee(companyId, id, transaction) {
    const where = { companyId, id, removedAt: null };
    const technician = await Technician.findOne({ where, lock: transaction.LOCK.SHARE, transaction });
    return technician?.id ?? null;
  }

  /** Returns false if no task matches `where`, for example because a phone completed it concurrently. */
  const updateWhere = (where, changes) =>
    sequelize.transaction(async (transaction) => {
      const technicianId = await resolveAssignee(where.companyId, changes.technicianId, transaction);
      const [updatedCount] = await Task.update({ ...changes, technicianId, fetchedAt: null }, { where, transaction });
      return updatedCount > 0;
    });

  async function insertTask(task, transaction) {
    const technicianId = await resolveAssignee(task.companyId, task.technicianId, transaction);
    return Task.create({ ...task, technicianId }, { transaction });
  }

  return {
    getTask: (companyId, id) => Task.findOne({ where: { companyId, id }, raw: true }),

    /** Sorts open tasks by ascending due time and the others by descending. `technician` is an id or `anyone`. */
    async getPage(companyId, { status, technician }, { after, before } = {}) {
      const isAscending = status === 'open' ? !before : Boolean(before);
      const cursor = before ?? after;
      const rows = await Task.findAll({
        where: {
          companyId,
          status,
          ...(technician && { technicianId: technician === 'anyone' ? null : technician }),
          ...(cursor && buildKeysetCondition(cursor, isAscending)),
        },
        order: ['dueAt', 'id'].map((column) => [column, isAscending ? 'ASC' : 'DESC']),
        limit: PAGE_SIZE + 1,
        raw: true,
      });
      return buildPage(rows, { after, before }, encodeCursor);
    },

    /** Returns `{ [technicianId]: count }`. */
    async countOpenTasks(companyId) {
      const groups = await Task.count({ where: { companyId, status: 'open' }, group: ['technicianId'] });
      return Object.fromEntries(groups.map(({ technicianId, count }) => [technicianId, count]));
    },

    async createTask(company, values) {
      const task = await parseTaskForm(company, values);
      return sequelize.transaction((transaction) => insertTask({ ...task, companyId: company.id }, transaction));
    },

    updateTask: async (company, id, values) =>
      updateWhere({ companyId: company.id, id, status: 'open' }, await parseTaskForm(company, values)),

    cancelTask: ({ companyId, id, technicianId }) =>
      updateWhere({ companyId, id, status: 'open' }, { status: 'cancelled', technicianId }),

    reopenTask: ({ companyId, id, technicianId }) =>
      updateWhere({ companyId, id, status: 'cancelled' }, { status: 'open', technicianId }),

    /** Creates a task in the report's case for the same technician. Returns the case's open task if it has one. */
    createFollowUp(company, { technicianId, document }) {
      const where = { companyId: company.id, caseId: document.case.id, status: 'open' };
      const task = {
        ...where,
        technicianId,
        ...getCustomerFields(document),
        workType: document.workType,
        dueAt: getDefaultDueTime(company.timeZone),
        notes: [document.number, document.case.title].filter(Boolean).join(': '),
      };
      return reportIndex.runLocked(
        company.id,
        async ({ transaction }) => (await Task.findOne({ where, transaction })) ?? insertTask(task, transaction),
      );
    },
  };
}
