import { normalizeVat, vatProblem } from '@fieldslip/rules';
import AppError from '../../helpers/AppError.js';
import { businessSchema } from './replySchemas.js';

export const createRegistryService = (client) => ({
  /** Answers `{ name, address }`. A number with a wrong check digit never leaves the phone. */
  async lookupVat(vat) {
    const problem = vatProblem(vat);
    if (problem) throw new AppError(`validation.${problem}`);
    return client.json({ url: `/registry/vat/${normalizeVat(vat)}` }, businessSchema);
  },
});
