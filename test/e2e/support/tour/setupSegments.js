import { barcodePng } from '../fakeCamera.js';
import { createBackupArchive } from './backupArchive.js';
import { SETUP_CODE, TASKS } from './records.js';

export async function visitEmptyScreens({ checkpoint, getByKey, goBack, openTab, pressButton }) {
  await checkpoint('home-empty', getByKey('heading', 'home.empty.title'));
  await openTab('companies');
  await checkpoint('companies-empty', getByKey('heading', 'companies.empty.title'));
  await pressButton('companies.addManually');
  await checkpoint('company-new', getByKey('heading', 'companies.newCompany'));
  await goBack();
  await openTab('customers');
  await checkpoint('customers-empty', getByKey('heading', 'customers.empty.title'));
  await openTab('home');
}

/** Restores the tour's records into a fresh install, then scans the setup code. */
export async function visitRestoreAndScan({ checkpoint, chooseFile, getByKey, getText, pressButton }) {
  await pressButton('home.empty.restore');
  await checkpoint('backup-empty', getByKey('button', 'backup.restore.choose'));
  await chooseFile('backup.restore.choose', await createBackupArchive());
  await checkpoint('restore-plan', getByKey('button', 'backup.plan.confirm'));
  await pressButton('backup.plan.confirm');
  await checkpoint('restore-result', getByKey('button', 'backup.outcome.scan'));

  await pressButton('backup.outcome.scan');
  await checkpoint('scan', getByKey('button', 'sync.camera.torchOn'));
  const buffer = await barcodePng(JSON.stringify(SETUP_CODE));
  await chooseFile('sync.scan.gallery', { name: 'code.png', mimeType: 'image/png', buffer });
  await checkpoint('scan-preview', getByKey('heading', 'sync.preview.title'));
  await pressButton('sync.preview.confirm');
  await checkpoint('home', getText(TASKS[0].customerName));
}
