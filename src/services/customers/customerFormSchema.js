import { emailField, shortText, vatField } from '@fieldslip/rules';
import { object } from 'yup';

export const customerFormSchema = object({
  name: shortText().required('customerNameRequired'),
  vatNumber: vatField(),
  address: shortText(),
  phone: shortText(),
  email: emailField(),
});

export const caseFormSchema = object({ title: shortText().required('caseTitleRequired') });
