import AppError from '../../helpers/AppError.js';

/** Throws the first of a draft's problems, or that the report it corrects has been corrected meanwhile. */
export function refuseUnready({ isCorrection, previous }, [problem]) {
  if (problem) throw new AppError(`validation.${problem.message}`);
  if (isCorrection && !previous.canBeCorrected) {
    throw new AppError('errors.alreadyCorrected', { values: { number: previous.number } });
  }
}
