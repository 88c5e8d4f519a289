import { useTranslation } from 'react-i18next';
import QuietText from '../../components/atoms/QuietText.jsx';
import FormikField from '../../components/molecules/FormikField.jsx';
import SectionCard from '../../components/molecules/SectionCard.jsx';

export default function DetailsSection({ field, isLinked }) {
  const { t } = useTranslation();
  return (
    <SectionCard title={t('companies.details.title')} icon="office-building-outline">
      <QuietText>{t(isLinked ? 'companies.details.linkedHelp' : 'companies.details.help')}</QuietText>
      <FormikField {...field('name')} autoCapitalize="words" autoComplete="organization" />
      <FormikField {...field('vatNumber')} inputMode="numeric" />
      <FormikField {...field('address')} autoCapitalize="words" />
      <FormikField {...field('phone')} inputMode="tel" />
      <FormikField {...field('email')} inputMode="email" autoCapitalize="none" autoCorrect={false} />
    </SectionCard>
  );
}
