import { formatDayAndClock } from '@fieldslip/rules';
import { useTranslation } from 'react-i18next';
import Notice from '../../components/molecules/Notice.jsx';
import useServiceQuery from '../../hooks/useServiceQuery.js';

/** Names the backup to restore again while images that were restored from it are damaged. */
export default function RestoreAgainNotice({ onRestore }) {
  const { t } = useTranslation();
  const { data: backup } = useServiceQuery(['backupToRestore'], ({ restoreChecks }) =>
    restoreChecks.findBackupToRestore(),
  );
  if (!backup) return null;
  const { createdAt, part } = backup;
  return (
    <Notice
      tone="danger"
      icon="backup-restore"
      title={t('backup.damaged.title')}
      action={{ label: t('backup.damaged.action'), onPress: onRestore }}
    >
      {t(part ? 'backup.damaged.partText' : 'backup.damaged.text', { time: formatDayAndClock(createdAt), part })}
    </Notice>
  );
}
