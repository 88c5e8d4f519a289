import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { radius, spacing, toneColors } from '../../core/theme.js';
import layout from '../../styles/layout.js';
import Icon from './Icon.jsx';

export default function Badge({ tone = 'neutral', icon, style, children }) {
  const { color, tint } = toneColors(useTheme().colors, tone);
  return (
    <View style={[styles.badge, { backgroundColor: tint }, style]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="labelMedium" style={[layout.shrink, { color }]}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.badge,
  },
});
