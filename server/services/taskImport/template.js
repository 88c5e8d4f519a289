import { buffer } from 'node:stream/consumers';
import { xlsxStream } from '../exports/xlsxStream.js';
import { TASK_COLUMNS } from './columns.js';

const KINDS = { vatNumber: 'digits', phone: 'digits', date: 'day', time: 'clock' };

/** An empty task file with a second sheet of help. It holds no example row, which someone would import. */
export function taskTemplate(t) {
  const fields = Object.keys(TASK_COLUMNS);
  const headingOf = (field) => t(`import.column.${field}`);
  const tasks = {
    name: t('import.template.tasks'),
    columns: fields.map((field) => ({
      heading: headingOf(field),
      kind: KINDS[field] ?? 'text',
      width: KINDS[field] ? 14 : 30,
    })),
    rowsOf: () => [],
  };
  const help = {
    name: t('import.template.help'),
    columns: [
      { heading: t('import.template.column'), kind: 'text', width: 20 },
      { heading: t('import.template.content'), kind: 'text', width: 80 },
    ],
    rowsOf: (field) => [[headingOf(field), t(`import.help.${field}`)]],
  };
  return buffer(xlsxStream([tasks, help], fields));
}
