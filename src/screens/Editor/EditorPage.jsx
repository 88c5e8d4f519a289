import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnchor, useFormSlice } from '../../hooks/editor/formContext.js';
import Screen from '../Screen.jsx';
import DiscardDialog from './DiscardDialog.jsx';
import EditorFooter from './EditorFooter.jsx';
import NoDraft from './NoDraft.jsx';
import SaveErrorBanner from './SaveErrorBanner.jsx';
import Sections from './Sections.jsx';
import UnsavedGuard from './UnsavedGuard.jsx';

const SCROLL_PROPS = {
  // Keeps a field's first suggestions above the keyboard.
  bottomOffset: 140,
  // Otherwise closing the keyboard scrolls back to the last focused field, from anywhere in the form.
  disableScrollOnKeyboardHide: true,
};

export default function EditorPage() {
  const { t } = useTranslation();
  const companyName = useFormSlice(({ draft }) => draft.companyName);
  const isGone = useFormSlice((state) => state.isGone);
  const scroller = useAnchor('scroller');
  const [isDiscarding, setIsDiscarding] = useState(false);

  if (isGone) return <NoDraft />;
  return (
    <>
      <Screen
        title={t('editor.title')}
        subtitle={companyName}
        actions={[
          { icon: 'trash-can-outline', label: t('editor.discard.action'), onPress: () => setIsDiscarding(true) },
        ]}
        banner={<SaveErrorBanner />}
        footer={<EditorFooter />}
        scrollRef={scroller}
        scrollProps={SCROLL_PROPS}
      >
        <Sections />
      </Screen>
      <UnsavedGuard />
      {isDiscarding && <DiscardDialog onDismiss={() => setIsDiscarding(false)} />}
    </>
  );
}
