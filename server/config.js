import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { number, object, string } from 'yup';
import { SERVER_LIMITS } from './limits.js';
import { OperatorError } from './OperatorError.js';

const UNESCAPED_PERCENT = /%(?![\da-f]{2})/i;
const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];
const ADDRESS_BITS = { 4: 32, 6: 128 };

const urlWhere = (isRight) => (text) => !text || (URL.canParse(text) && isRight(new URL(text)));
const isPostgresUrl = urlWhere(
  ({ protocol, href }) => /^postgres(ql)?:$/.test(protocol) && !UNESCAPED_PERCENT.test(href),
);
const isWebOrigin = urlWhere(({ protocol, href, origin }) => /^https?:$/.test(protocol) && href === `${origin}/`);
const blankAsMissing = (value, typed) => (typed?.trim?.() === '' ? undefined : value);

function isAddressRange(range) {
  const [, address, prefixLength = 1] = /^([^/]+)(?:\/([1-9]\d*))?$/.exec(range) ?? [];
  return NAMED_RANGES.includes(range) || (isIP(address) !== 0 && Number(prefixLength) <= ADDRESS_BITS[isIP(address)]);
}

const isTrustProxySetting = (text) => /^(true|false|\d+)$/.test(text) || text.split(/\s*,\s*/).every(isAddressRange);

const SETTINGS = {
  DATABASE_URL: {
    rule: string().trim().required().test(isPostgresUrl),
    expected:
      "PostgreSQL's address, such as postgres://fieldslip:password@localhost/fieldslip, with special characters percent-encoded",
  },
  FILES_DIR: {
    rule: string().trim().required(),
    expected: 'the directory for PDFs and photos',
  },
  PUBLIC_URL: {
    rule: string().trim().required().max(100).test(isWebOrigin),
    expected: 'the address that people open, without a path, such as https://fieldslip.example.com',
  },
  PORT: {
    rule: number().transform(blankAsMissing).integer().min(0).max(65535).default(3000),
    expected: 'a port number',
  },
  HOST: {
    rule: string().trim().transform(blankAsMissing).default('127.0.0.1'),
    expected: 'the address to listen on',
  },
  TRUST_PROXY: {
    rule: string().trim().lowercase().transform(blankAsMissing).test(isTrustProxySetting).default('false'),
    expected: "your proxies' addresses or ranges, separated by commas, or the number of proxies in front",
  },
};

function readSettings(env, names) {
  const schema = object(Object.fromEntries(names.map((name) => [name, SETTINGS[name].rule])));
  try {
    return schema.validateSync({ ...env }, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    // The value itself is never repeated: it may hold a password.
    const lines = names
      .filter((name) => error.inner.some(({ path }) => path === name))
      .map((name) => `${name} is ${env[name] ? 'not valid' : 'missing'}. Set it to ${SETTINGS[name].expected}.`);
    throw new OperatorError(lines.join('\n'));
  }
}

function trustOf(setting) {
  if (/^\d+$/.test(setting)) return (address, hop) => hop < Number(setting);
  return { true: true, false: false }[setting] ?? setting;
}

const storageOf = (settings) => ({
  databaseUrl: settings.DATABASE_URL,
  filesDir: resolve(settings.FILES_DIR),
  limits: SERVER_LIMITS,
});

export const readDatabaseUrl = (env) => readSettings(env, ['DATABASE_URL']).DATABASE_URL;

/** The settings of a command that works on stored data and serves nothing. */
export const readStorageConfig = (env) => storageOf(readSettings(env, ['DATABASE_URL', 'FILES_DIR']));

/** The server's settings. Throws one OperatorError that names everything missing or wrong. */
export function readConfig(env) {
  const settings = readSettings(env, Object.keys(SETTINGS));
  return {
    ...storageOf(settings),
    publicUrl: new URL(settings.PUBLIC_URL).origin,
    port: settings.PORT,
    host: settings.HOST,
    trustProxy: trustOf(settings.TRUST_PROXY),
  };
}
