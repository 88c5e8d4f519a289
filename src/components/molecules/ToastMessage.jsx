import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import { radius, sizes, spacing } from '../../core/theme.js';
import layout from '../../styles/layout.js';
import Icon from '../atoms/Icon.jsx';

const ICONS = { success: 'check-circle-outline', error: 'alert-circle-outline', info: 'information-outline' };

export default function ToastMessage({ kind, text, action, style, onHide }) {
  const { colors } = useTheme();
  const [backgroundColor, color, actionColor] =
    kind === 'error'
      ? [colors.error, colors.onError, colors.onError]
      : [colors.inverseSurface, colors.inverseOnSurface, colors.inversePrimary];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  const act = () => {
    onHide();
    action.onPress();
  };

  return (
    <View role="alert" style={[layout.row, styles.toast, !action && styles.untouchable, { backgroundColor }, style]}>
      <Icon name={ICONS[kind]} size={20} color={color} />
      <Text variant="bodyLarge" style={[styles.text, { color }]}>
        {text}
      </Text>
      {action && (
        <TouchableRipple role="button" onPress={act} style={styles.action}>
          <Text variant="labelLarge" style={{ color: actionColor }}>
            {action.label}
          </Text>
        </TouchableRipple>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: { width: '92%', maxWidth: 480, paddingHorizontal: spacing.md, borderRadius: radius.control },
  untouchable: { pointerEvents: 'none' },
  text: { flex: 1, paddingVertical: spacing.md },
  action: { minHeight: sizes.target, justifyContent: 'center', paddingHorizontal: spacing.sm },
});
