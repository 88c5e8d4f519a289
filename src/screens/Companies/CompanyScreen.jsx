import { useTranslation } from 'react-i18next';
import LoadState from '../../components/molecules/LoadState.jsx';
import useServiceQuery from '../../hooks/useServiceQuery.js';
import Screen from '../Screen.jsx';
import CompanyForm from './CompanyForm.jsx';

const NO_COLLEAGUES = [];

async function readCompany({ companies, colleagues }, companyId) {
  const company = await companies.get(companyId);
  return { company, colleagues: company.hasPortal ? [] : await colleagues.list(companyId) };
}

export default function CompanyScreen({ route }) {
  const { t } = useTranslation();
  const companyId = route.params?.companyId;
  const query = useServiceQuery(['companyForm', companyId], (services) => readCompany(services, companyId), {
    enabled: Boolean(companyId),
  });

  if (!companyId) return <CompanyForm company={null} colleagues={NO_COLLEAGUES} />;
  if (query.data) return <CompanyForm {...query.data} />;
  return (
    <Screen title={t('companies.company')}>
      <LoadState query={query} />
    </Screen>
  );
}
