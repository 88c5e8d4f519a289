import { useTranslation } from 'react-i18next';
import LoadState from '../../components/molecules/LoadState.jsx';
import SectionHeading from '../../components/molecules/SectionHeading.jsx';
import useServiceQuery from '../../hooks/useServiceQuery.js';
import layout from '../../styles/layout.js';
import RemovedCompany from './RemovedCompany.jsx';

const readRemoved = async ({ companies }) =>
  Promise.all(
    (await companies.listRemoved()).map(async (company) => ({
      company,
      facts: await companies.removalFacts(company.id),
    })),
  );

export default function RemovedCompanies() {
  const { t } = useTranslation();
  const query = useServiceQuery(['removedCompanies'], readRemoved);
  const removed = query.data ?? [];

  if (removed.length === 0 && !query.error) return null;
  return (
    <LoadState query={query}>
      <SectionHeading icon="delete-clock-outline" title={t('companies.removed.title')} style={layout.listHeading} />
      {removed.map(({ company, facts }) => (
        <RemovedCompany key={company.id} company={company} facts={facts} />
      ))}
    </LoadState>
  );
}
