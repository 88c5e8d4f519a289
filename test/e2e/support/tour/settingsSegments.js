export async function visitSettings({ checkpoint, dialog, getByKey, getText, goBack, pressButton, pressRow, t }) {
  await pressButton('settings.title');
  await checkpoint('settings', getByKey('img', 'settings.signature.title'));
  await pressButton('common.remove');
  await checkpoint('signature-remove-dialog', dialog);
  await pressButton('common.cancel');
  await pressRow(t('settings.privacy.title'));
  await checkpoint('privacy', getText(t('settings.privacy.summary')));
  await goBack();
  await pressButton('settings.deleteAll');
  await checkpoint('delete-all', getByKey('heading', 'backup.deleteAll.goes'));
  await pressButton('settings.deleteAll');
  await checkpoint('delete-all-dialog', dialog);
  await pressButton('common.cancel');
  await goBack();
  await goBack();
}

/** Blocks `files.openWriter`, and so a backup, until the returned function is called. */
async function blockFileWriter(phone) {
  const unblock = await phone.evaluateHandle(() => {
    const { files } = window.preview.device;
    const { openWriter } = files;
    const { promise, resolve } = Promise.withResolvers();
    files.openWriter = (path) => promise.then(() => openWriter(path));
    return resolve;
  });
  return () => unblock.evaluate((resolve) => resolve());
}

export async function visitBackup(tour) {
  const { checkpoint, chooseFile, dialog, getByKey, getText, goBack, phone, pressButton, pressRow, t } = tour;
  const invalidArchive = { name: 'notes.zip', mimeType: 'application/zip', buffer: Buffer.from('not a zip archive') };
  await pressButton('settings.title');
  await pressRow(t('settings.backup.title'));
  await checkpoint('backup', getByKey('button', 'backup.save.start'));
  const unblockFileWriter = await blockFileWriter(phone);
  await pressButton('backup.save.start');
  await checkpoint('backup-progress', getText(t('backup.steps.keepOpen')));
  await goBack();
  await checkpoint('backup-stop-dialog', dialog);
  await pressButton('backup.steps.goOn');
  await unblockFileWriter();
  await checkpoint('backup-ready', getByKey('heading', 'backup.ready.title'));
  await pressButton('backup.ready.saved');
  await chooseFile('backup.restore.choose', invalidArchive);
  await checkpoint('restore-failed', getText(t('backup.steps.checking.failed')));
  await goBack();
  await goBack();
}
