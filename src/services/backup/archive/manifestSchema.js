import { LANGUAGES } from '@fieldslip/rules';
import { LOGOS_FOLDER } from '../../companies/createCompanies.js';
import { count, counter, flag, id, isInside, listOf, record, text, textOrNull, timestamp } from './fields.js';
import { BACKUP_FORMAT, KINDS } from './layout.js';

const MAX_COMPANY_COUNT = 1000;

const company = record({
  id: id(),
  name: text(),
  vatNumber: text(),
  address: text(),
  phone: text(),
  email: text(),
  logoPath: textOrNull().test({ name: 'path', skipAbsent: true, test: (path) => isInside(LOGOS_FOLDER, path) }),
  prefix: text(),
  nextNumber: counter(),
  portalEnabled: flag(),
  hasPortal: flag(),
  remoteCompanyId: id().nullable().defined(),
  createdAt: timestamp(),
  removedAt: timestamp().nullable(),
  technicians: listOf(record({ id: text(), fullName: text(), isSelf: flag() })),
  owedTaskIds: listOf(text()),
});

export const manifestSchema = record({
  format: count().oneOf([BACKUP_FORMAT]),
  createdAt: timestamp(),
  part: counter(),
  isLastPart: flag(),
  pages: record(Object.fromEntries(KINDS.map((kind) => [kind, count()]))),
  companies: listOf(company, MAX_COMPANY_COUNT),
  settings: record({
    technicianName: text(),
    signaturePath: textOrNull(),
    dictationLanguage: text().oneOf(LANGUAGES),
    leadMinutes: count(),
    language: text().oneOf(['system', ...LANGUAGES]),
    theme: text().oneOf(['system', 'light', 'dark']),
    activeCompanyId: textOrNull(),
  }),
});
