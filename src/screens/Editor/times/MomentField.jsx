import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import Button from '../../../components/atoms/Button.jsx';
import ErrorText from '../../../components/atoms/ErrorText.jsx';
import ClockPicker from '../../../components/molecules/ClockPicker.jsx';
import DateButton from '../../../components/molecules/DateButton.jsx';
import { spacing } from '../../../core/theme.js';
import { momentOf } from '../../../helpers/moments.js';
import { useFormSlice, useIsLocked } from '../../../hooks/editor/formContext.js';
import useMoment from '../../../hooks/editor/useMoment.js';
import useDevice from '../../../hooks/useDevice.js';
import layout from '../../../styles/layout.js';
import FormField from '../FormField.jsx';

// In dp at font scale 1. With larger text, the time wraps to its own line.
const TIME_MIN_WIDTH = 124;

export default function MomentField({ name, next }) {
  const { t } = useTranslation();
  const device = useDevice();
  const { fontScale } = useWindowDimensions();
  const { date, time, setNow, typeTime, pickTime, normalizeTime, pickDate } = useMoment(name);
  const isLocked = useIsLocked();
  const [isPicking, setIsPicking] = useState(false);
  const path = `${name}.time`;
  const errorKey = useFormSlice(({ shownErrors }) => shownErrors[path]);
  const getLabel = (key) => t(`editor.times.${name}.${key}`);

  function openPicker() {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  return (
    <View style={styles.moment}>
      <View style={layout.row}>
        <Text variant="titleSmall" style={layout.fill}>
          {getLabel('title')}
        </Text>
        {!isLocked && (
          <Button kind="text" icon="clock-fast" aria-label={getLabel('now')} onPress={setNow} style={styles.now}>
            {t('editor.times.now')}
          </Button>
        )}
      </View>
      <View style={layout.wrap}>
        <DateButton label={getLabel('date')} value={date} disabled={isLocked} onChange={pickDate} style={styles.date} />
        <FormField
          path={path}
          next={next}
          label={t('editor.times.time')}
          aria-label={getLabel('time')}
          placeholder={t('editor.times.placeholder')}
          inputMode="decimal"
          selectTextOnFocus
          hideErrorText
          action={{ icon: 'clock-outline', label: getLabel('pick'), onPress: openPicker }}
          onChangeText={typeTime}
          onBlur={normalizeTime}
          style={{ flexGrow: 1, flexBasis: TIME_MIN_WIDTH * fontScale }}
        />
      </View>
      {/* VisitTotal renders the departureBeforeArrival error. */}
      <ErrorText>{errorKey && errorKey !== 'departureBeforeArrival' && t(`validation.${errorKey}`)}</ErrorText>
      {isPicking && (
        <ClockPicker
          label={getLabel('time')}
          time={time}
          defaultTime={momentOf(device.now()).time}
          onPick={pickTime}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  moment: { gap: spacing.xs },
  now: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
  date: { flexGrow: 1, justifyContent: 'flex-end' },
});
