import { formatDay } from '@fieldslip/rules';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import { DatePickerModal } from 'react-native-paper-dates';
import { radius, spacing } from '../../core/theme.js';
import layout from '../../styles/layout.js';
import Icon from '../atoms/Icon.jsx';

/** A day such as '2027-01-07', shaped like a text field, that opens a calendar. */
export default function DateButton({ label, value, onChange, disabled, style }) {
  const { i18n } = useTranslation();
  const { colors } = useTheme();
  const [isPicking, setIsPicking] = useState(false);

  function confirm({ date }) {
    setIsPicking(false);
    if (date) onChange(formatISO(date, { representation: 'date' }));
  }

  return (
    <View style={style}>
      <TouchableRipple
        role="button"
        aria-label={`${label} ${formatDay(value)}`}
        borderless
        disabled={disabled}
        onPress={() => setIsPicking(true)}
        style={[styles.button, { borderColor: disabled ? colors.outlineVariant : colors.outline }]}
      >
        <View style={layout.row}>
          <Icon name="calendar-blank-outline" size={22} color={disabled ? undefined : colors.primary} />
          <Text variant="bodyLarge">{formatDay(value)}</Text>
        </View>
      </TouchableRipple>
      {isPicking && (
        <DatePickerModal
          visible
          mode="single"
          locale={i18n.language}
          label={label}
          date={parseISO(value)}
          startWeekOnMonday
          // Typed dates would be month first in English, unlike every other date in the app.
          inputEnabled={false}
          allowEditing={false}
          onConfirm={confirm}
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
