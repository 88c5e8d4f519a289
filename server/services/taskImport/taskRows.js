import { foldText, WORK_TYPES } from '@fieldslip/rules';
import { object } from 'yup';
import { taskFields } from '../../forms/taskForm.js';
import { vatOfCell } from '../tables/commonColumns.js';
import { rowProblem } from '../tables/rowProblem.js';
import { readDueTime } from './dueTimes.js';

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

const blankIfDash = (value) => (/^\p{Pd}+$/u.test(value) ? '' : value);

function readFields(values) {
  const typed = {
    ...values,
    vatNumber: vatOfCell(values.vatNumber),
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

/** A function from a table's row to `{ line, sheet, task, technicianName, problems }`, with one problem a cell at most. */
export function taskRowReader({ timeZone }, technicians) {
  const roster = technicians.map(({ id, fullName }) => ({ id, fullName, key: nameKey(fullName) }));

  return ({ line, sheet, ...row }) => {
    const values = Object.fromEntries(Object.entries(row.values).map(([field, value]) => [field, blankIfDash(value)]));
    const { fields, problems } = readFields(values);
    const due = readDueTime(values, timeZone);
    const technician = readTechnician(values.technician, roster);
    const all = [...row.problems, ...problems, due.problem, technician.problem].filter(Boolean);
    return {
      line,
      sheet,
      task: { ...fields, dueAt: due.dueAt?.toISOString() ?? null, technicianId: technician.id ?? null },
      technicianName: technician.problem ? values.technician : (technician.fullName ?? null),
      problems: all.filter(({ field }, at) => all.findIndex((other) => other.field === field) === at),
    };
  };
}
