import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import Button from '../../components/atoms/Button.jsx';
import QuietText from '../../components/atoms/QuietText.jsx';
import ConfirmDialog from '../../components/molecules/ConfirmDialog.jsx';
import LoadState from '../../components/molecules/LoadState.jsx';
import Notice from '../../components/molecules/Notice.jsx';
import SectionCard from '../../components/molecules/SectionCard.jsx';
import { showToast } from '../../core/toasts.js';
import useFacts from '../../hooks/backup/useFacts.js';
import useAction from '../../hooks/useAction.js';
import Screen from '../Screen.jsx';
import Figures from './Figures.jsx';
import OnlyHereNotice from './OnlyHereNotice.jsx';

export default function DeleteAllScreen({ navigation }) {
  const { t } = useTranslation();
  const facts = useFacts();
  const { companies, customers, reports, drafts, onlyHere, unsent, atOffice } = facts.data ?? {};
  const [question, setQuestion] = useState(null);

  const deleteAll = useAction(async (services) => {
    await services.wipe().finally(() => setQuestion((asked) => ({ ...asked, isOpen: false })));
    navigation.reset({ routes: [{ name: 'Tabs' }] });
    showToast({ kind: 'success', text: t('backup.deleteAll.done') });
  });

  const footer = facts.data && (
    <Button kind="danger" icon="delete-forever-outline" onPress={() => setQuestion({ isOpen: true, onlyHere })}>
      {t('settings.deleteAll')}
    </Button>
  );

  return (
    <Screen title={t('backup.deleteAll.title')} footer={footer}>
      <LoadState query={facts}>
        <OnlyHereNotice
          facts={facts.data}
          action={{ label: t('backup.deleteAll.backUpFirst'), onPress: () => navigation.navigate('Backup') }}
        />
        {unsent > 0 && <Notice tone="warning">{t('backup.deleteAll.unsent', { count: unsent })}</Notice>}
        <SectionCard title={t('backup.deleteAll.goes')} icon="delete-outline">
          <Figures values={{ companies, customers, reports, drafts }} />
          <QuietText>{t('backup.deleteAll.goesToo')}</QuietText>
        </SectionCard>
        <SectionCard title={t('backup.deleteAll.stays')} icon="office-building-outline">
          <Text variant="bodyLarge">
            {atOffice > 0 ? t('backup.deleteAll.atOffice', { count: atOffice }) : t('backup.deleteAll.noneAtOffice')}
          </Text>
          <QuietText>{t('backup.deleteAll.staysToo')}</QuietText>
        </SectionCard>
      </LoadState>
      <ConfirmDialog
        visible={Boolean(question?.isOpen)}
        title={t('backup.deleteAll.confirmTitle')}
        text={
          question?.onlyHere
            ? t('backup.deleteAll.confirmLoss', { count: question.onlyHere })
            : t('backup.deleteAll.confirmText')
        }
        confirmLabel={t('backup.deleteAll.confirm')}
        danger
        busy={deleteAll.busy}
        onConfirm={deleteAll.run}
        onDismiss={() => setQuestion({ ...question, isOpen: false })}
      />
    </Screen>
  );
}
