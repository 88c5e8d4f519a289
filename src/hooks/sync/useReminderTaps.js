import { useEffect } from 'react';
import useAction from '../useAction.js';
import useDevice from '../useDevice.js';

/** Opens a tapped reminder's draft under its own company. The tap that started the app waits for navigation. */
export default function useReminderTaps(navigationRef) {
  const { reminders } = useDevice();
  const { run: openTask } = useAction(async ({ drafts, settings }, { companyId, taskId }) => {
    const draftId = await drafts.startForTask(companyId, taskId);
    await settings.update({ activeCompanyId: companyId });
    navigationRef.navigate('Editor', { draftId }, { pop: true });
  });

  useEffect(() => {
    let stopListening;
    const listen = () => (stopListening ??= reminders.subscribeToTaps(openTask));
    const stopWaiting = navigationRef.addListener('ready', listen);
    if (navigationRef.isReady()) listen();
    return () => {
      stopWaiting();
      stopListening?.();
    };
  }, [navigationRef, reminders, openTask]);
}
