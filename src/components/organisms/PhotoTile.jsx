import { Image, StyleSheet, View } from 'react-native';
import { TouchableRipple, useTheme } from 'react-native-paper';
import { radius, sizes, spacing } from '../../core/theme.js';
import useLineLimit from '../../core/useLineLimit.js';
import ErrorText from '../atoms/ErrorText.jsx';
import IconButton from '../atoms/IconButton.jsx';
import QuietText from '../atoms/QuietText.jsx';

/** A photo in a grid, with its caption. Without `onRemove` it can only be opened. */
export default function PhotoTile({ uri, label, caption, error, removeLabel, onOpen, onRemove }) {
  const { colors } = useTheme();
  const captionLineLimit = useLineLimit(2);
  return (
    <View style={styles.tile}>
      <TouchableRipple
        role="button"
        aria-label={label}
        borderless
        onPress={() => onOpen()}
        style={[styles.frame, { backgroundColor: colors.surfaceVariant }]}
      >
        <Image aria-hidden source={uri ? { uri } : undefined} resizeMethod="resize" style={styles.picture} />
      </TouchableRipple>
      {Boolean(caption) && <QuietText numberOfLines={captionLineLimit}>{caption}</QuietText>}
      <ErrorText>{error}</ErrorText>
      {onRemove && (
        <View style={styles.corner}>
          <View style={[styles.iconBackground, { backgroundColor: colors.backdrop }]} />
          <IconButton icon="close" size={18} color={colors.onStage} label={removeLabel} onPress={() => onRemove()} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { gap: spacing.xs },
  frame: { borderRadius: radius.control },
  picture: { width: '100%', aspectRatio: 4 / 3 },
  corner: { position: 'absolute', top: 0, right: 0 },
  iconBackground: { position: 'absolute', inset: spacing.sm, borderRadius: sizes.target / 2 },
});
