import { ADDRESS_HEADINGS, NAME_HEADINGS, VAT_HEADINGS } from '../tables/commonColumns.js';

const SURNAME_HEADINGS = ['Επώνυμο', 'Surname', 'Last name'];
const FIRST_NAME_HEADINGS = ['Name', 'Όνομα', 'First name'];
const FULL_NAME_HEADINGS = NAME_HEADINGS.filter((heading) => !FIRST_NAME_HEADINGS.includes(heading));
const LOCALITY_HEADINGS = ['Τ.Κ.', 'Postcode', 'Postal code', 'Περιοχή', 'Πόλη', 'Town', 'City'];
const PHONE_HEADINGS = ['Τηλέφωνο', 'Phone', 'Τηλ', 'Telephone', 'Phone number', 'Tel', 'Σταθερό', 'Κινητό', 'Mobile'];
const NOTES_HEADINGS = [
  'Περιγραφή',
  'Description',
  'Σημειώσεις',
  'Notes',
  'Σημείωση',
  'Note',
  'Παρατηρήσεις',
  'Σχόλια',
  'Comments',
];

/** The columns of a task file, in the template's order. */
export const TASK_COLUMNS = {
  customerName: {
    headings: [
      'Πελάτης',
      'Customer',
      'Customer name',
      'Επωνυμία πελάτη',
      'Όνομα πελάτη',
      'Client',
      ...FULL_NAME_HEADINGS,
      ...SURNAME_HEADINGS,
      ...FIRST_NAME_HEADINGS,
    ],
    append: { after: SURNAME_HEADINGS, headings: FIRST_NAME_HEADINGS, separator: ' ' },
    label: 'Πελάτης / Customer',
  },
  address: {
    headings: [...ADDRESS_HEADINGS, 'Τόπος εργασιών', 'Work site'],
    append: { headings: LOCALITY_HEADINGS, separator: ', ' },
  },
  vatNumber: { headings: [...VAT_HEADINGS, 'ΑΦΜ πελάτη'] },
  phone: { headings: PHONE_HEADINGS, append: { headings: PHONE_HEADINGS, separator: ', ' } },
  date: {
    headings: [
      'Due date',
      'Due',
      'Due at',
      'Προθεσμία',
      'Ημερομηνία επίσκεψης',
      'Ημερομηνία ραντεβού',
      'Visit date',
      'Ημερομηνία',
      'Date',
      'Ημ/νία',
      'Ημερ',
      'Ημερομηνία και ώρα',
      'Ημερομηνία/ώρα',
      'Date and time',
      'Date/time',
    ],
    label: 'Ημερομηνία / Date',
  },
  time: { headings: ['Due time', 'Ώρα επίσκεψης', 'Ώρα ραντεβού', 'Ώρα', 'Time'] },
  technician: {
    headings: [
      'Τεχνικός',
      'Technician',
      'Technician name',
      'Όνομα τεχνικού',
      'Υπεύθυνος τεχνικός',
      'Assigned to',
      'Assignee',
      'Ανάθεση σε',
    ],
  },
  workType: { headings: ['Είδος εργασίας', 'Work type', 'Τύπος εργασίας', 'Type of work'] },
  notes: { headings: NOTES_HEADINGS, append: { headings: NOTES_HEADINGS, separator: '\n' } },
};
