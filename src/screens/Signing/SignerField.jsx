import { useTranslation } from 'react-i18next';
import ChoiceChip from '../../components/atoms/ChoiceChip.jsx';
import TextField from '../../components/atoms/TextField.jsx';
import { KEYBOARDS } from '../../core/keyboards.js';

/** The last signer is offered and never filled in, since someone else may be on duty today. */
export default function SignerField({ signer, lastSigner }) {
  const { t } = useTranslation();
  const { signerName } = signer.values;
  const problem = signer.submitCount > 0 && signer.errors.signerName;
  const setName = (name) => signer.setFieldValue('signerName', name);

  return (
    <>
      <TextField
        label={t('signing.signature.name')}
        value={signerName}
        error={problem ? t(`validation.${problem}`) : undefined}
        onChangeText={setName}
        {...KEYBOARDS.name}
        enterKeyHint="done"
        disableFullscreenUI
      />
      {Boolean(lastSigner) && !signerName && (
        <ChoiceChip
          role="button"
          icon="history"
          aria-label={t('signing.signature.useName', { name: lastSigner })}
          onPress={() => setName(lastSigner)}
        >
          {lastSigner}
        </ChoiceChip>
      )}
    </>
  );
}
