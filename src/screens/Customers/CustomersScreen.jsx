import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/molecules/EmptyState.jsx';
import SearchableList from '../../components/organisms/SearchableList.jsx';
import useCompanySearch from '../../hooks/history/useCompanySearch.js';
import Screen from '../Screen.jsx';
import CustomerCard from './CustomerCard.jsx';

export default function CustomersScreen() {
  const { t } = useTranslation();
  const search = useCompanySearch('customers', ({ customers }, request) => customers.search(request));
  return (
    <Screen title={t('common.tabs.customers')} subtitle={search.company?.name} scroll={false}>
      <SearchableList
        search={search}
        label={t('customers.search')}
        hint={t('customers.searchHint')}
        renderRow={(customer) => <CustomerCard customer={customer} />}
        empty={
          <EmptyState
            icon="account-multiple-outline"
            title={t('customers.empty.title')}
            text={t('customers.empty.text')}
          />
        }
      />
    </Screen>
  );
}
