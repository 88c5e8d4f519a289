// The browser's offline mode also blocks the printer stand-in, which is an HTTP call. This blocks only the backend.
import { getAdapter } from 'axios';
import { createListeners } from '../../src/helpers/listeners.js';
import phoneNetwork from '../../src/services/device/network.js';

const listeners = createListeners();
let isEnabled = false;

export const network = {
  isConnected: async () => !isEnabled && phoneNetwork.isConnected(),

  subscribe(listener) {
    const unsubscribers = [
      listeners.subscribe(listener),
      phoneNetwork.subscribe((isConnected) => listener(isConnected && !isEnabled)),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  },
};

export async function setAirplaneMode(enabled) {
  isEnabled = enabled;
  listeners.notify(await network.isConnected());
}

/** The axios adapter for the backend. */
export async function sendRequest(config) {
  if (isEnabled) throw new Error(`Airplane mode blocked the request to ${config.url}`);
  return getAdapter('xhr')(config);
}
