import { foldText } from '@fieldslip/rules';
import { findFormCustomer } from '../customers/formCustomer.js';

const IDENTIFYING_FIELDS = ['name', 'address', 'vatNumber'];

/** False if every identifying field that the picked customer had was retyped. A changed name alone is an edit. */
function isEditOfPickedCustomer({ customer, initialCustomer, siteAddress }) {
  // A VAT lookup moves the previous address to the work site.
  const currentValues = [...IDENTIFYING_FIELDS.map((field) => customer[field]), siteAddress].map(foldText);
  const initialValues = IDENTIFYING_FIELDS.map((field) => foldText(initialCustomer[field])).filter(Boolean);
  return initialValues.length === 1 || initialValues.some((value) => currentValues.includes(value));
}

/** Resolves to the draft's `{ caseId, caseTitle, previous }`. */
export async function readCaseLink(
  tx,
  { id, companyId, caseId, caseTitle, previousReportId, taskId, isCorrection, form },
) {
  const row = await tx.first(
    `SELECT id, number, visitId, revision, isReplaced, customerId
     FROM reports JOIN report_summaries ON reportId = id WHERE id = ?`,
    [previousReportId],
  );
  if (!row) return { caseId, caseTitle, previous: null };
  const { isReplaced, customerId, ...previous } = row;
  const formCustomer = await findFormCustomer(tx, companyId, form);
  const isSameCustomer = formCustomer
    ? formCustomer.id === customerId
    : form.customerId === customerId && isEditOfPickedCustomer(form);
  // A continuation that was changed to another customer opens a new case. A task's case is set by the office.
  if (!isSameCustomer && !isCorrection && !taskId) return { caseId: id, caseTitle: null, previous: null };
  return { caseId, caseTitle, previous: { ...previous, canBeCorrected: !isReplaced } };
}
