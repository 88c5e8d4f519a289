export { default as PrivacyScreen } from './PrivacyScreen.jsx';
export { default as SettingsScreen } from './SettingsScreen.jsx';
