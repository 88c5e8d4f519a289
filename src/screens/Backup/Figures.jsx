import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { spacing } from '../../core/theme.js';
import layout from '../../styles/layout.js';

/** A short table. Each key of `values` names a label under `backup.figures`. */
export default function Figures({ values }) {
  const { t, i18n } = useTranslation();
  return (
    <View role="list" style={styles.list}>
      {Object.entries(values).map(([name, value]) => (
        <View key={name} role="listitem" accessible style={layout.row}>
          <Text variant="bodyLarge" style={layout.fill}>
            {t(`backup.figures.${name}`)}
          </Text>
          <Text variant="bodyLarge" style={layout.figure}>
            {value.toLocaleString(i18n.language)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
