import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import TextField from '../../components/atoms/TextField.jsx';
import FormikField from '../../components/molecules/FormikField.jsx';
import SectionCard from '../../components/molecules/SectionCard.jsx';
import describeError from '../../helpers/describeError.js';

/** `officePrefix` is null for a company that was added by hand. */
export default function NumberingSection({ getFieldProps, officePrefix }) {
  const { t } = useTranslation();
  const { values, errors, status: refused } = useFormikContext();
  const isRefused = refused?.prefix === values.prefix && refused.nextNumber === values.nextNumber;
  const number = `${officePrefix ?? values.prefix.trim()}${Number(values.nextNumber)}`;

  return (
    <SectionCard title={t('companies.numbering.title')} icon="pound">
      {officePrefix === null ? (
        <FormikField
          {...getFieldProps('prefix')}
          help={t('companies.numbering.prefix')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      ) : (
        <TextField
          label={t('companies.fields.prefix')}
          value={officePrefix}
          disabled
          help={t('companies.numbering.linkedPrefix')}
        />
      )}
      <FormikField
        {...getFieldProps('nextNumber')}
        inputMode="numeric"
        help={errors.nextNumber ? undefined : t('companies.numbering.preview', { number })}
        error={isRefused ? describeError(refused.error, t) : undefined}
      />
    </SectionCard>
  );
}
