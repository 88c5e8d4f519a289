import { formatDayAndClock } from '@fieldslip/rules';
import { usePreventRemove } from '@react-navigation/native';
import { FormikProvider, useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import Button from '../../components/atoms/Button.jsx';
import QuietText from '../../components/atoms/QuietText.jsx';
import Notice from '../../components/molecules/Notice.jsx';
import SectionCard from '../../components/molecules/SectionCard.jsx';
import { restoreFormOf, restoreFormSchema } from '../../services/backup/restoring/restoreForm.js';
import Screen from '../Screen.jsx';
import CompanyAnswer from './CompanyAnswer.jsx';
import Figures from './Figures.jsx';

export default function RestoreForm({ restoring: { plan, confirm, close } }) {
  const { t } = useTranslation();
  const formik = useFormik({
    initialValues: restoreFormOf(plan),
    validationSchema: () => restoreFormSchema(plan),
    onSubmit: confirm,
  });

  usePreventRemove(true, close);

  const footer = (
    <>
      {formik.submitCount > 0 && !formik.isValid && <Notice tone="danger">{t('backup.plan.unanswered')}</Notice>}
      <Button kind="main" icon="backup-restore" onPress={formik.submitForm}>
        {t('backup.plan.confirm')}
      </Button>
    </>
  );

  return (
    <FormikProvider value={formik}>
      <Screen title={t('backup.restore.title')} footer={footer}>
        {plan.archives.map(({ path, createdAt, part, isLastPart, reports, drafts }) => (
          <SectionCard
            key={path}
            title={t('backup.plan.madeOn', { time: formatDayAndClock(createdAt) })}
            icon="archive-check-outline"
          >
            <Figures values={{ reports, drafts }} />
            {(part > 1 || !isLastPart) && <QuietText>{t('backup.plan.part', { part })}</QuietText>}
          </SectionCard>
        ))}
        <Notice title={t('backup.plan.numbersTitle')}>{t('backup.plan.numbersText')}</Notice>
        {plan.companies.map((company, index) => (
          <CompanyAnswer key={company.id} company={company} name={`answers[${index}]`} />
        ))}
      </Screen>
    </FormikProvider>
  );
}
