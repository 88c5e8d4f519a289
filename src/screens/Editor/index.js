export { default as EditorScreen } from './EditorScreen.jsx';
