import { useTranslation } from 'react-i18next';
import Button from '../../components/atoms/Button.jsx';
import Notice from '../../components/molecules/Notice.jsx';
import describeError from '../../helpers/describeError.js';
import { useForm, useFormSlice, useIsLocked } from '../../hooks/editor/formContext.js';
import { useFinalize } from '../../hooks/editor/useSigningSteps.js';
import useVisitMinutes from '../../hooks/editor/useVisitMinutes.js';
import LockBar from './LockBar.jsx';

export default function EditorFooter() {
  const { t } = useTranslation();
  const { save, anchors } = useForm();
  const saveError = useFormSlice((state) => state.saveError);
  const isLocked = useIsLocked();
  const isBackwards = useVisitMinutes() < 0;
  const finalize = useFinalize();

  return (
    <>
      {saveError && (
        <Notice tone="danger" title={t('editor.save.failed')} action={{ label: t('common.retry'), onPress: save }}>
          {describeError(saveError, t, t('editor.save.keepOpen'))}
        </Notice>
      )}
      {isLocked && <LockBar />}
      {isBackwards && (
        <Button kind="text" icon="clock-alert-outline" onPress={() => anchors.scrollTo({ section: 'times' })}>
          {t('editor.times.mend')}
        </Button>
      )}
      <Button kind="main" icon="check" disabled={isBackwards} loading={finalize.busy} onPress={() => finalize.run()}>
        {t('editor.finalize')}
      </Button>
    </>
  );
}
