import { object } from 'yup';
import { nullableShortText, shortText } from './fields.js';
import { LIMITS } from './limits.js';
import { utf8Length } from './text.js';

export const SETUP_CODE_VERSION = 1;

const optionalText = () => shortText().ensure();

const setupCodeSchema = object({
  companyId: shortText().required(),
  name: shortText().required(),
  vatNumber: optionalText(),
  address: optionalText(),
  phone: optionalText(),
  email: optionalText(),
  logoUrl: nullableShortText(),
  prefix: optionalText().max(LIMITS.prefix),
  // It travels in a header, which takes nothing but visible ASCII.
  portalToken: nullableShortText().matches(/^[!-~]+$/),
});

export const fitsSetupCode = (code) => utf8Length(JSON.stringify(code)) < LIMITS.setupCodeBytes;

/** Reads a scanned text. Answers `{ code }`, or `{ problem }`: `notSetupCode` or `unknownSetupVersion`. */
export function readSetupCode(scanned) {
  try {
    const payload = JSON.parse(scanned.trim());
    if (payload.v === undefined || payload.companyId === undefined) return { problem: 'notSetupCode' };
    if (payload.v !== SETUP_CODE_VERSION) return { problem: 'unknownSetupVersion' };
    return { code: { v: payload.v, ...setupCodeSchema.validateSync(payload, { stripUnknown: true }) } };
  } catch {
    return { problem: 'notSetupCode' };
  }
}
