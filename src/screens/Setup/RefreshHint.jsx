import { useTranslation } from 'react-i18next';
import Notice from '../../components/molecules/Notice.jsx';
import { localDayAndClock } from '../../helpers/taskTimes.js';
import RescanNotice from './RescanNotice.jsx';

/** Says why a company's tasks and roster may be out of date. */
export default function RefreshHint({ status: { needsRescan, refreshProblem, refreshedAt } }) {
  const { t } = useTranslation();
  if (needsRescan) return <RescanNotice />;
  if (!refreshProblem) return null;
  const lastUpdate = refreshedAt && t('sync.tasks.lastUpdate', { time: localDayAndClock(refreshedAt) });
  return (
    <Notice tone="neutral" icon="cloud-off-outline" title={t('sync.tasks.notUpdated')}>
      {[t(`sync.problem.${refreshProblem}`, { context: 'refresh' }), lastUpdate].filter(Boolean).join(' ')}
    </Notice>
  );
}
