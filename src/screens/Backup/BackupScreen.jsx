import useJob from '../../hooks/backup/useJob.js';
import useRestoring from '../../hooks/backup/useRestoring.js';
import useSaving from '../../hooks/backup/useSaving.js';
import JobProgress from './JobProgress.jsx';
import Overview from './Overview.jsx';
import PartReady from './PartReady.jsx';
import RestoreForm from './RestoreForm.jsx';
import RestoreOutcome from './RestoreOutcome.jsx';

export default function BackupScreen() {
  const job = useJob();
  const saving = useSaving(job);
  const restoring = useRestoring(job);

  if (job.step) return <JobProgress job={job} />;
  if (saving.part) return <PartReady saving={saving} />;
  if (restoring.outcome) return <RestoreOutcome outcome={restoring.outcome} />;
  if (restoring.plan) return <RestoreForm restoring={restoring} />;
  return <Overview saving={saving} restoring={restoring} failure={job.failure} />;
}
