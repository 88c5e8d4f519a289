// The fictional records that the tour displays. Times are local to Athens.

export const CURRENT_TIME = '2027-01-07T12:35:00+02:00';
export const TECHNICIAN_NAME = 'Νίκος Αλεξίου';

export const SETUP_CODE = {
  v: 1,
  companyId: '3f0c6f0e-7a55-4c0b-9d53-0b6f6c1d2a10',
  name: 'Δείγμα Ψυκτική Ε.Π.Ε.',
  vatNumber: '999000018',
  address: 'Οδός Δείγματος 12, 104 31 Αθήνα',
  phone: '210 000 0000',
  email: 'office@example.com',
  logoUrl: '/logo',
  prefix: 'A1-',
  portalToken: 'tour-portal-token',
};

export const ROSTER = [
  { id: 'technician-1', fullName: TECHNICIAN_NAME, isSelf: true, prefix: SETUP_CODE.prefix },
  { id: 'technician-2', fullName: 'Μαρία Βλάχου', isSelf: false },
  { id: 'technician-3', fullName: 'Κωνσταντίνος Χατζηγεωργίου', isSelf: false },
];

export const MANUAL_COMPANY = {
  name: 'Ηλεκτρομηχανολογικές Εγκαταστάσεις Αλεξίου Ι.Κ.Ε.',
  address: 'Ανθέων 4, 121 34 Περιστέρι',
  prefix: 'ΗΜ-',
  nextNumber: 1,
};

export const BAKERY = {
  name: 'Αρτοποιείο Το Στάχυ',
  vatNumber: '099900015',
  address: 'Ελαιώνων 5, 185 31 Πειραιάς',
  phone: '210 000 0011',
  email: 'stachy@example.com',
};
const HOTEL = { name: 'Ξενοδοχείο Γαλήνη', address: 'Ακτής 40, 166 75 Γλυφάδα', phone: '210 000 0022' };
const CLINIC = { name: 'Μικροβιολογικό Εργαστήριο Παπακωνσταντίνου', address: 'Πεύκων 18, 151 24 Μαρούσι' };
export const FISH_MARKET = {
  name: 'Ιχθυοπωλείο Το Κύμα',
  vatNumber: '099900027',
  address: 'Λιμένος 9, 190 09 Ραφήνα',
  phone: '22940 00033',
};

export const COLD_ROOM = { model: 'Ψυκτικός θάλαμος CR-40', serial: 'CR40-002817' };
export const FIRST_SEQUENCE = 141;

/** Oldest first. `previousIndex` refers to the report in this list that a report continues or corrects. */
export const SIGNED_REPORTS = [
  {
    date: '2026-11-18',
    times: ['09:00', '13:15'],
    customer: BAKERY,
    workType: 'installation',
    diagnosis: '',
    tasksDone: 'Εγκατάσταση ψυκτικού θαλάμου και δοκιμή λειτουργίας.',
    equipment: [COLD_ROOM],
  },
  {
    date: '2026-12-21',
    times: ['11:00', '12:10'],
    customer: CLINIC,
    workType: 'upgrade',
    diagnosis: '',
    tasksDone: 'Νέο καταγραφικό θερμοκρασίας στο ψυγείο αντιδραστηρίων.',
  },
  {
    date: '2027-01-04',
    times: ['08:30', '10:00'],
    customer: BAKERY,
    workType: 'breakdown',
    diagnosis: 'Ο θάλαμος πιάνει πάγο.',
    tasksDone: 'Απόψυξη και έλεγχος. Παραγγέλθηκε νέα αντίσταση.',
    needsAnotherVisit: true,
    equipment: [COLD_ROOM],
  },
  {
    date: '2027-01-04',
    times: ['08:30', '10:30'],
    previousIndex: 2,
    isCorrection: true,
    parts: [{ description: 'Λάστιχο πόρτας', code: 'DG-210', quantity: '1' }],
  },
  {
    date: '2027-01-05',
    times: ['14:00', '17:45'],
    customer: HOTEL,
    workType: 'maintenance',
    diagnosis: '',
    tasksDone: 'Ετήσια συντήρηση κλιματισμού.',
  },
];

/** Complete except for the customer's signature. */
export const DRAFT = {
  date: '2027-01-07',
  times: ['10:00', '12:30'],
  customer: FISH_MARKET,
  workType: 'breakdown',
  diagnosis: 'Η βιτρίνα δεν ψύχει.\nΔιαρροή στο ρακόρ της εκτονωτικής βαλβίδας.',
  tasksDone: 'Επισκευή της διαρροής, αλλαγή φίλτρου, κενό και πλήρωση με ψυκτικό.',
  equipment: [{ model: 'Βιτρίνα ψαριών FD-250', serial: 'FD250-119043' }],
  parts: [
    { description: 'Φίλτρο αφυγραντήρας 3/8"', code: 'FD-083', quantity: '1' },
    { description: 'Ψυκτικό R449A (kg)', code: '', quantity: '1,5' },
  ],
  photoCaptions: ['Η μονάδα πριν από την επισκευή', 'Πίεση μετά την πλήρωση'],
};

export const SIGNER_NAME = 'Ελένη Μαρκάτου';

export const TASKS = [
  {
    id: 'task-1',
    customerName: 'Ταβέρνα Ο Πλάτανος',
    address: 'Κρήνης 3, Παλλήνη',
    workType: 'breakdown',
    dueAt: '2027-01-07T15:00:00+02:00',
    notes: 'Η παγομηχανή δεν βγάζει πάγο.',
    phone: '210 000 0044',
    status: 'open',
  },
  {
    id: 'task-2',
    customerName: BAKERY.name,
    address: BAKERY.address,
    vatNumber: BAKERY.vatNumber,
    workType: 'maintenance',
    dueAt: '2027-01-08T08:30:00+02:00',
    status: 'open',
  },
];
