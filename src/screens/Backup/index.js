export { default as BackupHint } from './BackupHint.jsx';
export { default as BackupScreen } from './BackupScreen.jsx';
export { default as DeleteAllScreen } from './DeleteAllScreen.jsx';
export { default as RestoreAgainNotice } from './RestoreAgainNotice.jsx';
