// These packages ship ES modules or JSX, which Jest must transform.
const UNTRANSPILED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/react-native-skia',
  'color',
  'p-timeout',
];

const APP_CONFIG_TEST_PATH = '<rootDir>/test/native/appConfig.test.js';

const createPlatformProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/native'],
  testPathIgnorePatterns: [APP_CONFIG_TEST_PATH],
  clearMocks: true,
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGE_PREFIXES.join('|')}))`,
    // Babel loads these as part of its own configuration.
    '/node_modules/(react-native-reanimated/plugin|react-native-worklets/plugin|@react-native/babel-preset)/',
  ],
});

export default {
  projects: [
    createPlatformProject('android'),
    createPlatformProject('ios'),
    { displayName: 'Config', roots: ['<rootDir>/test/native'], testMatch: [APP_CONFIG_TEST_PATH] },
  ],
  // With a cold cache, a test that renders the app also transforms React Native's lazily loaded modules.
  testTimeout: 300_000,
};
