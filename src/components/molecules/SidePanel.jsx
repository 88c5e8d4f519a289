import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../core/theme.js';

const BASE_WIDTH = 264;

/** A column of controls for landscape layouts. `children` scroll, and `footer` stays at the bottom. */
export default function SidePanel({ footer, style, children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.panel, { width: BASE_WIDTH * Math.max(1, fontScale) }, style]}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { maxWidth: '48%', padding: spacing.md, gap: spacing.sm },
  content: { gap: spacing.sm },
});
