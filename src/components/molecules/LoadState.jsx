import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { spacing } from '../../core/theme.js';
import describeError from '../../helpers/describeError.js';
import Button from '../atoms/Button.jsx';
import EmptyState from './EmptyState.jsx';

/** A query's spinner, its failure with a retry, or else the children, which may be a function of its data. */
export default function LoadState({ query, children }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  if (query.loading) {
    return (
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.primary} style={styles.spinner} />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        tone="danger"
        icon="alert-circle-outline"
        title={t('common.failure.load')}
        text={describeError(query.error, t)}
      >
        <Button kind="outlined" icon="refresh" onPress={() => query.reload()}>
          {t('common.retry')}
        </Button>
      </EmptyState>
    );
  }
  return typeof children === 'function' ? children(query.data) : children;
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: spacing.xxl },
});
