export { default as ReportScreen } from './ReportScreen.jsx';
