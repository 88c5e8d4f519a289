import { useTranslation } from 'react-i18next';
import QuietText from '../../components/atoms/QuietText.jsx';
import FormikField from '../../components/molecules/FormikField.jsx';
import SectionCard from '../../components/molecules/SectionCard.jsx';
import { KEYBOARDS } from '../../core/keyboards.js';

const FIELDS = ['name', 'vatNumber', 'address', 'phone', 'email'];

export default function DetailsSection({ field, isLinked }) {
  const { t } = useTranslation();
  return (
    <SectionCard title={t('companies.details.title')} icon="office-building-outline">
      <QuietText>{t(isLinked ? 'companies.details.linkedHelp' : 'companies.details.help')}</QuietText>
      {FIELDS.map((name) => (
        <FormikField key={name} {...field(name)} {...KEYBOARDS[name]} />
      ))}
    </SectionCard>
  );
}
