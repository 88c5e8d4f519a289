import { useFormik } from 'formik';
import { useCallback, useLayoutEffect } from 'react';
import { finalizeProblems } from '../../services/reports/formProblems.js';

const byPath = (paths, valueOf) => Object.fromEntries(paths.map((path) => [path, valueOf(path)]));

/**
 * Formik gets the values when a field is left or a step is tried, not on each keystroke. The answer, `check(paths)`,
 * starts showing the errors of those fields, and stops showing any that has been mended.
 */
export default function useValidation(store) {
  const { errors, touched, setValues, setFormikState } = useFormik({
    initialValues: store.getInitialState().values,
    validate(values) {
      const problems = finalizeProblems(values, store.getState().draft.signatures);
      return Object.fromEntries(problems.map(({ path, message }) => [path, message]));
    },
  });

  useLayoutEffect(() => {
    store.setState({ shownErrors: byPath(Object.keys(touched), (path) => errors[path]) });
  }, [store, errors, touched]);

  return useCallback(
    async (paths = []) => {
      const { values, shownErrors } = store.getState();
      if (paths.length + Object.keys(shownErrors).length === 0) return;
      const found = await setValues(values);
      setFormikState((state) => {
        const faulty = [...Object.keys(state.touched), ...paths].filter((path) => found[path]);
        return { ...state, touched: byPath(faulty, () => true) };
      });
    },
    [store, setValues, setFormikState],
  );
}
