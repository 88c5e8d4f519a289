import { useTranslation } from 'react-i18next';
import { KEYBOARDS } from '../../../core/keyboards.js';
import FormField from '../FormField.jsx';
import FormSection from '../FormSection.jsx';
import WhileTyping from '../WhileTyping.jsx';
import CustomerSuggestions from './CustomerSuggestions.jsx';
import PickedCustomer from './PickedCustomer.jsx';
import VatField from './VatField.jsx';

export default function CustomerSection() {
  const { t } = useTranslation();
  const field = (name) => ({ path: `customer.${name}`, label: t(`editor.customer.${name}`), ...KEYBOARDS[name] });

  return (
    <FormSection name="customer" icon="account-outline">
      <PickedCustomer />
      <FormField {...field('name')} next="customer.vatNumber" />
      <WhileTyping path="customer.name">
        <CustomerSuggestions />
      </WhileTyping>
      <VatField {...field('vatNumber')} next="customer.address" />
      <FormField {...field('address')} next="customer.phone" />
      <FormField {...field('phone')} next="customer.email" />
      <FormField {...field('email')} next="siteAddress" />
      <FormField
        path="siteAddress"
        label={t('editor.customer.site')}
        help={t('editor.customer.siteHelp')}
        {...KEYBOARDS.address}
      />
    </FormSection>
  );
}
