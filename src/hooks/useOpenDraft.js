import { useNavigation } from '@react-navigation/native';
import useAction from './useAction.js';

/** An action that opens the editor on the draft whose id `begin(drafts, ...args)` answers. */
export default function useOpenDraft(begin) {
  const navigation = useNavigation();
  return useAction(async ({ drafts }, ...args) =>
    navigation.navigate('Editor', { draftId: await begin(drafts, ...args) }, { pop: true }),
  );
}
