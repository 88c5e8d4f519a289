import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import { spacing } from '../../core/theme.js';
import useLineLimit from '../../core/useLineLimit.js';
import layout from '../../styles/layout.js';
import Icon from '../atoms/Icon.jsx';
import QuietText from '../atoms/QuietText.jsx';

/** A row in a card that leads somewhere. `picture` takes the icon's place, and children go beneath the detail. */
export default function LinkRow({
  icon,
  picture,
  title,
  detail,
  danger = false,
  endIcon = 'chevron-right',
  children,
  ...props
}) {
  const { colors } = useTheme();
  const titleLineLimit = useLineLimit(3);
  return (
    <TouchableRipple role="button" {...props}>
      <View style={[layout.row, styles.row]}>
        {picture ?? <Icon name={icon} size={22} color={danger ? colors.danger : colors.primary} />}
        <View style={styles.texts}>
          <Text
            variant={picture ? 'titleMedium' : 'titleSmall'}
            numberOfLines={titleLineLimit}
            style={danger && { color: colors.danger }}
          >
            {title}
          </Text>
          {Boolean(detail) && <QuietText>{detail}</QuietText>}
          {children}
        </View>
        {endIcon && <Icon name={endIcon} />}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, gap: spacing.md, padding: spacing.md, paddingLeft: spacing.lg },
  texts: { flex: 1, gap: 2 },
});
