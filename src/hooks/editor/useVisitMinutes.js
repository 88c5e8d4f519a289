import { visitMinutes } from '../../helpers/moments.js';
import { useFormSlice } from './formContext.js';

/** The visit's length as typed so far. It is worked out only when one of the two times changes. */
export default function useVisitMinutes() {
  const arrival = useFormSlice(({ values }) => values.arrival);
  const departure = useFormSlice(({ values }) => values.departure);
  return visitMinutes({ arrival, departure });
}
