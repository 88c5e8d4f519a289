import { ActivityIndicator, StyleSheet } from 'react-native';
import { IconButton as PaperIconButton } from 'react-native-paper';
import { sizes } from '../../core/theme.js';

const spinner = ({ color }) => <ActivityIndicator aria-hidden color={color} />;

export default function IconButton({ icon, label, color, loading = false, disabled, style, ...props }) {
  return (
    <PaperIconButton
      icon={loading ? spinner : icon}
      accessibilityLabel={label}
      iconColor={color}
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
