import { useTranslation } from 'react-i18next';
import QuietText from '../../components/atoms/QuietText.jsx';
import FormikField from '../../components/molecules/FormikField.jsx';
import SectionCard from '../../components/molecules/SectionCard.jsx';
import { KEYBOARDS } from '../../core/keyboards.js';

const FIELD_NAMES = ['name', 'vatNumber', 'address', 'phone', 'email'];

export default function DetailsSection({ getFieldProps, isLinked, onFocusField }) {
  const { t } = useTranslation();

  function getReturnKeyProps(nextFieldName) {
    if (!nextFieldName) return { enterKeyHint: 'done' };
    return { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => onFocusField(nextFieldName) };
  }

  return (
    <SectionCard title={t('companies.details.title')} icon="office-building-outline">
      <QuietText>{t(isLinked ? 'companies.details.linkedHelp' : 'companies.details.help')}</QuietText>
      {FIELD_NAMES.map((name, index) => (
        <FormikField
          key={name}
          {...getFieldProps(name)}
          {...KEYBOARDS[name]}
          {...getReturnKeyProps(FIELD_NAMES[index + 1])}
        />
      ))}
    </SectionCard>
  );
}
