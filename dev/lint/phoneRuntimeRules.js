// Node and Chromium have all of these APIs, so no test fails when the app uses one that a phone lacks.
const message = 'Hermes and React Native do not provide this API.';

const MISSING_GLOBALS = [
  'Atomics',
  'BroadcastChannel',
  'Buffer',
  'CompressionStream',
  'DecompressionStream',
  'FinalizationRegistry',
  'Iterator',
  'MessageChannel',
  'SharedArrayBuffer',
  'Temporal',
  'WebAssembly',
  'Worker',
  'crypto',
  'document',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
];

const MISSING_METHODS = [
  'isWellFormed',
  'throwIfAborted',
  'toArray',
  'toBase64',
  'toHex',
  'toSorted',
  'toWellFormed',
  'transferToFixedLength',
];

const MISSING_STATIC_MEMBERS = {
  Array: ['fromAsync'],
  Intl: ['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'],
  Map: ['groupBy'],
  Math: ['sumPrecise'],
  Object: ['groupBy'],
  StyleSheet: ['absoluteFillObject'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

// Matches `map.values().filter(…)`, but not `Object.values(object).filter(…)`.
const ITERATOR_HELPER_SELECTOR = [
  'CallExpression[callee.property.name=/^(map|filter|flatMap|reduce|some|every|find|forEach|take|drop)$/]',
  '[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]',
  ':not([callee.object.callee.object.name="Object"])',
].join('');

export const phoneRuntimeRules = {
  'no-restricted-globals': ['error', ...MISSING_GLOBALS.map((name) => ({ name, message }))],
  'no-restricted-properties': [
    'error',
    ...MISSING_METHODS.map((property) => ({ property, message })),
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, message })),
    ),
    {
      property: 'toLocaleUpperCase',
      message: 'Platforms differ in removing Greek accents. Write uppercase text literally.',
    },
  ],
  'no-restricted-syntax': ['error', { selector: ITERATOR_HELPER_SELECTOR, message }],
};
