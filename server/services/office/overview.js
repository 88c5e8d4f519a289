import { TZDate } from '@date-fns/tz';
import { endOfDay } from 'date-fns/endOfDay';
import { Op } from 'sequelize';
import { getDateRanges } from './dateRanges.js';

const MAX_TASK_ROWS = 12;
const MAX_UNINVOICED_ROWS = 5;
// The page shows "99+" instead of counting longer lists.
const MAX_COUNTED_ROWS = 100;

const SELECT_MINUTES_BY_TECHNICIAN = `
  SELECT technicians.id, full_name AS "fullName", coalesce(sum(total_minutes), 0)::float8 AS minutes
  FROM technicians LEFT JOIN report_totals AS total
    ON total.company_id = $companyId AND period = $period AND technician_id = technicians.id AND state <> 'replaced'
  WHERE technicians.company_id = $companyId GROUP BY technicians.id
  HAVING removed_at IS NULL OR sum(report_count) > 0 ORDER BY minutes DESC, ordinal`;

/** The data of the overview page. No query here scans a company's reports. */
export function createOverview({ database, numbering, reportSearch }) {
  const listOpenTasks = (companyId, dueAt, direction) =>
    database.Task.findAndCountAll({
      where: { companyId, status: 'open', dueAt },
      order: [['dueAt', direction]],
      limit: MAX_TASK_ROWS,
      raw: true,
    });

  async function getMonthTotals(companyId, monthRange) {
    const period = monthRange.from.slice(0, 7);
    const technicians = await database.select(SELECT_MINUTES_BY_TECHNICIAN, { companyId, period });
    return {
      ...monthRange,
      minutes: technicians.reduce((sum, { minutes }) => sum + minutes, 0),
      technicians,
    };
  }

  async function getSummary({ id: companyId, timeZone }, now = new Date()) {
    const localNow = new TZDate(now, timeZone);
    const [overdue, today, uninvoiced, uninvoicedRows, changed, followUps, duplicates, gaps, month] = await Promise.all(
      [
        listOpenTasks(companyId, { [Op.lt]: now }, 'DESC'),
        listOpenTasks(companyId, { [Op.between]: [now, new Date(endOfDay(localNow))] }, 'ASC'),
        reportSearch.getTotals(companyId, { invoicing: 'open' }),
        reportSearch.listNewest(companyId, { invoicing: 'open' }, MAX_UNINVOICED_ROWS),
        reportSearch.getTotals(companyId, { invoicing: 'changed' }),
        reportSearch.listNewest(companyId, { only: 'followUps' }, MAX_COUNTED_ROWS),
        reportSearch.listNewest(companyId, { only: 'duplicates' }, MAX_COUNTED_ROWS),
        numbering.listGaps(companyId, MAX_COUNTED_ROWS),
        getMonthTotals(companyId, getDateRanges(timeZone, now).thisMonth),
      ],
    );
    return {
      overdue: { count: overdue.count, rows: overdue.rows.reverse() },
      today,
      uninvoiced: { ...uninvoiced, rows: uninvoicedRows },
      changed,
      followUps,
      duplicates,
      gaps,
      month,
    };
  }

  return { getSummary };
}
