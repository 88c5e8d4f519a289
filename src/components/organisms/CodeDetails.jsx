import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from 'react-native-paper';
import { spacing } from '../../core/theme.js';
import layout from '../../styles/layout.js';
import Badge from '../atoms/Badge.jsx';
import CompanyLogo from '../atoms/CompanyLogo.jsx';
import QuietText from '../atoms/QuietText.jsx';
import SectionCard from '../molecules/SectionCard.jsx';

const FIELDS = ['vatNumber', 'phone', 'address', 'email'];

/** The company that a setup code describes, with a badge for what confirming does. */
export default function CodeDetails({ code, badge }) {
  const { t } = useTranslation();
  const fields = FIELDS.filter((field) => code[field]);
  return (
    <SectionCard>
      <View style={[layout.row, layout.stack]}>
        <CompanyLogo name={code.name} size={56} />
        <View style={styles.name}>
          <Text role="heading" aria-level={2} variant="titleLarge">
            {code.name}
          </Text>
          {Boolean(badge) && <Badge tone="info">{badge}</Badge>}
        </View>
      </View>
      {fields.length > 0 && (
        <>
          <Divider />
          <View style={[layout.wrap, layout.stack]}>
            {fields.map((field) => (
              <View key={field} style={styles.fact}>
                <QuietText>{t(`companies.fields.${field}`)}</QuietText>
                <Text variant="bodyLarge">{code[field]}</Text>
              </View>
            ))}
          </View>
        </>
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1, gap: spacing.xs },
  fact: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
