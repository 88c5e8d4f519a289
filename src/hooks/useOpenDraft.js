import { useNavigation, useRoute } from '@react-navigation/native';
import useAction from './useAction.js';

/**
 * An action that opens the editor on the draft whose id `startDraft(drafts, ...args)` resolves to. The editor replaces a
 * Report screen, so that Back leaves a chain of continuations and corrections in one step.
 */
export default function useOpenDraft(startDraft) {
  const navigation = useNavigation();
  const route = useRoute();
  return useAction(async ({ drafts }, ...args) => {
    const params = { draftId: await startDraft(drafts, ...args) };
    // `popTo` returns to the draft's editor if the stack has it, and otherwise replaces the focused screen.
    if (route.name === 'Report' && navigation.isFocused()) navigation.popTo('Editor', params);
    else navigation.navigate('Editor', params, { pop: true });
  });
}
