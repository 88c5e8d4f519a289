import { randomUUID } from 'node:crypto';
import { fitsSetupCode, SETUP_CODE_VERSION } from '@fieldslip/rules';
import { newSecret } from './secrets.js';

const LONGEST_PREFIX = 'ZZZ99999-';

/** What a technician's QR holds, as JSON. */
export const setupCodeOf = ({ company, prefix, token, publicUrl }) => ({
  v: SETUP_CODE_VERSION,
  companyId: company.id,
  name: company.name,
  vatNumber: company.vatNumber,
  address: company.address,
  phone: company.phone,
  email: company.email,
  logoUrl: company.hasLogo ? `${publicUrl}/companies/${company.id}/logo` : null,
  prefix,
  portalToken: token,
});

/** Whether every code that a company with these details may ever issue stays small enough to scan. */
export const detailsFitCode = (details, publicUrl) =>
  fitsSetupCode(
    setupCodeOf({
      company: { ...details, id: randomUUID(), hasLogo: true },
      prefix: LONGEST_PREFIX,
      token: newSecret(),
      publicUrl,
    }),
  );
