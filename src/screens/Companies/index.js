export { default as CompaniesScreen } from './CompaniesScreen.jsx';
export { default as CompanyScreen } from './CompanyScreen.jsx';
export { default as AddCompanyButtons } from './AddCompanyButtons.jsx';
export { default as CompanyRow } from './CompanyRow.jsx';
