import { lettersOf } from '../letters.js';

const XML_HEAD = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const LINK_TYPES = `${SCHEMAS}/officeDocument/2006/relationships`;
const CONTENT_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

// quotePrefix keeps a text such as =1+1 a text even after someone edits its cell.
const STYLES = {
  number: 'numFmtId="0" fontId="0"',
  heading: 'numFmtId="0" fontId="1" applyFont="1"',
  text: 'numFmtId="0" fontId="0" quotePrefix="1"',
  digits: 'numFmtId="49" fontId="0" applyNumberFormat="1"',
  hours: 'numFmtId="2" fontId="0" applyNumberFormat="1"',
  day: 'numFmtId="164" fontId="0" applyNumberFormat="1"',
  dayAndClock: 'numFmtId="165" fontId="0" applyNumberFormat="1"',
  clock: 'numFmtId="20" fontId="0" applyNumberFormat="1"',
};
const STYLE_OF = Object.fromEntries(Object.keys(STYLES).map((kind, index) => [kind, index]));

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', '\r': '&#13;' };
// XML cannot hold U+FFFE or U+FFFF, and a spreadsheet would read _x0041_ as A.
const SPECIAL = /[&<>"\r\ufffe\uffff]|_(?=x[\da-fA-F]{4}_)/g;
const escape = (text) =>
  text.replace(
    SPECIAL,
    (sign) => ENTITIES[sign] ?? `_x${sign.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );

function cellXml(value, kind, reference) {
  if (value === null || value === undefined || value === '') return '';
  const start = `<c r="${reference}" s="${STYLE_OF[kind]}"`;
  if (typeof value === 'number') return `${start}><v>${value}</v></c>`;
  return `${start} t="inlineStr"><is><t xml:space="preserve">${escape(value)}</t></is></c>`;
}

/** A function from a row's values and line to its XML. */
export function rowWriter(kinds) {
  const letters = kinds.map((_, at) => lettersOf(at + 1));
  return (values, line) =>
    `<row r="${line}">${values.map((value, at) => cellXml(value, kinds[at], letters[at] + line)).join('')}</row>`;
}

/** A sheet up to and including its row of headings, which stays in view. */
export function sheetStart(columns) {
  const widths = columns.map(
    ({ width, kind }, at) =>
      `<col min="${at + 1}" max="${at + 1}" width="${width}" style="${kind === 'text' ? 0 : STYLE_OF[kind]}" customWidth="1"/>`,
  );
  const headings = rowWriter(columns.map(() => 'heading'))(
    columns.map(({ heading }) => heading),
    1,
  );
  return `${XML_HEAD}<worksheet ${MAIN}><sheetViews><sheetView workbookViewId="0">
<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<cols>${widths.join('')}</cols><sheetData>${headings}`;
}

export const SHEET_END = '</sheetData></worksheet>';

const linksXml = (links) =>
  `${XML_HEAD}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${links
    .map(([type, target], at) => `<Relationship Id="rId${at + 1}" Type="${LINK_TYPES}/${type}" Target="${target}"/>`)
    .join('')}</Relationships>`;

const STYLES_XML = `${XML_HEAD}<styleSheet ${MAIN}>
<numFmts count="2"><numFmt numFmtId="164" formatCode="dd/mm/yyyy"/><numFmt numFmtId="165" formatCode="dd/mm/yyyy hh:mm"/></numFmts>
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="${Object.keys(STYLES).length}">${Object.values(STYLES)
  .map((style) => `<xf ${style} fillId="0" borderId="0" xfId="0"/>`)
  .join('')}</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles></styleSheet>`;

export const sheetPath = (at) => `worksheets/sheet${at + 1}.xml`;

/** Every file of a workbook with sheets of these names, but the sheets themselves, by its path. */
export function packageFiles(names) {
  const eachSheet = (xmlOf) => names.map(xmlOf).join('');
  return {
    '[Content_Types].xml': `${XML_HEAD}<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>
<Override PartName="/xl/workbook.xml" ContentType="${CONTENT_TYPE}.sheet.main+xml"/>
<Override PartName="/xl/styles.xml" ContentType="${CONTENT_TYPE}.styles+xml"/>
${eachSheet((_, at) => `<Override PartName="/xl/${sheetPath(at)}" ContentType="${CONTENT_TYPE}.worksheet+xml"/>`)}</Types>`,
    '_rels/.rels': linksXml([['officeDocument', 'xl/workbook.xml']]),
    'xl/_rels/workbook.xml.rels': linksXml([
      ...names.map((_, at) => ['worksheet', sheetPath(at)]),
      ['styles', 'styles.xml'],
    ]),
    'xl/workbook.xml': `${XML_HEAD}<workbook ${MAIN} xmlns:r="${LINK_TYPES}"><workbookPr/><bookViews><workbookView/></bookViews>
<sheets>${eachSheet((name, at) => `<sheet name="${escape(name)}" sheetId="${at + 1}" r:id="rId${at + 1}"/>`)}</sheets></workbook>`,
    'xl/styles.xml': STYLES_XML,
  };
}
