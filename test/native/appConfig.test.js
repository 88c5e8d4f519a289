import { execFileSync } from 'node:child_process';

const USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];

/** Runs `expo config`. The type 'introspect' also applies the config plugins to the native project files. */
function loadConfig(type, env = {}) {
  const output = execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'config', '--type', type, '--json'], {
    env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1', ...env },
    stdio: 'pipe',
  });
  return JSON.parse(output);
}

let config;

beforeAll(() => {
  config = loadConfig('introspect');
});

describe('Android', () => {
  const getManifest = () => config._internal.modResults.android.manifest.manifest;
  const getApplication = () => getManifest().application[0];
  const getPermissionNames = (toolsNode) =>
    getManifest()
      ['uses-permission'].filter((permission) => permission.$['tools:node'] === toolsNode)
      .map((permission) => permission.$['android:name'])
      .sort();

  test('has the application id', () => {
    expect(config.android.package).toBe('gr.fieldslip.app');
  });

  test('declares only the permissions that the app uses', () => {
    expect(getPermissionNames(undefined)).toEqual([
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.RECORD_AUDIO',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('removes the unused permissions that libraries declare', () => {
    expect(getPermissionNames('remove')).toEqual([
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'com.google.android.c2dm.permission.RECEIVE',
    ]);
  });

  test('disables cloud backup', () => {
    expect(getApplication().$['android:allowBackup']).toBe('false');
  });

  test('restricts device-to-device transfer', () => {
    expect(getApplication().$['android:dataExtractionRules']).toBe('@xml/data_extraction_rules');
  });

  test("removes the upload backend of ML Kit's metrics", () => {
    expect(getApplication().service).toContainEqual({
      $: { 'android:name': expect.stringMatching(/\.TransportBackendDiscovery$/), 'tools:node': 'remove' },
    });
  });

  test('keeps a left-to-right layout in every system language', () => {
    expect(config._internal.modResults.android.strings.resources.string).toContainEqual({
      $: expect.objectContaining({ name: 'ExpoLocalization_supportsRTL' }),
      _: 'false',
    });
  });

  test('can query the speech recognition service', () => {
    expect(JSON.stringify(getManifest().queries)).toContain('android.speech.RecognitionService');
  });
});

describe('iOS', () => {
  const getInfoPlist = () => config._internal.modResults.ios.infoPlist;

  test('has the bundle identifier and display name', () => {
    expect(config.ios.bundleIdentifier).toBe('gr.fieldslip.app');
    expect(getInfoPlist().CFBundleDisplayName).toBe('Fieldslip');
  });

  test('declares only the permissions that the app uses', () => {
    const keys = Object.keys(getInfoPlist()).filter((key) => key.endsWith('UsageDescription'));

    expect(keys.sort()).toEqual(USAGE_DESCRIPTION_KEYS);
  });

  test.each(USAGE_DESCRIPTION_KEYS)('has English and Greek text for %s', (key) => {
    expect(getInfoPlist()[key]).toMatch(/^Fieldslip /);
    expect(config.locales.en.ios[key]).toBe(getInfoPlist()[key]);
    expect(config.locales.el.ios[key]).toMatch(/^Το Fieldslip /);
  });

  test('has no push entitlement', () => {
    expect(config._internal.modResults.ios.entitlements).toEqual({});
  });

  test('requires HTTPS outside the local network', () => {
    expect(getInfoPlist().NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test('allows the landscape lock, on iPad too', () => {
    expect(getInfoPlist().UISupportedInterfaceOrientations).toContain('UIInterfaceOrientationLandscapeLeft');
    expect(getInfoPlist().UIRequiresFullScreen).toBe(true);
  });
});

describe('API_URL', () => {
  test('is optional', () => {
    expect(config.extra.apiUrl).toBeUndefined();
  });

  test('is trimmed of whitespace and trailing slashes', () => {
    expect(loadConfig('public', { API_URL: ' https://localhost/api/ ' }).extra.apiUrl).toBe('https://localhost/api');
  });

  test('may use HTTP in development', () => {
    const { extra } = loadConfig('public', { API_URL: 'http://localhost:3000', NODE_ENV: 'development' });

    expect(extra.apiUrl).toBe('http://localhost:3000');
  });

  test('must use HTTPS in production', () => {
    expect(() => loadConfig('public', { API_URL: 'http://localhost:3000', NODE_ENV: 'production' })).toThrow(
      'must start with https://',
    );
  });
});
