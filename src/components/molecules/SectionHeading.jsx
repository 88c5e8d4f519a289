import { View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import layout from '../../styles/layout.js';
import Icon from '../atoms/Icon.jsx';

/** Heads a card or a run of cards. `right` is a node, such as a count or a link. */
export default function SectionHeading({ title, icon, right, style }) {
  const { colors } = useTheme();
  return (
    <View style={[layout.row, style]}>
      {icon && <Icon name={icon} size={22} color={colors.primary} />}
      <Text role="heading" aria-level={2} variant="titleMedium" style={layout.fill}>
        {title}
      </Text>
      {right}
    </View>
  );
}
