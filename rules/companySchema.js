import { object } from 'yup';
import { emailField, shortText, vatField } from './fields.js';

/** A company's letterhead, as typed on the phone or in the office. */
export const companyDetailsSchema = object({
  name: shortText().required('companyNameRequired'),
  vatNumber: vatField().default(''),
  address: shortText().default(''),
  phone: shortText().default(''),
  email: emailField().default(''),
});
