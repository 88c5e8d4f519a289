import { useTranslation } from 'react-i18next';
import SuggestionList from '../../../components/molecules/SuggestionList.jsx';
import useCustomerChoice from '../../../hooks/editor/useCustomerChoice.js';

const suggestionOf = (customer) => ({
  customer,
  title: customer.name,
  detail: [customer.vatNumber, customer.address].filter(Boolean).join(' · '),
});

/** Customers on this phone, any of whom goes into the form with a tap. */
export default function CustomerList({ customers }) {
  const { t } = useTranslation();
  const { pick } = useCustomerChoice();
  return (
    <SuggestionList
      label={t('editor.suggestions')}
      icon="account-outline"
      suggestions={customers.map(suggestionOf)}
      onPick={({ customer }) => pick(customer)}
    />
  );
}
