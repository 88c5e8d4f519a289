import useServiceQuery from '../useServiceQuery.js';

export default function useCustomer(customerId, options) {
  return useServiceQuery(['customer', customerId], ({ customers }) => customers.get(customerId), options);
}
