import { randomBytes, randomUUID } from 'node:crypto';
import { minutesBetween, versionOf } from '@fieldslip/rules';
import sharp from 'sharp';

export const photoEntry = (caption = '') => ({ id: randomUUID(), takenAt: '2027-02-03T09:40:00+02:00', caption });

/**
 * A valid report document with a new id and case. `number`, `totalMinutes` and the signing times follow from the
 * other fields unless given, and `customer` is merged with the sample one.
 */
export function reportDocument({ customer, ...overrides } = {}) {
  const {
    prefix = 'A1-',
    sequence = 1,
    arrivalAt = '2027-02-03T09:15:00+02:00',
    departureAt = '2027-02-03T10:45:00+02:00',
    technician = 'Νίκος Δοκιμαστικός',
  } = overrides;
  return {
    format: 1,
    id: randomUUID(),
    number: `${prefix}${sequence}`,
    prefix,
    sequence,
    language: 'el',
    company: {
      name: 'Δοκιμαστική Τεχνική Ι.Κ.Ε.',
      vatNumber: '999000018',
      address: 'Οδός Δοκιμής 1, Αθήνα',
      phone: '210 000 0001',
      email: 'test@example.com',
    },
    customer: {
      name: 'Ξενοδοχείο Υπόδειγμα Α.Ε.',
      vatNumber: '099900015',
      address: 'Οδός Υποδείγματος 8, Βόλος',
      phone: null,
      email: null,
      ...customer,
    },
    siteAddress: null,
    case: { id: randomUUID(), title: 'Ο λέβητας σβήνει' },
    previous: null,
    correction: null,
    taskId: null,
    workType: 'breakdown',
    arrivalAt,
    departureAt,
    totalMinutes: minutesBetween(arrivalAt, departureAt),
    diagnosis: 'Ο λέβητας σβήνει μετά την έναυση.',
    tasksDone: 'Αντικατάσταση ηλεκτροδίου ιονισμού.',
    needsAnotherVisit: false,
    equipment: [{ model: 'Λέβητας LB-24', serial: 'LB24-000731' }],
    parts: [{ description: 'Ηλεκτρόδιο ιονισμού', code: 'HL-12', quantity: 1 }],
    photos: [],
    technician,
    colleagues: [],
    customerRemarks: '',
    signatures: [
      { role: 'customer', signerName: 'Άννα Υποδείγματος', signedAt: departureAt },
      { role: 'technician', signerName: technician, signedAt: departureAt },
    ],
    signedAt: departureAt,
    ...overrides,
  };
}

/** The report that replaces this one, by default under the next number. */
export function correctionOf(document, overrides) {
  const { id, number, totalMinutes, ...content } = document;
  const { visitId, revision } = versionOf(document);
  return reportDocument({
    ...content,
    sequence: document.sequence + 1,
    previous: { id, number },
    correction: { originalId: visitId, revision: revision + 1 },
    ...overrides,
  });
}

const JPEG = await sharp({ create: { width: 160, height: 120, channels: 3, background: 'steelblue' } })
  .jpeg()
  .toBuffer();

const blankPdf = (comment) =>
  Buffer.from(`%PDF-1.4
% ${comment}
1 0 obj <</Type /Catalog /Pages 2 0 R>> endobj
2 0 obj <</Type /Pages /Kids [3 0 R] /Count 1>> endobj
3 0 obj <</Type /Page /Parent 2 0 R /MediaBox [0 0 595 842]>> endobj
trailer <</Root 1 0 R>>
%%EOF
`);

/** A small PDF and one JPEG for each photo. Each holds its owner's id, so no two are alike. */
export const sampleFiles = ({ id, photos }) => ({
  pdf: blankPdf(id),
  photos: photos.map((photo) => Buffer.concat([JPEG, Buffer.from(photo.id)])),
});

const padWithRandomBytes = (signature, byteCount) =>
  Buffer.concat([signature, randomBytes(byteCount - signature.length)]);

/** Returns `byteCount` random bytes that start with the PDF signature. */
export const createPdf = (byteCount) => padWithRandomBytes(Buffer.from('%PDF-'), byteCount);

/** Returns `byteCount` random bytes that start with the JPEG signature. */
export const createJpeg = (byteCount) => padWithRandomBytes(JPEG.subarray(0, 3), byteCount);

/** The body that a phone uploads. */
export function uploadForm(document, { pdf, photos = [] } = sampleFiles(document)) {
  const form = new FormData();
  form.append('report', typeof document === 'string' ? document : JSON.stringify(document));
  if (pdf) form.append('pdf', new Blob([pdf], { type: 'application/pdf' }), 'report.pdf');
  for (const photo of photos) form.append('photos', new Blob([photo], { type: 'image/jpeg' }), 'photo.jpg');
  return form;
}
