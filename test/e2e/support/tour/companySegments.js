import { logoFile } from '../../../support/images.js';
import { MANUAL_COMPANY, SETUP_CODE } from './records.js';

export async function visitCompanySwitcher({ checkpoint, dialog, getByKey, pressRow }) {
  await pressRow(SETUP_CODE.name);
  await checkpoint('company-switcher', dialog);
  await dialog.getByRole('radio', { name: MANUAL_COMPANY.name }).click();
  await checkpoint('home-no-reports', getByKey('heading', 'home.noReports.title'));
  await pressRow(MANUAL_COMPANY.name);
  await dialog.getByRole('radio', { name: SETUP_CODE.name }).click();
}

export async function visitLinkedCompany({ checkpoint, dialog, getByKey, goBack, openTab, pressButton, pressRow }) {
  await openTab('companies');
  await checkpoint('companies', getByKey('button', 'companies.scan'));
  await pressRow(SETUP_CODE.name);
  await checkpoint('company-linked', getByKey('heading', 'sync.office.title'));
  await pressButton('sync.since.title');
  await checkpoint('send-since-dialog', getByKey('button', 'common.cancel'));
  await pressButton('common.cancel');
  await pressButton('companies.delete.action');
  await checkpoint('company-delete-blocked-dialog', dialog);
  await pressButton('common.close');
  await goBack();
  await openTab('home');
}

export async function visitCompanyForm(tour) {
  const { checkpoint, chooseFile, dialog, getByKey, getText, goBack, openTab, pressButton, pressRow, t } = tour;
  await openTab('companies');
  await pressRow(MANUAL_COMPANY.name);
  await chooseFile('companies.logo.choose', await logoFile());
  await checkpoint('logo-cropper', getByKey('img', 'companies.crop.picture'));
  await pressButton('companies.crop.use');
  await getByKey('img', 'companies.logo.picture').waitFor();
  await getByKey('textbox', 'companies.fields.vatNumber').fill('12345678');
  await pressButton('common.save');
  await checkpoint('company-invalid', getText(t('validation.vatLength')));
  await goBack();
  await checkpoint('unsaved-changes-dialog', dialog);
  await pressButton('common.unsaved.discard');
  await openTab('home');
}

export async function visitCompanyDeletion({ checkpoint, dialog, getByKey, openTab, pressButton, pressRow }) {
  await openTab('companies');
  await pressRow(MANUAL_COMPANY.name);
  await pressButton('companies.delete.action');
  await checkpoint('company-delete-dialog', dialog);
  await pressButton('common.delete');
  await checkpoint('companies-removed', getByKey('heading', 'companies.removed.title'));
  await pressButton('companies.erase.action');
  await checkpoint('company-erase-dialog', dialog);
  await pressButton('common.cancel');
  await pressButton('companies.removed.restore');
  await openTab('home');
}
