import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import Button from '../../components/atoms/Button.jsx';
import QuietText from '../../components/atoms/QuietText.jsx';
import ConfirmDialog from '../../components/molecules/ConfirmDialog.jsx';
import Notice from '../../components/molecules/Notice.jsx';
import PagedList from '../../components/molecules/PagedList.jsx';
import SectionCard from '../../components/molecules/SectionCard.jsx';
import SectionHeading from '../../components/molecules/SectionHeading.jsx';
import useCustomerErasure from '../../hooks/customers/useCustomerErasure.js';
import layout from '../../styles/layout.js';
import ReportLink from '../History/ReportLink.jsx';
import Screen from '../Screen.jsx';

// Here all that matters is whether an office has a copy, whatever the reason why not.
const markedIfUnsent = (report) => (report.isUnsent ? { ...report, uploadState: 'failed', isReplaced: false } : report);

export default function CustomerEraseScreen({ route }) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const { query, erase } = useCustomerErasure(route.params.customerId);
  const { name, reports = [] } = query.data ?? {};
  const unsent = reports.filter(({ isUnsent }) => isUnsent).length;

  const header = (
    <>
      <SectionCard>
        <Text variant="bodyLarge">{t('customers.erase.what', { name })}</Text>
        <QuietText>{t('customers.erase.elsewhere')}</QuietText>
      </SectionCard>
      {unsent > 0 && <Notice tone="warning">{t('customers.erase.unsent', { count: unsent })}</Notice>}
      <SectionHeading title={t('customers.erase.list', { total: reports.length })} style={layout.listHeading} />
    </>
  );
  const footer = query.data && (
    <Button kind="danger" icon="trash-can-outline" onPress={() => setAsking(true)}>
      {t('customers.erase.title')}
    </Button>
  );

  return (
    <Screen title={t('customers.erase.title')} footer={footer} scroll={false}>
      <PagedList
        query={{ ...query, rows: reports }}
        header={header}
        renderRow={(report) => <ReportLink report={markedIfUnsent(report)} withCustomer={false} />}
      />
      <ConfirmDialog
        visible={isAsking}
        danger
        title={t('customers.erase.confirmTitle', { name })}
        text={t('customers.erase.confirmText')}
        confirmLabel={t('customers.erase.confirm')}
        busy={erase.busy}
        onConfirm={erase.run}
        onDismiss={() => setAsking(false)}
      />
    </Screen>
  );
}
