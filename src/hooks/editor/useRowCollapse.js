import { useState } from 'react';
import { isFilledEquipment, isFilledPart } from '../../services/reports/formContent.js';
import { useForm, useFormSlice } from './formContext.js';

const MAX_EXPANDED_ROW_COUNT = 5;
const IS_FILLED_BY_LIST = { equipment: isFilledEquipment, parts: isFilledPart };

/**
 * A filled row of a long `list` mounts collapsed, because text inputs dominate the cost of opening the editor. It
 * expands on `expandRow()` or on a validation error, and stays expanded so that the layout never shifts during input.
 */
export default function useRowCollapse(list, index) {
  const form = useForm();
  const [isCollapsed, setIsCollapsed] = useState(() => {
    const rows = form.getState().values[list];
    return rows.length > MAX_EXPANDED_ROW_COUNT && IS_FILLED_BY_LIST[list](rows[index]);
  });
  const pathPrefix = `${list}[${index}].`;
  const hasError = useFormSlice(({ shownErrors }) =>
    Object.keys(shownErrors).some((path) => path.startsWith(pathPrefix)),
  );
  if (isCollapsed && hasError) setIsCollapsed(false);

  return { isCollapsed, expandRow: () => setIsCollapsed(false) };
}
