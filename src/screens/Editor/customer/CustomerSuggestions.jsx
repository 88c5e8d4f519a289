import { useFormSlice } from '../../../hooks/editor/formContext.js';
import { useSuggestions } from '../../../hooks/editor/useSuggestions.js';
import CustomerList from './CustomerList.jsx';

const MOST_OFFERED = 4;

const search = async ({ customers }, companyId, query) =>
  (await customers.search({ companyId, query, limit: MOST_OFFERED })).rows;

export default function CustomerSuggestions() {
  const pickedId = useFormSlice(({ values }) => values.customerId);
  return <CustomerList customers={useSuggestions('customer.name', search).filter(({ id }) => id !== pickedId)} />;
}
