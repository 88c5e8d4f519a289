import { useCallback, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { isFilledEquipment, isFilledPart } from '../../services/reports/formContent.js';
import { useForm, useFormSlice } from './formContext.js';

const MAX_EXPANDED_ROW_COUNT = 5;
const IS_FILLED_BY_LIST = { equipment: isFilledEquipment, parts: isFilledPart };

/** Returns the ids of the rows of `list` that show a validation error. */
function getInvalidIds({ values, shownErrors }, list) {
  const errorPaths = Object.keys(shownErrors);
  return values[list]
    .filter((_, index) => errorPaths.some((path) => path.startsWith(`${list}[${index}].`)))
    .map(({ id }) => id);
}

const getBlankIds = ({ values }, list) =>
  values[list].filter((row) => !IS_FILLED_BY_LIST[list](row)).map(({ id }) => id);

/** Returns the `expandedIds` (oldest first) that stay expanded: the newest few, and every blank or invalid row. */
function limitExpandedIds(expandedIds, state, list) {
  const existingIds = expandedIds.filter((id) => state.values[list].some((row) => row.id === id));
  const newestIds = existingIds.slice(-MAX_EXPANDED_ROW_COUNT);
  const retainedIds = [...newestIds, ...getBlankIds(state, list), ...getInvalidIds(state, list)];
  return existingIds.filter((id) => retainedIds.includes(id));
}

/**
 * Selects which of `rowIds` render text inputs, which dominate the cost of opening the editor and of typing in it. A
 * filled row of a long `list` starts collapsed, and expands on `expandRows(ids)` or on a validation error. A row
 * collapses only when another expands, so that the layout never shifts during input.
 */
export default function useExpandedRows(list, rowIds) {
  const form = useForm();
  const invalidIds = useFormSlice(useShallow((state) => getInvalidIds(state, list)));
  const [previousRowIds, setPreviousRowIds] = useState([]);
  const [expandedIds, setExpandedIds] = useState([]);

  const expandRows = useCallback(
    (ids) => {
      const state = form.getState();
      setExpandedIds((currentIds) => limitExpandedIds([...new Set([...currentIds, ...ids])], state, list));
    },
    [form, list],
  );

  if (rowIds !== previousRowIds) {
    setPreviousRowIds(rowIds);
    const candidateIds = rowIds.length > MAX_EXPANDED_ROW_COUNT ? getBlankIds(form.getState(), list) : rowIds;
    const addedIds = candidateIds.filter((id) => !previousRowIds.includes(id));
    if (addedIds.length > 0) expandRows(addedIds);
  }
  if (invalidIds.some((id) => !expandedIds.includes(id))) expandRows(invalidIds);

  return { expandedIds, expandRows };
}
