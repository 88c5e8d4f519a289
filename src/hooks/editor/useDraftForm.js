import { useMemo, useState } from 'react';
import useServices from '../useServices.js';
import createAnchors from './createAnchors.js';
import createFormStore from './createFormStore.js';
import useAutoReload from './useAutoReload.js';
import useAutosave from './useAutosave.js';
import useValidation from './useValidation.js';

/** Opens a stored draft for editing. The answer is the value of `FormContext`. */
export default function useDraftForm(storedDraft) {
  const { drafts } = useServices();
  const [store] = useState(() => createFormStore(drafts, storedDraft));
  const [anchors] = useState(createAnchors);
  const check = useValidation(store);
  useAutosave(store, check);
  useAutoReload(store);
  return useMemo(() => ({ ...store, anchors, check }), [store, anchors, check]);
}
