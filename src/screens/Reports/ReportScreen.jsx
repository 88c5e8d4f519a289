import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Button from '../../components/atoms/Button.jsx';
import Card from '../../components/atoms/Card.jsx';
import EmptyState from '../../components/molecules/EmptyState.jsx';
import LinkRow from '../../components/molecules/LinkRow.jsx';
import LoadState from '../../components/molecules/LoadState.jsx';
import SidePanel from '../../components/molecules/SidePanel.jsx';
import { spacing } from '../../core/theme.js';
import useReportPdf from '../../hooks/reports/useReportPdf.js';
import useIsLandscapePhone from '../../hooks/useIsLandscapePhone.js';
import useServiceQuery from '../../hooks/useServiceQuery.js';
import layout from '../../styles/layout.js';
import Screen from '../Screen.jsx';
import { UploadStatus } from '../Setup/index.js';
import NextSteps from './NextSteps.jsx';
import PdfPreview from './PdfPreview.jsx';
import ReportNotices from './ReportNotices.jsx';

export default function ReportScreen({ navigation, route }) {
  const { reportId } = route.params;
  const { t } = useTranslation();
  const isLandscape = useIsLandscapePhone();
  // Database reads run in call order, and printing takes longest, so the PDF is requested first.
  const { preview, share } = useReportPdf(reportId);
  const query = useServiceQuery(['report', reportId], ({ reports }) => reports.get(reportId));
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
  const summary = (
    <>
      <ReportNotices report={report} />
      <Card>
        <LinkRow
          icon="account-outline"
          title={document.customer.name}
          onPress={() => navigation.navigate('Customer', { customerId })}
        />
      </Card>
    </>
  );
  const secondaryActions = (
    <>
      <UploadStatus reportId={reportId} />
      <NextSteps report={report} />
    </>
  );
  const shareButton = (
    <Button kind="main" icon="share-variant" loading={share.busy} onPress={() => share.run()}>
      {t('report.share')}
    </Button>
  );
  const footer = !isLandscape && (
    <>
      {secondaryActions}
      {shareButton}
    </>
  );

  return (
    <Screen title={t('report.title', { number })} subtitle={document.company.name} footer={footer} scroll={false}>
      <View style={[layout.fill, isLandscape && styles.landscape]}>
        {isLandscape ? (
          <SidePanel footer={shareButton}>
            {summary}
            {secondaryActions}
          </SidePanel>
        ) : (
          <ScrollView style={styles.header} contentContainerStyle={styles.headerContent}>
            {summary}
          </ScrollView>
        )}
        <View style={layout.fill}>
          <PdfPreview preview={preview} number={number} pdfPath={report.pdfPath} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  landscape: { flexDirection: 'row-reverse' },
  header: { flexGrow: 0, flexShrink: 0, maxHeight: '55%' },
  headerContent: { paddingVertical: spacing.sm, paddingHorizontal: spacing.lg, gap: spacing.sm },
});
