import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Button from '../../components/atoms/Button.jsx';
import QuietText from '../../components/atoms/QuietText.jsx';
import EmptyState from '../../components/molecules/EmptyState.jsx';
import { spacing } from '../../core/theme.js';
import describeError from '../../helpers/describeError.js';
import useDevice from '../../hooks/useDevice.js';
import layout from '../../styles/layout.js';

export default function PdfPreview({ preview: { data, loading, error, reload }, number, pdfPath }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { PdfViewer } = useDevice();

  // An upload also prints a missing PDF, so retry a failed preview once `pdfPath` is set.
  const retryFailedPreview = useEffectEvent(() => {
    if (error) reload();
  });
  useEffect(() => {
    if (pdfPath) retryFailedPreview();
  }, [pdfPath]);

  if (loading) {
    return (
      <View role="status" style={styles.waiting}>
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
        <QuietText variant="bodyLarge">{t('report.printing')}</QuietText>
      </View>
    );
  }
  if (error) {
    return (
      <ScrollView contentContainerStyle={layout.page}>
        <EmptyState
          tone="warning"
          icon="file-alert-outline"
          title={t('report.notPrinted')}
          text={describeError(error, t, t('pdf.printFailed'))}
        >
          <Button kind="outlined" icon="refresh" onPress={() => reload()}>
            {t('common.retry')}
          </Button>
        </EmptyState>
      </ScrollView>
    );
  }
  return <PdfViewer uri={data.uri} html={data.html} label={t('report.preview', { number })} />;
}

const styles = StyleSheet.create({
  waiting: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
