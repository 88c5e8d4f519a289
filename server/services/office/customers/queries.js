import { Op } from 'sequelize';

const SELECT_CONTACTS = `
  SELECT id, document #>> '{customer,name}' AS "customerName", document #>> '{customer,address}' AS address,
    document #>> '{customer,phone}' AS phone, document ->> 'siteAddress' AS "siteAddress"
  FROM reports WHERE company_id = $companyId AND id = ANY($reportIds)`;

export const getDistinctValues = (rows, field) => [...new Set(rows.map((row) => row[field]).filter(Boolean))];

/** A WHERE condition that matches the entries that share any of `fields` with one of `entries`. */
export const matchAnyField = (entries, fields) => ({
  [Op.or]: fields.map((field) => ({ [field]: getDistinctValues(entries, field) })),
});

export function createCustomerQueries({ database }) {
  const listEntries = (where) =>
    database.ReportIndexEntry.findAll({
      attributes: ['id', 'customerName', 'customerVat', 'nameAddressHash', 'caseId', 'visitId', 'taskId'],
      where,
    });

  const listContacts = (companyId, entries) =>
    database.select(SELECT_CONTACTS, { companyId, reportIds: getDistinctValues(entries, 'id') });

  return { listEntries, listContacts };
}
