import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../core/toasts.js';
import describeError from '../helpers/describeError.js';
import useServices from './useServices.js';

/**
 * Something the user does. `run` keeps its identity, ignores a second tap while busy, and turns a failure into a
 * toast, after which it resolves to undefined.
 */
export default function useAction(action) {
  const services = useServices();
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);
  const isRunning = useRef(false);
  const latest = useRef({ action, t });

  useLayoutEffect(() => {
    latest.current = { action, t };
  });

  const run = useCallback(
    async (...args) => {
      if (isRunning.current) return undefined;
      isRunning.current = true;
      setBusy(true);
      try {
        return await latest.current.action(services, ...args);
      } catch (error) {
        showToast({ kind: 'error', text: describeError(error, latest.current.t) });
        return undefined;
      } finally {
        isRunning.current = false;
        setBusy(false);
      }
    },
    [services],
  );

  return { run, busy };
}
