import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/atoms/Button.jsx';
import QuietText from '../../components/atoms/QuietText.jsx';
import TaskCard from '../../components/organisms/TaskCard.jsx';
import { spacing } from '../../core/theme.js';

// Drafts and recent reports lie beneath the tasks, and must stay within reach.
const SHOWN_AT_FIRST = { overdue: 5, today: 10, later: 3, done: 0 };
const SHOWN_MORE = 20;

export default function TaskGroup({ group, tasks, onOpen, ...cardProps }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(SHOWN_AT_FIRST[group]);
  const title = t(`sync.tasks.group.${group}`);

  if (tasks.length === 0) return null;
  return (
    <View role="group" aria-label={title} style={styles.group}>
      {shown > 0 && (
        <QuietText role="heading" aria-level={3} variant="titleSmall">
          {title}
        </QuietText>
      )}
      {tasks.slice(0, shown).map((task) => (
        <TaskCard key={task.id} task={task} onPress={() => onOpen(task.id)} {...cardProps} />
      ))}
      {tasks.length > shown && (
        <Button kind="text" icon="chevron-down" onPress={() => setShown(shown + SHOWN_MORE)}>
          {t(shown > 0 ? 'sync.tasks.more' : 'sync.tasks.showDone', { count: tasks.length - shown })}
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
