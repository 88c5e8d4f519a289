import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { choicesOf, restoreFormOf } from '../../src/services/backup/restoring/restoreForm.js';

/** Backs a phone up as its user would, and answers each part's bytes. */
export async function backUp({ backup, device }, options) {
  const archives = [];
  let part;
  do {
    part = await backup.writePart({ ...options, previous: part });
    await backup.share(part);
    archives.push(device.sharing.shared.pop().bytes);
    await backup.confirmSaved(part);
  } while (!part.isLastPart);
  return archives;
}

export const inspect = ({ backup, device }, archives, job) =>
  backup.inspect(archives.map(device.files.addTemporary), job);

/** Restores with the answers that the form starts with, but for `answers`, which go by the companies' order. */
export async function restore(phone, archives, { answers = [], ...job } = {}) {
  const plan = await inspect(phone, archives);
  const form = { answers: restoreFormOf(plan).answers.map((answer, index) => ({ ...answer, ...answers[index] })) };
  try {
    return await phone.backup.restore(plan, choicesOf(plan, form), job);
  } finally {
    await phone.backup.discard(plan);
  }
}

/** The archive unpacked, changed by `change(entries)` and packed again by another program. */
export function repack(archive, change) {
  const entries = unzipSync(archive);
  return zipSync(change(entries) ?? entries);
}

export const withJsonChanged = (archive, name, change) =>
  repack(archive, (entries) => {
    const json = JSON.parse(strFromU8(entries[name]));
    change(json);
    entries[name] = strToU8(JSON.stringify(json));
  });
