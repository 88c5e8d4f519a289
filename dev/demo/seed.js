import { readFile } from 'node:fs/promises';
import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { hashSecret } from '../../server/services/secrets.js';
import { sampleLogo } from '../samples/pictures.js';

export const logins = JSON.parse(await readFile(new URL('../logins.json', import.meta.url)));

// In the order of logins.json.
const DEMO_COMPANIES = [
  {
    colour: '#0b7a8f',
    technicians: [
      'Νίκος Δείγματος',
      'Μαρία Παραδείγματος',
      'Γιώργος Δοκιμής',
      'Ελένη Υποδείγματος',
      'Κώστας Επίδειξης',
    ],
    notes: 'Ετήσια συντήρηση των ψυκτικών θαλάμων.',
  },
  {
    colour: '#8a3b12',
    technicians: ['Νίκος Δείγματος', 'Σοφία Προτύπου'],
    notes: 'Μηνιαία συντήρηση του ανελκυστήρα.',
  },
];
const CUSTOMERS = [
  'Ξενοδοχείο Υπόδειγμα',
  'Κλινική Πρότυπο',
  'Ιχθυοπωλείο Δοκιμή',
  'Ταβέρνα Επίδειξη',
  'Φαρμακείο Δείγμα',
];

async function seedCompany({ database, services }, { officeKey, setupCodes }, demo, transaction) {
  const [{ companyId, name, vatNumber, address, phone, email }] = setupCodes;
  const logo = await sampleLogo({ colour: demo.colour });
  const company = await database.Company.create(
    { id: companyId, name, vatNumber, address, phone, email, logo, officeKeyHash: hashSecret(officeKey) },
    { transaction },
  );
  const tomorrow = startOfDay(addDays(TZDate.tz(company.timeZone), 1));

  for (const [at, code] of setupCodes.entries()) {
    const { technician } = await services.technicians.enrol(company, demo.technicians[at], transaction);
    await technician.update({ tokenHash: hashSecret(code.portalToken) }, { transaction });
    await database.Task.create(
      {
        companyId,
        technicianId: technician.id,
        customerName: CUSTOMERS[at],
        address: `Οδός Υποδείγματος ${8 + at * 7}, ${address.split(' ').at(-1)}`,
        workType: 'maintenance',
        dueAt: new Date(setHours(tomorrow, 9 + at)),
        notes: demo.notes,
      },
      { transaction },
    );
  }
}

/** Loads the companies of logins.json unless the database has a company. Answers whether it did. */
export async function seed({ database, services }) {
  if ((await database.Company.count()) > 0) return false;
  await services.files.prepare();
  await database.sequelize.transaction(async (transaction) => {
    for (const [at, login] of logins.entries()) {
      await seedCompany({ database, services }, login, DEMO_COMPANIES[at], transaction);
    }
  });
  return true;
}
