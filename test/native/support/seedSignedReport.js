import { readFileSync } from 'node:fs';
import { createBackend } from '../../../src/services/api/index.js';
import { createServices } from '../../../src/services/index.js';

const SIGNATURE_PNG = new Uint8Array(readFileSync('src/assets/notification-icon.png'));

/** Stores one company and its signed report A1 for `customerName` on `device`. */
export async function seedSignedReport(device, customerName) {
  const { companies, drafts, signing } = await createServices({ device, backend: createBackend({}) });
  const companyId = await companies.add({ name: 'Example Cooling', prefix: 'A', nextNumber: 1 });
  const draftId = await drafts.start({ companyId });
  const { form } = await drafts.get(draftId);
  await drafts.save(draftId, {
    ...form,
    customer: { ...form.customer, name: customerName },
    workType: 'breakdown',
    arrival: { date: '2027-01-07', time: '10:00', offset: null },
    departure: { date: '2027-01-07', time: '12:30', offset: null },
    diagnosis: 'The compressor does not start.',
    technicianName: 'Test Technician',
  });
  await signing.signAsTechnician(draftId, { png: SIGNATURE_PNG });
  const { editCount } = await signing.review(draftId);
  await signing.signAsCustomer(draftId, { signerName: 'Test Signer', png: SIGNATURE_PNG, editCount });
  await signing.finalize(draftId);
}
