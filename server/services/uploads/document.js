import { reportSchema } from '@fieldslip/rules';
import { ValidationError } from 'yup';
import { invalidField } from '../../Refusal.js';

const MAX_NESTING_DEPTH = 16;
const MAX_MESSAGE_LENGTH = 200;
const JSON_STRING = /"[^"\\]*(?:\\.[^"\\]*)*"/g;
const utf8Decoder = new TextDecoder('utf-8', { fatal: true });

function parseJson(bytes) {
  try {
    const text = utf8Decoder.decode(bytes);
    return { text, document: JSON.parse(text) };
  } catch {
    throw invalidField('report', 'not JSON in UTF-8');
  }
}

/** Deep nesting overflows PostgreSQL's stack. The text is checked because JSON.parse drops values of repeated keys. */
function checkNestingDepth(text) {
  let depth = 0;
  for (const character of text.replace(JSON_STRING, '')) {
    if (character === '[' || character === '{') depth += 1;
    if (character === ']' || character === '}') depth -= 1;
    if (depth > MAX_NESTING_DEPTH) throw invalidField('report', `nested over ${MAX_NESTING_DEPTH} levels deep`);
  }
}

function checkSchema(document) {
  try {
    reportSchema.validateSync(document, { disableStackTrace: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const message = error.type === 'typeError' ? `must be of type ${error.params.type}` : error.message;
    throw invalidField(error.path ? `report.${error.path}` : 'report', message.slice(0, MAX_MESSAGE_LENGTH));
  }
}

/** Parses the `report` field into `{ text, document }`. Throws a Refusal that names the first invalid field. */
export function readDocument(bytes) {
  const { text, document } = parseJson(bytes);
  checkNestingDepth(text);
  checkSchema(document);
  return { text, document };
}
