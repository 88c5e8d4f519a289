import { useTranslation } from 'react-i18next';
import { Text } from 'react-native-paper';
import Button from '../atoms/Button.jsx';
import Dialog from './Dialog.jsx';

/** Asks before acting. Without `onConfirm` it only informs. */
export default function ConfirmDialog({
  text,
  confirmLabel,
  cancelLabel,
  danger = false,
  busy = false,
  onConfirm,
  onDismiss,
  children,
  ...props
}) {
  const { t } = useTranslation();
  const actions = (
    <>
      {onConfirm && (
        <Button kind={danger ? 'danger' : 'filled'} loading={busy} onPress={() => onConfirm()}>
          {confirmLabel}
        </Button>
      )}
      <Button kind="text" disabled={busy} onPress={() => onDismiss()}>
        {cancelLabel ?? t(onConfirm ? 'common.cancel' : 'common.close')}
      </Button>
    </>
  );
  return (
    <Dialog actions={actions} onDismiss={busy ? undefined : onDismiss} {...props}>
      {Boolean(text) && <Text variant="bodyLarge">{text}</Text>}
      {children}
    </Dialog>
  );
}
