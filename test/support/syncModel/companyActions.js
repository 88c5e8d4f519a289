import assert from 'node:assert/strict';
import fc from 'fast-check';
import { createLink } from './simulation.js';

/** Confirms `code` without waiting for the roster, as a user who leaves the screen does. */
export async function scanCode({ simulation, phone, office }, code) {
  if (!phone.links.has(office)) phone.links.set(office, createLink(office));
  phone.links.get(office).isRemoved = false;
  phone.app.sync.link((await phone.app.sync.previewCode(JSON.stringify(code))).code);
  await simulation.waitForIdle();
}

async function removeCompany({ phone, link, companyId }) {
  await phone.app.companies.remove(companyId);
  link.isRemoved = true;
}

/** What a technician does with companies. */
export const COMPANY_ACTIONS = {
  scanCode: {
    weight: 4,
    // 0 is the newest code. Older codes may be revoked, and any code may be in use on another phone.
    parameters: { codeAge: fc.nat(2) },
    run: (context, { codeAge }) => {
      const { issuedCodes } = context.office;
      return scanCode(context, issuedCodes.at(-1 - (codeAge % issuedCodes.length)));
    },
  },

  toggleUploads: {
    weight: 2,
    needsCompany: true,
    async run({ phone, link, companyId }) {
      link.uploadsEnabled = !link.uploadsEnabled;
      await phone.app.sync.setUploads(companyId, link.uploadsEnabled);
    },
  },

  editNextNumber: {
    needsCompany: true,
    parameters: { nextNumber: fc.integer({ min: 1, max: 4 }) },
    run: ({ phone, companyId }, { nextNumber }) =>
      phone.app.companies.edit(companyId, { nextNumber }).catch(({ code }) => assert.equal(code, 'errors.numberUsed')),
  },

  removeCompany: { needsCompany: true, run: removeCompany },

  removeAndRestoreCompany: {
    needsCompany: true,
    async run({ phone, companyId }) {
      await phone.app.companies.remove(companyId);
      await phone.app.companies.restore(companyId);
    },
  },

  eraseCompany: {
    needsCompany: true,
    async run(context) {
      await removeCompany(context);
      await context.phone.app.companies.erase(context.companyId);
      context.phone.links.delete(context.office);
    },
  },
};
