import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { generateInvalidText, generateMutatedObject } from '../../support/invalidJson.js';
import { startUnlinkedPhone } from '../../support/linkedPhone.js';

const SEED = 5;
const REJECTION_CODES = ['sync.scan.notSetupCode', 'sync.scan.unknownSetupVersion'];

const isClearRejection = (error) => REJECTION_CODES.includes(error.code);

test('random and truncated text is rejected with a message for the user', async (t) => {
  const { phone, code } = await startUnlinkedPhone(t);
  const property = fc.asyncProperty(generateInvalidText(JSON.stringify(code)), (text) =>
    assert.rejects(phone.sync.previewCode(text), isClearRejection),
  );
  await fc.assert(property, { seed: SEED, numRuns: 1000 });
});

test('a mutated code is either rejected or sets up a company that can finalize a report', async (t) => {
  const { phone, code } = await startUnlinkedPhone(t);
  // Offline, so that no roster replaces the prefix of the code.
  await phone.setConnected(false);
  const property = fc.asyncProperty(generateMutatedObject(code), async (mutatedCode) => {
    const { code: parsedCode, error } = await phone.previewCode(mutatedCode).catch((cause) => ({ error: cause }));
    if (error) return isClearRejection(error);
    const { number } = await phone.finalizeReport(await phone.scanCode(mutatedCode));
    return number.startsWith(parsedCode.prefix);
  });
  await fc.assert(property, { seed: SEED, numRuns: 100 });
});

test('deeply nested JSON far larger than a QR code is rejected', async (t) => {
  const { phone } = await startUnlinkedPhone(t);
  const nestedArrays = '['.repeat(100000) + ']'.repeat(100000);
  await assert.rejects(phone.sync.previewCode(`{"v":1,"companyId":"a","name":${nestedArrays}}`), isClearRejection);
});
