import { foldText, WORK_TYPES } from '@fieldslip/rules';
import { object } from 'yup';
import { taskFields } from '../../forms/taskForm.js';
import { vatOfCell } from '../tables/commonColumns.js';
import { rowProblem } from '../tables/rowProblem.js';
import { findAmbiguousDates, readDueTime } from './dueTimes.js';

const taskSchema = object(taskFields);

const GREEK_WORK_TYPES = {
  breakdown: 'βλάβη',
  installation: 'εγκατάσταση',
  upgrade: 'αναβάθμιση',
  maintenance: 'συντήρηση',
  training: 'εκπαίδευση',
};
const WORK_TYPE_OF = new Map(
  WORK_TYPES.flatMap((type) => [type, GREEK_WORK_TYPES[type]].map((word) => [foldText(word), type])),
);

/** A person's name whichever of its parts comes first. */
const nameKey = (name) =>
  foldText(name)
    .split(/[\s.,]+/)
    .filter(Boolean)
    .sort()
    .join(' ');
const ANYONE = ['', 'anyone', 'any', 'οποιοσδήποτε', 'οποιονδήποτε', 'όλοι'].map(nameKey);

// A spreadsheet that treats a phone number as a number appends a decimal, or rounds it to 3.02E+11.
const TRAILING_DECIMAL = /(\d{10,})[.,]00?\b/g;
const SCIENTIFIC_NOTATION = /\dE\+\d/i;

const blankIfDash = (value) => (/^\p{Pd}+$/u.test(value) ? '' : value);

function readFields(values) {
  const typed = {
    ...values,
    vatNumber: vatOfCell(values.vatNumber),
    phone: values.phone.replace(TRAILING_DECIMAL, '$1'),
    workType: WORK_TYPE_OF.get(foldText(values.workType)) ?? values.workType,
  };
  try {
    return {
      fields: taskSchema.validateSync(typed, { abortEarly: false, stripUnknown: true, disableStackTrace: true }),
      problems: [],
    };
  } catch ({ value: fields, inner }) {
    return { fields, problems: inner.map(({ path, message }) => rowProblem(path, message, values[path])) };
  }
}

function readTechnician(name, roster) {
  const key = nameKey(name);
  const matches = roster.filter((entry) => entry.key === key);
  if (name && matches.length === 1) return matches[0];
  if (ANYONE.includes(key)) return {};
  return { problem: rowProblem('technician', matches.length > 1 ? 'technicianAmbiguous' : 'technicianUnknown', name) };
}

/**
 * Returns a function that converts one of `tableRows` to `{ line, sheet, task, technicianName, problems }`, with at
 * most one problem per field.
 */
export function createTaskRowParser({ timeZone }, technicians, tableRows) {
  const roster = technicians.map(({ id, fullName }) => ({ id, fullName, key: nameKey(fullName) }));
  const ambiguousDates = findAmbiguousDates(tableRows.map(({ values }) => values.date));

  return ({ line, sheet, ...row }) => {
    const values = Object.fromEntries(Object.entries(row.values).map(([field, value]) => [field, blankIfDash(value)]));
    const { fields, problems: fieldProblems } = readFields(values);
    const due = readDueTime(values, timeZone);
    const technician = readTechnician(values.technician, roster);
    const problems = [
      ...row.problems,
      ...fieldProblems,
      SCIENTIFIC_NOTATION.test(values.phone) && rowProblem('phone', 'phoneRounded', values.phone),
      ambiguousDates.has(values.date) && rowProblem('date', 'monthFirst', values.date),
      due.problem,
      technician.problem,
    ].filter(Boolean);
    return {
      line,
      sheet,
      task: { ...fields, dueAt: due.dueAt?.toISOString() ?? null, technicianId: technician.id ?? null },
      technicianName: technician.problem ? values.technician : (technician.fullName ?? null),
      problems: problems.filter(({ field }, index) => problems.findIndex((other) => other.field === field) === index),
    };
  };
}
