import { ActivityIndicator, StyleSheet } from 'react-native';
import { IconButton as PaperIconButton, useTheme } from 'react-native-paper';
import { sizes } from '../../core/theme.js';
import Icon from './Icon.jsx';

export default function IconButton({ icon, label, color, loading = false, disabled, style, ...props }) {
  const { colors } = useTheme();
  const iconColor = color ?? colors.onSurfaceVariant;
  // Paper overrides `iconColor` when disabled, with a grey that is invisible on the top bar.
  const renderIcon = ({ size }) =>
    loading ? <ActivityIndicator aria-hidden color={iconColor} /> : <Icon name={icon} size={size} color={iconColor} />;

  return (
    <PaperIconButton
      icon={renderIcon}
      accessibilityLabel={label}
      iconColor={iconColor}
      disabled={disabled}
      hitSlop={0}
      style={[styles.button, disabled && styles.disabled, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.target, height: sizes.target, borderRadius: sizes.target / 2, margin: 0 },
  disabled: { opacity: 0.4 },
});
