import { useTranslation } from 'react-i18next';
import Notice from '../../components/molecules/Notice.jsx';
import { useFormSlice } from '../../hooks/editor/formContext.js';
import ContinuationCard from './ContinuationCard.jsx';
import TaskNotes from './TaskNotes.jsx';

/** Where the draft came from, when that matters: a backup, a task or an earlier report. */
export default function DraftOrigin() {
  const { t } = useTranslation();
  const draft = useFormSlice((state) => state.draft);
  return (
    <>
      {draft.wasRestored && (
        <Notice tone="warning" icon="backup-restore" title={t('editor.restored.title')}>
          {t('editor.restored.text')}
        </Notice>
      )}
      {Boolean(draft.taskId) && <TaskNotes companyId={draft.companyId} taskId={draft.taskId} />}
      {draft.previous && <ContinuationCard draft={draft} />}
    </>
  );
}
