import { activeCompany, openTab } from './support/companies.js';
import { editorOn } from './support/editor.js';
import {
  COMPANY_NAME,
  createOffice,
  expect,
  getButton,
  getNotice,
  getTaskCard,
  renderSetupCode,
  scanAndConfirm,
  TASK_CUSTOMER,
  test,
} from './support/sync.js';

const toInstant = (clockTime) => `2027-03-01T${clockTime}+02:00`;

const countScheduledReminders = (phone) =>
  phone.evaluate(async () => (await window.preview.device.reminders.scheduledIds()).length);

test('acceptance 11: a reminder fires 60 minutes ahead, and tapping it opens a prefilled report', async ({
  office,
  openLinkedPhone,
}) => {
  await office.addTask({ dueAt: toInstant('12:00'), address: '3 Example Street' });
  const phone = await openLinkedPhone({ time: toInstant('10:00') });
  const notification = phone.notifications.notice(TASK_CUSTOMER);
  await expect.poll(() => countScheduledReminders(phone)).toBe(1);

  await phone.clock.pauseAt(toInstant('10:59:58'));
  expect(await countScheduledReminders(phone)).toBe(1);
  await expect(notification).toBeHidden();
  await phone.clock.runFor(2000);
  await expect(notification).toContainText('12:00');

  await phone.clock.resume();
  await notification.click();
  const editor = editorOn(phone);
  await expect(editor.field('name')).toHaveValue(TASK_CUSTOMER);
  await expect(editor.field('address')).toHaveValue('3 Example Street');
});

test("a reminder tapped while the app is closed opens the draft under the task's company", async ({
  server,
  camera,
  office,
  openLinkedPhone,
}) => {
  const phone = await openLinkedPhone();
  const otherOffice = await createOffice(server, { name: 'Other Lifts' });
  await camera.show(await renderSetupCode(otherOffice.code));
  await openTab(phone, 'Companies');
  await scanAndConfirm(phone);
  await openTab(phone, 'Home');
  await expect(activeCompany(phone)).toContainText('Other Lifts');

  await office.addTask({ dueAt: new Date(Date.now() + 30 * 60_000) });
  await getButton(phone, 'Refresh tasks').click();
  await phone.notifications.notice(TASK_CUSTOMER).waitFor();
  await phone.notifications.coldStartFromNewest();

  await expect(editorOn(phone).field('name')).toHaveValue(TASK_CUSTOMER);
  await getButton(phone, 'Back').click();
  await expect(activeCompany(phone)).toContainText(COMPANY_NAME);
});

test('with notifications denied, tasks are listed with a hint', async ({ server, camera, office, openPhone }) => {
  await office.addTask();
  const phone = await openPhone({ apiUrl: server.url });
  await phone.notifications.setPermission('denied');
  await camera.show(await renderSetupCode(office.code));
  await scanAndConfirm(phone);
  await expect(getTaskCard(phone)).toBeVisible();
  await expect(getNotice(phone, 'Notifications are off')).toBeVisible();
});
