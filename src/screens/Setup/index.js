export { default as ScanScreen } from './ScanScreen.jsx';
export { default as PortalSection } from './PortalSection.jsx';
export { default as TaskList } from './TaskList.jsx';
export { default as UnsentNotice } from './UnsentNotice.jsx';
export { default as UploadStatus } from './UploadStatus.jsx';
