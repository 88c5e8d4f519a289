import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readConfig } from '../../../server/config.js';

const REQUIRED_ENV = {
  DATABASE_URL: 'postgres://fieldslip@localhost/fieldslip',
  FILES_DIR: 'files',
  PUBLIC_URL: 'https://fieldslip.example.com/',
};

test('three settings are sufficient, and the defaults are loopback, port 3000 and no trusted proxy', () => {
  const { host, port, trustProxy } = readConfig(REQUIRED_ENV);
  assert.deepEqual({ host, port, trustProxy }, { host: '127.0.0.1', port: 3000, trustProxy: false });
});

test('blank optional settings take their defaults', () => {
  assert.deepEqual(readConfig({ ...REQUIRED_ENV, PORT: '', HOST: ' ', TRUST_PROXY: '' }), readConfig(REQUIRED_ENV));
});

test('PUBLIC_URL loses its trailing slash', () => {
  assert.equal(readConfig(REQUIRED_ENV).publicUrl, 'https://fieldslip.example.com');
});

test('one error names every missing setting', () => {
  assert.throws(() => readConfig({}), /DATABASE_URL is missing.*\nFILES_DIR is missing.*\nPUBLIC_URL is missing/);
});

const INVALID_SETTINGS = [
  ['DATABASE_URL', 'mysql://localhost/fieldslip'],
  ['DATABASE_URL', 'postgres://fieldslip:100%@localhost/fieldslip'],
  ['PUBLIC_URL', 'fieldslip.example.com'],
  ['PUBLIC_URL', 'https://example.com/fieldslip'],
  ['PORT', 'http'],
  ['PORT', '65536'],
  ['TRUST_PROXY', 'yes'],
];

for (const [name, value] of INVALID_SETTINGS) {
  test(`${name}=${value} is rejected with the expected form`, () => {
    assert.throws(() => readConfig({ ...REQUIRED_ENV, [name]: value }), {
      message: new RegExp(`^${name} is not valid. Set it to `),
    });
  });
}

test('the error for an invalid DATABASE_URL omits its password', () => {
  assert.throws(
    () => readConfig({ ...REQUIRED_ENV, DATABASE_URL: 'mysql://user:s3cret@localhost/fieldslip' }),
    ({ message }) => !message.includes('s3cret'),
  );
});
