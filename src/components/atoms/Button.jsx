import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import { radius, sizes, spacing } from '../../core/theme.js';
import Icon from './Icon.jsx';

function lookOf(kind, disabled, colors) {
  if (disabled) return { color: colors.outline, backgroundColor: kind === 'text' ? undefined : colors.surfaceVariant };
  return {
    main: { color: colors.onAccent, backgroundColor: colors.accent },
    filled: { color: colors.onPrimary, backgroundColor: colors.primary },
    outlined: { color: colors.primary, borderColor: colors.outline, borderWidth: 1 },
    text: { color: colors.primary },
    danger: { color: colors.danger, backgroundColor: colors.dangerContainer },
  }[kind];
}

/** Built on Paper's ripple, since Paper's own button cuts a long Greek label to one line. */
export default function Button({
  kind = 'filled',
  icon,
  loading = false,
  disabled = false,
  style,
  children,
  ...props
}) {
  const { colors } = useTheme();
  const { color, ...surface } = lookOf(kind, disabled, colors);
  return (
    <TouchableRipple
      role="button"
      borderless
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.button, surface, style]}
      {...props}
    >
      <View style={[styles.content, kind === 'main' && styles.main, kind === 'text' && styles.text]}>
        {loading ? (
          <ActivityIndicator aria-hidden color={color} />
        ) : (
          icon && <Icon name={icon} size={20} color={color} />
        )}
        <Text variant="labelLarge" style={[styles.label, { color }]}>
          {children}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radius.control, justifyContent: 'center', maxWidth: '100%' },
  content: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  main: { minHeight: sizes.target + spacing.xs },
  text: { paddingHorizontal: spacing.md },
  label: { flexShrink: 1, textAlign: 'center' },
});
