import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import Button from '../../components/atoms/Button.jsx';
import QuietText from '../../components/atoms/QuietText.jsx';
import FormikField from '../../components/molecules/FormikField.jsx';
import SectionCard from '../../components/molecules/SectionCard.jsx';
import { KEYBOARDS } from '../../core/keyboards.js';
import useCustomerForm from '../../hooks/customers/useCustomerForm.js';
import LeaveGuard from '../LeaveGuard.jsx';
import Screen from '../Screen.jsx';

export default function CustomerForm({ customer }) {
  const { t } = useTranslation();
  const { form, isSaved } = useCustomerForm(customer);
  const footer = (
    <Button kind="main" icon="check" loading={form.isSubmitting} onPress={form.submitForm}>
      {t('common.save')}
    </Button>
  );
  return (
    <Screen title={t('customers.edit')} footer={footer}>
      <SectionCard title={t('customers.title')} icon="account-outline">
        <FormikProvider value={form}>
          {Object.keys(form.values).map((name) => (
            <FormikField key={name} name={name} label={t(`customers.field.${name}`)} {...KEYBOARDS[name]} />
          ))}
        </FormikProvider>
        <QuietText>{t('customers.editHelp')}</QuietText>
      </SectionCard>
      <LeaveGuard hasChanges={form.dirty} isDone={isSaved} />
    </Screen>
  );
}
