import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/atoms/Badge.jsx';
import ChoiceGroup from '../../components/molecules/ChoiceGroup.jsx';
import FormikField from '../../components/molecules/FormikField.jsx';
import Notice from '../../components/molecules/Notice.jsx';
import SectionCard from '../../components/molecules/SectionCard.jsx';
import { seriesOf } from '../../services/backup/restoring/restoreForm.js';

function standingOf({ match, removedAt }) {
  if (removedAt && (!match || match.removedAt)) return 'removed';
  return match ? 'known' : 'new';
}

/** One company of a backup: its next number and, when only the VAT number matches, whether it is the one here. */
export default function CompanyAnswer({ company, name }) {
  const { t } = useTranslation();
  const [{ value: answer }, { touched, error }, { setValue }] = useField(name);
  const { match } = company;

  function choose(isSame) {
    const typed = Number(answer.nextNumber);
    const wasRaised = typed > seriesOf(company, answer.isSame).nextNumber;
    setValue({ isSame, nextNumber: String(Math.max(wasRaised ? typed : 0, seriesOf(company, isSame).nextNumber)) });
  }

  const { prefix, nextNumber: lowest } = seriesOf(company, answer.isSame);
  return (
    <SectionCard title={company.name} icon="office-building-outline" role="group" aria-label={company.name}>
      {match?.needsConfirmation ? (
        <ChoiceGroup
          label={t('backup.plan.sameVat', { name: match.name })}
          options={[true, false]}
          labelOf={(isSame) => t(isSame ? 'backup.plan.same' : 'backup.plan.apart')}
          value={answer.isSame}
          onChange={choose}
        />
      ) : (
        <Badge tone={match ? 'neutral' : 'info'}>{t(`backup.plan.standing.${standingOf(company)}`)}</Badge>
      )}
      {touched?.isSame && error?.isSame && <Notice tone="danger">{t(`validation.${error.isSame}`)}</Notice>}
      <FormikField
        name={`${name}.nextNumber`}
        label={t('backup.plan.nextNumber', { lowest })}
        help={
          error?.nextNumber ? undefined : t('backup.plan.nextReport', { number: prefix + Number(answer.nextNumber) })
        }
        inputMode="numeric"
      />
    </SectionCard>
  );
}
