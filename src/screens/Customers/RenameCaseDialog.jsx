import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../../components/molecules/ConfirmDialog.jsx';
import FormikField from '../../components/molecules/FormikField.jsx';
import useCaseTitleForm from '../../hooks/customers/useCaseTitleForm.js';

export default function RenameCaseDialog({ serviceCase, onClose }) {
  const { t } = useTranslation();
  const form = useCaseTitleForm(serviceCase, onClose);
  return (
    <ConfirmDialog
      title={t('customers.cases.rename')}
      confirmLabel={t('common.save')}
      busy={form.isSubmitting}
      onConfirm={form.submitForm}
      onDismiss={onClose}
    >
      <FormikProvider value={form}>
        <FormikField name="title" label={t('customers.cases.name')} autoFocus onSubmitEditing={form.submitForm} />
      </FormikProvider>
    </ConfirmDialog>
  );
}
