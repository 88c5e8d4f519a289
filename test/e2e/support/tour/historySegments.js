import { waitForPdf } from '../signing.js';
import { BAKERY, COLD_ROOM } from './records.js';

export async function visitCustomers(tour) {
  const { checkpoint, dialog, getByKey, getText, goBack, openTab, phone, pressButton, pressRow, t } = tour;
  await openTab('customers');
  await checkpoint('customers', phone.getByRole('button', { name: BAKERY.vatNumber }));
  await pressRow(BAKERY.vatNumber);
  await checkpoint('customer', getByKey('button', 'customers.cases.rename'));
  await pressRow(COLD_ROOM.serial);
  await checkpoint('equipment-history', getText(t('history.machine.parts')));
  await goBack();
  await pressButton('customers.cases.rename');
  await checkpoint('case-rename-dialog', dialog);
  await pressButton('common.cancel');
  await pressButton('customers.edit');
  await checkpoint('customer-edit', getByKey('button', 'common.save'));
  await goBack();
  await pressButton('customers.erase.title');
  await checkpoint('customer-erase', getText(t('customers.erase.elsewhere')));
  await pressButton('customers.erase.title');
  await checkpoint('customer-erase-dialog', dialog);
  await pressButton('common.cancel');
  await goBack();
  await goBack();
  await openTab('home');
}

export async function visitAllReports(tour) {
  const { checkpoint, getByKey, goBack, language, phone, pressButton, pressRow, t } = tour;
  const searchField = getByKey('searchbox', 'history.search');
  await pressButton('home.allReports');
  await checkpoint('all-reports', searchField);
  await pressRow(t('common.report.replaced'));
  await waitForPdf(phone, { language });
  await checkpoint('report-replaced', getByKey('button', 'report.share'));
  await goBack();
  await searchField.fill('λέβητας');
  await checkpoint('all-reports-no-results', getByKey('heading', 'history.nothingFound'));
  await goBack();
}
