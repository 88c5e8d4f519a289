import assert from 'node:assert/strict';
import { backUp, restore } from '../backup.js';
import { BAKERY } from '../busyPhone.js';
import { LOGO_PNG, PHOTO_JPEG, SIGNATURE_PNG, startPhone } from '../phone.js';

const ERASED_CUSTOMER = { name: 'Πελάτης Προς Διαγραφή', address: 'Οδός Δοκιμής 1' };
const MARKS = [{ color: '#E5261F', width: 2, points: [[1, 2]] }];

const addCompanyWithLogo = (phone) => phone.addCompany({ logoUri: phone.device.files.addTemporary(LOGO_PNG) });

async function findOrAddCompany(phone) {
  const [company] = await phone.companies.list();
  return company?.id ?? addCompanyWithLogo(phone);
}

async function createDraft(phone, { companyId, customer = BAKERY } = {}) {
  const draftId = await phone.drafts.start({ companyId: companyId ?? (await findOrAddCompany(phone)) });
  await phone.addPhotos(draftId);
  await phone.fillIn(draftId, {
    customer,
    equipment: [{ id: 'e1', model: 'CR-40', serial: 'CR40-1' }],
    parts: [{ id: 'p1', description: 'Φίλτρο', code: 'F1', quantity: '2' }],
  });
  return draftId;
}

async function createSignedDraft(phone, options) {
  const draftId = await createDraft(phone, options);
  await phone.signBoth(draftId);
  return draftId;
}

async function createReport(phone, options) {
  const { id } = await phone.signing.finalize(await createSignedDraft(phone, options));
  return phone.reports.get(id);
}

/** Links a new office's company. Returns the office and a signed draft for its one task. */
async function createTaskDraft(phone, memoryBackend) {
  const office = memoryBackend.addOffice({ vatNumber: '' });
  const task = office.addTask({ customerName: BAKERY.name, dueAt: '2027-01-09T10:00:00+02:00' });
  await phone.start();
  const companyId = await phone.sync.link(office.issueCode(office.addTechnician('Τεχνικός Δοκιμής')));
  await phone.sync.settled();
  await phone.stop();
  const draftId = await phone.drafts.startForTask(companyId, task.id);
  await phone.fillIn(draftId);
  await phone.signBoth(draftId);
  return { office, draftId };
}

/**
 * The user's write operations. `prepare(phone, memoryBackend)` creates the preconditions and returns the context for
 * `run(phone, context)`, which faults are injected into. An operation is atomic unless `isResumable` is set, in which
 * case a second run completes it. `erasedText` must not remain in any stored byte.
 */
export const SCENARIOS = {
  autosave: {
    prepare: (phone) => createDraft(phone),
    run: (phone, draftId) => phone.fillIn(draftId, { diagnosis: 'Διαρροή ψυκτικού.' }),
  },

  'add a photo': {
    prepare: (phone) => createDraft(phone),
    run: (phone, draftId) => phone.addPhotos(draftId),
  },

  'mark a photo': {
    prepare: (phone) => createDraft(phone),
    async run(phone, draftId) {
      const { form } = await phone.drafts.get(draftId);
      const photo = await phone.photos.withMarks(draftId, form.photos[0], { marks: MARKS, jpeg: PHOTO_JPEG });
      await phone.drafts.save(draftId, { ...form, photos: [photo] });
    },
  },

  'sign as the customer': {
    prepare: (phone) => createDraft(phone),
    run: (phone, draftId) => phone.signAsCustomer(draftId),
  },

  "replace the technician's signature": {
    prepare: (phone) => createSignedDraft(phone),
    run: (phone, draftId) => phone.signing.signAsTechnician(draftId, { png: LOGO_PNG }),
  },

  'unlock a signed draft': {
    prepare: (phone) => createSignedDraft(phone),
    run: (phone, draftId) => phone.signing.unlock(draftId),
  },

  'finalize with the default signature': {
    async prepare(phone) {
      await phone.settings.setSignature(SIGNATURE_PNG);
      const draftId = await createDraft(phone);
      // Removing a photo from the form leaves files for Finalize to delete.
      await phone.fillIn(draftId, { photos: await phone.addPhotos(draftId) });
      await phone.signAsCustomer(draftId);
      return draftId;
    },
    run: (phone, draftId) => phone.signing.finalize(draftId),
  },

  "finalize a task's report": {
    prepare: createTaskDraft,
    run: (phone, { draftId }) => phone.signing.finalize(draftId),
  },

  'print a report': {
    prepare: (phone) => createReport(phone),
    run: (phone, { id }) => phone.pdf.ensure(id),
  },

  'upload a report': {
    isResumable: true,
    async prepare(phone, memoryBackend) {
      const context = await createTaskDraft(phone, memoryBackend);
      await phone.signing.finalize(context.draftId);
      return context;
    },
    async run(phone, { office, draftId }) {
      // The office outlives a run, so an earlier run's upload must not count for this one.
      if ((await phone.reports.get(draftId)).uploadState !== 'done') office.reports.clear();
      await phone.start();
      await phone.sync.settled();
      await phone.stop();
      assert.ok(office.reports.has(draftId));
      assert.equal((await phone.backup.facts()).unsent, 0);
      assert.deepEqual(await phone.database.all('SELECT * FROM owed_completions'), []);
    },
  },

  'start a correction': {
    prepare: (phone) => createReport(phone),
    run: (phone, { id }) => phone.drafts.continueFrom(id, { correction: true }),
  },

  'turn a continuation into a correction': {
    prepare: async (phone) => phone.drafts.continueFrom((await createReport(phone)).id),
    run: (phone, draftId) => phone.drafts.setCorrection(draftId, true),
  },

  'back up': {
    isResumable: true,
    prepare: (phone) => createReport(phone),
    async run({ backup }) {
      const part = await backup.writePart();
      await backup.confirmSaved(part);
      assert.equal(part.unprinted, 0);
    },
  },

  restore: {
    // The files of restored reports are not journaled, since the backup still has them.
    needsRerunAfterPowerCut: true,
    isResumable: true,
    async prepare() {
      const otherPhone = await startPhone();
      await createReport(otherPhone);
      await createReport(otherPhone);
      await createSignedDraft(otherPhone);
      return backUp(otherPhone, { partBytes: 1 });
    },
    run: (phone, archives) => restore(phone, archives),
  },

  'discard a draft': {
    prepare: (phone) => createSignedDraft(phone),
    run: (phone, draftId) => phone.drafts.discard(draftId),
  },

  'erase a customer': {
    erasedText: ERASED_CUSTOMER.name,
    async prepare(phone) {
      const report = await createReport(phone, { customer: ERASED_CUSTOMER });
      await createDraft(phone, { customer: ERASED_CUSTOMER });
      await phone.pdf.ensure(report.id);
      return report;
    },
    run: (phone, { customerId }) => phone.customers.erase(customerId),
  },

  'remove a company': {
    prepare: addCompanyWithLogo,
    run: (phone, companyId) => phone.companies.remove(companyId),
  },

  'erase a company': {
    erasedText: ERASED_CUSTOMER.name,
    async prepare(phone) {
      const companyId = await addCompanyWithLogo(phone);
      const { id } = await createReport(phone, { companyId, customer: ERASED_CUSTOMER });
      await phone.pdf.ensure(id);
      await phone.companies.remove(companyId);
      return companyId;
    },
    run: (phone, companyId) => phone.companies.erase(companyId),
  },

  'delete all data': {
    erasedText: BAKERY.name,
    prepare: createTaskDraft,
    // A wipe restarts the background work, which would otherwise outlive the run.
    run: (phone) => phone.wipe().finally(phone.stop),
  },
};
