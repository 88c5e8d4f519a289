import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { spacing, toneColors } from '../../core/theme.js';
import Icon from '../atoms/Icon.jsx';
import QuietText from '../atoms/QuietText.jsx';

/** Says why there is nothing to show. `picture` takes the icon's place, and children are the buttons that lead on. */
export default function EmptyState({ icon, picture, tone = 'info', title, text, children }) {
  const { color, tint } = toneColors(useTheme().colors, tone);
  return (
    <View style={styles.state}>
      {picture ?? (
        <View style={[styles.disc, { backgroundColor: tint }]}>
          <Icon name={icon} size={36} color={color} />
        </View>
      )}
      <Text role="heading" aria-level={2} variant="titleLarge" style={styles.centred}>
        {title}
      </Text>
      {Boolean(text) && (
        <QuietText variant="bodyLarge" style={styles.centred}>
          {text}
        </QuietText>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  disc: { padding: spacing.lg, borderRadius: 34, marginBottom: spacing.sm },
  centred: { textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.lg },
});
