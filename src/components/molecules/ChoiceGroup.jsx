import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { spacing } from '../../core/theme.js';
import layout from '../../styles/layout.js';
import ChoiceChip from '../atoms/ChoiceChip.jsx';

/** One of a few `options`, each named by `labelOf`. */
export default function ChoiceGroup({ label, options, labelOf, value, onChange }) {
  return (
    <View style={styles.group}>
      <Text variant="bodyLarge">{label}</Text>
      <View role="radiogroup" aria-label={label} style={layout.wrap}>
        {options.map((option) => (
          <ChoiceChip key={option} selected={option === value} onPress={() => onChange(option)} style={styles.choice}>
            {labelOf(option)}
          </ChoiceChip>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  choice: { flexGrow: 1, alignItems: 'center', paddingHorizontal: spacing.sm },
  group: { gap: spacing.sm },
});
