import { formatClock, formatDay, toTimestamp } from '@fieldslip/rules';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { taskGroupOf } from '../../helpers/taskTimes.js';
import layout from '../../styles/layout.js';
import Button from '../atoms/Button.jsx';
import StripeCard from '../molecules/StripeCard.jsx';

const TONES = { overdue: 'danger', open: 'info', started: 'warning', done: 'success' };
const NEAR_DAYS = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };
const NOTE_LINES = 3;
const SHORT_NOTE = 120;

function stateOf(task, now) {
  const group = taskGroupOf(task, now);
  if (group === 'done') return 'done';
  if (task.hasDraft) return 'started';
  return group === 'overdue' ? 'overdue' : 'open';
}

export default function TaskCard({ task, now, onPress, onCall }) {
  const { t } = useTranslation();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const { customerName, address, workType, notes, phone } = task;
  const state = stateOf(task, now);
  const dueAt = toTimestamp(new Date(task.dueAt));
  const nearDay = NEAR_DAYS[differenceInCalendarDays(dueAt, now)];
  const isFolded = !isUnfolded && (notes.length > SHORT_NOTE || notes.split('\n').length > NOTE_LINES);

  const due = (
    <>
      {nearDay ? `${t(`sync.tasks.day.${nearDay}`)} ` : `${formatDay(dueAt)}\n`}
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
            <Text variant="bodyMedium" numberOfLines={isFolded ? NOTE_LINES : undefined}>
              {notes}
            </Text>
          )}
          {Boolean(phone || isFolded) && (
            <View style={layout.wrap}>
              {Boolean(phone) && (
                <Button
                  kind="outlined"
                  icon="phone-outline"
                  aria-label={t('sync.tasks.call', { phone })}
                  onPress={() => onCall(phone)}
                >
                  {phone}
                </Button>
              )}
              {isFolded && (
                <Button kind="text" onPress={() => setIsUnfolded(true)}>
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
