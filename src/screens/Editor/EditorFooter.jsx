import { useTranslation } from 'react-i18next';
import Button from '../../components/atoms/Button.jsx';
import { useForm, useIsLocked } from '../../hooks/editor/formContext.js';
import { useFinalize } from '../../hooks/editor/useSigningSteps.js';
import useVisitMinutes from '../../hooks/editor/useVisitMinutes.js';
import LockBar from './LockBar.jsx';

export default function EditorFooter() {
  const { t } = useTranslation();
  const { anchors } = useForm();
  const isLocked = useIsLocked();
  const isDurationNegative = useVisitMinutes() < 0;
  const finalize = useFinalize();

  return (
    <>
      {isLocked && <LockBar />}
      {isDurationNegative && (
        <Button kind="text" icon="clock-alert-outline" onPress={() => anchors.scrollTo({ section: 'times' })}>
          {t('editor.times.correct')}
        </Button>
      )}
      <Button
        kind="main"
        icon="check"
        disabled={isDurationNegative}
        loading={finalize.busy}
        onPress={() => finalize.run()}
      >
        {t('editor.finalize')}
      </Button>
    </>
  );
}
