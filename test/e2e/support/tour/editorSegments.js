import { expect } from '@playwright/test';
import { drawStroke, getSignaturePad, waitForPdf } from '../signing.js';
import { BAKERY, FIRST_SEQUENCE, FISH_MARKET, ROSTER, SETUP_CODE, SIGNER_NAME, TASKS } from './records.js';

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
  await drawStroke(getByKey('img', 'signing.marks.canvas'));
  await expect(getByKey('button', 'common.undo')).toBeEnabled();
  await pressButton('common.close');
  await checkpoint('marks-discard-dialog', getByKey('dialog', 'common.unsaved.title'));
  await pressButton('common.unsaved.discard');
  await pressButton('common.done');
  await goBack();
}

async function discardDraft({ pressButton }) {
  await pressButton('editor.discard.action');
  await pressButton('editor.discard.confirm');
}

export async function visitTaskDraft(tour) {
  const { checkpoint, getText, pressRow, t } = tour;
  await pressRow(TASKS[0].customerName);
  await checkpoint('editor-task-notes', getText(t('editor.taskNotes')));
  await discardDraft(tour);
}

export async function visitContinuation(tour) {
  const { checkpoint, dialog, getByKey, getText, goBack, phone, pressButton, pressRow, t } = tour;
  const number = SETUP_CODE.prefix + FIRST_SEQUENCE;
  await pressRow(number);
  await pressButton('report.continue', { number });
  await getByKey('textbox', 'editor.customer.name').fill(SIGNER_NAME);
  await checkpoint('editor-continuation', getText(t('editor.customer.outcome.renamed', { name: BAKERY.name })));
  await phone.getByRole('switch', { name: t('editor.continuation.corrects', { number }) }).click();
  await checkpoint('continuation-replace-dialog', dialog);
  await pressButton('common.cancel');

  await phone.sql('PRAGMA query_only = true');
  await getByKey('textbox', 'editor.customer.name').fill(BAKERY.name);
  await checkpoint('editor-save-failed', getText(t('editor.save.failed')));
  await goBack();
  await checkpoint('editor-unsaved-dialog', dialog);
  await pressButton('common.unsaved.stay');
  await phone.sql('PRAGMA query_only = false');
  await discardDraft(tour);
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
  await getByKey('textbox', 'signing.signature.name').fill(SIGNER_NAME);
  await phone.setViewportSize({ width: portrait.height, height: portrait.width });
  // The landscape layout remounts the name field and the pad, so input must wait for it.
  await expect.poll(async () => (await signaturePad.boundingBox())?.width).toBeGreaterThan(portrait.width);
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
