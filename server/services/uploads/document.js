import { reportSchema } from '@fieldslip/rules';
import { ValidationError } from 'yup';
import { invalidField } from '../../Refusal.js';

const DEEPEST_NESTING = 16;
const LONGEST_EXPLANATION = 200;
const utf8 = new TextDecoder('utf-8', { fatal: true });

// Unknown fields are kept, and PostgreSQL runs out of stack on deep ones.
const nestsDeeper = (value, levels) =>
  typeof value === 'object' &&
  value !== null &&
  (levels === 0 || Object.values(value).some((inner) => nestsDeeper(inner, levels - 1)));

function parse(bytes) {
  try {
    const text = utf8.decode(bytes);
    return { text, document: JSON.parse(text) };
  } catch {
    throw invalidField('report', 'not JSON in UTF-8');
  }
}

/** The `report` field as `{ text, document }`. Throws a Refusal that names the first field that is wrong. */
export function readDocument(bytes) {
  const { text, document } = parse(bytes);
  if (nestsDeeper(document, DEEPEST_NESTING))
    throw invalidField('report', `nested over ${DEEPEST_NESTING} levels deep`);
  try {
    reportSchema.validateSync(document, { disableStackTrace: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const problem = error.type === 'typeError' ? `must be of type ${error.params.type}` : error.message;
    throw invalidField(error.path ? `report.${error.path}` : 'report', problem.slice(0, LONGEST_EXPLANATION));
  }
  return { text, document };
}
