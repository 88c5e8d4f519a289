import { useTranslation } from 'react-i18next';
import Notice from '../../components/molecules/Notice.jsx';
import describeError from '../../helpers/describeError.js';
import useOfficeStatus from '../../hooks/sync/useOfficeStatus.js';
import useAction from '../../hooks/useAction.js';

function holdUpOf({ needsRescan, uploads, refreshProblem }) {
  if (needsRescan) return 'sync.unsent.untilRescan';
  if (!uploads) return 'sync.unsent.paused';
  return refreshProblem === 'noAddress' ? 'sync.problem.noAddress' : 'sync.unsent.waiting';
}

/** Counts the reports that a company's office is still owed, and says what holds them up. */
export default function UnsentNotice({ companyId }) {
  const { t } = useTranslation();
  const { data: status } = useOfficeStatus(companyId);
  const retry = useAction(({ sync }) => sync.retryAll(companyId));

  if (!status) return null;
  const { unsentReports: count, refusal, needsRescan } = status;
  const title =
    count > 0 ? t('sync.unsent.reports', { count }) : t('sync.unsent.tasks', { count: status.refusedTasks });
  if (refusal && !needsRescan) {
    return (
      <Notice tone="danger" title={title} action={{ label: t('common.retry'), onPress: retry.run }}>
        {describeError(refusal, t)}
      </Notice>
    );
  }
  return (
    count > 0 && (
      <Notice icon="cloud-upload-outline" title={title}>
        {t(holdUpOf(status))}
      </Notice>
    )
  );
}
