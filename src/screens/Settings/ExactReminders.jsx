import { useTranslation } from 'react-i18next';
import Button from '../../components/atoms/Button.jsx';
import QuietText from '../../components/atoms/QuietText.jsx';
import useAction from '../../hooks/useAction.js';
import useDevice from '../../hooks/useDevice.js';

/** Always offered on Android, because the notifications library cannot tell whether exact alarms are allowed. */
export default function ExactReminders() {
  const { t } = useTranslation();
  const { links } = useDevice();
  const open = useAction(() => links.openExactAlarmSettings());

  if (!links.openExactAlarmSettings) return null;
  return (
    <>
      <QuietText>{t('settings.exactReminders.help')}</QuietText>
      <Button kind="outlined" icon="alarm" onPress={open.run}>
        {t('settings.exactReminders.allow')}
      </Button>
    </>
  );
}
