import { parseClock } from '@fieldslip/rules';
import { momentOf } from '../../helpers/moments.js';
import useDevice from '../useDevice.js';
import { useForm, useFormSlice } from './formContext.js';

/** The 'arrival' or the 'departure'. Only Now knows its offset; a typed or picked time takes the phone's. */
export default function useMoment(name) {
  const { now } = useDevice();
  const form = useForm();
  const getMoment = () => form.getState().values[name];
  const mergeChanges = (changes) => ({ ...getMoment(), ...changes, offset: null });

  function setMoment(moment) {
    form.set(name, moment);
    // A departure without a time follows the arrival's date.
    if (!form.getState().values.departure.time) form.set('departure.date', moment.date);
  }

  return {
    ...useFormSlice(({ values }) => values[name]),
    setNow: () => setMoment(momentOf(now())),
    typeTime: (time) => form.type(name, mergeChanges({ time })),
    pickTime: (time) => form.set(name, mergeChanges({ time })),

    /** Shows `930` as it was understood: `09:30`. */
    normalizeTime: () => form.set(`${name}.time`, parseClock(getMoment().time) ?? getMoment().time),

    pickDate(date) {
      if (date !== getMoment().date) setMoment(mergeChanges({ date }));
    },
  };
}
