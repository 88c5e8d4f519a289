import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import TextField from '../atoms/TextField.jsx';

/** A text field of the surrounding Formik form. Its error shows once the field has been left or the form sent. */
export default function FormikField({ name, error: otherError, ...props }) {
  const { t } = useTranslation();
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField(name);
  return (
    <TextField
      value={value}
      onChangeText={(text) => setValue(text)}
      onBlur={() => setTouched(true)}
      error={touched && error ? t(`validation.${error}`) : otherError}
      {...props}
    />
  );
}
