import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TimePicker } from 'react-native-paper-dates';
import ConfirmDialog from './ConfirmDialog.jsx';

// In landscape, the library renders the digits beside the clock face.
const DIALOG_MAX_WIDTH = 600;

/** Selects a time on a 24-hour clock face. `initialTime` and the argument of `onSelect` are `{ hours, minutes }`. */
export default function ClockDialog({ title, initialTime, onSelect, onDismiss }) {
  const { t, i18n } = useTranslation();
  const [time, setTime] = useState(initialTime);
  const [focusedUnit, setFocusedUnit] = useState('hours');

  function updateTime({ hours, minutes, focused }) {
    // The library reports midnight as hour 24.
    setTime({ hours: hours % 24, minutes });
    if (focused) setFocusedUnit(focused);
  }

  return (
    <ConfirmDialog
      title={title}
      confirmLabel={t('common.done')}
      maxWidth={DIALOG_MAX_WIDTH}
      onConfirm={() => onSelect(time)}
      onDismiss={onDismiss}
    >
      <View style={styles.clock}>
        <TimePicker
          inputType="picker"
          use24HourClock
          locale={i18n.language}
          hours={time.hours}
          minutes={time.minutes}
          focused={focusedUnit}
          onFocusInput={setFocusedUnit}
          onChange={updateTime}
        />
      </View>
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  clock: { alignItems: 'center' },
});
