import { formatDuration, visitLengthNotice } from '@fieldslip/rules';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useDebounce } from 'use-debounce';
import Notice from '../../../components/molecules/Notice.jsx';
import { radius, spacing } from '../../../core/theme.js';
import useVisitMinutes from '../../../hooks/editor/useVisitMinutes.js';
import layout from '../../../styles/layout.js';

// On the way to 1230 the field reads 1 and 123, which should raise no alarm.
const BANNER_DELAY_MS = 600;

export default function VisitTotal() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const minutes = useVisitMinutes();
  const [notice] = useDebounce(minutes === null ? null : visitLengthNotice(minutes), BANNER_DELAY_MS);

  return (
    <>
      <View accessible role="status" style={[layout.row, styles.total, { backgroundColor: colors.background }]}>
        <Text variant="titleSmall" style={layout.fill}>
          {t('editor.times.total')}
        </Text>
        <Text variant="headlineSmall" style={layout.figure}>
          {minutes === null || minutes < 0 ? '–' : formatDuration(minutes)}
        </Text>
      </View>
      {notice === 'departureBeforeArrival' ? (
        <Notice tone="danger" title={t(`validation.${notice}`)}>
          {t('editor.times.overnight')}
        </Notice>
      ) : (
        notice && <Notice tone="warning">{t(`validation.${notice}`)}</Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  total: { borderRadius: radius.control, padding: spacing.md },
});
