import useServiceQuery from '../useServiceQuery.js';

/** How a company stands with its office, as a live query. */
export default function useOfficeStatus(companyId) {
  return useServiceQuery(['officeStatus', companyId], ({ sync }) => sync.companyStatus(companyId));
}
