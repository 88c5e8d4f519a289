import { companyDetailsSchema, LIMITS, shortText } from '@fieldslip/rules';
import { number } from 'yup';

// Only digits: Yup alone would read "1.000" as one.
const wholeNumber = (value, typed) => (/^\s*\d+\s*$/.test(typed) ? value : NaN);

export const companyFormSchema = companyDetailsSchema.shape({
  prefix: shortText().max(LIMITS.prefix, 'prefixTooLong').default(''),
  nextNumber: number()
    .transform(wholeNumber)
    .typeError('nextNumber')
    .required('nextNumber')
    .min(1, 'nextNumber')
    .max(LIMITS.sequence, 'nextNumber'),
});
