import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../core/toasts.js';
import describeError from '../../helpers/describeError.js';

/** Reloads the draft when its signatures or its case may have changed. */
export default function useAutoReload(store) {
  const { t } = useTranslation();
  const reloadDraft = useCallback(
    () => store.reload().catch((error) => showToast({ kind: 'error', text: describeError(error, t) })),
    [store, t],
  );

  useFocusEffect(
    useCallback(() => {
      let isFocused = true;
      if (store.getState().isStale) {
        reloadDraft().then(() => isFocused && store.setState({ isStale: false }));
      }
      return () => {
        isFocused = false;
        store.setState({ isStale: true });
      };
    }, [store, reloadDraft]),
  );

  // A continuation leaves its case when it is changed to another customer.
  useEffect(
    () =>
      store.subscribe(({ draft, savedValues }, previousState) => {
        const hasCustomerChanged = savedValues.customerId !== previousState.savedValues.customerId;
        if (draft.previousReportId && hasCustomerChanged) reloadDraft();
      }),
    [store, reloadDraft],
  );
}
