import { parseClock } from '@fieldslip/rules';
import { momentOf } from '../../helpers/moments.js';
import useDevice from '../useDevice.js';
import { useForm, useFormSlice } from './formContext.js';

/** The 'arrival' or the 'departure'. Only Now knows its offset; a typed or picked time takes the phone's. */
export default function useMoment(name) {
  const { now } = useDevice();
  const form = useForm();
  const current = () => form.getState().values[name];
  const changed = (changes) => ({ ...current(), ...changes, offset: null });

  return {
    ...useFormSlice(({ values }) => values[name]),
    setNow: () => form.set(name, momentOf(now())),
    typeTime: (time) => form.type(name, changed({ time })),
    pickTime: (time) => form.set(name, changed({ time })),

    /** Shows `930` as it was understood: `09:30`. */
    tidyTime: () => form.set(`${name}.time`, parseClock(current().time) ?? current().time),

    pickDate(date) {
      if (date === current().date) return;
      form.set(name, changed({ date }));
      // A report written up the next day should not need both dates changed.
      if (!form.getState().values.departure.time) form.set('departure.date', date);
    },
  };
}
