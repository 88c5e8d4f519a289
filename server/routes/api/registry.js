import { isValidVat, normalizeVat } from '@fieldslip/rules';
import { invalidField, notFound } from '../../Refusal.js';
import { objectOf, refusal, text, withoutToken } from './schemas.js';

const schema = withoutToken({
  summary: 'The business with this VAT number',
  params: objectOf({ vat: { ...text, description: 'Spaces, punctuation and a leading EL or GR are ignored' } }),
  response: {
    200: { description: 'Its entry in the registry', ...objectOf({ name: text, address: text }) },
    400: refusal('Not a valid VAT number'),
    404: refusal('Not in the registry'),
    429: refusal('Too many look-ups from this address'),
  },
});

export default async function registry(app, { lookupVat }) {
  const config = { rateLimit: app.config.limits.rates.vatLookups };

  app.get('/registry/vat/:vat', { schema, config }, async ({ params: { vat } }) => {
    if (!isValidVat(vat)) throw invalidField('vat', 'not nine digits with a valid check digit');
    const business = await lookupVat(normalizeVat(vat));
    if (!business) throw notFound('The registry has no such VAT number.');
    return business;
  });
}
