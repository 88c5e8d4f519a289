import { companyDetailsSchema, utf8Length } from '@fieldslip/rules';
import { string } from 'yup';
import { isUuid } from '../database/ids.js';
import { encodeLogo } from './logos.js';
import { hashSecret, newSecret } from './secrets.js';
import { detailsFitCode } from './setupCodes.js';
import { technicianNameField } from './technicians.js';
import { checkValues, fieldMistake } from './validation.js';

export const DEFAULT_TIME_ZONE = 'Europe/Athens';
export const TIME_ZONES = Object.freeze([...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])]);

const companySchema = companyDetailsSchema.shape({
  timeZone: string().oneOf(TIME_ZONES, 'timeZone').default(DEFAULT_TIME_ZONE),
});
const newCompanySchema = companySchema.shape({ technicianName: technicianNameField });

const longestDetail = (details) =>
  Object.keys(companyDetailsSchema.fields).sort((a, b) => utf8Length(details[b]) - utf8Length(details[a]))[0];

/** Companies and their office keys. `values.logo` is any picture's bytes; null removes the logo, undefined keeps it. */
export function createCompanies({ config, database: { sequelize, Company }, technicians }) {
  const get = async (id, options) => (isUuid(id) ? Company.findByPk(id, options) : null);

  async function check(schema, { logo, ...values }) {
    const details = await checkValues(schema, values);
    if (!detailsFitCode(details, config.publicUrl)) throw fieldMistake(longestDetail(details), 'detailsTooLong');
    return logo === undefined ? details : { ...details, logo: logo && (await encodeLogo(logo)) };
  }

  return {
    get,

    /** Answers `{ company, officeKey, technician, code }`. The key and the code cannot be had again. */
    async create(values) {
      const { technicianName, ...details } = await check(newCompanySchema, values);
      const officeKey = newSecret();
      return sequelize.transaction(async (transaction) => {
        const company = await Company.create({ ...details, officeKeyHash: hashSecret(officeKey) }, { transaction });
        return { company, officeKey, ...(await technicians.enrol(company, technicianName, transaction)) };
      });
    },

    async update(id, values) {
      const company = await get(id);
      if (!company) return null;
      await company.update(await check(companySchema, { ...values, timeZone: values.timeZone ?? company.timeZone }));
      return get(id);
    },

    /** The PNG, or null. */
    logo: async (id) => (isUuid(id) && (await Company.unscoped().findByPk(id, { attributes: ['logo'] }))?.logo) || null,

    /** A pasted key may bring spaces and line breaks with it. */
    findByOfficeKey: (key) => Company.findOne({ where: { officeKeyHash: hashSecret(String(key).replace(/\s/g, '')) } }),

    /** Answers `{ company, officeKey }`. Sign-ins made with the old key end, since its hash is gone. */
    async replaceOfficeKey(id) {
      const company = await get(id);
      const officeKey = newSecret();
      return company && { company: await company.update({ officeKeyHash: hashSecret(officeKey) }), officeKey };
    },
  };
}
