import { Readable } from 'node:stream';
import yazl from 'yazl';
import { openScratchFile } from '../scratchFile.js';
import { packageFiles, rowWriter, SHEET_END, sheetPath, sheetStart } from './sheetXml.js';

const LAST_LINE = 1048576;
const CHUNK_CHARACTERS = 32 * 1024;

function createSheet({ columns, rowsOf }) {
  const rowXml = rowWriter(columns.map(({ kind }) => kind));
  let line = 1;
  let xml = sheetStart(columns);
  return {
    add(record) {
      for (const values of rowsOf(record)) xml += rowXml(values, ++line);
      // A spreadsheet would open the file and drop the rest.
      if (line > LAST_LINE) throw new RangeError(`A sheet holds at most ${LAST_LINE} rows`);
    },
    hasChunk: () => xml.length >= CHUNK_CHARACTERS,
    take(ending = '') {
      const chunk = Buffer.from(xml + ending);
      xml = '';
      return chunk;
    },
  };
}

/**
 * An .xlsx file that reads `records` once, only as fast as it is itself read. The first sheet goes straight out while
 * the others wait in scratch files. ExcelJS's writer is not used because it never waits for a slow download.
 * @param layouts `[{ name, columns: [{ heading, width, kind }], rowsOf(record) }]`
 */
export function xlsxStream(layouts, records) {
  const zip = new yazl.ZipFile();
  const output = zip.outputStream;
  const [first, ...others] = layouts.map(createSheet);
  const spools = [];

  async function* firstSheet() {
    while (spools.length < others.length) spools.push(await openScratchFile());
    for await (const record of records) {
      first.add(record);
      for (const [at, sheet] of others.entries()) {
        sheet.add(record);
        if (sheet.hasChunk()) await spools[at].appendFile(sheet.take());
      }
      if (first.hasChunk()) yield first.take();
    }
    yield first.take(SHEET_END);
  }

  async function* spooledSheet(at) {
    yield* spools[at].createReadStream({ start: 0 });
    yield others[at].take(SHEET_END);
  }

  const fail = (error) => output.destroy(error);
  const sources = [firstSheet(), ...others.map((_, at) => spooledSheet(at))].map((chunks) =>
    Readable.from(chunks, { objectMode: false }).on('error', fail),
  );
  const firstClosed = new Promise((resolve) => sources[0].on('close', resolve));
  output.on('close', async () => {
    for (const source of sources) source.destroy();
    await firstClosed;
    await Promise.allSettled(spools.map((spool) => spool.close()));
  });

  zip.on('error', fail);
  for (const [path, xml] of Object.entries(packageFiles(layouts.map(({ name }) => name))))
    zip.addBuffer(Buffer.from(xml), path);
  for (const [at, source] of sources.entries())
    zip.addReadStream(source, `xl/${sheetPath(at)}`, { compressionLevel: 3 });
  zip.end();
  return output;
}
