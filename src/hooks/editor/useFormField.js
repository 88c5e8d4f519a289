import { getIn } from 'formik';
import { useAnchor, useErrorText, useForm, useFormSlice, useIsLocked } from './formContext.js';

/** Returns the TextField props that bind it to the form value at `path`. `onBlur` receives that value. */
export default function useFormField(path, { onChange, onBlur }) {
  const form = useForm();
  // The selector runs once more after its row is removed, when `path` no longer resolves.
  const value = useFormSlice(({ values }) => getIn(values, path, ''));
  const readOnly = useIsLocked();

  return {
    ref: useAnchor(`input:${path}`),
    value,
    error: useErrorText(path),
    readOnly,
    onFocus() {
      if (!readOnly) form.setState({ activePath: path });
    },
    onChangeText(text) {
      form.type(path, text);
      onChange?.();
    },
    onBlur() {
      onBlur?.(value);
      form.save();
      // Fields are filled in any order, so an empty one is validated only by a step that requires it.
      if (value) form.check([path]);
    },
  };
}
