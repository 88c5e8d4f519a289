export { default as CustomerEditScreen } from './CustomerEditScreen.jsx';
export { default as CustomerEraseScreen } from './CustomerEraseScreen.jsx';
export { default as CustomerScreen } from './CustomerScreen.jsx';
export { default as CustomersScreen } from './CustomersScreen.jsx';
