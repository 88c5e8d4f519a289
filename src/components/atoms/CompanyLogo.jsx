import { Image, StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { fonts, radius } from '../../core/theme.js';

// Decomposed first, because Greek capitals standing alone carry no accent.
const initialsOf = (name) =>
  name
    .normalize('NFD')
    .split(/\s+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();

/** The logo on white, as it prints, or else the company's initials. */
export default function CompanyLogo({ uri, name = '', size = 48 }) {
  const { colors } = useTheme();
  const tile = {
    width: size,
    height: size,
    backgroundColor: uri ? colors.paper : colors.infoContainer,
    borderColor: colors.outlineVariant,
  };
  return (
    <View aria-hidden style={[styles.tile, tile]}>
      {uri ? (
        <Image source={{ uri }} resizeMode="contain" style={styles.image} />
      ) : (
        <Text allowFontScaling={false} style={{ fontFamily: fonts.bold, fontSize: size * 0.38, color: colors.info }}>
          {initialsOf(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control, borderWidth: 1 },
  image: { width: '88%', height: '88%' },
});
