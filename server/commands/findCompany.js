import { normalizeVat } from '@fieldslip/rules';
import { Op } from 'sequelize';
import { isUuid } from '../database/ids.js';
import { OperatorError } from '../OperatorError.js';

export const describeCompany = ({ id, name, vatNumber, email, createdAt }) =>
  [id, JSON.stringify(name), vatNumber, email, `created ${createdAt.toISOString().slice(0, 10)}`]
    .filter(Boolean)
    .join('  ');

/** The one company with this id, VAT number or exact name. Anyone may create a company, so the last two can repeat. */
export async function findCompany({ Company }, wanted) {
  const byNameOrVat = { [Op.or]: [{ name: wanted }, { vatNumber: normalizeVat(wanted) || null }] };
  const found = await Company.findAll({ where: isUuid(wanted) ? { id: wanted } : byNameOrVat, order: ['createdAt'] });
  if (found.length === 0) throw new OperatorError(`No company has the id, VAT number or name "${wanted}".`);
  if (found.length > 1) {
    throw new OperatorError(['Several companies match. Give the id of one:', ...found.map(describeCompany)].join('\n'));
  }
  return found[0];
}
