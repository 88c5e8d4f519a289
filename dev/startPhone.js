import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { prepareZXingModule } from 'barcode-detector';
import canvasKitWasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import zxingWasm from 'zxing-wasm/reader/zxing_reader.wasm';
import { createBackend } from '../src/services/api/index.js';
import { sendRequest } from './device/airplaneMode.js';
import { controls, device } from './device/index.js';
import './phone.css';
import { apiUrl } from './settings.js';

export default async function startPhone() {
  // Left alone, the barcode decoder comes from a CDN.
  prepareZXingModule({ overrides: { locateFile: () => zxingWasm } });
  await LoadSkiaWeb({ locateFile: () => canvasKitWasm });
  // Skia binds to CanvasKit when it is imported, so the app is loaded only now.
  const { default: App } = require('../App.js');

  await controls.notifications.resume();
  const backend = createBackend({ apiUrl, adapter: sendRequest });
  // For browser tests and benchmarks.
  window.preview = { device, backend, ...controls };

  registerRootComponent(() => createElement(App, { device, backend }));
}
