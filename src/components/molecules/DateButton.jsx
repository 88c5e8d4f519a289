import { formatDay } from '@fieldslip/rules';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import { radius, spacing } from '../../core/theme.js';
import layout from '../../styles/layout.js';
import Icon from '../atoms/Icon.jsx';
import CalendarDialog from './CalendarDialog.jsx';

/** A day such as '2027-01-07', shaped like a text field, that opens a calendar. */
export default function DateButton({ label, value, onChange, disabled, style }) {
  const { colors } = useTheme();
  const [isPicking, setIsPicking] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  function selectDate(date) {
    setIsPicking(false);
    onChange(formatISO(date, { representation: 'date' }));
  }

  return (
    <View style={style}>
      <TouchableRipple
        role="button"
        aria-label={`${label} ${formatDay(value)}`}
        borderless
        disabled={disabled}
        onPress={openPicker}
        style={[styles.button, { borderColor: disabled ? colors.outlineVariant : colors.outline }]}
      >
        <View style={layout.row}>
          <Icon name="calendar-blank-outline" size={22} color={disabled ? undefined : colors.primary} />
          <Text variant="bodyLarge">{formatDay(value)}</Text>
        </View>
      </TouchableRipple>
      {isPicking && (
        <CalendarDialog
          title={label}
          date={parseISO(value)}
          onSelect={selectDate}
          onDismiss={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
