import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../components/atoms/Button.jsx';
import Notice from '../../components/molecules/Notice.jsx';
import SectionCard from '../../components/molecules/SectionCard.jsx';
import Screen from '../Screen.jsx';
import Figures from './Figures.jsx';

export default function RestoreOutcome({ outcome }) {
  const { reports, drafts, alreadyHere, clashes, missingPdfs, companiesToRescan } = outcome;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const footer = (
    <Button kind="main" onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}>
      {t('common.done')}
    </Button>
  );

  return (
    <Screen title={t('backup.restore.title')} footer={footer}>
      <Notice tone="success" title={t('backup.outcome.title')} />
      <SectionCard>
        <Figures values={{ reportsAdded: reports, draftsAdded: drafts, alreadyHere }} />
      </SectionCard>
      {companiesToRescan.length > 0 && (
        <Notice
          icon="qrcode-scan"
          title={t('backup.outcome.rescanTitle')}
          action={{ label: t('backup.outcome.scan'), onPress: () => navigation.replace('Scan') }}
        >
          {t('backup.outcome.rescanText', { names: companiesToRescan.join(', ') })}
        </Notice>
      )}
      {clashes > 0 && <Notice tone="warning">{t('backup.outcome.clashes', { total: clashes })}</Notice>}
      {missingPdfs > 0 && <Notice>{t('backup.outcome.missingPdfs', { count: missingPdfs })}</Notice>}
      {drafts > 0 && <Notice>{t('backup.outcome.drafts')}</Notice>}
    </Screen>
  );
}
