import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import Button from '../../components/atoms/Button.jsx';
import QuietText from '../../components/atoms/QuietText.jsx';
import Notice from '../../components/molecules/Notice.jsx';
import SectionCard from '../../components/molecules/SectionCard.jsx';
import isSinglePartBackup from '../../helpers/isSinglePartBackup.js';
import Screen from '../Screen.jsx';
import Figures from './Figures.jsx';

/** Stands behind the share sheet, which never says whether the file was saved, and asks. */
export default function PartReady({ saving: { part: written, share, confirm, close } }) {
  const { t } = useTranslation();
  const { fileName, bytes, part, isLastPart, reports, drafts, unprinted, lostFiles } = written;
  const size = t('backup.megabytes', { size: Math.ceil(bytes / 1e5) / 10 });

  usePreventRemove(true, close);

  const footer = (
    <>
      <Button kind="main" icon="check" loading={confirm.busy} onPress={confirm.run}>
        {isLastPart ? t('backup.ready.saved') : t('backup.ready.savedGoOn', { part: part + 1 })}
      </Button>
      <Button kind="outlined" icon="share-variant-outline" loading={share.busy} onPress={() => share.run()}>
        {t('backup.ready.shareAgain')}
      </Button>
    </>
  );

  return (
    <Screen title={t('settings.backup.title')} footer={footer}>
      <SectionCard
        title={
          isSinglePartBackup({ part, isLastPart }) ? t('backup.ready.title') : t('backup.ready.partTitle', { part })
        }
        icon="archive-check-outline"
      >
        <QuietText>{fileName}</QuietText>
        <Figures values={{ reports, drafts, size }} />
      </SectionCard>
      {lostFiles > 0 && <Notice tone="warning">{t('backup.ready.lostFiles', { count: lostFiles })}</Notice>}
      {unprinted > 0 && <Notice tone="warning">{t('backup.ready.unprinted', { count: unprinted })}</Notice>}
      <SectionCard title={t('backup.ready.question')} icon="content-save-outline">
        <Text variant="bodyLarge">{t('backup.ready.text')}</Text>
        {!isLastPart && <Notice>{t('backup.ready.morePartsFollow')}</Notice>}
      </SectionCard>
    </Screen>
  );
}
