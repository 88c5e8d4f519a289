import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import IconButton from '../../components/atoms/IconButton.jsx';
import QuietText from '../../components/atoms/QuietText.jsx';
import LoadState from '../../components/molecules/LoadState.jsx';
import SectionHeading from '../../components/molecules/SectionHeading.jsx';
import { spacing } from '../../core/theme.js';
import { TASK_GROUPS, taskGroupOf } from '../../helpers/taskTimes.js';
import useMinute from '../../hooks/sync/useMinute.js';
import useOfficeStatus from '../../hooks/sync/useOfficeStatus.js';
import useRefresh from '../../hooks/sync/useRefresh.js';
import useCall from '../../hooks/useCall.js';
import useOpenDraft from '../../hooks/useOpenDraft.js';
import useServiceQuery from '../../hooks/useServiceQuery.js';
import RefreshHint from './RefreshHint.jsx';
import ReminderHint from './ReminderHint.jsx';
import TaskGroup from './TaskGroup.jsx';

/** A company's assigned tasks on Home. A company with no office shows nothing. */
export default function TaskList({ companyId }) {
  const { t } = useTranslation();
  const now = useMinute();
  const { data: status } = useOfficeStatus(companyId);
  const query = useServiceQuery(['tasks', companyId], ({ sync }) => sync.tasks(companyId));
  const { refresh, refreshing } = useRefresh();
  const openTask = useOpenDraft((drafts, taskId) => drafts.startForTask(companyId, taskId));
  const callPhone = useCall();

  if (!status?.hasPortal) return null;
  const filterTasks = (...groups) => (query.data ?? []).filter((task) => groups.includes(taskGroupOf(task, now)));
  return (
    <>
      <SectionHeading
        icon="clipboard-text-clock-outline"
        title={t('sync.tasks.title')}
        right={<IconButton icon="refresh" label={t('sync.tasks.refresh')} loading={refreshing} onPress={refresh} />}
        style={styles.heading}
      />
      <RefreshHint status={status} />
      <LoadState query={query}>
        {filterTasks('overdue', 'today', 'later').length === 0 && !status.needsRescan && (
          <QuietText>{t('sync.tasks.none')}</QuietText>
        )}
        {TASK_GROUPS.map((group) => (
          <TaskGroup
            key={`${companyId} ${group}`}
            group={group}
            tasks={filterTasks(group)}
            now={now}
            onOpen={openTask.run}
            onCall={callPhone}
          />
        ))}
      </LoadState>
      {filterTasks('today', 'later').length > 0 && <ReminderHint />}
    </>
  );
}

const styles = StyleSheet.create({
  // The refresh button's own height already spaces the heading.
  heading: { marginBottom: -spacing.md },
});
