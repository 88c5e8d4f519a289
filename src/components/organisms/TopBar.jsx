import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../core/theme.js';
import IconButton from '../atoms/IconButton.jsx';

const LARGEST_TEXT_SCALE = 1.4;

/** `actions` are `{ icon, label, onPress, disabled }`. A modal passes `onClose` in place of `onBack`. */
export default function TopBar({ title, subtitle, actions = [], onBack, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={{ backgroundColor: colors.topBar, paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <View style={styles.bar}>
        {onBack && (
          <IconButton icon="arrow-left" label={t('common.back')} color={colors.onTopBar} onPress={() => onBack()} />
        )}
        {onClose && (
          <IconButton icon="close" label={t('common.close')} color={colors.onTopBar} onPress={() => onClose()} />
        )}
        <View style={[styles.titles, !onBack && !onClose && styles.leading]}>
          <Text
            role="heading"
            aria-level={1}
            variant="titleLarge"
            numberOfLines={2}
            maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
            style={{ color: colors.onTopBar }}
          >
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text
              variant="bodyMedium"
              numberOfLines={2}
              maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
              style={{ color: colors.onTopBarVariant }}
            >
              {subtitle}
            </Text>
          )}
        </View>
        {actions.filter(Boolean).map((action) => (
          <IconButton key={action.label} color={colors.onTopBar} {...action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  titles: { flex: 1, padding: spacing.xs },
  leading: { paddingLeft: spacing.md },
});
