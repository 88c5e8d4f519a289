import { FormikProvider } from 'formik';
import { useTranslation } from 'react-i18next';
import Button from '../../components/atoms/Button.jsx';
import Dialog from '../../components/molecules/Dialog.jsx';
import FormikField from '../../components/molecules/FormikField.jsx';
import useCaseTitleForm from '../../hooks/customers/useCaseTitleForm.js';

// The form state lives inside the dialog's Portal. From outside, the input would get its value one render late.
function CaseTitleForm({ serviceCase, onClose }) {
  const { t } = useTranslation();
  const form = useCaseTitleForm(serviceCase, onClose);
  return (
    <FormikProvider value={form}>
      <FormikField
        name="title"
        label={t('customers.cases.name')}
        autoFocus
        multiline
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={form.submitForm}
      />
      <Button kind="filled" loading={form.isSubmitting} onPress={form.submitForm}>
        {t('common.save')}
      </Button>
      <Button kind="text" onPress={onClose}>
        {t('common.cancel')}
      </Button>
    </FormikProvider>
  );
}

export default function RenameCaseDialog({ serviceCase, onClose }) {
  const { t } = useTranslation();
  return (
    <Dialog title={t('customers.cases.rename')} onDismiss={onClose}>
      <CaseTitleForm serviceCase={serviceCase} onClose={onClose} />
    </Dialog>
  );
}
