import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import App from './App.js';
import { createBackend } from './src/services/api/index.js';
import { device } from './src/services/device/index.js';

const backend = createBackend({ apiUrl: Constants.expoConfig.extra?.apiUrl });

function Fieldslip() {
  return <App device={device} backend={backend} />;
}

registerRootComponent(Fieldslip);
