import { cleanText, foldText, shortText } from '@fieldslip/rules';
import { useFormik } from 'formik';
import { useMemo, useRef } from 'react';
import { companyFormSchema } from '../../services/companies/companyFormSchema.js';
import useAction from '../useAction.js';
import useMergeStoredValues from './useMergeStoredValues.js';

const BLANK = { name: '', vatNumber: '', address: '', phone: '', email: '', prefix: '', nextNumber: 1 };
const schema = companyFormSchema.shape({ newColleague: shortText() });

const getFormValues = (company, colleagues) => ({
  ...Object.fromEntries(Object.keys(BLANK).map((field) => [field, String(company[field])])),
  // A linked company's prefix is read-only, so the form does not validate it.
  prefix: company.remoteCompanyId ? '' : company.prefix,
  logoUri: undefined,
  colleagues,
  newColleague: '',
});

/** The form's list with the name that is still in its field, unless that is blank or listed. */
export function withNewColleague({ colleagues, newColleague }) {
  const fullName = cleanText(newColleague);
  const isNew = fullName && !colleagues.some((colleague) => foldText(colleague.fullName) === foldText(fullName));
  return isNew ? [...colleagues, { fullName }] : colleagues;
}

async function saveColleagues(service, companyId, wanted) {
  const stored = await service.list(companyId);
  const missingFrom = (list) => (colleague) => !list.some(({ fullName }) => fullName === colleague.fullName);
  for (const { id } of stored.filter(missingFrom(wanted))) await service.remove(companyId, id);
  for (const { fullName } of wanted.filter(missingFrom(stored))) await service.add(companyId, fullName);
}

/** The Formik form of a company, or of a new one when `company` is null. `status` holds a `numberUsed` error. */
export default function useCompanyForm({ company, colleagues, onSaved, onNumberUsed }) {
  // A save that fails halfway must not add the company again when it is retried.
  const savedId = useRef(company?.id);

  const save = useAction(async (services, values, { setFieldValue, setStatus }) => {
    try {
      if (savedId.current) await services.companies.edit(savedId.current, values);
      else savedId.current = await services.companies.add(values);
    } catch (error) {
      if (error.code !== 'errors.numberUsed') throw error;
      setStatus({ error, prefix: values.prefix, nextNumber: values.nextNumber });
      onNumberUsed();
      return;
    }
    await setFieldValue('logoUri', undefined);
    if (!company) await services.settings.update({ activeCompanyId: savedId.current });
    if (!company?.hasPortal) await saveColleagues(services.colleagues, savedId.current, withNewColleague(values));
    onSaved();
  });

  const storedValues = useMemo(() => getFormValues(company ?? BLANK, colleagues), [company, colleagues]);
  const form = useFormik({ initialValues: storedValues, validationSchema: schema, onSubmit: save.run });
  useMergeStoredValues(form, storedValues);
  return form;
}
