import { shortText } from '@fieldslip/rules';
import { useState } from 'react';
import useServices from '../useServices.js';

const nameSchema = shortText();

/** The name as it is typed. Every keystroke is saved, so no way of leaving the screen can lose it. */
export default function useTechnicianName() {
  const { settings } = useServices();
  const [name, setName] = useState(settings.get().technicianName);
  const [error, setError] = useState(null);

  async function change(typed) {
    setName(typed);
    try {
      await settings.update({ technicianName: nameSchema.validateSync(typed) });
      setError(null);
    } catch (failure) {
      setError(failure);
    }
  }

  return { name, error, change };
}
