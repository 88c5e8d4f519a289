import { posix } from 'node:path';
import { localName } from './xmlParts.js';

// The number formats that a workbook may use without spelling them out.
const isBuiltInDate = (id) => (id >= 14 && id <= 22) || (id >= 45 && id <= 47);
const spellsDate = (code) => /[dmyhs]/i.test(code.slice(0, 255).replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, ''));

async function readLinks(parts) {
  const links = [];
  await parts.read('xl/_rels/workbook.xml.rels', {
    onOpen(name, { Id: id, Type: type = '', Target: target = '' }) {
      if (name === 'Relationship')
        links.push({ id, kind: posix.basename(type), path: posix.resolve('/xl', target).slice(1) });
    },
  });
  return links;
}

async function readDateStyles(parts, path) {
  const codes = new Map();
  const formatIds = [];
  let inCellStyles = false;
  await parts.read(path, {
    onOpen(name, { numFmtId, formatCode = '' }) {
      if (name === 'numFmt' && !codes.has(numFmtId)) codes.set(numFmtId, spellsDate(formatCode));
      else if (name === 'cellXfs') inCellStyles = true;
      else if (name === 'xf' && inCellStyles) formatIds.push(numFmtId);
    },
    onClose(name) {
      if (name === 'cellXfs') inCellStyles = false;
    },
  });
  return formatIds.map((id) => codes.get(id) ?? isBuiltInDate(Number(id)));
}

/** What must be known before a workbook's cells can be read: its visible sheets, its texts' place and its dates. */
export async function readOutline(parts) {
  const links = await readLinks(parts);
  const paths = new Map(links.map(({ id, path }) => [id, path]));
  const pathOf = (wanted) => links.find(({ kind }) => kind === wanted)?.path;
  const sheets = [];
  let countsFrom1904 = false;

  await parts.read('xl/workbook.xml', {
    onOpen(name, attributes) {
      if (name === 'workbookPr') countsFrom1904 ||= ['1', 'true'].includes(attributes.date1904);
      if (name !== 'sheet' || (attributes.state ?? 'visible') !== 'visible') return;
      const linkId = attributes[Object.keys(attributes).find((attribute) => localName(attribute) === 'id')];
      sheets.push({ name: attributes.name ?? '', path: paths.get(linkId) });
    },
  });

  const dateStyles = pathOf('styles') ? await readDateStyles(parts, pathOf('styles')) : [];
  return { sheets, stringsPath: pathOf('sharedStrings'), dateStyles, countsFrom1904 };
}
