import { createContext, use, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

export const FormContext = createContext(null);

/** What can be done to the open draft. It keeps its identity, so using it never causes a redraw. */
export const useForm = () => use(FormContext);

/** One piece of the open draft's state. Only a change of that piece causes a redraw. */
export const useFormSlice = (select) => useStore(useForm(), select);

export const useIsLocked = () => useFormSlice(({ draft }) => draft.isLocked);

export function useErrorText(path) {
  const { t } = useTranslation();
  const message = useFormSlice(({ shownErrors }) => shownErrors[path]);
  return message && t(`validation.${message}`);
}

export function useAnchor(name) {
  const { anchors } = useForm();
  return useMemo(() => anchors.refFor(name), [anchors, name]);
}

/** Has `finish` run, and waits for it, before the draft is left, reviewed, shared or finalized. */
export function useOnSettle(finish) {
  const { onSettle } = useForm();
  useEffect(() => onSettle(finish), [onSettle, finish]);
}
