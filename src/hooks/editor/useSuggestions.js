import { foldText } from '@fieldslip/rules';
import { getIn } from 'formik';
import useServiceQuery from '../useServiceQuery.js';
import { useForm, useFormSlice } from './formContext.js';

/** What `read(services, companyId, typed)` offers for the text in one field. */
export function useSuggestions(path, read) {
  const { companyId, draftId } = useForm();
  const typed = useFormSlice(({ values }) => getIn(values, path, '').trim());
  const query = useServiceQuery(['suggestions', draftId, path, typed], (services) => read(services, companyId, typed), {
    live: false,
    keepPrevious: true,
  });
  return query.data ?? [];
}

const machineKey = ({ model, serial }) => foldText(serial) || `model ${foldText(model)}`;

/** The customer's machines that are not on this report yet. It follows the saved form, so it rests during typing. */
export function useKnownEquipment() {
  const { companyId } = useForm();
  const customer = useFormSlice(({ savedValues }) => savedValues.customer);
  const customerId = useFormSlice(({ savedValues }) => savedValues.customerId);
  const initialCustomer = useFormSlice(({ savedValues }) => savedValues.initialCustomer);
  const listed = useFormSlice(({ values, savedValues, activePath }) => (activePath ? savedValues : values).equipment);
  const { data } = useServiceQuery(
    ['knownEquipment', companyId, customerId, customer],
    ({ suggestions }) => suggestions.equipmentOf(companyId, { customerId, initialCustomer, customer }),
    { live: false, keepPrevious: true },
  );
  const listedKeys = new Set(listed.map(machineKey));
  return (data ?? []).filter((machine) => !listedKeys.has(machineKey(machine)));
}

/** Whether the machine in an equipment row has been visited before. */
export function useHasHistory(rowId) {
  const { companyId } = useForm();
  const serial = useFormSlice(({ savedValues }) => savedValues.equipment.find(({ id }) => id === rowId)?.serial.trim());
  const { data } = useServiceQuery(
    ['hasHistory', companyId, serial],
    async ({ equipment }) => (await equipment.visits({ companyId, serial, limit: 1 })).rows.length > 0,
    { enabled: Boolean(serial), live: false },
  );
  return Boolean(data);
}
