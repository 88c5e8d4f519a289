import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import QuietText from '../../components/atoms/QuietText.jsx';
import { spacing } from '../../core/theme.js';
import layout from '../../styles/layout.js';

/** A headline over labelled values. A value too long to stand beside its label moves beneath it. */
export default function ReadableFacts({ headline, facts }) {
  return (
    <View style={styles.facts}>
      {Boolean(headline) && <Text variant="titleSmall">{headline}</Text>}
      {facts.map(({ key, label, value }) => (
        <View key={key} accessible style={styles.fact}>
          <QuietText>{label}</QuietText>
          <Text variant="bodyLarge" style={layout.shrink}>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.xs },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
