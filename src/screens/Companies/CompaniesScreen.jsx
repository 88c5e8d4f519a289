import { useTranslation } from 'react-i18next';
import Badge from '../../components/atoms/Badge.jsx';
import Card from '../../components/atoms/Card.jsx';
import EmptyState from '../../components/molecules/EmptyState.jsx';
import LoadState from '../../components/molecules/LoadState.jsx';
import useActiveCompany from '../../hooks/useActiveCompany.js';
import Screen from '../Screen.jsx';
import AddCompanyButtons from './AddCompanyButtons.jsx';
import CompanyRow from './CompanyRow.jsx';
import RemovedCompanies from './RemovedCompanies.jsx';

export default function CompaniesScreen({ navigation }) {
  const { t } = useTranslation();
  const { companies, ...query } = useActiveCompany();
  return (
    <Screen title={t('common.tabs.companies')} footer={<AddCompanyButtons />}>
      <LoadState query={query}>
        {companies.length === 0 && (
          <EmptyState
            icon="office-building-outline"
            title={t('companies.empty.title')}
            text={t('companies.empty.text')}
          />
        )}
        {companies.map((company) => (
          <Card key={company.id}>
            <CompanyRow company={company} onPress={() => navigation.navigate('Company', { companyId: company.id })}>
              {Boolean(company.hasPortal) && (
                <Badge tone="info" icon="link-variant">
                  {t('companies.linked')}
                </Badge>
              )}
            </CompanyRow>
          </Card>
        ))}
        <RemovedCompanies />
      </LoadState>
    </Screen>
  );
}
