import { boolean, lazy, object, tuple } from 'yup';
import { companyFormSchema } from '../../companies/companyFormSchema.js';

// What the user confirms before a restore: one answer, `{ isSame, nextNumber }`, for each company of the plan.

/** The company whose series goes on: the phone's own if the two are one, or else the backup's. */
export const seriesOf = (company, isSame) => (isSame ? company.match : company);

export const restoreFormOf = ({ companies }) => ({
  answers: companies.map((company) => {
    const isSame = company.match?.needsConfirmation ? null : Boolean(company.match);
    return { isSame, nextNumber: String(seriesOf(company, isSame).nextNumber) };
  }),
});

const answerSchema = (company) =>
  lazy(({ isSame }) =>
    object({
      isSame: boolean().required('sameCompanyRequired'),
      nextNumber: companyFormSchema.fields.nextNumber.min(seriesOf(company, isSame).nextNumber, 'counterLowered'),
    }),
  );

export const restoreFormSchema = ({ companies }) => object({ answers: tuple(companies.map(answerSchema)) });

export const choicesOf = ({ companies }, { answers }) =>
  companies.map(({ id, match }, index) => ({
    id,
    nextNumber: Number(answers[index].nextNumber),
    mergeInto: answers[index].isSame ? match.id : null,
  }));
