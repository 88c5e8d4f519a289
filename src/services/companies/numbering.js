import { foldText } from '@fieldslip/rules';

/** Numbers that read alike on paper, such as a Latin and a Greek A7, are one number. */
export const numberKeyOf = (number) => foldText(number).replaceAll(' ', '');

/**
 * The first number from the company's counter on that this phone has never issued. A company that was erased and added
 * again is known by its VAT number or its office's id.
 */
export async function nextFreeNumber(tx, { id, vatNumber, remoteCompanyId, prefix, nextNumber }) {
  const { sequence } = await tx.first(
    `WITH RECURSIVE tried (sequence) AS (
       SELECT CAST(? AS INTEGER)
       UNION ALL
       SELECT sequence + 1 FROM tried WHERE EXISTS (
         SELECT 1 FROM issued_numbers
         WHERE numberKey = ? || sequence AND (companyId = ? OR vatNumber = ? OR remoteCompanyId = ?)))
     SELECT max(sequence) AS sequence FROM tried`,
    [nextNumber, numberKeyOf(prefix), id, vatNumber, remoteCompanyId],
  );
  return { number: `${prefix}${sequence}`, prefix, sequence };
}

export const recordIssuedNumber = (tx, companyId, number) =>
  tx.run(
    `INSERT OR IGNORE INTO issued_numbers (numberKey, companyId, vatNumber, remoteCompanyId)
     SELECT ?, id, nullif(vatNumber, ''), remoteCompanyId FROM companies WHERE id = ?`,
    [numberKeyOf(number), companyId],
  );

/** Before a company's row goes, stamps its numbers with what it has been known by since they were issued. */
export const stampIssuedNumbers = (tx, { id, vatNumber, remoteCompanyId }) =>
  tx.run(
    `UPDATE issued_numbers SET vatNumber = coalesce(nullif(?, ''), vatNumber), remoteCompanyId = ? WHERE companyId = ?`,
    [vatNumber, remoteCompanyId, id],
  );
