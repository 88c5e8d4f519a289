import el from './locales/el.json' with { type: 'json' };
import en from './locales/en.json' with { type: 'json' };
import manifest from './package.json' with { type: 'json' };

const NAVY = '#102C54';
const appId = process.env.APP_ID || 'gr.fieldslip.app';

function readApiUrl() {
  const apiUrl = process.env.API_URL?.trim();
  if (!apiUrl) return undefined;
  const allowedProtocols = process.env.NODE_ENV === 'development' ? ['https:', 'http:'] : ['https:'];
  if (!allowedProtocols.includes(URL.parse(apiUrl)?.protocol)) {
    throw new Error(`API_URL is "${apiUrl}". It must start with https://, or with http:// in a development build.`);
  }
  return new URL(apiUrl).href.replace(/\/+$/, '');
}

export default {
  name: 'Fieldslip',
  slug: 'fieldslip',
  version: manifest.version,
  platforms: ['android', 'ios'],
  // With any other value, iOS cannot lock the signature screen to landscape.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: NAVY,
  icon: './src/assets/icon.png',
  locales: { en: { ios: en.permissions }, el: { ios: el.permissions } },
  extra: { apiUrl: readApiUrl() },

  ios: {
    bundleIdentifier: appId,
    supportsTablet: true,
    // iPadOS ignores orientation locks unless this is set.
    requireFullScreen: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...en.permissions,
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },

  android: {
    package: appId,
    // Android would otherwise copy reports and tokens to Google Drive.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './src/assets/adaptive-icon.png',
      monochromeImage: './src/assets/monochrome-icon.png',
      backgroundColor: NAVY,
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // WRITE_EXTERNAL_STORAGE stays: the camera needs it on Android 9 and older.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ],
  },

  plugins: [
    './plugins/withoutPush.cjs',
    './plugins/withoutTelemetry.cjs',
    './plugins/withTransferRules.cjs',
    ['expo-notifications', { icon: './src/assets/notification-icon.png', color: NAVY }],
    ['expo-splash-screen', { image: './src/assets/adaptive-icon.png', imageWidth: 240, backgroundColor: NAVY }],
    // Without `supportsRTL: false`, a right-to-left system language would mirror the English layout.
    ['expo-localization', { supportedLocales: ['en', 'el'], supportsRTL: false }],
    'expo-camera',
    'expo-image-picker',
    'expo-speech-recognition',
    ['expo-sqlite', { enableFTS: false }],
  ],
};
