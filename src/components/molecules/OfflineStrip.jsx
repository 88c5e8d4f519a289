import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../core/theme.js';
import layout from '../../styles/layout.js';
import Icon from '../atoms/Icon.jsx';

export default function OfflineStrip() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { left, right } = useSafeAreaInsets();
  const padding = { paddingLeft: left + spacing.lg, paddingRight: right + spacing.lg };
  return (
    <View role="status" style={[layout.row, styles.strip, padding, { backgroundColor: colors.warningContainer }]}>
      <Icon name="cloud-off-outline" size={16} color={colors.warning} />
      <Text variant="labelMedium" style={[layout.shrink, { color: colors.warning }]}>
        {t('common.offline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { justifyContent: 'center', paddingVertical: spacing.xs },
});
