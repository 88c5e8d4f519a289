import { useTranslation } from 'react-i18next';
import useDevice from '../useDevice.js';
import { useForm } from './formContext.js';
import useUndoOffer from './useUndoOffer.js';

/** Changes one of the form's lists: 'equipment', 'parts' or 'photos'. Rows go by id, since answers can come late. */
export default function useRows(list) {
  const { t } = useTranslation();
  const { newId } = useDevice();
  const form = useForm();
  const offerUndo = useUndoOffer();
  const rows = () => form.getState().values[list];
  const find = (id) => rows().find((row) => row.id === id);

  return {
    find,

    add: (fields) => form.set(list, [...rows(), { id: newId(), ...fields }]),

    change: (id, changes) =>
      form.set(
        list,
        rows().map((row) => (row.id === id ? { ...row, ...changes } : row)),
      ),

    remove(id) {
      const removed = find(id);
      if (!removed) return;
      const position = rows().indexOf(removed);
      form.set(list, rows().toSpliced(position, 1));
      offerUndo(t(`editor.${list}.removed`), () => find(id) || form.set(list, rows().toSpliced(position, 0, removed)));
    },
  };
}
