import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/atoms/Button.jsx';
import TextField from '../../../components/atoms/TextField.jsx';
import { KEYBOARDS } from '../../../core/keyboards.js';
import describeError from '../../../helpers/describeError.js';
import { useOnSettle } from '../../../hooks/editor/formContext.js';

export default function NewColleague({ onAdd }) {
  const { t } = useTranslation();
  const [{ name, error }, setEntry] = useState({ name: '' });
  const isTyped = Boolean(name.trim());

  async function add() {
    if (!isTyped) return;
    try {
      await onAdd(name);
      setEntry({ name: '' });
    } catch (failure) {
      setEntry({ name, error: describeError(failure, t) });
    }
  }

  // A name that was typed but never added was still meant for the report.
  useOnSettle(add);

  return (
    <>
      <TextField
        label={t('editor.colleagues.name')}
        value={name}
        error={error}
        enterKeyHint="done"
        onChangeText={(text) => setEntry({ name: text })}
        onSubmitEditing={add}
        {...KEYBOARDS.name}
      />
      {isTyped && (
        <Button kind="outlined" icon="account-plus-outline" onPress={add}>
          {t('editor.colleagues.add')}
        </Button>
      )}
    </>
  );
}
