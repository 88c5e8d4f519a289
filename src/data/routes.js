import * as backup from '../screens/Backup/index.js';
import * as companies from '../screens/Companies/index.js';
import * as customers from '../screens/Customers/index.js';
import * as editor from '../screens/Editor/index.js';
import * as history from '../screens/History/index.js';
import * as home from '../screens/Home/index.js';
import * as reports from '../screens/Reports/index.js';
import * as settings from '../screens/Settings/index.js';
import * as setup from '../screens/Setup/index.js';
import * as signing from '../screens/Signing/index.js';

const TABS = {
  Home: { label: 'common.tabs.home', icon: 'home-variant-outline', activeIcon: 'home-variant' },
  Companies: { label: 'common.tabs.companies', icon: 'office-building-outline', activeIcon: 'office-building' },
  Customers: { label: 'common.tabs.customers', icon: 'account-multiple-outline', activeIcon: 'account-multiple' },
};

const IDS = { Editor: ({ params }) => params.draftId, Report: ({ params }) => params.reportId };

const routes = [home, companies, customers, backup, editor, history, reports, settings, setup, signing]
  .flatMap((area) => Object.entries(area))
  .filter(([name]) => name.endsWith('Screen'))
  .map(([name, component]) => ({ name: name.replace(/Screen$/, ''), component }));

export const tabRoutes = routes.filter(({ name }) => name in TABS).map((route) => ({ ...route, ...TABS[route.name] }));
export const stackRoutes = routes
  .filter(({ name }) => !(name in TABS))
  .map((route) => ({ ...route, getId: IDS[route.name] }));
