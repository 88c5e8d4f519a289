import fc from 'fast-check';
import { PHOTO_JPEG } from '../phone.js';

const visitParameters = { minutes: fc.integer({ min: 5, max: 900 }), hasPhoto: fc.boolean() };

/** Form fields for a visit of `minutes` that starts at midnight. */
function getVisitTimes(minutes) {
  const departureTime = new Date(minutes * 60000).toISOString().slice(11, 16);
  const day = { date: '2027-01-07', offset: null };
  return { arrival: { ...day, time: '00:00' }, departure: { ...day, time: departureTime } };
}

function requireUpload({ simulation, link }, reportId) {
  link.requiredUploadIds.add(reportId);
  simulation.reports.get(reportId).isUploadAllowed = true;
}

/** Completes, signs and finalizes `draftId`, and records in the model what the user entered. */
async function finalizeDraft(context, draftId, { minutes, hasPhoto, original }) {
  const { simulation, phone, link } = context;
  const marker = `Visit ${simulation.reports.size}`;
  const newPhotos = hasPhoto ? [new Uint8Array(Buffer.concat([PHOTO_JPEG, Buffer.from(marker)]))] : [];
  if (hasPhoto) await phone.app.addPhotos(draftId, newPhotos);
  const { id } = await phone.app.finish(draftId, { diagnosis: marker, ...getVisitTimes(minutes) });

  simulation.reports.set(id, {
    office: link.office,
    installationKey: phone.installationKey,
    document: (await phone.app.reports.get(id)).document,
    photos: [...(original?.photos ?? []), ...newPhotos],
    minutes,
    visitId: original?.visitId ?? id,
    revision: original ? original.revision + 1 : 0,
    hasGrantedPrefix: link.hasReceivedRoster,
    isUploadAllowed: false,
  });
  link.reportIds.add(id);
  if (link.uploadsEnabled) requireUpload(context, id);
}

async function finalizeNewReport(context, visit) {
  const { phone, companyId } = context;
  await finalizeDraft(context, await phone.app.drafts.start({ companyId }), visit);
}

/** What a technician does with reports. Each action needs a company that is on the phone and not removed. */
export const REPORT_ACTIONS = {
  finalizeReport: { weight: 6, needsCompany: true, parameters: visitParameters, run: finalizeNewReport },

  finalizeAndCrashBeforeQueueWrite: {
    needsCompany: true,
    parameters: visitParameters,
    async run(context, visit) {
      await context.phone.app.sync.stop();
      await finalizeNewReport(context, visit);
      await context.phone.startApp();
    },
  },

  finalizeTask: {
    weight: 3,
    needsCompany: true,
    parameters: visitParameters,
    async run(context, visit) {
      const { phone, link, companyId } = context;
      const task = (await phone.app.sync.tasks(companyId)).find(({ status }) => status === 'open');
      if (!task) return;
      await finalizeDraft(context, await phone.app.drafts.startForTask(companyId, task.id), visit);
      link.completedTaskIds.add(task.id);
    },
  },

  correctReport: {
    weight: 2,
    needsCompany: true,
    parameters: { minutes: visitParameters.minutes },
    async run(context, { minutes }) {
      const { simulation, phone, companyId } = context;
      const { rows } = await phone.app.history.reports({ companyId });
      const current = rows.find(({ isReplaced }) => !isReplaced);
      if (!current) return;
      const draftId = await phone.app.drafts.continueFrom(current.id, { correction: true });
      await finalizeDraft(context, draftId, { minutes, original: simulation.reports.get(current.id) });
    },
  },

  tapUpload: {
    needsCompany: true,
    async run(context) {
      const { phone, link } = context;
      const reportId = [...link.reportIds].at(-1);
      if (!reportId || !link.uploadsEnabled) return;
      requireUpload(context, reportId);
      await phone.app.sync.send(reportId);
    },
  },

  sendAllReports: {
    needsCompany: true,
    async run(context) {
      const { phone, link, companyId } = context;
      if (!link.uploadsEnabled) return;
      for (const reportId of link.reportIds) requireUpload(context, reportId);
      await phone.app.sync.sendSince(companyId, new Date(0));
    },
  },

  tapRetry: { needsCompany: true, run: ({ phone, companyId }) => phone.app.sync.retryAll(companyId) },
};
