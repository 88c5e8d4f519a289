import { editorOn } from './editor.js';
import { seedPhone } from './seedPhone.js';

export const CUSTOMER_NAME = 'Example Bakery';

/** From Home, opens the draft or report of `CUSTOMER_NAME`. */
export const openFromHome = (phone) => phone.getByRole('button', { name: CUSTOMER_NAME }).click();

/**
 * Seeds `phone` with a company and a draft that is ready to sign, and returns the editor on that draft.
 * `photos` are JPEG buffers, `isSigned` adds both signatures, and other options are form values.
 */
export async function openSignableDraft(phone, { photos = [], isSigned = false, ...formValues } = {}) {
  await seedPhone(phone, async (services) => {
    const draftId = await services.drafts.start({ companyId: await services.addCompany({ name: 'Example Cooling' }) });
    await services.fillIn(draftId, { customer: { name: CUSTOMER_NAME }, ...formValues });
    if (photos.length > 0) await services.addPhotos(draftId, photos);
    if (isSigned) await services.signBoth(draftId);
  });
  await openFromHome(phone);
  return editorOn(phone);
}
