import { FIRST_SEQUENCE, SETUP_CODE } from './records.js';

export const SIMULATED_ERROR = 'Simulated render error';

export async function visitBackendFailures({ backend, checkpoint, getText, phone, pressButton, t }) {
  backend.errorStatus = 500;
  await pressButton('sync.tasks.refresh');
  await checkpoint('home-not-updated', getText(t('sync.tasks.notUpdated')));
  backend.errorStatus = 401;
  await pressButton('sync.tasks.refresh');
  await checkpoint('home-rescan', getText(t('sync.problem.unauthorized')));
  await phone.setOffline(true);
  await checkpoint('home-offline', getText(t('common.offline')));
  await phone.setOffline(false);
}

export async function visitDeviceFailures({ checkpoint, getByKey, goBack, phone, pressButton, pressRow }) {
  await phone.breakDevice('printer.toPdf');
  await pressRow(SETUP_CODE.prefix + FIRST_SEQUENCE);
  await checkpoint('report-print-failed', getByKey('heading', 'report.notPrinted'));
  await goBack();

  await phone.context().clearPermissions();
  await pressButton('sync.rescan.action');
  await checkpoint('scan-camera-denied', getByKey('heading', 'sync.camera.denied.title'));
  await goBack();
}

export async function visitRecoveryScreen({ checkpoint, getByKey, phone, pressButton }) {
  // Settings reads `appVersion` while it renders.
  await phone.evaluate((message) => {
    Object.defineProperty(window.preview.device, 'appVersion', {
      get() {
        throw new Error(message);
      },
    });
  }, SIMULATED_ERROR);
  await pressButton('settings.title');
  const recoveryButton = getByKey('button', 'common.failure.render.action');
  await checkpoint('render-failed', recoveryButton);
  // Metro's error overlay would intercept a click.
  await recoveryButton.press('Enter');
}

export async function visitDamagedRestore({ checkpoint, getText, phone, t }) {
  const [{ pngPath }] = await phone.sql('SELECT pngPath FROM signatures JOIN report_summaries USING (reportId)');
  await phone.writeFile(pngPath, []);
  await phone.restart();
  await checkpoint('home-restore-again', getText(t('backup.damaged.title')));
}

export async function visitStartFailure({ checkpoint, getByKey, phone }) {
  const settingsJson = await phone.evaluate(() => localStorage.getItem('settings'));
  const storeSettings = (text) => phone.evaluate((value) => localStorage.setItem('settings', value), text);
  await storeSettings('invalid JSON');
  await phone.restart();
  const retryButton = getByKey('button', 'common.failure.start.action');
  await checkpoint('start-failed', retryButton);
  await storeSettings(settingsJson);
  await retryButton.click();
  await getByKey('button', 'home.newReport').waitFor();
}
