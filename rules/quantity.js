import { LIMITS } from './limits.js';

const DECIMAL = /^(\d+[.,]?|\d*[.,]\d{1,6})$/;
// Greeks group thousands with a point, so "2.500" reads two ways. "2,500" is how they write two and a half kilos.
const MAYBE_THOUSANDS = /^[1-9]\d{0,2}(\.\d\d0|,000)$/;

/** `1,5` and `1.5` alike. Check the text with `quantityProblem` first. */
export const parseQuantity = (typed) => Number(typed.trim().replace(',', '.'));

/** The message key for what is wrong with a typed quantity, or null. */
export function quantityProblem(typed) {
  if (MAYBE_THOUSANDS.test(typed.trim())) return 'quantityAmbiguous';
  const quantity = DECIMAL.test(typed.trim()) ? parseQuantity(typed) : 0;
  return quantity > 0 && quantity <= LIMITS.quantity ? null : 'quantity';
}

export const formatQuantity = (quantity, language) => String(quantity).replace('.', language === 'el' ? ',' : '.');
