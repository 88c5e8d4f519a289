import { isValidVat, normalizeVat } from '@fieldslip/rules';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import useServices from '../useServices.js';
import { replacesTyping, withRegistryAnswer } from './customerChanges.js';
import { useForm, useFormSlice } from './formContext.js';

const getVatNumber = ({ customer }) => normalizeVat(customer.vatNumber);

/** A result expires when its VAT number changes, its customer is picked, or a field that it filled is edited. */
function isResultCurrent({ vatNumber, customer, filledValues }, values) {
  if (filledValues) return values.customer === filledValues.customer && values.siteAddress === filledValues.siteAddress;
  return getVatNumber(values) === vatNumber && values.customerId !== customer?.id;
}

/**
 * Looks the form's VAT number up among the phone's customers, then in the registry. `status` is 'blank', 'searching',
 * 'known' (with `customer`), 'filled' (with `isAddressMoved`, and `undoFill` if typed text was replaced) or
 * 'unavailable'.
 */
export default function useVatLookup() {
  const { customers, sync } = useServices();
  const navigation = useNavigation();
  const form = useForm();
  const [result, setResult] = useState({});
  const latestRequestId = useRef(0);
  const lastRegistryAddress = useRef(null);
  const isCurrent = useFormSlice(({ values }) => isResultCurrent(result, values));
  const getValues = () => form.getState().values;

  function fillCustomer(customerAtRequest, business) {
    const previousValues = getValues();
    const { customer, siteAddress } = previousValues;
    const filledValues = withRegistryAnswer(previousValues, customerAtRequest, business);
    // An address from the previous lookup belongs to another business, so it is not a work site.
    if (customer.address === lastRegistryAddress.current) filledValues.siteAddress = siteAddress;
    lastRegistryAddress.current = business.address;
    form.update(() => filledValues);

    const undoFill = () => form.update((values) => ({ ...values, customer, siteAddress }));
    return {
      status: 'filled',
      filledValues,
      isAddressMoved: filledValues.siteAddress !== siteAddress,
      undoFill: replacesTyping(previousValues, filledValues) ? undoFill : undefined,
    };
  }

  async function lookUpVat({ skipLocal = false } = {}) {
    const { customer: customerAtRequest, customerId } = getValues();
    const vatNumber = getVatNumber(getValues());
    if (!vatNumber) return setResult({ vatNumber, status: 'blank' });
    if (!isValidVat(vatNumber)) return form.check(['customer.vatNumber']);

    latestRequestId.current += 1;
    const requestId = latestRequestId.current;
    const isLatestRequest = () => latestRequestId.current === requestId;
    const publishResult = (fields) => isLatestRequest() && setResult({ vatNumber, ...fields });

    publishResult({ status: 'searching' });
    try {
      const customer = skipLocal ? null : await customers.findByVat(form.companyId, vatNumber);
      if (customer && customer.id !== customerId) return publishResult({ status: 'known', customer });
      const business = await sync.lookupVat(vatNumber);
      const isStale = !isLatestRequest() || getVatNumber(getValues()) !== vatNumber || !navigation.isFocused();
      return publishResult(isStale ? {} : fillCustomer(customerAtRequest, business));
    } catch {
      return publishResult({ status: 'unavailable' });
    }
  }

  function lookUpVatIfNameEmpty() {
    const values = getValues();
    const vatNumber = getVatNumber(values);
    const hasResult = isCurrent && result.vatNumber === vatNumber;
    if (!hasResult && !values.customer.name.trim() && isValidVat(vatNumber)) lookUpVat();
  }

  return { ...(isCurrent && result), lookUpVat, lookUpVatIfNameEmpty };
}
