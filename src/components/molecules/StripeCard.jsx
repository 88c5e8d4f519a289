import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import { spacing } from '../../core/theme.js';
import useLineLimit from '../../core/useLineLimit.js';
import layout from '../../styles/layout.js';
import Badge from '../atoms/Badge.jsx';
import Card from '../atoms/Card.jsx';
import QuietText from '../atoms/QuietText.jsx';

// Window width divided by font scale. Below this value, a badge beside the title would split long words.
const MIN_TWO_COLUMN_WIDTH = 300;

/**
 * A list card. Blank `lines` are omitted, and `badge` is `{ label, icon, tone }`. Children are rendered outside the
 * pressable area, so they may contain buttons.
 */
export default function StripeCard({ tone = 'neutral', title, lines = [], badge, date, onPress, children }) {
  const { colors } = useTheme();
  const titleLineLimit = useLineLimit(3);
  const detailLineLimit = useLineLimit(2);
  const { width, fontScale } = useWindowDimensions();
  const isSingleColumn = width / fontScale < MIN_TWO_COLUMN_WIDTH;
  const [firstLine, ...otherLines] = lines.filter(Boolean);

  const summary = (
    <View style={styles.summary}>
      <View style={isSingleColumn ? styles.headerColumn : styles.headerRow}>
        <View style={styles.texts}>
          <Text variant="titleMedium" numberOfLines={titleLineLimit}>
            {title}
          </Text>
          {firstLine && <QuietText numberOfLines={detailLineLimit}>{firstLine}</QuietText>}
        </View>
        {Boolean(badge || date) && (
          <View style={isSingleColumn ? styles.statusRow : styles.statusColumn}>
            {badge && (
              <Badge tone={badge.tone ?? tone} icon={badge.icon} style={styles.badge}>
                {badge.label}
              </Badge>
            )}
            {Boolean(date) && <QuietText style={styles.date}>{date}</QuietText>}
          </View>
        )}
      </View>
      {otherLines.map((line, index) => (
        <QuietText key={index} numberOfLines={detailLineLimit}>
          {line}
        </QuietText>
      ))}
    </View>
  );
  return (
    <Card style={styles.card}>
      <View style={[styles.stripe, { backgroundColor: colors[tone] }]} />
      <View style={layout.fill}>
        {onPress ? (
          <TouchableRipple role="button" onPress={onPress}>
            {summary}
          </TouchableRipple>
        ) : (
          summary
        )}
        {children && <View style={styles.extras}>{children}</View>}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  stripe: { width: 5 },
  summary: { gap: 2, padding: spacing.md },
  headerRow: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  headerColumn: { flexDirection: 'column-reverse', gap: spacing.xs },
  texts: { flexShrink: 1, gap: spacing.xs },
  statusColumn: { maxWidth: '45%', gap: spacing.xs },
  statusRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.xs },
  badge: { alignSelf: 'flex-end' },
  date: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  extras: { paddingHorizontal: spacing.md, paddingBottom: spacing.md, gap: spacing.sm },
});
