export { default as AllReportsScreen } from './AllReportsScreen.jsx';
export { default as EquipmentScreen } from './EquipmentScreen.jsx';
