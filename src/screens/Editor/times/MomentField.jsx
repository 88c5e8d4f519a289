import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Button from '../../../components/atoms/Button.jsx';
import ErrorText from '../../../components/atoms/ErrorText.jsx';
import ClockPicker from '../../../components/molecules/ClockPicker.jsx';
import DateButton from '../../../components/molecules/DateButton.jsx';
import { spacing } from '../../../core/theme.js';
import { useFormSlice, useIsLocked } from '../../../hooks/editor/formContext.js';
import useMoment from '../../../hooks/editor/useMoment.js';
import layout from '../../../styles/layout.js';
import FormField from '../FormField.jsx';

export default function MomentField({ name }) {
  const { t } = useTranslation();
  const { date, time, setNow, typeTime, pickTime, tidyTime, pickDate } = useMoment(name);
  const isLocked = useIsLocked();
  const [isPicking, setIsPicking] = useState(false);
  const path = `${name}.time`;
  const problem = useFormSlice(({ shownErrors }) => shownErrors[path]);
  const words = (key) => t(`editor.times.${name}.${key}`);

  return (
    <View style={styles.moment}>
      <View style={layout.row}>
        <Text variant="titleSmall" style={layout.fill}>
          {words('title')}
        </Text>
        {!isLocked && (
          <Button kind="text" icon="clock-fast" aria-label={words('now')} onPress={setNow} style={styles.now}>
            {t('editor.times.now')}
          </Button>
        )}
      </View>
      <View style={layout.wrap}>
        <DateButton label={words('date')} value={date} disabled={isLocked} onChange={pickDate} style={styles.date} />
        <FormField
          path={path}
          aria-label={words('time')}
          placeholder={t('editor.times.placeholder')}
          inputMode="decimal"
          selectTextOnFocus
          // The message goes under the whole row, where it has room.
          error={Boolean(problem)}
          action={{ icon: 'clock-outline', label: words('pick'), onPress: () => setIsPicking(true) }}
          onChangeText={typeTime}
          onLeave={tidyTime}
          style={styles.time}
        />
      </View>
      {/* Times the wrong way round have their own banner. */}
      <ErrorText>{problem && problem !== 'departureBeforeArrival' && t(`validation.${problem}`)}</ErrorText>
      {isPicking && (
        <ClockPicker label={words('time')} time={time} onPick={pickTime} onClose={() => setIsPicking(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  moment: { gap: spacing.xs },
  now: { marginTop: -spacing.sm, marginBottom: -spacing.xs, marginRight: -spacing.sm },
  date: { flexGrow: 1 },
  time: { flexGrow: 1, flexBasis: 124 },
});
