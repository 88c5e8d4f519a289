import { vatCheckDigit } from '@fieldslip/rules';
import sharp from 'sharp';
import { sampleLogo } from '../samples/pictures.js';
import { ELEVATOR_JOBS } from './elevatorJobs.js';
import { REFRIGERATION_JOBS } from './refrigerationJobs.js';

const createCustomer = (vatDigits, name, address, contactName) => ({
  name,
  vatNumber: vatDigits + vatCheckDigit(vatDigits),
  address,
  phone: `210 000 0${vatDigits.slice(-3)}`,
  email: null,
  contactName,
});

// `daysAgo` and `inDays` count business days, and `technician` is an index into `technicianNames`.
// `continues` and `corrects` refer to the same customer's previous visit.
// `sequenceStep` is 1 by default: 2 leaves a gap in the series, and 0 repeats a number.

const REFRIGERATION_COMPANY = {
  createLogo: sampleLogo,
  technicianNames: [
    'Νίκος Δείγματος',
    'Μαρία Παραδείγματος',
    'Γιώργος Δοκιμής',
    'Ελένη Υποδείγματος',
    'Κώστας Επίδειξης',
  ],
  jobs: REFRIGERATION_JOBS,
  customers: {
    hotel: createCustomer('09990001', 'Ξενοδοχείο Ακρογιάλι Α.Ε.', 'Λεωφ. Ποσειδώνος 84, Γλυφάδα', 'Άννα Λιβανού'),
    clinic: createCustomer('09990002', 'Κλινική Γαλήνη', 'Μεσογείων 212, Χολαργός', 'Πέτρος Σαράντης'),
    fishShop: createCustomer('99900013', 'Ιχθυοπωλείο Το Κύμα', 'Ακτή Μιαούλη 17, Πειραιάς', 'Στέλιος Ψαράς'),
    tavern: createCustomer('99900014', 'Ταβέρνα Η Κληματαριά', 'Αδριανού 41, Αθήνα', 'Βάσω Κρητικού'),
    pharmacy: createCustomer('09990015', 'Φαρμακείο Ε. Παπαδόπουλος', 'Πατησίων 156, Αθήνα', 'Ευάγγελος Παπαδόπουλος'),
    bakery: createCustomer('99900016', 'Αρτοποιείο Το Στάχυ', 'Ελ. Βενιζέλου 63, Νέα Σμύρνη', 'Δήμητρα Μυλωνά'),
    market: createCustomer('99900017', 'Αφοί Καρρά & Σία Ο.Ε.', 'Θηβών 305, Περιστέρι', 'Μάνος Καρράς'),
    cafe: createCustomer('99900018', 'Café Meltemi', 'Κηφισίας 118, Μαρούσι', 'Ιωάννα Βλάχου'),
  },
  visits: [
    { daysAgo: 24, hour: 9, technician: 0, customer: 'hotel', job: 'annualMaintenance', isInvoiced: true },
    { daysAgo: 22, hour: 11, technician: 1, customer: 'fishShop', job: 'refrigerantLeak', isInvoiced: true },
    { daysAgo: 20, hour: 8, technician: 2, customer: 'clinic', job: 'splitInstallation', isInvoiced: true },
    { daysAgo: 18, hour: 13, technician: 3, customer: 'cafe', job: 'iceMakerService', isInvoiced: true },
    { daysAgo: 16, hour: 10, technician: 4, customer: 'market', job: 'controllerUpgrade', isInvoiced: true },
    { daysAgo: 15, hour: 12, technician: 4, customer: 'market', job: 'staffTraining', isInvoiced: true },
    { daysAgo: 12, hour: 9, technician: 1, customer: 'tavern', job: 'iceMakerService', isInvoiced: true },
    { daysAgo: 10, hour: 10, technician: 2, customer: 'bakery', job: 'annualMaintenance', isInvoiced: true },
    { daysAgo: 7, hour: 14, technician: 0, customer: 'pharmacy', job: 'controllerUpgrade', isInvoiced: true },
    { daysAgo: 7, hour: 14, technician: 0, customer: 'pharmacy', job: 'controllerUpgrade', corrects: true },
    { daysAgo: 6, hour: 9, technician: 3, customer: 'clinic', job: 'annualMaintenance', isInvoiced: true },
    { daysAgo: 5, hour: 8, technician: 0, customer: 'hotel', job: 'compressorDiagnosis', needsAnotherVisit: true },
    { daysAgo: 4, hour: 10, technician: 1, customer: 'cafe', job: 'splitInstallation', isInvoiced: true },
    { daysAgo: 4, hour: 12, technician: 2, customer: 'tavern', job: 'refrigerantLeak', sequenceStep: 2 },
    { daysAgo: 3, hour: 9, technician: 4, customer: 'fishShop', job: 'iceMakerService' },
    { daysAgo: 3, hour: 13, technician: 4, customer: 'pharmacy', job: 'staffTraining', sequenceStep: 0 },
    { daysAgo: 2, hour: 8, technician: 0, customer: 'hotel', job: 'compressorReplacement', continues: true },
    { daysAgo: 2, hour: 11, technician: 3, customer: 'bakery', job: 'compressorDiagnosis', needsAnotherVisit: true },
    { daysAgo: 1, hour: 9, technician: 1, customer: 'market', job: 'refrigerantLeak', needsAnotherVisit: true },
    { daysAgo: 1, hour: 10, technician: 0, customer: 'tavern', job: 'splitInstallation' },
    { daysAgo: 1, hour: 14, technician: 2, customer: 'clinic', job: 'controllerUpgrade' },
  ],
  tasks: [
    { inDays: -4, hour: 10, technician: 1, customer: 'cafe', job: 'splitInstallation', status: 'done' },
    { inDays: -1, hour: 10, technician: 0, customer: 'tavern', job: 'splitInstallation', status: 'done' },
    { inDays: -2, hour: 15, technician: 3, customer: 'cafe', job: 'annualMaintenance', status: 'cancelled' },
    { inDays: -1, hour: 16, technician: 4, customer: 'hotel', job: 'iceMakerService' },
    { inHours: 2, technician: 1, customer: 'fishShop', job: 'refrigerantLeak' },
    { inHours: 3, technician: 0, customer: 'bakery', job: 'controllerUpgrade' },
    { inDays: 1, hour: 9, technician: 0, customer: 'pharmacy', job: 'annualMaintenance' },
    { inDays: 1, hour: 11, technician: 2, customer: 'clinic', job: 'staffTraining' },
    { inDays: 2, hour: 10, technician: 3, customer: 'tavern', job: 'annualMaintenance' },
    { inDays: 3, hour: 9, technician: 4, customer: 'market', job: 'splitInstallation', isFetched: false },
    { inDays: 5, hour: 12, customer: 'cafe', job: 'iceMakerService', isFetched: false },
  ],
};

const ELEVATOR_LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="300" height="300">
  <rect width="300" height="300" rx="48" fill="#8a3b12"/>
  <path d="M150 50l70 85H80zM150 250l70-85H80z" fill="#fff"/>
</svg>`;

const ELEVATOR_COMPANY = {
  createLogo: () => sharp(Buffer.from(ELEVATOR_LOGO_SVG)).png().toBuffer(),
  technicianNames: ['Νίκος Δείγματος', 'Σοφία Προτύπου'],
  jobs: ELEVATOR_JOBS,
  customers: {
    flats: createCustomer('99900021', 'Πολυκατοικία Τσιμισκή 92', 'Τσιμισκή 92, Θεσσαλονίκη', 'Ηλίας Μπάρκας'),
    hotel: createCustomer('09990022', 'Ξενοδοχείο Θερμαϊκός', 'Λεωφ. Νίκης 35, Θεσσαλονίκη', 'Χριστίνα Δούκα'),
    offices: createCustomer('99900023', 'Μέγαρο Ερμής Ι.Κ.Ε.', 'Εγνατίας 140, Θεσσαλονίκη', 'Άρης Κωνσταντίνου'),
  },
  visits: [
    { daysAgo: 23, hour: 9, technician: 0, customer: 'flats', job: 'monthlyMaintenance', isInvoiced: true },
    { daysAgo: 9, hour: 8, technician: 1, customer: 'offices', job: 'inverterUpgrade', isInvoiced: true },
    { daysAgo: 4, hour: 10, technician: 1, customer: 'hotel', job: 'monthlyMaintenance' },
    { daysAgo: 4, hour: 10, technician: 1, customer: 'hotel', job: 'monthlyMaintenance', corrects: true },
    { daysAgo: 2, hour: 9, technician: 0, customer: 'flats', job: 'monthlyMaintenance', sequenceStep: 2 },
    { daysAgo: 2, hour: 12, technician: 0, customer: 'offices', job: 'monthlyMaintenance', sequenceStep: 0 },
    { daysAgo: 1, hour: 15, technician: 1, customer: 'hotel', job: 'doorFault', needsAnotherVisit: true },
  ],
  tasks: [
    { inDays: -2, hour: 9, technician: 0, customer: 'flats', job: 'monthlyMaintenance', status: 'done' },
    { inDays: -3, hour: 12, technician: 1, customer: 'flats', job: 'inverterUpgrade', status: 'cancelled' },
    { inHours: 2, technician: 1, customer: 'offices', job: 'doorFault' },
    { inDays: 2, hour: 14, technician: 0, customer: 'hotel', job: 'inverterUpgrade' },
  ],
};

/** In the order of logins.json. */
export const DEMO_COMPANIES = [REFRIGERATION_COMPANY, ELEVATOR_COMPANY];
