import { useNavigation } from '@react-navigation/native';
import { finalizeProblems, formProblems } from '../../services/reports/formProblems.js';
import { useForm } from './formContext.js';
import useFormStep from './useFormStep.js';

const contentProblems = ({ values }) => formProblems(values);

// A draft may go out unfinished, but not with a value that would print wrongly.
const mistakes = (state) => contentProblems(state).filter(({ message }) => !message.endsWith('Required'));

/** The ways on from the signatures section. */
export function useSigningSteps() {
  const navigation = useNavigation();
  const { draftId } = useForm();
  return {
    customer: useFormStep(() => navigation.navigate('Review', { draftId }), contentProblems),
    technician: useFormStep(
      () => navigation.navigate('Signature', { role: 'technician', draftId }),
      (state) => contentProblems(state).filter(({ path }) => path === 'technicianName'),
    ),
    shareUnsigned: useFormStep(({ pdf }) => pdf.shareDraft(draftId), mistakes),
  };
}

export function useFinalize() {
  const navigation = useNavigation();
  const { draftId } = useForm();
  return useFormStep(
    async ({ pdf, signing }) => {
      const { id } = await signing.finalize(draftId, { onCommit: pdf.startPrinting });
      if (navigation.isFocused()) navigation.replace('Report', { reportId: id });
    },
    ({ values, draft }) => finalizeProblems(values, draft.signatures),
  );
}
