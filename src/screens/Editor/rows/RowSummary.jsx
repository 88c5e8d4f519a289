import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import Icon from '../../../components/atoms/Icon.jsx';
import QuietText from '../../../components/atoms/QuietText.jsx';
import { sizes, spacing } from '../../../core/theme.js';
import { useFormSlice } from '../../../hooks/editor/formContext.js';
import layout from '../../../styles/layout.js';

/** A collapsed row. `getSummary(row)` returns `{ title, detail, quantity }`, any of which may be empty. */
export default function RowSummary({ list, index, getSummary, onPress }) {
  const { title, detail, quantity } = getSummary(useFormSlice(({ values }) => values[list][index]));
  return (
    <TouchableRipple role="button" aria-expanded={false} onPress={onPress} style={styles.button}>
      <View style={layout.row}>
        <View style={layout.fill}>
          {Boolean(title) && <Text variant="bodyLarge">{title}</Text>}
          {Boolean(detail) && <QuietText>{detail}</QuietText>}
        </View>
        {Boolean(quantity) && (
          <Text variant="bodyLarge" style={layout.figure}>
            × {quantity}
          </Text>
        )}
        <Icon name="chevron-down" />
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: sizes.target, justifyContent: 'center', marginVertical: -spacing.xs },
});
