import { StyleSheet } from 'react-native';
import { fonts, radius, sizes, spacing } from '../core/theme.js';

const column = { width: '100%', maxWidth: sizes.content, alignSelf: 'center' };

export default StyleSheet.create({
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  column,
  /** The content of a screen's scroll view or list. */
  page: { ...column, flexGrow: 1, padding: spacing.lg, gap: spacing.md },
  listHeading: { marginTop: spacing.md },
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { borderRadius: radius.card, borderWidth: 1, overflow: 'hidden' },
  /** Report numbers and hours. */
  figure: { fontFamily: fonts.bold, fontVariant: ['tabular-nums'] },
});
