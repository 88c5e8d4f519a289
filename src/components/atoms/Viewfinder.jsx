import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radius } from '../../core/theme.js';

const CORNERS = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
];

/** Four corner marks over a camera's picture. */
export default function Viewfinder({ aspectRatio }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { aspectRatio }]}>
      {CORNERS.map((corner, turns) => (
        <View
          key={turns}
          style={[styles.corner, corner, { borderColor: colors.accent, transform: [{ rotate: `${turns * 90}deg` }] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '76%', maxWidth: 360, maxHeight: '90%' },
  corner: {
    position: 'absolute',
    width: 40,
    height: 40,
    borderTopWidth: 4,
    borderLeftWidth: 4,
    borderTopLeftRadius: radius.card,
  },
});
