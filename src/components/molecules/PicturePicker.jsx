import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { spacing } from '../../core/theme.js';
import layout from '../../styles/layout.js';
import Button from '../atoms/Button.jsx';
import Card from '../atoms/Card.jsx';
import QuietText from '../atoms/QuietText.jsx';

/** A logo or a signature on white, as it prints, with the buttons that set and remove it. */
export default function PicturePicker({ uri, label, help, addLabel, icon, busy, onPick, onRemove }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <>
      {Boolean(uri) && (
        <Card style={[styles.paper, { backgroundColor: colors.paper }]}>
          <Image accessible accessibilityLabel={label} source={{ uri }} resizeMode="contain" style={styles.picture} />
        </Card>
      )}
      <QuietText>{help}</QuietText>
      <View style={layout.wrap}>
        <Button kind="outlined" icon={icon} loading={busy} onPress={() => onPick()} style={styles.button}>
          {uri ? t('common.change') : addLabel}
        </Button>
        {Boolean(uri) && (
          <Button kind="text" onPress={() => onRemove()} style={styles.button}>
            {t('common.remove')}
          </Button>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  paper: { padding: spacing.md },
  picture: { height: 88 },
  button: { flexGrow: 1 },
});
