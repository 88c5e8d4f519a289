import { SETUP_CODE_VERSION } from '@fieldslip/rules';

const LETTERHEAD = {
  name: 'Δείγμα Ψυκτική Ε.Π.Ε.',
  vatNumber: '999000018',
  address: 'Οδός Δείγματος 12, Αθήνα',
  phone: '210 000 0000',
  email: 'office@example.com',
};
const BLANK_TASK = { address: '', vatNumber: null, phone: null, workType: null, caseId: null, notes: '' };

/** One company's records in the in-memory backend, and what its office can do to them. */
export function createMemoryOffice({ logo = null, series = 'A', ...details } = {}) {
  const id = crypto.randomUUID();
  const technicians = [];
  const tasks = [];
  let prefixesGiven = 0;
  const newPrefix = () => `${series}${(prefixesGiven += 1)}-`;

  return {
    id,
    logo,
    technicians,
    tasks,
    /** By report id: `{ document, pdf, photos }`. */
    reports: new Map(),

    addTechnician(fullName) {
      technicians.push({ id: crypto.randomUUID(), fullName, code: null });
      return technicians.at(-1);
    },

    /** A new setup code, which ends the technician's earlier one. */
    issueCode(technician) {
      const [portalToken, prefix] = [crypto.randomUUID(), newPrefix()];
      technician.code = { portalToken, prefix, installations: new Map() };
      const logoUrl = logo && `https://office.example/companies/${id}/logo`;
      return { v: SETUP_CODE_VERSION, companyId: id, ...LETTERHEAD, ...details, logoUrl, prefix, portalToken };
    },

    revokeCode(technician) {
      technician.code = null;
    },

    prefixFor({ code }, installationId) {
      const { installations } = code;
      if (!installations.has(installationId)) {
        installations.set(installationId, installations.size === 0 ? code.prefix : newPrefix());
      }
      return installations.get(installationId);
    },

    /** With no `technicianId` the task is for anyone. */
    addTask(task) {
      tasks.push({ id: crypto.randomUUID(), ...BLANK_TASK, technicianId: null, status: 'open', ...task });
      return tasks.at(-1);
    },

    cancelTask(task) {
      tasks.splice(tasks.indexOf(task), 1);
    },
  };
}
