import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import { radius, sizes, spacing } from '../../core/theme.js';
import layout from '../../styles/layout.js';
import Icon from '../atoms/Icon.jsx';
import QuietText from '../atoms/QuietText.jsx';

/** What a field offers while it is typed in. Each of `suggestions` has a `title`, and may have a `detail`. */
export default function SuggestionList({ label, icon, suggestions, onPick }) {
  const { colors } = useTheme();
  if (suggestions.length === 0) return null;
  return (
    <View role="group" aria-label={label} style={[styles.list, { backgroundColor: colors.infoContainer }]}>
      {suggestions.map((suggestion, position) => (
        <TouchableRipple
          key={position}
          role="button"
          onPress={() => onPick(suggestion)}
          style={position > 0 && [styles.divided, { borderColor: colors.surface }]}
        >
          <View style={[layout.row, styles.row]}>
            <Icon name={icon} size={20} color={colors.info} />
            <View style={layout.fill}>
              <Text variant="titleSmall" numberOfLines={2}>
                {suggestion.title}
              </Text>
              {Boolean(suggestion.detail) && <QuietText numberOfLines={2}>{suggestion.detail}</QuietText>}
            </View>
          </View>
        </TouchableRipple>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { borderRadius: radius.control, overflow: 'hidden' },
  divided: { borderTopWidth: 1 },
  row: { minHeight: sizes.target, gap: spacing.md, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
