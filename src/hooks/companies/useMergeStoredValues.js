import { useEffect, useEffectEvent } from 'react';

/** Applies new `storedValues` to a Formik `form`. Unlike `enableReinitialize`, it keeps the fields the user edited. */
export default function useMergeStoredValues(form, storedValues) {
  const mergeValues = useEffectEvent((newValues) => {
    const { initialValues, values, resetForm, setValues } = form;
    const editedEntries = Object.entries(values).filter(
      ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[name]),
    );
    resetForm({ values: newValues });
    if (editedEntries.length > 0) setValues({ ...newValues, ...Object.fromEntries(editedEntries) });
  });

  useEffect(() => {
    mergeValues(storedValues);
  }, [storedValues]);
}
