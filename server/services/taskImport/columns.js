import { ADDRESS_HEADINGS, NAME_HEADINGS, VAT_HEADINGS } from '../tables/commonColumns.js';

/** The columns of a task file, in the template's order. */
export const TASK_COLUMNS = {
  customerName: {
    headings: ['Πελάτης', 'Customer', 'Customer name', 'Επωνυμία πελάτη', 'Όνομα πελάτη', 'Client', ...NAME_HEADINGS],
    label: 'Πελάτης / Customer',
  },
  address: { headings: [...ADDRESS_HEADINGS, 'Τόπος εργασιών', 'Work site'] },
  vatNumber: { headings: [...VAT_HEADINGS, 'ΑΦΜ πελάτη'] },
  phone: { headings: ['Τηλέφωνο', 'Phone', 'Τηλ', 'Telephone', 'Phone number', 'Tel', 'Κινητό', 'Mobile'] },
  date: {
    headings: [
      'Due date',
      'Due',
      'Due at',
      'Προθεσμία',
      'Ημερομηνία επίσκεψης',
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
  time: { headings: ['Due time', 'Ώρα επίσκεψης', 'Ώρα', 'Time'] },
  technician: {
    headings: ['Τεχνικός', 'Technician', 'Technician name', 'Όνομα τεχνικού', 'Assigned to', 'Assignee', 'Ανάθεση σε'],
  },
  workType: { headings: ['Είδος εργασίας', 'Work type', 'Τύπος εργασίας', 'Type of work'] },
  notes: {
    headings: [
      'Σημειώσεις',
      'Notes',
      'Σημείωση',
      'Note',
      'Παρατηρήσεις',
      'Σχόλια',
      'Comments',
      'Περιγραφή',
      'Description',
    ],
  },
};
