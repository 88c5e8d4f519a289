export { default as PhotoViewer } from './PhotoViewer.jsx';
export { default as ReviewScreen } from './ReviewScreen.jsx';
export { default as SignatureScreen } from './SignatureScreen.jsx';
