import { createMemoryBackend } from '../../dev/backend/index.js';
import { at, LOGO_PNG, PHOTO_JPEG, SIGNATURE_PNG, startPhone } from './phone.js';

export const BAKERY = { name: 'Αρτοποιείο Παράδειγμα', vatNumber: '099900015', address: 'Οδός Παραδείγματος 5' };
export const HOTEL = { name: 'Example Hotel', address: '1 Sample Street' };

const MARKS = [
  {
    color: '#E5261F',
    width: 2,
    points: [
      [1, 2],
      [20, 12],
    ],
  },
];

async function writeHistory(phone, companyId) {
  const { drafts } = phone;
  const draftId = await drafts.start({ companyId });
  await phone.addPhotos(draftId, [PHOTO_JPEG, PHOTO_JPEG]);
  const { id, fullName } = await phone.colleagues.add(companyId, 'Βοηθός Δοκιμής');
  const first = await phone.finish(draftId, {
    customer: BAKERY,
    tasksDone: 'Πίεση <2 bar & "R32"\nΑλλαγή φίλτρου.',
    needsAnotherVisit: true,
    equipment: [{ id: 'e1', model: 'Θάλαμος CR-40', serial: 'CR40-1' }],
    parts: [{ id: 'p1', description: 'Ψυκτικό', code: '', quantity: '1,5' }],
    colleagues: [{ id, fullName }],
  });
  await phone.finish(await drafts.continueFrom(first.id, { correction: true }), { diagnosis: 'Διαρροή.' });
  const lastYear = { arrival: at('09:00', '2026-12-30'), departure: at('10:00', '2026-12-30') };
  await phone.writeReport(companyId, { customer: HOTEL, ...lastYear });
  const { caseId, customerId } = await phone.reports.get(first.id);
  await phone.cases.rename(companyId, caseId, 'Ψυκτικός θάλαμος');
  await phone.customers.edit(customerId, { ...BAKERY, phone: '210 000 0001' });
  return { reportId: first.id, customerId };
}

async function writeDrafts(phone, companyId, customerId) {
  const { drafts, photos } = phone;
  const openDraftId = await drafts.start({ companyId, customerId });
  const [photo] = await phone.addPhotos(openDraftId);
  const marked = await photos.withMarks(openDraftId, photo, { marks: MARKS, jpeg: PHOTO_JPEG });
  await phone.fillIn(openDraftId, { photos: [marked] });
  const signedDraftId = await drafts.start({ companyId });
  await phone.fillIn(signedDraftId, { customer: HOTEL });
  await phone.signAsCustomer(signedDraftId);
  return { openDraftId, signedDraftId };
}

/** One report delivered, and one for a task finished with no signal. */
async function workForOffice(phone, memory, line) {
  const office = memory.addOffice({ logo: LOGO_PNG });
  const code = office.issueCode(office.addTechnician('Τεχνικός Δοκιμής'));
  const [task] = ['Κυλικείο Δείγμα', 'Ιχθυοπωλείο Δείγμα'].map((customerName) =>
    office.addTask({ customerName, dueAt: '2027-01-09T10:00:00+02:00' }),
  );
  await phone.start();
  const linkedId = await phone.sync.link(code);
  await phone.sync.settled();
  await phone.writeReport(linkedId);
  await phone.sync.settled();
  await phone.stop();
  const { id: owedId } = await phone.finish(await phone.drafts.startForTask(linkedId, task.id));
  return { office, line, code, task, linkedId, owedId };
}

/**
 * A phone with some of everything: a company added by hand, a linked one and a removed one; six signed reports, a
 * correction among them; an erased report's number; an open draft and one that the customer has signed.
 */
export async function startBusyPhone({ device } = {}) {
  const memory = createMemoryBackend();
  const line = memory.connect();
  const phone = await startPhone({ device, backend: line.backend });
  phone.device.clock = new Date('2027-01-07T13:00:00+02:00');
  await phone.settings.update({ technicianName: 'Τεχνικός Δοκιμής', leadMinutes: 30 });
  await phone.settings.setSignature(SIGNATURE_PNG);

  const logoUri = phone.device.files.addTemporary(LOGO_PNG);
  const companyId = await phone.addCompany({ vatNumber: '999000020', nextNumber: 7, logoUri });
  const history = await writeHistory(phone, companyId);
  const erased = await phone.writeReport(companyId, { customer: { name: 'Διαγραμμένος Πελάτης' } });
  await phone.customers.erase((await phone.reports.get(erased.id)).customerId);

  const removedId = await phone.addCompany({ name: 'Παλιά Εταιρεία', prefix: 'Π' });
  await phone.writeReport(removedId);
  await phone.companies.remove(removedId);

  const linked = await workForOffice(phone, memory, line);
  const drafts = await writeDrafts(phone, companyId, history.customerId);
  return { phone, companyId, removedId, ...history, ...linked, ...drafts };
}
