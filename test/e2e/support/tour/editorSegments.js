import { drawStroke, getSignaturePad, waitForPdf } from '../signing.js';
import { BAKERY, FISH_MARKET, ROSTER, SIGNER_NAME } from './records.js';

// A looping curve of `[x, y]` canvas fractions, which resembles handwriting.
const SIGNATURE_POINTS = Array.from({ length: 36 }, (_, index) => [
  0.2 + index * 0.016 + 0.035 * Math.cos(index * 0.9),
  0.5 - (0.26 - index * 0.006) * Math.sin(index * 0.9),
]);

export async function visitNewDraft({ checkpoint, dialog, getByKey, getText, phone, pressButton, t }) {
  await pressButton('home.newReport');
  await checkpoint('editor-empty', getByKey('textbox', 'editor.signatures.technicianName'));
  await pressButton('editor.finalize');
  await checkpoint('editor-invalid', getText(t('validation.customerNameRequired')));
  await getByKey('textbox', 'editor.customer.name').fill('αρτ');
  const suggestion = getByKey('group', 'editor.suggestions').getByRole('button', { name: BAKERY.name });
  await checkpoint('editor-suggestions', suggestion);
  await suggestion.click();

  const departureField = getByKey('textbox', 'editor.times.departure.time');
  await departureField.fill('09:00');
  await departureField.blur();
  await checkpoint('editor-invalid-times', getText(t('validation.departureBeforeArrival')));
  await pressButton('editor.dictation.diagnosis');
  await phone.microphone.sayPartly('Ο συμπιεστής δεν ξεκινά');
  await checkpoint('editor-dictation', getByKey('button', 'editor.dictation.stop'));
  await pressButton('editor.dictation.stop');

  await pressButton('editor.discard.action');
  await checkpoint('draft-discard-dialog', dialog);
  await pressButton('editor.discard.confirm');
}

export async function visitEditorModals({ checkpoint, getByKey, goBack, pressButton, pressRow, t }) {
  await pressRow(FISH_MARKET.name);
  await pressRow(t('editor.times.arrival.date'));
  await checkpoint('date-picker', getByKey('button', 'common.calendar.next'));
  await pressButton('common.cancel');
  await pressButton('editor.times.arrival.pick');
  await checkpoint('time-picker', getByKey('button', 'common.done'));
  await pressButton('common.cancel');
  await pressButton('editor.equipment.add');
  await pressButton('editor.equipment.scan');
  await checkpoint('serial-scanner', getByKey('button', 'sync.camera.torchOn'));
  await pressButton('common.close');
  await pressButton('editor.photos.open', { position: 1 });
  await checkpoint('photo-viewer', getByKey('button', 'signing.photo.mark'));
  await pressButton('signing.photo.mark');
  await checkpoint('photo-marker', getByKey('img', 'signing.marks.canvas'));
  await pressButton('common.close');
  await pressButton('common.done');
  await goBack();
}

export async function visitSigning(tour) {
  const { checkpoint, dialog, getByKey, getText, goBack, language, phone, pressButton, pressRow, t } = tour;
  await pressRow(FISH_MARKET.name);
  await phone.getByRole('checkbox', { name: ROSTER[1].fullName }).click();
  await checkpoint('editor', getByKey('button', 'editor.signatures.customer.title'));
  await pressButton('editor.signatures.customer.title');
  await checkpoint('review', getByKey('button', 'signing.review.sign'));
  await pressButton('signing.review.sign');

  const portrait = phone.viewportSize();
  const signaturePad = getSignaturePad(phone, language);
  await checkpoint('signature-portrait', signaturePad);
  await phone.setViewportSize({ width: portrait.height, height: portrait.width });
  await getByKey('textbox', 'signing.signature.name').fill(SIGNER_NAME);
  await drawStroke(signaturePad, SIGNATURE_POINTS);
  await checkpoint('signature-landscape', signaturePad);
  await pressButton('common.save');
  await signaturePad.waitFor({ state: 'hidden' });
  await phone.setViewportSize(portrait);

  await checkpoint('editor-locked', getText(t('editor.lock.note')));
  await pressButton('common.edit');
  await checkpoint('editor-unlock-dialog', dialog);
  await pressButton('common.cancel');
  await pressButton('editor.finalize');
  await waitForPdf(phone, { language });
  await checkpoint('report', getByKey('status', 'sync.upload.label').getByText(t('sync.upload.state.done')));
  await pressButton('report.correct');
  await checkpoint('report-correction-dialog', dialog);
  await pressButton('common.cancel');
  await goBack();
}
