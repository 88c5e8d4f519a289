import { longText } from '@fieldslip/rules';
import { useState } from 'react';
import useServices from '../useServices.js';

const remarksSchema = longText();

/** The customer's remarks, saved with every keystroke. `save` answers whether what is typed is now stored. */
export default function useRemarks(draftId, stored) {
  const { signing } = useServices();
  const [typed, setTyped] = useState(null);
  const [error, setError] = useState(null);

  async function store(text) {
    try {
      await signing.saveRemarks(draftId, remarksSchema.validateSync(text));
      setError(null);
      return true;
    } catch (failure) {
      setError(failure);
      return false;
    }
  }

  return {
    text: typed ?? stored ?? '',
    error,
    change(text) {
      setTyped(text);
      store(text);
    },
    save: async () => typed === null || store(typed),
  };
}
