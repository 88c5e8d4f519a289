import { useEffect, useState } from 'react';
import { choicesOf } from '../../services/backup/restoring/restoreForm.js';
import useAction from '../useAction.js';
import useServices from '../useServices.js';

/** Restoring: the picked files are checked into a `plan`, which the user confirms, and that leaves an `outcome`. */
export default function useRestoring(job) {
  const { backup, device } = useServices();
  const [plan, setPlan] = useState(null);
  const [outcome, setOutcome] = useState(null);

  useEffect(() => (plan ? () => void backup.discard(plan) : undefined), [backup, plan]);

  const pick = useAction(async () => {
    const uris = await device.documents.pickArchives();
    if (uris.length > 0) await job.run('checking', async (options) => setPlan(await backup.inspect(uris, options)));
  });

  const confirm = (form) =>
    job.run('restoring', async (options) => {
      try {
        setOutcome(await backup.restore(plan, choicesOf(plan, form), options));
      } finally {
        setPlan(null);
      }
    });

  return { plan, outcome, pick, confirm, close: () => setPlan(null) };
}
