import { LIMITS, vatProblem } from '@fieldslip/rules';
import { ADDRESS_HEADINGS, NAME_HEADINGS, VAT_HEADINGS, vatOfCell } from '../tables/commonColumns.js';
import { readTable } from '../tables/index.js';
import { rowProblem } from '../tables/rowProblem.js';

const ROWS_IN_STATEMENT = 500;

const COLUMNS = {
  vat: { headings: VAT_HEADINGS, label: 'ΑΦΜ (or VAT number)' },
  name: { headings: NAME_HEADINGS, label: 'Επωνυμία (or Name)' },
  address: { headings: ADDRESS_HEADINGS, label: 'Διεύθυνση (or Address)' },
};

const CREATE_STAGE = `
  CREATE TEMPORARY TABLE staged (place serial, line integer, sheet text, vat text COLLATE "C", name text, address text)
  ON COMMIT DROP`;
const STAGE = `
  INSERT INTO staged (line, sheet, vat, name, address)
  SELECT * FROM json_to_recordset($1) AS (line integer, sheet text, vat text, name text, address text)`;
const FIND_OVERRULED = `
  DECLARE overruled CURSOR FOR
  SELECT earlier.line, earlier.sheet, vat, latest.line AS "laterLine", latest.sheet AS "laterSheet"
  FROM (SELECT max(place) AS place FROM staged GROUP BY vat HAVING count(*) > 1) repeated
  JOIN staged latest USING (place) JOIN staged earlier USING (vat)
  WHERE (earlier.name, earlier.address) <> (latest.name, latest.address) ORDER BY earlier.place`;
const MERGE = `
  WITH latest AS (SELECT DISTINCT ON (vat) vat, name, address FROM staged ORDER BY vat, place DESC),
  merged AS (
    INSERT INTO registry_entries AS known (vat_number, name, address) SELECT * FROM latest
    ON CONFLICT (vat_number) DO UPDATE SET name = excluded.name, address = excluded.address
    WHERE (known.name, known.address) <> (excluded.name, excluded.address)
  )
  SELECT count(*)::integer AS loaded FROM latest`;

const oneLine = (text) => text.replace(/\s{2,}|[^\S ]/g, ' ');

function problemOf({ vat, name, address }, typedVat) {
  const wrongVat = typedVat ? vatProblem(vat) : 'vatMissing';
  if (wrongVat) return rowProblem('vat', wrongVat, typedVat);
  if (!name) return rowProblem('name', 'customerNameRequired', '');
  return Math.max(name.length, address.length) > LIMITS.shortText ? rowProblem(null, 'shortTextTooLong', '') : null;
}

/**
 * Adds an extract's businesses to the registry and updates those it has, in one transaction. Of two rows with one
 * VAT number the later counts, and `onOverruled` hears of the earlier if it differs. Answers `{ read, loaded }`.
 */
export const importRegistry = (database, source, { onBadRow, onOverruled, onProgress }) =>
  database.sequelize.transaction(async (transaction) => {
    const run = (sql, bind) => database.select(sql, bind, { transaction });
    await run(CREATE_STAGE);

    let read = 0;
    let entries = [];
    let staging;
    // PostgreSQL takes in one statement while the next is being read.
    async function stage() {
      await staging;
      staging = run(STAGE, [JSON.stringify(entries)]);
      staging.catch(() => {});
      entries = [];
    }

    for await (const rows of readTable(source, COLUMNS)) {
      for (const { line, sheet, values, problems } of rows) {
        const entry = {
          line,
          sheet,
          vat: vatOfCell(values.vat),
          name: oneLine(values.name),
          address: oneLine(values.address),
        };
        const problem = problems[0] ?? problemOf(entry, values.vat);
        if (problem) onBadRow({ line, sheet, ...problem });
        else entries.push(entry);
      }
      read += rows.length;
      onProgress?.(read);
      if (entries.length >= ROWS_IN_STATEMENT) await stage();
    }
    await stage();
    await staging;

    const [{ loaded }] = await run(MERGE);
    if (loaded < read) {
      await run(FIND_OVERRULED);
      for (let rows; (rows = await run('FETCH 1000 FROM overruled')).length > 0;)
        rows.forEach((row) => onOverruled(row));
    }
    return { read, loaded };
  });
