import { formatClock, formatDay, parsePhoneNumbers, toTimestamp } from '@fieldslip/rules';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import { sizes, spacing } from '../../core/theme.js';
import { taskGroupOf } from '../../helpers/taskTimes.js';
import layout from '../../styles/layout.js';
import Button from '../atoms/Button.jsx';
import StripeCard from '../molecules/StripeCard.jsx';

const TONES = { overdue: 'danger', open: 'info', started: 'warning', done: 'success' };
const RELATIVE_DAYS = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };
const MAX_NOTE_LINES = 3;
// In dp, with an allowance for the card's padding and for word wrapping.
const AVERAGE_CHARACTER_WIDTH = 9;

function estimateLineCount(text, { width, fontScale }) {
  const charactersPerLine = Math.min(width, sizes.content) / (AVERAGE_CHARACTER_WIDTH * fontScale);
  return text.split('\n').reduce((count, line) => count + Math.max(1, Math.ceil(line.length / charactersPerLine)), 0);
}

function getDisplayState(task, now) {
  const group = taskGroupOf(task, now);
  if (group === 'done') return 'done';
  if (task.hasDraft) return 'started';
  return group === 'overdue' ? 'overdue' : 'open';
}

export default function TaskCard({ task, now, onPress, onCall }) {
  const { t } = useTranslation();
  const windowDimensions = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  const { customerName, address, workType, notes, phone } = task;
  const state = getDisplayState(task, now);
  const dueAt = toTimestamp(new Date(task.dueAt));
  const relativeDay = RELATIVE_DAYS[differenceInCalendarDays(dueAt, now)];
  const isTruncated = !isExpanded && estimateLineCount(notes, windowDimensions) > MAX_NOTE_LINES;

  const due = (
    <>
      {relativeDay ? `${t(`sync.tasks.day.${relativeDay}`)} ` : `${formatDay(dueAt)}\n`}
      <Text style={layout.figure}>{formatClock(dueAt)}</Text>
    </>
  );
  return (
    <StripeCard
      tone={TONES[state]}
      title={customerName}
      lines={[address, workType && t(`common.workType.${workType}`)]}
      badge={{ label: t(`sync.tasks.state.${state}`) }}
      date={due}
      onPress={state === 'done' ? undefined : onPress}
    >
      {state !== 'done' && Boolean(notes || phone) && (
        <>
          {Boolean(notes) && (
            <Text variant="bodyMedium" numberOfLines={isTruncated ? MAX_NOTE_LINES : undefined}>
              {notes}
            </Text>
          )}
          {Boolean(phone || isTruncated) && (
            <View style={[layout.wrap, styles.actions]}>
              {parsePhoneNumbers(phone).map(({ number, label }, index) => (
                <Button
                  key={index}
                  kind="text"
                  icon="phone-outline"
                  aria-label={t('sync.tasks.call', { phone: label })}
                  onPress={() => onCall(number)}
                >
                  {label}
                </Button>
              ))}
              {isTruncated && (
                <Button kind="text" onPress={() => setIsExpanded(true)}>
                  {t('sync.tasks.wholeNote')}
                </Button>
              )}
            </View>
          )}
        </>
      )}
    </StripeCard>
  );
}

const styles = StyleSheet.create({
  // Offsets the text buttons' padding, so that their labels align with the notes.
  actions: { justifyContent: 'space-between', marginHorizontal: -spacing.md, marginVertical: -spacing.sm },
});
