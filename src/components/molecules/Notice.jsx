import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { radius, spacing, toneColors } from '../../core/theme.js';
import layout from '../../styles/layout.js';
import Button from '../atoms/Button.jsx';
import Icon from '../atoms/Icon.jsx';

const ICONS = {
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/** A banner whose children are its text. `action` is `{ label, onPress }`. */
export default function Notice({ tone = 'info', icon = ICONS[tone], title, action, style, children }) {
  const { color, tint } = toneColors(useTheme().colors, tone);
  return (
    <View style={[styles.notice, { backgroundColor: tint }, style]}>
      <View role={tone === 'danger' ? 'alert' : 'status'} aria-live="polite" style={styles.message}>
        <Icon name={icon} size={20} color={color} />
        <View style={layout.fill}>
          {Boolean(title) && (
            <Text variant="labelLarge" style={{ color }}>
              {title}
            </Text>
          )}
          {Boolean(children) && (
            <Text variant="bodyMedium" style={{ color }}>
              {children}
            </Text>
          )}
        </View>
      </View>
      {action && (
        <Button kind="text" onPress={() => action.onPress()} style={styles.action}>
          {action.label}
        </Button>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.control },
  message: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md },
  action: { alignSelf: 'flex-end', marginTop: -spacing.md },
});
