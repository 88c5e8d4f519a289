import useAction from './useAction.js';
import useServiceQuery from './useServiceQuery.js';
import useSettings from './useSettings.js';

const NONE = [];

/** The company that Home and Customers show: the one last chosen, or else the first. */
export default function useActiveCompany() {
  const { activeCompanyId } = useSettings();
  const { data: companies = NONE, ...query } = useServiceQuery(['companies'], (services) => services.companies.list());
  const { run: select } = useAction((services, id) => services.settings.update({ activeCompanyId: id }));
  const company = companies.find(({ id }) => id === activeCompanyId) ?? companies[0] ?? null;
  return { company, companies, select, ...query };
}
