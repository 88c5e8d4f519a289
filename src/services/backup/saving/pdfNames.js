import { fileNamePart, foldText } from '@fieldslip/rules';
import crc32 from 'crc-32';

/** Names PDFs by company and year. Two that a computer would take for one file are told apart by the report's id. */
export function createPdfNamer(companies) {
  const folders = new Map(companies.map(({ id, name }) => [id, fileNamePart(name)]));
  const takenHashes = new Set();

  return ({ companyId, document: { id, number, customer, arrivalAt } }) => {
    const name = `${folders.get(companyId)}/${arrivalAt.slice(0, 4)}/${fileNamePart(number)} ${fileNamePart(customer.name)}`;
    const hash = crc32.str(foldText(name));
    const isTaken = takenHashes.has(hash);
    takenHashes.add(hash);
    return isTaken ? `${name} (${id}).pdf` : `${name}.pdf`;
  };
}
