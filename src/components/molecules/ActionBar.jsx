import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRegisterBottomBar } from '../../core/bottomBars.js';
import { spacing } from '../../core/theme.js';
import layout from '../../styles/layout.js';

/** A screen's bottom bar. Children stack vertically; `bottomInset` keeps them above the home indicator. */
export default function ActionBar({ bottomInset = 0, children }) {
  const { colors } = useTheme();
  const { left, right } = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const [height, setHeight] = useState(0);
  useRegisterBottomBar(tabBarHeight + height);

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[
        styles.bar,
        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        { paddingLeft: left, paddingRight: right, paddingBottom: bottomInset },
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
