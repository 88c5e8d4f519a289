import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../core/toasts.js';
import useAction from '../useAction.js';
import useServices from '../useServices.js';

/** Making a backup: each part is written, offered to the share sheet, and confirmed as saved before the next. */
export default function useSaving(job) {
  const { t } = useTranslation();
  const { backup } = useServices();
  const [part, setPart] = useState(null);
  // Kept, so that a part that fails for want of room is tried again without those before it.
  const [savedPart, setSavedPart] = useState(null);

  const share = useAction((_, written = part) => backup.share(written));

  const writeAfter = (previous) =>
    job.run('saving', async (options) => {
      const written = await backup.writePart({ ...options, previous });
      setPart(written);
      share.run(written);
    });

  const confirm = useAction(async () => {
    await backup.confirmSaved(part);
    setPart(null);
    setSavedPart(part.isLastPart ? null : part);
    if (part.isLastPart) showToast({ kind: 'success', text: t('backup.ready.done') });
    else writeAfter(part);
  });

  return { part, savedPart, start: () => writeAfter(savedPart), share, confirm, close: () => setPart(null) };
}
