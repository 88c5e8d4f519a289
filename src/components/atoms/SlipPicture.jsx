import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radius, spacing } from '../../core/theme.js';
import Card from './Card.jsx';
import Icon from './Icon.jsx';

const LINE_WIDTHS = ['100%', '70%', '88%'];

/** A signed slip, drawn for the first screen. */
export default function SlipPicture() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor: colors.infoContainer }]}>
      <Card style={[styles.slip, { backgroundColor: colors.paper }]}>
        <View style={[styles.heading, { backgroundColor: colors.ink }]} />
        {LINE_WIDTHS.map((width) => (
          <View key={width} style={[styles.line, { width, backgroundColor: colors.pencil }]} />
        ))}
        <Icon name="signature-freehand" size={48} color={colors.accent} style={styles.signature} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 168,
    height: 168,
    borderRadius: 84,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.lg,
  },
  slip: {
    width: 108,
    padding: spacing.md,
    paddingBottom: spacing.xs,
    gap: spacing.sm,
    transform: [{ rotate: '-5deg' }],
  },
  heading: { width: '55%', height: 10, borderRadius: radius.badge, marginBottom: spacing.xs },
  line: { height: 5, borderRadius: radius.badge, opacity: 0.25 },
  signature: { alignSelf: 'flex-end' },
});
