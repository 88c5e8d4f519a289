import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSetupCode, reportSchema } from '@fieldslip/rules';
import { photoEntry, reportDocument } from '../../support/reportDocument.js';

test('a document passes as it stands, with fields that this release does not know', () => {
  const document = reportDocument({ addedLater: true, diagnosis: ' untrimmed ' });
  assert.deepEqual(reportSchema.validateSync(structuredClone(document)), document);
});

const BROKEN = {
  format: { format: 2 },
  number: { number: 'A1-2' },
  'customer.name': { customer: { name: ' ' } },
  'customer.vatNumber': { customer: { vatNumber: '099900016' } },
  workType: { workType: 'repair' },
  totalMinutes: { totalMinutes: 91 },
  tasksDone: { diagnosis: '', tasksDone: ' ' },
  diagnosis: { diagnosis: 'a\u0000' },
  correction: { correction: { originalId: photoEntry().id, revision: 1 } },
  'parts[0].quantity': { parts: [{ description: 'Φίλτρο', code: null, quantity: 0 }] },
  photos: { photos: Array.from({ length: 11 }, () => photoEntry()) },
  signatures: { signatures: [] },
  signedAt: { signedAt: '2027-01-07 12:00' },
};
for (const [path, fields] of Object.entries(BROKEN)) {
  test(`a wrong ${path} is refused by name`, () => {
    assert.throws(() => reportSchema.validateSync(reportDocument(fields)), { path });
  });
}

test('a setup code needs only a version, an id and a name', () => {
  const { code } = readSetupCode('{"v":1,"companyId":"7","name":"Ψυκτική","logoUrl":null,"extra":1}');
  const blanks = { vatNumber: '', address: '', phone: '', email: '', prefix: '', logoUrl: null, portalToken: null };
  assert.deepEqual(code, { v: 1, companyId: '7', name: 'Ψυκτική', ...blanks });
});

test('another version is told apart from another kind of code', () => {
  assert.deepEqual(readSetupCode('{"v":2,"companyId":"7"}'), { problem: 'unknownSetupVersion' });
  for (const text of ['https://example.com', 'null', '5201234567890', '{"v":1,"companyId":"7"}']) {
    assert.deepEqual(readSetupCode(text), { problem: 'notSetupCode' }, text);
  }
});
