import { Image, StyleSheet, View } from 'react-native';
import { Text, TouchableRipple, useTheme } from 'react-native-paper';
import { radius, spacing } from '../../core/theme.js';
import layout from '../../styles/layout.js';
import Card from '../atoms/Card.jsx';
import ErrorText from '../atoms/ErrorText.jsx';
import Icon from '../atoms/Icon.jsx';
import QuietText from '../atoms/QuietText.jsx';

/** One signer's place: a dashed box to tap, and once `isSigned` their ink on paper, with children beside its note. */
export default function SignatureSlot({ title, note, isSigned, uri, error, onSign, children }) {
  const { colors } = useTheme();

  if (isSigned) {
    return (
      <Card>
        <View style={[styles.paper, { backgroundColor: colors.paper, borderColor: colors.outlineVariant }]}>
          {Boolean(uri) && (
            <Image accessible accessibilityLabel={title} source={{ uri }} resizeMode="contain" style={layout.fill} />
          )}
        </View>
        <View style={[layout.row, styles.legend]}>
          <Icon name="check-circle" size={22} color={colors.success} />
          <View style={layout.fill}>
            <Text variant="titleSmall">{title}</Text>
            <QuietText>{note}</QuietText>
          </View>
          {children}
        </View>
      </Card>
    );
  }

  return (
    <View style={styles.slot}>
      <TouchableRipple
        role="button"
        aria-label={title}
        accessibilityHint={note}
        borderless
        onPress={() => onSign()}
        style={[styles.blank, { borderColor: error ? colors.danger : colors.outline }]}
      >
        <View style={styles.invitation}>
          <Icon name="draw-pen" size={28} color={colors.primary} />
          <Text variant="labelLarge" style={[styles.centred, { color: colors.primary }]}>
            {title}
          </Text>
          <QuietText style={styles.centred}>{note}</QuietText>
        </View>
      </TouchableRipple>
      <ErrorText>{error}</ErrorText>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { gap: spacing.xs },
  paper: { height: 96, padding: spacing.md, borderBottomWidth: 1 },
  legend: { padding: spacing.sm, paddingLeft: spacing.md },
  blank: { borderRadius: radius.control, borderWidth: 1.5, borderStyle: 'dashed' },
  invitation: { alignItems: 'center', gap: spacing.xs, padding: spacing.lg },
  centred: { textAlign: 'center' },
});
