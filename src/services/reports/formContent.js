import { cleanText, normalizeVat, parseQuantity, quantityProblem } from '@fieldslip/rules';
import { timestampOf, visitMinutes } from '../../helpers/moments.js';

const TITLE_LENGTH = 80;

const textOrNull = (typed) => cleanText(typed) || null;

export const isFilledEquipment = ({ model, serial }) => [model, serial].some(cleanText);

// A new row may come with a quantity of 1, which the user did not type.
export const isFilledPart = ({ description, code, quantity }) =>
  [description, code].some(cleanText) || !['', '1'].includes(cleanText(quantity));

export const customerContent = ({ name, vatNumber, address, phone, email }) => ({
  name: cleanText(name),
  vatNumber: normalizeVat(vatNumber) || null,
  address: cleanText(address),
  phone: textOrNull(phone),
  email: textOrNull(email),
});

/** The first line of the work's description. It names a report in lists, and a new case. */
export function titleOf({ diagnosis, tasksDone }) {
  const [firstLine] = (cleanText(diagnosis) || cleanText(tasksDone)).split('\n');
  const letters = [...firstLine.trim().replace(/\.$/, '')];
  return letters.length > TITLE_LENGTH ? `${letters.slice(0, TITLE_LENGTH).join('').trim()}…` : letters.join('');
}

/** The form's part of the report document. What is unfinished comes out as null. */
export const formContent = (form) => ({
  customer: customerContent(form.customer),
  siteAddress: textOrNull(form.siteAddress),
  workType: form.workType,
  arrivalAt: timestampOf(form.arrival),
  departureAt: timestampOf(form.departure),
  totalMinutes: visitMinutes(form),
  diagnosis: cleanText(form.diagnosis),
  tasksDone: cleanText(form.tasksDone),
  needsAnotherVisit: form.needsAnotherVisit,
  equipment: form.equipment
    .filter(isFilledEquipment)
    .map(({ model, serial }) => ({ model: cleanText(model), serial: cleanText(serial) })),
  parts: form.parts.filter(isFilledPart).map(({ description, code, quantity }) => ({
    description: cleanText(description),
    code: textOrNull(code),
    quantity: quantityProblem(quantity) ? null : parseQuantity(quantity),
  })),
  photos: form.photos.map(({ id, takenAt, caption }) => ({ id, takenAt, caption: cleanText(caption) })),
  technician: cleanText(form.technicianName),
  colleagues: form.colleagues.map(({ fullName }) => cleanText(fullName)),
});
