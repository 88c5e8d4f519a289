import useServiceQuery from '../../hooks/useServiceQuery.js';
import EditorPage from './EditorPage.jsx';
import FormProvider from './FormProvider.jsx';
import NoDraft from './NoDraft.jsx';

export default function EditorScreen({ route }) {
  const { draftId } = route.params;
  const query = useServiceQuery(['draft', draftId], ({ drafts }) => drafts.get(draftId), { live: false });
  if (!query.data) return <NoDraft query={query} />;
  return (
    <FormProvider key={draftId} storedDraft={query.data}>
      <EditorPage />
    </FormProvider>
  );
}
