import { formatDayAndClock } from '@fieldslip/rules';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import Button from '../../components/atoms/Button.jsx';
import QuietText from '../../components/atoms/QuietText.jsx';
import EmptyState from '../../components/molecules/EmptyState.jsx';
import LoadState from '../../components/molecules/LoadState.jsx';
import SectionCard from '../../components/molecules/SectionCard.jsx';
import useFacts from '../../hooks/backup/useFacts.js';
import useSettings from '../../hooks/useSettings.js';
import Screen from '../Screen.jsx';
import FailureNotice from './FailureNotice.jsx';
import OnlyHereNotice from './OnlyHereNotice.jsx';
import RestoreAgainNotice from './RestoreAgainNotice.jsx';

/** The main action is Back up, or Restore while the phone has no data. */
export default function Overview({ saving, restoring: { pick }, failure }) {
  const { t } = useTranslation();
  const { lastBackupAt } = useSettings();
  const facts = useFacts();
  const hasData = facts.data?.companies > 0;

  const pickButton = (
    <Button kind={hasData ? 'outlined' : 'main'} icon="folder-open-outline" loading={pick.busy} onPress={pick.run}>
      {t('backup.restore.choose')}
    </Button>
  );
  const backUpButton = (
    <Button kind="main" icon="archive-arrow-up-outline" disabled={pick.busy} onPress={saving.start}>
      {saving.savedPart ? t('backup.save.resume', { part: saving.savedPart.part + 1 }) : t('backup.save.start')}
    </Button>
  );

  return (
    <Screen title={t('settings.backup.title')} footer={facts.data && (hasData ? backUpButton : pickButton)}>
      <LoadState query={facts}>
        {failure && <FailureNotice {...failure} />}
        <RestoreAgainNotice onRestore={pick.run} />
        {hasData ? (
          <>
            <SectionCard title={t('backup.save.title')} icon="archive-outline">
              <Text variant="bodyLarge">
                {lastBackupAt
                  ? t('settings.backup.last', { day: formatDayAndClock(lastBackupAt) })
                  : t('settings.backup.never')}
              </Text>
              <OnlyHereNotice facts={facts.data} />
              <QuietText>{t('backup.save.text')}</QuietText>
            </SectionCard>
            <SectionCard title={t('backup.restore.title')} icon="backup-restore">
              <QuietText>{t('backup.restore.text')}</QuietText>
              {pickButton}
            </SectionCard>
          </>
        ) : (
          <EmptyState
            icon="backup-restore"
            title={t('backup.restore.emptyTitle')}
            text={t('backup.restore.emptyText')}
          />
        )}
      </LoadState>
    </Screen>
  );
}
