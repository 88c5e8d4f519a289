import { getDefaultConfig } from 'expo/metro-config.js';
import { buildHost, HOST_PREFIX } from './host/buildHost.js';
import { DEV_DIR, ROOT_DIR } from './host/places.js';

const config = getDefaultConfig(DEV_DIR);
config.resolver.assetExts.push('wasm');
config.watchFolders = [ROOT_DIR];

const host = buildHost();
config.server.enhanceMiddleware = (metro) => async (request, response, next) => {
  if (!request.url.startsWith(`${HOST_PREFIX}/`)) return metro(request, response, next);
  await host.ready();
  host.routing(request, response);
};

export default config;
