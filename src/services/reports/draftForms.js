import { foldText, formatQuantity, WORK_TYPES } from '@fieldslip/rules';
import { momentOf, momentOfTimestamp } from '../../helpers/moments.js';

// What a draft's form starts with, for each way of starting one.

export const getCustomerValues = ({ name, vatNumber, address, phone, email }) => ({
  name: name ?? '',
  vatNumber: vatNumber ?? '',
  address: address ?? '',
  phone: phone ?? '',
  email: email ?? '',
});

/** `record` is the picked customer, if any, and `details` fills the inputs. `initialCustomer` is the baseline for edits. */
export const createCustomerFields = (record = {}, details = record) => ({
  customerId: record.id ?? null,
  initialCustomer: getCustomerValues(record),
  customer: getCustomerValues(details),
});

export function blankForm(now) {
  const arrival = momentOf(now);
  return {
    ...createCustomerFields(),
    siteAddress: '',
    workType: null,
    arrival,
    departure: { date: arrival.date, time: '', offset: null },
    diagnosis: '',
    tasksDone: '',
    needsAnotherVisit: false,
    equipment: [],
    parts: [],
    photos: [],
    colleagues: [],
    technicianName: '',
  };
}

export const continuationFields = ({ document }, customer, newId) => ({
  ...createCustomerFields(customer),
  siteAddress: document.siteAddress ?? '',
  equipment: document.equipment.map(({ model, serial }) => ({ id: newId(), model, serial })),
});

/** A copy of a signed report. Its photos are copied apart, with their files. */
export function correctionFields(report, newId) {
  const { document, customerId, colleagueIds } = report;
  return {
    ...continuationFields(report, { ...document.customer, id: customerId }, newId),
    workType: document.workType,
    arrival: momentOfTimestamp(document.arrivalAt),
    departure: momentOfTimestamp(document.departureAt),
    diagnosis: document.diagnosis,
    tasksDone: document.tasksDone,
    needsAnotherVisit: document.needsAnotherVisit,
    parts: document.parts.map(({ description, code, quantity }) => ({
      id: newId(),
      description,
      code: code ?? '',
      quantity: formatQuantity(quantity, document.language),
    })),
    colleagues: document.colleagues.map((fullName, position) => ({ id: colleagueIds[position] ?? newId(), fullName })),
    technicianName: document.technician,
  };
}

/** A known customer keeps their own address, and the task's becomes the work site. */
export function taskFields({ customerName, address, vatNumber, phone, workType }, known) {
  const customer = {
    ...known,
    name: known?.name ?? customerName,
    vatNumber: known?.vatNumber ?? vatNumber,
    address: known?.address || address,
    phone: phone || known?.phone,
  };
  const isOtherAddress = foldText(address) !== foldText(customer.address);
  return {
    ...createCustomerFields(known ?? {}, customer),
    ...(address && { siteAddress: isOtherAddress ? address : '' }),
    workType: WORK_TYPES.includes(workType) ? workType : null,
  };
}
