import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import Badge from '../../components/atoms/Badge.jsx';
import ErrorText from '../../components/atoms/ErrorText.jsx';
import ChoiceGroup from '../../components/molecules/ChoiceGroup.jsx';
import FormikField from '../../components/molecules/FormikField.jsx';
import SectionCard from '../../components/molecules/SectionCard.jsx';
import { seriesOf } from '../../services/backup/restoring/restoreForm.js';

function getStanding({ match, removedAt }) {
  if (removedAt && (!match || match.removedAt)) return 'removed';
  return match ? 'known' : 'new';
}

/** One company of a backup: its next number and, when only the VAT number matches, whether it is the one here. */
export default function CompanyAnswer({ company, name }) {
  const { t } = useTranslation();
  const [{ value: answer }, { error }, { setValue }] = useField(name);
  const [, isSameMeta] = useField(`${name}.isSame`);
  const { match } = company;

  function setIsSame(isSame) {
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
          onChange={setIsSame}
        />
      ) : (
        <Badge tone={match ? 'neutral' : 'info'}>{t(`backup.plan.standing.${getStanding(company)}`)}</Badge>
      )}
      {isSameMeta.touched && isSameMeta.error && <ErrorText>{t(`validation.${isSameMeta.error}`)}</ErrorText>}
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
