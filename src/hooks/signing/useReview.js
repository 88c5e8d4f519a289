import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import useServiceQuery from '../useServiceQuery.js';

/**
 * The report as the customer reads it. It holds still while it is read, and is read afresh on coming back,
 * as after a signature that was refused because the draft had changed.
 */
export default function useReview(draftId) {
  const query = useServiceQuery(['review', draftId], ({ signing }) => signing.review(draftId), { live: false });
  const { reload } = query;
  useFocusEffect(
    useCallback(() => {
      reload({ cancelRefetch: false });
    }, [reload]),
  );
  return query;
}
