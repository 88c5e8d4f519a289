import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import { radius, sizes, spacing } from '../../core/theme.js';
import layout from '../../styles/layout.js';
import Icon from './Icon.jsx';

/** `role` is 'radio' for one of several, 'checkbox' for any of several, and 'button' for a suggestion. */
export default function ChoiceChip({ role = 'radio', selected = false, icon, style, children, ...props }) {
  const { colors } = useTheme();
  const color = selected ? colors.onPrimary : colors.onSurface;
  const surface = selected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: props.disabled ? colors.outlineVariant : colors.outline };
  const shownIcon = selected ? 'check' : icon;
  return (
    <TouchableRipple
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      borderless
      style={[styles.chip, surface, style]}
      {...props}
    >
      <View style={layout.row}>
        {shownIcon && <Icon name={shownIcon} size={18} color={color} />}
        <Text variant="titleSmall" style={[layout.shrink, { color }]}>
          {children}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.target,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
});
