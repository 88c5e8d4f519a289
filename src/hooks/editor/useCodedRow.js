import useAction from '../useAction.js';
import { useForm } from './formContext.js';
import useRows from './useRows.js';

const CODED = {
  equipment: { code: 'serial', name: 'model', nameOf: 'modelOf' },
  parts: { code: 'code', name: 'description', nameOf: 'partOf' },
};

/** A row's serial or part code. One that the company has met before fills in an empty model or description. */
export default function useCodedRow(list, rowId) {
  const { code, name, nameOf } = CODED[list];
  const form = useForm();
  const rows = useRows(list);

  const { run: fillName } = useAction(async ({ suggestions }, text) => {
    const isWanted = () => rows.find(rowId)?.[code] === text && !rows.find(rowId)[name].trim();
    const known = isWanted() && (await suggestions[nameOf](form.companyId, text));
    if (known && isWanted()) rows.change(rowId, { [name]: known });
  });

  return {
    fillName,
    takeScan(text) {
      rows.change(rowId, { [code]: text });
      fillName(text);
    },
  };
}
