import { FormikProvider } from 'formik';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/atoms/Button.jsx';
import useCompanyForm from '../../hooks/companies/useCompanyForm.js';
import LeaveGuard from '../LeaveGuard.jsx';
import Screen from '../Screen.jsx';
import { PortalSection } from '../Setup/index.js';
import ColleaguesSection from './ColleaguesSection.jsx';
import DeleteCompany from './DeleteCompany.jsx';
import DetailsSection from './DetailsSection.jsx';
import LogoSection from './LogoSection.jsx';
import NumberingSection from './NumberingSection.jsx';

export default function CompanyForm({ company, colleagues }) {
  const { t } = useTranslation();
  const [isDone, setIsDone] = useState(false);
  const inputs = useRef({});
  const focusField = (name) => inputs.current[name]?.focus();
  const form = useCompanyForm({
    company,
    colleagues,
    onSaved: () => setIsDone(true),
    onNumberUsed: () => focusField('nextNumber'),
  });
  const isLinked = Boolean(company?.remoteCompanyId);

  const getFieldProps = (name) => ({
    name,
    label: t(`companies.fields.${name}`),
    ref: (input) => {
      inputs.current[name] = input;
    },
  });

  async function saveCompany() {
    const errors = await form.validateForm();
    focusField(Object.keys(inputs.current).find((name) => errors[name]));
    await form.submitForm();
  }

  return (
    <FormikProvider value={form}>
      <Screen
        title={t(company ? 'companies.company' : 'companies.newCompany')}
        subtitle={company?.name}
        footer={
          <Button kind="main" icon="check" loading={form.isSubmitting} onPress={saveCompany}>
            {t('common.save')}
          </Button>
        }
      >
        {company && <PortalSection companyId={company.id} />}
        <DetailsSection getFieldProps={getFieldProps} isLinked={isLinked} onFocusField={focusField} />
        <LogoSection storedPath={company?.logoPath} />
        <NumberingSection getFieldProps={getFieldProps} officePrefix={isLinked ? company.prefix : null} />
        {!company?.hasPortal && <ColleaguesSection getFieldProps={getFieldProps} />}
        {company && <DeleteCompany company={company} onDeleted={() => setIsDone(true)} />}
        <LeaveGuard hasChanges={form.dirty} isDone={isDone} />
      </Screen>
    </FormikProvider>
  );
}
