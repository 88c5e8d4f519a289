import assert from 'node:assert/strict';

const sumMinutes = (reports) => reports.reduce((total, { minutes }) => total + minutes, 0);

const compareVersions = (left, right) =>
  left.revision - right.revision ||
  Date.parse(left.document.signedAt) - Date.parse(right.document.signedAt) ||
  (left.document.id < right.document.id ? -1 : 1);

/** The minutes that the user entered for `reportIds`, counting only the latest version of each visit. */
function getExpectedMinutes(simulation, reportIds) {
  const versions = [...reportIds].map((id) => simulation.reports.get(id)).sort(compareVersions);
  const latestByVisit = new Map(versions.map((version) => [version.visitId, version]));
  return sumMinutes([...latestByVisit.values()]);
}

/** With a working network and no user action, only a cause that the app displays may keep a report unsent. */
export async function assertQueueDrained({ phone, link, companyId }) {
  const { unsentReports, refusedReports, refusal, needsRescan, uploads } =
    await phone.app.sync.companyStatus(companyId);
  assert.equal(uploads, link.uploadsEnabled, 'portalEnabled differs from the last value that the user set');
  if (needsRescan || !uploads) return;
  assert.equal(unsentReports, refusal ? refusedReports : 0, 'reports are unsent without a displayed cause');
}

export async function assertReportsDelivered({ simulation, phone, office, link }) {
  for (const id of link.reportIds) {
    const { document, uploadState } = await phone.app.reports.get(id);
    const isRequired = link.requiredUploadIds.has(id);
    assert.deepEqual(document, simulation.reports.get(id).document, `${document.number} changed on the phone`);
    assert.equal(uploadState, isRequired ? 'done' : 'none', `${document.number} has uploadState ${uploadState}`);
    assert.ok(!isRequired || office.reports.has(id), `${document.number} is missing at the office`);
  }
}

export async function assertHoursAddUp({ simulation, phone, link, companyId }) {
  const { rows } = await phone.app.history.reportsByMonth({ companyId });
  assert.equal(rows[0]?.month.minutes ?? 0, getExpectedMinutes(simulation, link.reportIds), 'wrong monthly total');
}

export function assertTasksCompleted({ office, link }) {
  const openTasks = office.tasks.filter(({ id, status }) => link.completedTaskIds.has(id) && status === 'open');
  assert.deepEqual(openTasks, [], 'tasks completed on a phone are open at the office');
}

export function assertOfficeReportsUnchanged(simulation, office) {
  for (const [id, { document, photos, pdf }] of office.reports) {
    const expected = simulation.reports.get(id);
    assert.ok(expected, `${document.number} is stored under an id that no phone finalized`);
    assert.ok(expected.office === office, `${document.number} was sent to the wrong office`);
    assert.ok(expected.isUploadAllowed, `${document.number} was uploaded without being requested`);
    assert.deepEqual(document, expected.document, `${document.number} differs from the signed document`);
    assert.deepEqual(photos, expected.photos, `${document.number} has the wrong photos`);
    assert.equal(document.totalMinutes, expected.minutes, `${document.number} has the wrong totalMinutes`);
    assert.ok(Buffer.from(pdf).includes(document.diagnosis), `${document.number} has another report's PDF`);
  }
}

/** A number may repeat only across installations, and only if one of them had not yet received a roster. */
export function assertNumbersUnique(simulation, office) {
  const reports = [...simulation.reports.values()].filter((report) => report.office === office);
  for (const [index, report] of reports.entries()) {
    const { number } = report.document;
    for (const duplicate of reports.slice(0, index).filter(({ document }) => document.number === number)) {
      assert.ok(report.installationKey !== duplicate.installationKey, `one phone issued ${number} twice`);
      assert.ok(!report.hasGrantedPrefix || !duplicate.hasGrantedPrefix, `two connected phones issued ${number}`);
    }
  }
}
