import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import CompanyLogo from '../../components/atoms/CompanyLogo.jsx';
import LinkRow from '../../components/molecules/LinkRow.jsx';
import useFileUri from '../../hooks/useFileUri.js';
import layout from '../../styles/layout.js';

export default function CompanyRow({ company, ...props }) {
  const { t } = useTranslation();
  const logoUri = useFileUri(company.logoPath);
  const detail = (
    <>
      {t('companies.nextReport')} <Text style={layout.figure}>{company.nextReportNumber}</Text>
    </>
  );
  return (
    <LinkRow
      picture={<CompanyLogo uri={logoUri} name={company.name} />}
      title={company.name}
      detail={detail}
      {...props}
    />
  );
}
