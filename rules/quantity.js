import { LIMITS } from './limits.js';

const DECIMAL = /^(\d+[.,]?|\d*[.,]\d{1,6})$/;
// "1.000" is a thousand in Greek and one in English.
const ROUND_THOUSANDS = /^[1-9]\d{0,2}[.,]000$/;

/** `1,5` and `1.5` alike. Check the text with `quantityProblem` first. */
export const parseQuantity = (typed) => Number(typed.trim().replace(',', '.'));

/** The message key for what is wrong with a typed quantity, or null. */
export function quantityProblem(typed) {
  if (ROUND_THOUSANDS.test(typed.trim())) return 'quantityAmbiguous';
  const quantity = DECIMAL.test(typed.trim()) ? parseQuantity(typed) : 0;
  return quantity > 0 && quantity <= LIMITS.quantity ? null : 'quantity';
}

export const formatQuantity = (quantity, language) => String(quantity).replace('.', language === 'el' ? ',' : '.');
