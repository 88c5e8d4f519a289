import { parseClock } from '@fieldslip/rules';
import { useTranslation } from 'react-i18next';
import { TimePickerModal } from 'react-native-paper-dates';

/** A 24-hour clock face. It opens on the typed `time`, or else on now, and answers like '09:30'. */
export default function ClockPicker({ label, time, onPick, onClose }) {
  const { t, i18n } = useTranslation();
  const [hours, minutes] = parseClock(time)?.split(':').map(Number) ?? [];

  function confirm(picked) {
    onClose();
    onPick([picked.hours % 24, picked.minutes].map((part) => String(part).padStart(2, '0')).join(':'));
  }

  return (
    <TimePickerModal
      visible
      use24HourClock
      locale={i18n.language}
      label={label}
      cancelLabel={t('common.cancel')}
      confirmLabel={t('common.done')}
      hours={hours}
      minutes={minutes}
      onConfirm={confirm}
      onDismiss={onClose}
    />
  );
}
