import sharp from 'sharp';
import { createBackend } from '../../src/services/api/index.js';
import { createServices } from '../../src/services/index.js';
import { createMemoryDevice } from './memoryDevice.js';

const plainPicture = (width, height, background) => sharp({ create: { width, height, channels: 3, background } });

export const SIGNATURE_PNG = await plainPicture(24, 8, 'navy').png().toBuffer();
export const LOGO_PNG = await plainPicture(32, 8, 'teal').png().toBuffer();
export const PHOTO_JPEG = await plainPicture(32, 24, 'gray').jpeg().toBuffer();

export const at = (time, date = '2027-01-07') => ({ date, time, offset: null });

const FINISHED_VISIT = {
  workType: 'breakdown',
  arrival: at('10:00'),
  departure: at('12:30'),
  diagnosis: 'Ο θάλαμος δεν ψύχει.',
  technicianName: 'Τεχνικός Δοκιμής',
};

/** The app's services on a device, with a technician's usual steps. Pass the same device again to restart the app. */
export async function startPhone({ device = createMemoryDevice(), backend = createBackend({}) } = {}) {
  const services = await createServices({ device, backend });
  const { companies, drafts, photos, signing } = services;

  /** Completes a draft's form with an ordinary 2:30 visit, then `fields`. */
  async function fillIn(draftId, { customer, ...fields } = {}) {
    const { form, isCorrection } = await drafts.get(draftId);
    const named = { ...form.customer, name: form.customer.name || 'Πελάτης Δοκιμής', ...customer };
    await drafts.save(draftId, { ...form, ...(!isCorrection && FINISHED_VISIT), customer: named, ...fields });
  }

  async function signAsCustomer(draftId, signerName = 'Υπεύθυνος Δοκιμής') {
    const { editCount } = await signing.review(draftId);
    await signing.signAsCustomer(draftId, { signerName, png: SIGNATURE_PNG, editCount });
  }

  async function signBoth(draftId) {
    await signing.signAsTechnician(draftId, { png: SIGNATURE_PNG });
    await signAsCustomer(draftId);
  }

  async function finish(draftId, fields) {
    await fillIn(draftId, fields);
    await signBoth(draftId);
    return signing.finalize(draftId);
  }

  return {
    ...services,
    fillIn,
    signAsCustomer,
    signBoth,
    finish,
    writeReport: async (companyId, fields) => finish(await drafts.start({ companyId }), fields),
    addCompany: (values) => companies.add({ name: 'Ψυκτική Δοκιμής', prefix: 'A', nextNumber: 1, ...values }),

    async addPhotos(draftId, pictures = [PHOTO_JPEG]) {
      device.images.gallery.push(...pictures);
      const { photos: added, error } = await photos.pick(draftId, { source: 'gallery', limit: pictures.length });
      if (error) throw error;
      return added;
    },

    async restart() {
      await services.stop();
      return startPhone({ device, backend });
    },
  };
}
