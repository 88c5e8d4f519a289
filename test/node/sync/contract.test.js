import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { LIMITS, readSetupCode } from '@fieldslip/rules';
import sharp from 'sharp';
import { describeEachBackend } from '../../support/backendDrivers.js';
import { LOGO_PNG } from '../../support/phone.js';
import { photoEntry, reportDocument, sampleFiles } from '../../support/reportDocument.js';

const TASK = { customerName: 'Φούρνος Δοκιμής', dueAt: '2027-03-01T09:00:00.000Z' };

const createLink = ({ companyId, portalToken }) => ({
  remoteCompanyId: companyId,
  portalToken,
  installationId: randomUUID(),
});

/** A valid report with two photos, in the shape that `office.listReports()` returns. */
function createReport() {
  const document = reportDocument({ diagnosis: 'Πίεση <2 bar\n& "R32"', photos: [photoEntry(), photoEntry()] });
  const { pdf, photos } = sampleFiles(document);
  return { document, pdf: new Uint8Array(pdf), photos: photos.map((photo) => new Uint8Array(photo)) };
}

const padBytes = (bytes, totalLength) => Buffer.concat([bytes], totalLength);

describeEachBackend((driver) => {
  let backend, office, link, report;

  beforeEach(async () => {
    ({ backend } = driver.connect());
    office = await driver.createOffice();
    link = createLink(office.code);
    report = createReport();
  });

  const uploadReport = ({ document, pdf, photos }, senderLink = link) =>
    backend.reports.upload(senderLink, {
      document,
      pdf: new File([pdf], 'report.pdf', { type: 'application/pdf' }),
      photos: photos.map((photo) => new File([photo], 'photo.jpg', { type: 'image/jpeg' })),
    });
  const fetchPrefix = async (senderLink) =>
    (await backend.technicians.list(senderLink)).find(({ isSelf }) => isSelf).prefix;

  test('the phone parses an issued setup code unchanged', () => {
    assert.deepEqual(readSetupCode(JSON.stringify(office.code)), { code: office.code });
  });

  test("the roster lists every technician, with the code's prefix on the caller's row", async () => {
    const colleagueId = await office.addColleague('Άννα Δοκιμής');
    assert.deepEqual(await backend.technicians.list(link), [
      { ...office.technician, isSelf: true, prefix: office.code.prefix },
      { id: colleagueId, fullName: 'Άννα Δοκιμής', isSelf: false, prefix: null },
    ]);
  });

  test('each installation of one code gets a distinct prefix', async () => {
    const links = [link, createLink(office.code), createLink(office.code)];
    assert.equal(new Set(await Promise.all(links.map(fetchPrefix))).size, links.length);
  });

  test('an installation gets the same prefix on every request', async () => {
    await fetchPrefix(link);
    const secondLink = createLink(office.code);
    assert.equal(await fetchPrefix(secondLink), await fetchPrefix(secondLink));
  });

  test('a reissued code has a prefix that no installation has had', async () => {
    const usedPrefixes = [await fetchPrefix(link), await fetchPrefix(createLink(office.code))];
    assert.ok(!usedPrefixes.includes((await office.reissueCode()).prefix));
  });

  test('a task is returned with all its fields', async () => {
    const fields = {
      ...TASK,
      address: 'Οδός Δοκιμής 3',
      vatNumber: '099900015',
      phone: '210 000 0002',
      workType: 'maintenance',
      caseId: randomUUID(),
      notes: 'Πίεση <2 bar\n& "R32"',
    };
    const id = await office.addTask(fields);
    assert.deepEqual(await backend.tasks.list(link), [{ id, ...fields, status: 'open' }]);
  });

  test("a task's optional fields default to null or an empty string", async () => {
    const id = await office.addTask(TASK);
    const defaults = { address: '', notes: '', vatNumber: null, phone: null, workType: null, caseId: null };
    assert.deepEqual(await backend.tasks.list(link), [{ id, ...TASK, ...defaults, status: 'open' }]);
  });

  test("the task list has the caller's and unassigned tasks, but not a colleague's", async () => {
    const ownId = await office.addTask({ ...TASK, technicianId: office.technician.id });
    const unassignedId = await office.addTask(TASK);
    await office.addTask({ ...TASK, technicianId: await office.addColleague('Άννα Δοκιμής') });
    const taskIds = (await backend.tasks.list(link)).map(({ id }) => id);
    assert.deepEqual(new Set(taskIds), new Set([ownId, unassignedId]));
  });

  test('a completed task is listed as done', async () => {
    await backend.tasks.markDone(link, await office.addTask(TASK));
    assert.equal((await backend.tasks.list(link))[0].status, 'done');
  });

  test('completing a task is idempotent', async () => {
    const taskId = await office.addTask(TASK);
    await backend.tasks.markDone(link, taskId);
    await backend.tasks.markDone(link, taskId);
    assert.equal(await office.getTaskStatus(taskId), 'done');
  });

  test('a task that was reassigned to a colleague can still be completed', async () => {
    const taskId = await office.addTask({ ...TASK, technicianId: await office.addColleague('Άννα Δοκιμής') });
    await backend.tasks.markDone(link, taskId);
    assert.equal(await office.getTaskStatus(taskId), 'done');
  });

  test('completing an unknown task gets 404', async () => {
    await assert.rejects(backend.tasks.markDone(link, 'a/b?c'), { kind: 'notFound' });
  });

  test("completing another company's task gets 404", async () => {
    const otherOffice = await driver.createOffice();
    const taskId = await otherOffice.addTask(TASK);
    await assert.rejects(backend.tasks.markDone(link, taskId), { kind: 'notFound' });
    assert.equal(await otherOffice.getTaskStatus(taskId), 'open');
  });

  const COMPANY_REQUESTS = {
    'the roster request': (senderLink) => backend.technicians.list(senderLink),
    'the task list request': (senderLink) => backend.tasks.list(senderLink),
    'an upload': (senderLink) => uploadReport(report, senderLink),
  };
  for (const [requestName, sendRequest] of Object.entries(COMPANY_REQUESTS)) {
    test(`${requestName} with a revoked token gets 401`, async () => {
      await office.reissueCode();
      await assert.rejects(sendRequest(link), { kind: 'unauthorized' });
    });

    test(`${requestName} with another company's token gets 401`, async () => {
      const { portalToken } = (await driver.createOffice()).code;
      await assert.rejects(sendRequest({ ...link, portalToken }), { kind: 'unauthorized' });
    });
  }

  test('a completion with a revoked token gets 401', async () => {
    await office.reissueCode();
    await assert.rejects(backend.tasks.markDone(link, await office.addTask(TASK)), { kind: 'unauthorized' });
  });

  test('an upload is stored unchanged, with its photos in order', async () => {
    await uploadReport(report);
    assert.deepEqual(await office.listReports(), [report]);
  });

  test('concurrent uploads of one report store one copy', async () => {
    await Promise.all([uploadReport(report), uploadReport(report), uploadReport(report)]);
    assert.deepEqual(await office.listReports(), [report]);
  });

  test('a repeated upload with a different PDF succeeds and keeps the first PDF', async () => {
    await uploadReport(report);
    await uploadReport({ ...report, pdf: createReport().pdf });
    assert.deepEqual(await office.listReports(), [report]);
  });

  test('a repeated upload with reordered JSON keys is the same document', async () => {
    await uploadReport(report);
    await uploadReport({ ...report, document: Object.fromEntries(Object.entries(report.document).reverse()) });
    assert.deepEqual(await office.listReports(), [report]);
  });

  test('a different document with a stored id gets 409', async () => {
    await uploadReport(report);
    const document = { ...report.document, diagnosis: 'Changed' };
    await assert.rejects(uploadReport({ ...report, document }), { kind: 'conflict' });
    assert.deepEqual(await office.listReports(), [report]);
  });

  test('two reports with the same number are both stored', async () => {
    const sameNumberReport = createReport();
    await uploadReport(report);
    await uploadReport(sameNumberReport);
    assert.deepEqual(await office.listReports(), [report, sameNumberReport]);
  });

  test('report ids are scoped to a company', async () => {
    const otherOffice = await driver.createOffice();
    const otherReport = { ...report, document: { ...report.document, diagnosis: 'Other company' } };
    await uploadReport(report);
    await uploadReport(otherReport, createLink(otherOffice.code));
    assert.deepEqual(await otherOffice.listReports(), [otherReport]);
  });

  for (const [description, fieldPattern, getInvalidParts] of [
    ['an invalid document', /report\.workType/, ({ document }) => ({ document: { ...document, workType: 'other' } })],
    ['a missing photo', /photos/, ({ photos }) => ({ photos: photos.slice(1) })],
    ['an extra photo', /photos/, ({ photos }) => ({ photos: [...photos, photos[0]] })],
    ['a photo that is not a JPEG', /photos/, ({ pdf, photos }) => ({ photos: [photos[0], pdf] })],
    ['a PDF part that is not a PDF', /pdf/, ({ photos }) => ({ pdf: photos[0] })],
  ]) {
    test(`an upload with ${description} gets 400 naming the field`, async () => {
      const invalidReport = { ...report, ...getInvalidParts(report) };
      await assert.rejects(uploadReport(invalidReport), { kind: 'refused', reason: fieldPattern });
      assert.deepEqual(await office.listReports(), []);
    });
  }

  test('an upload with a photo over the size limit gets 413', async () => {
    const photos = [padBytes(report.photos[0], LIMITS.photoBytes + 1), report.photos[1]];
    await assert.rejects(uploadReport({ ...report, photos }), { kind: 'tooLarge' });
    assert.deepEqual(await office.listReports(), []);
  });

  test("a code's logoUrl returns the logo as a PNG", async () => {
    const { code } = await driver.createOffice({ logo: LOGO_PNG });
    const png = await backend.logos.download(code.logoUrl);
    assert.deepEqual(await sharp(png).raw().toBuffer(), await sharp(LOGO_PNG).raw().toBuffer());
  });

  test('the logo of a company without one gets 404', async () => {
    await assert.rejects(backend.logos.download(`/companies/${office.code.companyId}/logo`), { kind: 'notFound' });
  });

  test('a VAT lookup returns the name and address without a token', async () => {
    const expected = { name: 'Example Ltd', address: '1 Main St, Athens' };
    assert.deepEqual(await backend.registry.lookupVat('EL 099 900 015'), expected);
  });
});
