import { useTranslation } from 'react-i18next';
import SwitchRow from '../../../components/molecules/SwitchRow.jsx';
import { useForm, useFormSlice, useIsLocked } from '../../../hooks/editor/formContext.js';
import useDictation from '../../../hooks/editor/useDictation.js';
import FormSection from '../FormSection.jsx';
import WorkText from './WorkText.jsx';

export default function WorkSection() {
  const { t } = useTranslation();
  const { set } = useForm();
  const dictation = useDictation();
  const needsAnotherVisit = useFormSlice(({ values }) => values.needsAnotherVisit);
  const isLocked = useIsLocked();

  return (
    <FormSection name="work" icon="clipboard-text-outline">
      <WorkText path="diagnosis" dictation={dictation} />
      <WorkText path="tasksDone" dictation={dictation} />
      {(needsAnotherVisit || !isLocked) && (
        <SwitchRow
          label={t('editor.work.anotherVisit')}
          help={t('editor.work.anotherVisitHelp')}
          value={needsAnotherVisit}
          disabled={isLocked}
          onValueChange={(isOn) => set('needsAnotherVisit', isOn)}
        />
      )}
    </FormSection>
  );
}
