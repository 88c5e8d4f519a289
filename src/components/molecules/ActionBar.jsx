import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { spacing } from '../../core/theme.js';
import layout from '../../styles/layout.js';

/** The bar at the foot of a screen. Its buttons stack; `bottomInset` keeps them above the home indicator. */
export default function ActionBar({ bottomInset = 0, children }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant, paddingBottom: bottomInset },
      ]}
    >
      <View style={[layout.column, styles.content]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, gap: spacing.sm },
});
