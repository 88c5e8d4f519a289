import { getIn } from 'formik';
import { useAnchor, useErrorText, useForm, useFormSlice, useIsLocked } from './formContext.js';

/** Binds a text field to the value at `path`. The keyboard's Next key moves on to the field at `next`. */
export default function useFormField(path, { next, onTyped, onLeave }) {
  const form = useForm();
  // A removed row's fields are asked once more before they go.
  const value = useFormSlice(({ values }) => getIn(values, path, ''));
  const readOnly = useIsLocked();

  return {
    ref: useAnchor(`input:${path}`),
    value,
    error: useErrorText(path),
    readOnly,
    onFocus: () => readOnly || form.setState({ activePath: path }),
    onChangeText(text) {
      form.type(path, text);
      onTyped?.();
    },
    onBlur() {
      onLeave?.(value);
      form.save();
      // An empty field is only pointed out when a step needs it: people fill a report in any order.
      if (value) form.check([path]);
    },
    ...(next && {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.anchors.focus(next),
    }),
  };
}
