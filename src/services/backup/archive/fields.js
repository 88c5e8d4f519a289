import { isTimestamp, LIMITS } from '@fieldslip/rules';
import { array, boolean, number, object, string } from 'yup';

// Only shapes are checked, never lengths: what the phone stored must always come back.

export const text = () => string().defined();
export const textOrNull = () => text().nullable();
export const id = () => string().required();
export const flag = () => boolean().required();
export const count = () => number().required().integer().min(0).max(Number.MAX_SAFE_INTEGER);
export const counter = () =>
  count()
    .min(1)
    .max(LIMITS.sequence + 1);
export const timestamp = () => text().test({ name: 'timestamp', skipAbsent: true, test: isTimestamp });
export const record = (shape) => object(shape).required();

// The limit comes first, since Yup builds every item's tests before it runs any.
export const listOf = (item, most = 10000) => array(item).required().max(most);

/** Whether a path names a plain file right inside `folder`. */
export const isInside = (folder, path) =>
  path.startsWith(`${folder}/`) && /^\w[\w.-]{0,99}$/.test(path.slice(folder.length + 1));
