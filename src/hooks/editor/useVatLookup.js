import { isValidVat, normalizeVat } from '@fieldslip/rules';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import useServices from '../useServices.js';
import { replacesTyping, withRegistryAnswer } from './customerChanges.js';
import { useForm, useFormSlice } from './formContext.js';

/**
 * Finds who a VAT number belongs to: on this phone first, then in the registry. `status` is 'blank', 'searching',
 * 'known' (with the `customer`), 'filled' (with `undo`, if typing was replaced) or 'unavailable'.
 */
export default function useVatLookup() {
  const { customers, sync } = useServices();
  const navigation = useNavigation();
  const form = useForm();
  const [outcome, setOutcome] = useState({});
  const latestQuestion = useRef(null);
  const current = () => form.getState().values;
  const vatOf = ({ customer }) => normalizeVat(customer.vatNumber);

  // An outcome is about one number, and what it filled in can be undone only until that is edited.
  const isCurrent = useFormSlice(({ values }) =>
    outcome.after
      ? values.customer === outcome.after.customer && values.siteAddress === outcome.after.siteAddress
      : vatOf(values) === outcome.vat && values.customerId !== outcome.customer?.id,
  );

  function fillIn(asked, answer) {
    const before = current();
    const after = withRegistryAnswer(before, asked, answer);
    form.update(() => after);
    const undo = () =>
      form.update((values) => ({ ...values, customer: before.customer, siteAddress: before.siteAddress }));
    return { status: 'filled', after, undo: replacesTyping(before, after) && undo };
  }

  async function lookUp({ inRegistry = false } = {}) {
    const { customer: asked, customerId } = current();
    const question = { vat: vatOf(current()) };
    const { vat } = question;
    if (!vat) return setOutcome({ vat, status: 'blank' });
    if (!isValidVat(vat)) return form.check(['customer.vatNumber']);

    latestQuestion.current = question;
    const conclude = (result) => latestQuestion.current === question && setOutcome({ vat, ...result });
    const isStillWanted = () =>
      latestQuestion.current === question && vatOf(current()) === vat && navigation.isFocused();
    conclude({ status: 'searching' });
    try {
      const customer = !inRegistry && (await customers.findByVat(form.companyId, vat));
      if (customer && customer.id !== customerId) return conclude({ status: 'known', customer });
      const answer = await sync.lookupVat(vat);
      return conclude(isStillWanted() && fillIn(asked, answer));
    } catch {
      return conclude({ status: 'unavailable' });
    }
  }

  function lookUpIfNameless() {
    const isAnswered = isCurrent && outcome.vat === vatOf(current());
    if (!isAnswered && !current().customer.name.trim() && isValidVat(vatOf(current()))) lookUp();
  }

  return { ...(isCurrent && outcome), lookUp, lookUpIfNameless };
}
