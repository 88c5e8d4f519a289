import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { fonts, radius, sizes, spacing } from '../../core/theme.js';
import Icon from '../atoms/Icon.jsx';
import IconButton from '../atoms/IconButton.jsx';

export default function SearchField({ label, placeholder, value, onChangeText, style, ...props }) {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const name = label ?? t('common.search');
  return (
    <View style={[styles.field, style]}>
      <TextInput
        role="searchbox"
        aria-label={name}
        placeholder={placeholder ?? name}
        placeholderTextColor={colors.onSurfaceVariant}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance={dark ? 'dark' : 'light'}
        style={[
          styles.input,
          Boolean(value) && styles.clearable,
          { color: colors.onSurface, backgroundColor: colors.surface, borderColor: colors.outline },
        ]}
        {...props}
      />
      <Icon name="magnify" style={styles.icon} />
      {Boolean(value) && (
        <IconButton
          icon="close"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: {
    minHeight: sizes.target,
    paddingLeft: sizes.target - spacing.xs,
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderRadius: radius.control,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  clearable: { paddingRight: sizes.target },
  icon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
