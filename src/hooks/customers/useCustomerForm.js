import { useFormik } from 'formik';
import { useState } from 'react';
import { customerFormSchema } from '../../services/customers/customerFormSchema.js';
import { getCustomerValues } from '../../services/reports/draftForms.js';
import useAction from '../useAction.js';

export default function useCustomerForm(customer) {
  const [isSaved, setSaved] = useState(false);
  const save = useAction(async ({ customers }, values, { setFieldError }) => {
    const { problem } = await customers.edit(customer.id, values);
    if (problem) setFieldError('vatNumber', problem);
    else setSaved(true);
  });
  const form = useFormik({
    initialValues: getCustomerValues(customer),
    validationSchema: customerFormSchema,
    onSubmit: save.run,
  });
  return { form, isSaved };
}
