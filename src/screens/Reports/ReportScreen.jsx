import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Button from '../../components/atoms/Button.jsx';
import Card from '../../components/atoms/Card.jsx';
import EmptyState from '../../components/molecules/EmptyState.jsx';
import LinkRow from '../../components/molecules/LinkRow.jsx';
import LoadState from '../../components/molecules/LoadState.jsx';
import { spacing } from '../../core/theme.js';
import useReportPdf from '../../hooks/reports/useReportPdf.js';
import useServiceQuery from '../../hooks/useServiceQuery.js';
import Screen from '../Screen.jsx';
import { UploadStatus } from '../Setup/index.js';
import NextSteps from './NextSteps.jsx';
import PdfPreview from './PdfPreview.jsx';
import ReportNotices from './ReportNotices.jsx';

export default function ReportScreen({ navigation, route }) {
  const { reportId } = route.params;
  const { t } = useTranslation();
  const query = useServiceQuery(['report', reportId], ({ reports }) => reports.get(reportId));
  const { preview, share } = useReportPdf(reportId);
  const report = query.data;

  if (!report) {
    return (
      <Screen title={t('report.untitled')}>
        <LoadState query={query}>
          <EmptyState icon="file-remove-outline" title={t('errors.reportGone')} />
        </LoadState>
      </Screen>
    );
  }

  const { number, customerId, document } = report;
  const footer = (
    <>
      <UploadStatus reportId={reportId} />
      <NextSteps report={report} />
      <Button kind="main" icon="share-variant" loading={share.busy} onPress={() => share.run()}>
        {t('report.share')}
      </Button>
    </>
  );

  return (
    <Screen title={t('report.title', { number })} subtitle={document.company.name} footer={footer} scroll={false}>
      <ScrollView style={styles.head} contentContainerStyle={styles.headContent}>
        <ReportNotices report={report} />
        <Card>
          <LinkRow
            icon="account-outline"
            title={document.customer.name}
            onPress={() => navigation.navigate('Customer', { customerId })}
          />
        </Card>
      </ScrollView>
      <PdfPreview preview={preview} number={number} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  head: { flexGrow: 0, flexShrink: 0, maxHeight: '55%' },
  headContent: { padding: spacing.sm, gap: spacing.sm },
});
