import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import { spacing } from '../../core/theme.js';
import layout from '../../styles/layout.js';
import Badge from '../atoms/Badge.jsx';
import Card from '../atoms/Card.jsx';
import QuietText from '../atoms/QuietText.jsx';

/**
 * A list card. `lines` are texts, of which blank ones are left out; `badge` is `{ label, icon, tone }`. Children go
 * beneath the part that is tapped, so they may hold buttons of their own.
 */
export default function StripeCard({ tone = 'neutral', title, lines = [], badge, date, onPress, children }) {
  const { colors } = useTheme();
  const summary = (
    <View style={styles.summary}>
      <View style={styles.texts}>
        <Text variant="titleMedium" numberOfLines={2}>
          {title}
        </Text>
        {lines.filter(Boolean).map((line, index) => (
          <QuietText key={index} numberOfLines={2}>
            {line}
          </QuietText>
        ))}
      </View>
      {Boolean(badge || date) && (
        <View style={styles.corner}>
          {badge && (
            <Badge tone={badge.tone ?? tone} icon={badge.icon} style={styles.badge}>
              {badge.label}
            </Badge>
          )}
          {Boolean(date) && <QuietText style={styles.date}>{date}</QuietText>}
        </View>
      )}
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
  summary: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md },
  texts: { flex: 1, gap: 2 },
  corner: { maxWidth: '45%', gap: spacing.xs },
  badge: { alignSelf: 'flex-end' },
  date: { textAlign: 'right', fontVariant: ['tabular-nums'] },
  extras: { paddingHorizontal: spacing.md, paddingBottom: spacing.md, gap: spacing.sm },
});
