import { randomUUID } from 'node:crypto';
import { REPORT_FORMAT, toTimestamp } from '@fieldslip/rules';
import { addMinutes } from 'date-fns/addMinutes';
import { getBusinessTime } from './times.js';

const CORRECTION_EXTRA_MINUTES = 30;
const MIN_MINUTES_WITH_COLLEAGUE = 200;

function buildDocument({ demo, letterhead, visit, prefix, sequence, previous }) {
  const job = demo.jobs[visit.job];
  const { contactName, ...customer } = demo.customers[visit.customer];
  const technician = demo.technicianNames[visit.technician];
  const totalMinutes = job.minutes + (visit.corrects ? CORRECTION_EXTRA_MINUTES : 0);
  const arrivalTime = addMinutes(getBusinessTime(-visit.daysAgo, visit.hour), 10 * visit.technician);
  const departureAt = toTimestamp(addMinutes(arrivalTime, totalMinutes));

  return {
    format: REPORT_FORMAT,
    id: randomUUID(),
    number: `${prefix}${sequence}`,
    prefix,
    sequence,
    language: 'el',
    company: letterhead,
    customer,
    siteAddress: null,
    case: previous?.case ?? { id: randomUUID(), title: job.title },
    previous: previous ? { id: previous.id, number: previous.number } : null,
    correction: visit.corrects ? { originalId: previous.id, revision: 1 } : null,
    taskId: null,
    workType: job.workType,
    arrivalAt: toTimestamp(arrivalTime),
    departureAt,
    totalMinutes,
    diagnosis: job.diagnosis,
    tasksDone: job.tasksDone,
    needsAnotherVisit: visit.needsAnotherVisit ?? false,
    equipment: [{ model: job.model, serial: `${job.model.replace(/\W/g, '')}-${customer.vatNumber.slice(-5)}` }],
    parts: job.parts,
    photos: job.photoCaptions.map((caption) => ({ id: randomUUID(), takenAt: departureAt, caption })),
    technician,
    colleagues: totalMinutes >= MIN_MINUTES_WITH_COLLEAGUE ? [demo.technicianNames.at(visit.technician - 1)] : [],
    customerRemarks: visit.needsAnotherVisit ? 'Η επόμενη επίσκεψη να γίνει πρωί, πριν ανοίξουμε.' : '',
    signatures: [
      { role: 'customer', signerName: contactName, signedAt: departureAt },
      { role: 'technician', signerName: technician, signedAt: departureAt },
    ],
    signedAt: departureAt,
  };
}

/** Returns one report document per item of `demo.visits`. `prefixes` holds each technician's number prefix. */
export function buildDocuments(demo, letterhead, prefixes) {
  const lastSequences = prefixes.map(() => 0);
  const latestDocuments = {};
  return demo.visits.map((visit) => {
    lastSequences[visit.technician] += visit.sequenceStep ?? 1;
    const document = buildDocument({
      demo,
      letterhead,
      visit,
      prefix: prefixes[visit.technician],
      sequence: lastSequences[visit.technician],
      previous: visit.continues || visit.corrects ? latestDocuments[visit.customer] : null,
    });
    latestDocuments[visit.customer] = document;
    return document;
  });
}
