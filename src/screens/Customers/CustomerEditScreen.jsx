import { useTranslation } from 'react-i18next';
import LoadState from '../../components/molecules/LoadState.jsx';
import useCustomer from '../../hooks/customers/useCustomer.js';
import Screen from '../Screen.jsx';
import CustomerForm from './CustomerForm.jsx';

export default function CustomerEditScreen({ route }) {
  const { t } = useTranslation();
  const query = useCustomer(route.params.customerId, { live: false });
  if (query.data) return <CustomerForm customer={query.data} />;
  return (
    <Screen title={t('customers.edit')}>
      <LoadState query={query} />
    </Screen>
  );
}
