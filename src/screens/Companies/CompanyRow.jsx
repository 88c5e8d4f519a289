import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import CompanyLogo from '../../components/atoms/CompanyLogo.jsx';
import QuietText from '../../components/atoms/QuietText.jsx';
import LinkRow from '../../components/molecules/LinkRow.jsx';
import useFileUri from '../../hooks/useFileUri.js';
import layout from '../../styles/layout.js';

export default function CompanyRow({ company, children, ...props }) {
  const { t } = useTranslation();
  const logoUri = useFileUri(company.logoPath);
  return (
    <LinkRow picture={<CompanyLogo uri={logoUri} name={company.name} />} title={company.name} {...props}>
      {/* Separate text elements, so that the number wraps as a whole and not at its hyphen. */}
      <View style={styles.nextReport}>
        <QuietText>{t('companies.nextReport')} </QuietText>
        <Text variant="bodyMedium" style={layout.figure}>
          {company.nextReportNumber}
        </Text>
      </View>
      {children}
    </LinkRow>
  );
}

const styles = StyleSheet.create({
  nextReport: { flexDirection: 'row', flexWrap: 'wrap' },
});
