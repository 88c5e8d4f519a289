import { BackupScreen, DeleteAllScreen } from '../screens/Backup/index.js';
import { CompaniesScreen, CompanyScreen } from '../screens/Companies/index.js';
import {
  CustomerEditScreen,
  CustomerEraseScreen,
  CustomerScreen,
  CustomersScreen,
} from '../screens/Customers/index.js';
import { EditorScreen } from '../screens/Editor/index.js';
import { AllReportsScreen, EquipmentScreen } from '../screens/History/index.js';
import { HomeScreen } from '../screens/Home/index.js';
import { ReportScreen } from '../screens/Reports/index.js';
import { PrivacyScreen, SettingsScreen } from '../screens/Settings/index.js';
import { ScanScreen } from '../screens/Setup/index.js';
import { ReviewScreen, SignatureScreen } from '../screens/Signing/index.js';

export const tabRoutes = [
  {
    name: 'Home',
    component: HomeScreen,
    labelKey: 'common.tabs.home',
    icon: 'home-variant-outline',
    activeIcon: 'home-variant',
  },
  {
    name: 'Companies',
    component: CompaniesScreen,
    labelKey: 'common.tabs.companies',
    icon: 'office-building-outline',
    activeIcon: 'office-building',
  },
  {
    name: 'Customers',
    component: CustomersScreen,
    labelKey: 'common.tabs.customers',
    icon: 'account-multiple-outline',
    activeIcon: 'account-multiple',
  },
];

// `getId` gives each draft and report its own screen instance, so no state carries over between records.
export const stackRoutes = [
  { name: 'Company', component: CompanyScreen },
  { name: 'Scan', component: ScanScreen },
  { name: 'Customer', component: CustomerScreen },
  { name: 'CustomerEdit', component: CustomerEditScreen },
  { name: 'CustomerErase', component: CustomerEraseScreen },
  { name: 'AllReports', component: AllReportsScreen },
  { name: 'Equipment', component: EquipmentScreen },
  { name: 'Editor', component: EditorScreen, getId: ({ params }) => params.draftId },
  { name: 'Review', component: ReviewScreen },
  { name: 'Signature', component: SignatureScreen },
  { name: 'Report', component: ReportScreen, getId: ({ params }) => params.reportId },
  { name: 'Settings', component: SettingsScreen },
  { name: 'Backup', component: BackupScreen },
  { name: 'Privacy', component: PrivacyScreen },
  { name: 'DeleteAll', component: DeleteAllScreen },
];
