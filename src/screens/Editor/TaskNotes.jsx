import { useTranslation } from 'react-i18next';
import Notice from '../../components/molecules/Notice.jsx';
import useServiceQuery from '../../hooks/useServiceQuery.js';

/** The office's notes on the draft's task. They are not part of the report. */
export default function TaskNotes({ companyId, taskId }) {
  const { t } = useTranslation();
  const { data: tasks } = useServiceQuery(['tasks', companyId], ({ sync }) => sync.tasks(companyId), { live: false });
  const notes = tasks?.find(({ id }) => id === taskId)?.notes;
  if (!notes) return null;
  return (
    <Notice icon="clipboard-text-outline" title={t('editor.taskNotes')}>
      {notes}
    </Notice>
  );
}
