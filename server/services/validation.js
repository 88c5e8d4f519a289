import { ValidationError } from 'yup';

/** Typed values as they are stored. Throws a ValidationError whose `inner` lists every mistake. */
export const checkValues = (schema, values) => schema.validate(values, { abortEarly: false, stripUnknown: true });

/** One mistake, in the shape that `checkValues` throws. */
export const fieldMistake = (path, message) => new ValidationError([new ValidationError(message, undefined, path)]);
