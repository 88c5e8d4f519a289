import { useTranslation } from 'react-i18next';
import Notice from '../../components/molecules/Notice.jsx';
import describeError from '../../helpers/describeError.js';

/** Why a step ended early, and how that leaves the phone's data. */
export default function FailureNotice({ step, error, wasStopped }) {
  const { t } = useTranslation();
  const aftermath = t(`backup.steps.${step}.aftermath`);
  return wasStopped ? (
    <Notice title={t(`backup.steps.${step}.stopped`)}>{aftermath}</Notice>
  ) : (
    <Notice tone="danger" title={t(`backup.steps.${step}.failed`)}>
      {`${describeError(error, t)} ${aftermath}`}
    </Notice>
  );
}
