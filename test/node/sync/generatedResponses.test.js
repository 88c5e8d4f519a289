import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isTimestamp } from '@fieldslip/rules';
import fc from 'fast-check';
import i18n from '../../../i18n.js';
import { generateInvalidText, generateMutatedObject } from '../../support/invalidJson.js';
import { startLinkedPhone } from '../../support/linkedPhone.js';

const SEED = 5;
const ROSTER_ROW = { id: 'technician', fullName: 'Νίκος Δοκιμής', isSelf: true, prefix: 'A1-' };
const BUSINESS = { name: 'Example Ltd', address: '1 Main St, Athens' };
const TASK_ROW = {
  id: 'task',
  customerName: 'Φούρνος Δοκιμής',
  address: 'Οδός Δοκιμής 3',
  vatNumber: '099900015',
  phone: '210 000 0002',
  workType: 'breakdown',
  caseId: 'case',
  dueAt: '2027-03-01T09:00:00Z',
  notes: 'Σημείωση',
  status: 'open',
};

const toListResponse = (row) => ({ status: 200, body: [row] });

const anyResponse = fc.record({
  status: fc.oneof(fc.constant(200), fc.integer({ min: 100, max: 599 })),
  bytes: fc.oneof(
    generateInvalidText(JSON.stringify([TASK_ROW])),
    generateMutatedObject({ code: 'error', message: 'Reason' }).map((body) => JSON.stringify(body)),
  ),
});

test('for any status and body, a request succeeds or fails with a translated message', async (t) => {
  const { phone, connection, companyId } = await startLinkedPhone(t);
  const { technicians, tasks, reports, logos, registry } = connection.backend;
  const link = await phone.companies.get(companyId);
  const property = fc.asyncProperty(anyResponse, async (response) => {
    connection.mode = response;
    const results = await Promise.allSettled([
      technicians.list(link),
      tasks.list(link),
      tasks.markDone(link, TASK_ROW.id),
      reports.upload(link, { document: {}, pdf: new File([], 'report.pdf'), photos: [] }),
      logos.download('/logo'),
      registry.lookupVat('099900015'),
    ]);
    for (const { reason } of results) assert.ok(!reason || i18n.exists(reason.code), reason);
  });
  await fc.assert(property, { seed: SEED, numRuns: 100 });
});

test('a failed refresh leaves the stored tasks unchanged', async (t) => {
  const { phone, companyId, setRouteMode } = await startLinkedPhone(t);
  const responses = fc.oneof(anyResponse, generateMutatedObject(TASK_ROW).map(toListResponse));
  const property = fc.asyncProperty(responses, async (response) => {
    const expectedTasks = await phone.sync.tasks(companyId);
    setRouteMode('/tasks', response);
    await phone.pullToRefresh();
    const { refreshProblem } = await phone.sync.companyStatus(companyId);
    assert.notEqual(refreshProblem, 'notStored');
    if (refreshProblem) assert.deepEqual(await phone.sync.tasks(companyId), expectedTasks);
  });
  await fc.assert(property, { seed: SEED, numRuns: 100 });
});

test('every stored task has a valid due time', async (t) => {
  const { phone, companyId, setRouteMode } = await startLinkedPhone(t);
  const property = fc.asyncProperty(generateMutatedObject({ dueAt: TASK_ROW.dueAt }), async (fields) => {
    setRouteMode('/tasks', toListResponse({ ...TASK_ROW, ...fields }));
    await phone.pullToRefresh();
    return (await phone.sync.tasks(companyId)).every(({ dueAt }) => isTimestamp(dueAt));
  });
  await fc.assert(property, { seed: SEED, numRuns: 100 });
});

test('every stored task can be finalized and its report uploaded', async (t) => {
  const { phone, companyId, setRouteMode } = await startLinkedPhone(t);
  const property = fc.asyncProperty(generateMutatedObject(TASK_ROW), async (row) => {
    setRouteMode('/tasks', toListResponse(row));
    await phone.pullToRefresh();
    const task = (await phone.sync.tasks(companyId)).find(({ status }) => status === 'open');
    if (!task) return;
    const draftId = await phone.drafts.startForTask(companyId, task.id);
    // The editor asks the user to correct an invalid VAT number.
    const report = await phone.waitForIdle(phone.finish(draftId, { customer: { vatNumber: '' } }));
    assert.equal(await phone.getUploadState(report), 'done');
  });
  await fc.assert(property, { seed: SEED, numRuns: 50 });
});

test('no roster prevents a report from being finalized and uploaded', async (t) => {
  const { phone, companyId, setRouteMode } = await startLinkedPhone(t);
  const property = fc.asyncProperty(generateMutatedObject(ROSTER_ROW), async (row) => {
    setRouteMode('/technicians', toListResponse(row));
    await phone.pullToRefresh();
    assert.equal(await phone.getUploadState(await phone.finalizeReport(companyId)), 'done');
  });
  await fc.assert(property, { seed: SEED, numRuns: 100 });
});

test('a VAT lookup returns only text that the response contains', async (t) => {
  const { phone, connection } = await startLinkedPhone(t);
  const property = fc.asyncProperty(generateMutatedObject(BUSINESS), async (body) => {
    connection.mode = { status: 200, body };
    const { name, address, error } = await phone.sync.lookupVat('099900015').catch((cause) => ({ error: cause }));
    if (error) return error.kind === 'malformed';
    return [name, address].every((text) => typeof text === 'string' && !text.includes('[object Object]'));
  });
  await fc.assert(property, { seed: SEED, numRuns: 100 });
});
