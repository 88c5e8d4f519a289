import { useFormik } from 'formik';
import { caseFormSchema } from '../../services/customers/customerFormSchema.js';
import useAction from '../useAction.js';

export default function useCaseTitleForm({ companyId, id, title }, onSaved) {
  const rename = useAction(async ({ cases }, values) => {
    await cases.rename(companyId, id, values.title);
    onSaved();
  });
  return useFormik({ initialValues: { title }, validationSchema: caseFormSchema, onSubmit: rename.run });
}
