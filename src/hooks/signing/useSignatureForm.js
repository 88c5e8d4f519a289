import { useFormik } from 'formik';
import { useState } from 'react';
import { object } from 'yup';
import { renderSignaturePng } from '../../core/inkImages.js';
import { hasRealStroke } from '../../helpers/strokes.js';
import { signerNameSchema } from '../../services/reports/createSigning.js';
import useAction from '../useAction.js';
import useServiceQuery from '../useServiceQuery.js';
import useStrokes from './useStrokes.js';

const signerSchema = object({ signerName: signerNameSchema });

const SAVE_BY_ROLE = {
  customer: ({ signing }, { draftId, ...signature }) => signing.signAsCustomer(draftId, signature),
  technician: ({ signing }, { draftId, png }) => signing.signAsTechnician(draftId, { png }),
  default: ({ settings }, { png }) => settings.setSignature(png),
};

async function readContext({ drafts, suggestions }, draftId) {
  const { companyId, companyName, form } = await drafts.get(draftId);
  return { companyName, lastSigner: await suggestions.lastSigner(companyId, form) };
}

/** Holds the signature's strokes and the signer's name. `save` validates both, then stores the signature for `role`. */
export default function useSignatureForm({ role, draftId, editCount }) {
  const ink = useStrokes();
  const [rejectedStrokes, setRejectedStrokes] = useState(null);
  const [isSaved, setIsSaved] = useState(false);
  const { data: context } = useServiceQuery(
    ['signatureContext', draftId],
    (services) => readContext(services, draftId),
    {
      enabled: Boolean(draftId),
      live: false,
    },
  );

  const submit = useAction(async (services, { signerName }) => {
    if (!hasRealStroke(ink.strokes)) return;
    await SAVE_BY_ROLE[role](services, { draftId, editCount, signerName, png: renderSignaturePng(ink.strokes) });
    setIsSaved(true);
  });
  const signer = useFormik({
    initialValues: { signerName: '' },
    validationSchema: role === 'customer' ? signerSchema : undefined,
    onSubmit: submit.run,
  });

  function save() {
    if (!hasRealStroke(ink.strokes)) setRejectedStrokes(ink.strokes);
    return signer.submitForm();
  }

  return { ...context, ink, isInkRejected: rejectedStrokes === ink.strokes, signer, save, busy: submit.busy, isSaved };
}
