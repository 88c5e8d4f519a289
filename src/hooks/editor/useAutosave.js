import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedCallback } from 'use-debounce';
import { showToast } from '../../core/toasts.js';
import useDevice from '../useDevice.js';

const TYPING_PAUSE_MS = 250;
const LONGEST_UNSAVED_MS = 1500;

async function saveOnLeaving(store, t) {
  if (await store.settle()) return;
  const action = { label: t('common.retry'), onPress: () => saveOnLeaving(store, t) };
  showToast({ kind: 'error', text: t('editor.save.failed'), action });
}

/** Saves a tap at once, and typing at its first pause. */
export default function useAutosave(store, check) {
  const { t } = useTranslation();
  const { appState } = useDevice();
  const catchUp = useDebouncedCallback(() => Promise.all([store.save(), check()]), TYPING_PAUSE_MS, {
    maxWait: LONGEST_UNSAVED_MS,
  });

  useEffect(
    () =>
      store.subscribe((state, before) => {
        if (state.values === before.values && state.draft === before.draft) return;
        catchUp();
        if (!state.activePath) catchUp.flush();
      }),
    [store, catchUp],
  );

  useEffect(() => appState.subscribe(store.save), [appState, store]);

  useFocusEffect(useCallback(() => () => saveOnLeaving(store, t), [store, t]));
}
