import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/molecules/Notice.jsx';
import useAction from '../../hooks/useAction.js';
import useDevice from '../../hooks/useDevice.js';
import useServiceQuery from '../../hooks/useServiceQuery.js';

/** Shown when tasks would pass with no reminder. */
export default function ReminderHint() {
  const { t } = useTranslation();
  const { appState, links } = useDevice();
  const { data: state, reload } = useServiceQuery(['reminderState'], ({ sync }) => sync.reminderState());
  const allow = useAction(async ({ sync }) => {
    await (state === 'denied' ? links.openSettings() : sync.allowReminders(t('sync.reminders.channel')));
    await reload();
  });

  useEffect(() => appState.subscribe((now) => now === 'active' && reload()), [appState, reload]);

  if (!state || state === 'granted') return null;
  const action = { label: t(`sync.reminders.${state}.action`), onPress: allow.run };
  return (
    <Notice icon="bell-off-outline" action={action}>
      {t(`sync.reminders.${state}.text`)}
    </Notice>
  );
}
