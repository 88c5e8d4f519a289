import { useFormik } from 'formik';
import { useState } from 'react';
import { object } from 'yup';
import { signaturePng } from '../../core/inkImages.js';
import { hasRealStroke } from '../../helpers/strokes.js';
import { signerNameSchema } from '../../services/reports/createSigning.js';
import useAction from '../useAction.js';
import useServiceQuery from '../useServiceQuery.js';
import useStrokes from './useStrokes.js';

const signerSchema = object({ signerName: signerNameSchema });

const KEEPERS = {
  customer: ({ signing }, { draftId, ...signature }) => signing.signAsCustomer(draftId, signature),
  technician: ({ signing }, { draftId, png }) => signing.signAsTechnician(draftId, { png }),
  default: ({ settings }, { png }) => settings.setSignature(png),
};

async function readContext({ drafts, suggestions }, draftId) {
  const { companyId, companyName, form } = await drafts.get(draftId);
  return { companyName, lastSigner: await suggestions.lastSigner(companyId, form) };
}

/** A signature in the making: its ink, the customer's name, and what is wrong with either once Save was tried. */
export default function useSignatureForm({ role, draftId, editCount }) {
  const ink = useStrokes();
  const [refusedStrokes, setRefusedStrokes] = useState(null);
  const [isSaved, setIsSaved] = useState(false);
  const { data: context } = useServiceQuery(
    ['signatureContext', draftId],
    (services) => readContext(services, draftId),
    {
      enabled: Boolean(draftId),
      live: false,
    },
  );

  const keep = useAction(async (services, { signerName }) => {
    if (!hasRealStroke(ink.strokes)) return;
    await KEEPERS[role](services, { draftId, editCount, signerName, png: signaturePng(ink.strokes) });
    setIsSaved(true);
  });
  const signer = useFormik({
    initialValues: { signerName: '' },
    validationSchema: role === 'customer' ? signerSchema : undefined,
    onSubmit: keep.run,
  });

  function save() {
    if (!hasRealStroke(ink.strokes)) setRefusedStrokes(ink.strokes);
    return signer.submitForm();
  }

  return { ...context, ink, isInkRefused: refusedStrokes === ink.strokes, signer, save, busy: keep.busy, isSaved };
}
