import { formatClock } from '@fieldslip/rules';
import { useTranslation } from 'react-i18next';
import Button from '../../components/atoms/Button.jsx';
import IconButton from '../../components/atoms/IconButton.jsx';
import Notice from '../../components/molecules/Notice.jsx';
import SignatureSlot from '../../components/organisms/SignatureSlot.jsx';
import { KEYBOARDS } from '../../core/keyboards.js';
import { useErrorText, useFormSlice, useIsLocked } from '../../hooks/editor/formContext.js';
import { useSigningSteps } from '../../hooks/editor/useSigningSteps.js';
import useFileUri from '../../hooks/useFileUri.js';
import FormField from './FormField.jsx';
import FormSection from './FormSection.jsx';

function Signer({ role, step }) {
  const { t } = useTranslation();
  const signature = useFormSlice(({ draft }) => draft.signatures[role]);
  const path = `signatures.${role}`;
  const state = signature ? (signature.isDefault ? 'default' : 'signed') : 'blank';
  const facts = { name: signature?.signerName, time: signature?.signedAt && formatClock(signature.signedAt) };

  return (
    <SignatureSlot
      title={t(`editor.${path}.title`)}
      note={t(`editor.${path}.${state}`, facts)}
      isSigned={Boolean(signature)}
      uri={useFileUri(signature?.pngPath)}
      error={useErrorText(path)}
      onSign={step.run}
    >
      {role === 'technician' && (
        <IconButton icon="pencil-outline" label={t('editor.signatures.replace')} onPress={() => step.run()} />
      )}
    </SignatureSlot>
  );
}

export default function SignaturesSection() {
  const { t } = useTranslation();
  const { customer, technician, shareUnsigned } = useSigningSteps();
  const remarks = useFormSlice(({ draft }) => draft.customerRemarks.trim());
  const isLocked = useIsLocked();

  return (
    <FormSection name="signatures" icon="signature-freehand">
      <FormField path="technicianName" label={t('editor.signatures.technicianName')} {...KEYBOARDS.name} />
      <Signer role="technician" step={technician} />
      {Boolean(remarks) && (
        <Notice icon="comment-text-outline" title={t('editor.signatures.remarks')}>
          {remarks}
        </Notice>
      )}
      <Signer role="customer" step={customer} />
      {!isLocked && (
        <Button
          kind="text"
          icon="share-variant-outline"
          loading={shareUnsigned.busy}
          onPress={() => shareUnsigned.run()}
        >
          {t('editor.signatures.shareUnsigned')}
        </Button>
      )}
    </FormSection>
  );
}
