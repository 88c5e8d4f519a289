import fc from 'fast-check';

const EDGE_CASE_STRINGS = [
  '',
  ' ',
  '.',
  '..',
  '\u0000',
  '\ud800',
  'a\r\nX-Injected: 1',
  `'); DROP TABLE companies; --`,
  '<script>alert(1)</script>',
  '{{name}} $t(common.retry)',
  '__proto__',
  'constructor',
  'http://[',
  '%',
  '0000-01-01T00:00:00Z',
  '2027-02-31T09:00:00Z',
  '2027-03-01T09:00:00',
  '9999-12-31T23:59:59-12:00',
];

/** Any JSON value, biased to strings that break parsers and to lengths at the limits. `undefined` omits a field. */
const anyFieldValue = fc.oneof(
  fc.constant(undefined),
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom({ toString: 1 }, { length: 1 }, 1e21, -0.5),
  { weight: 3, arbitrary: fc.constantFrom(...EDGE_CASE_STRINGS) },
  fc.constantFrom(20, 21, 500, 501, 20000, 20001).map((length) => 'Ω'.repeat(length)),
);

/** `validObject` with one field replaced or omitted. */
export const generateMutatedObject = (validObject) =>
  fc
    .tuple(fc.constantFrom(...Object.keys(validObject)), anyFieldValue)
    .map(([field, value]) => ({ ...validObject, [field]: value }));

/** Random text, random JSON, or `validText` truncated. */
export const generateInvalidText = (validText) =>
  fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.json(),
    fc.nat(validText.length - 1).map((length) => validText.slice(0, length)),
  );
