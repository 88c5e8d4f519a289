import { activeCompany } from './support/companies.js';
import { editorOn } from './support/editor.js';
import { finalizeReport, sharePdf, signAndSave, signAsCustomer } from './support/signing.js';
import { expect, getButton, getNotice, getTaskCard, renderSetupCode, test } from './support/sync.js';

const MAX_TAP_DISTANCE = 10;

/** Starts counting taps, but not strokes, on `phone`. Returns a function that resolves to the count. */
async function startCountingTaps(phone) {
  const counter = await phone.evaluateHandle((maxDistance) => {
    const state = { tapCount: 0 };
    let start;
    window.addEventListener('pointerdown', (event) => (start = event), { capture: true });
    window.addEventListener(
      'pointerup',
      (end) => {
        if (Math.hypot(end.clientX - start.clientX, end.clientY - start.clientY) <= maxDistance) state.tapCount += 1;
      },
      { capture: true },
    );
    return state;
  }, MAX_TAP_DISTANCE);
  return () => counter.evaluate(({ tapCount }) => tapCount);
}

test('Home groups tasks as overdue, today and later', async ({ office, openLinkedPhone }) => {
  const dueTimes = { Overdue: '2027-03-01T08:00', Today: '2027-03-01T15:00', Later: '2027-03-02T09:00' };
  for (const [group, dueTime] of Object.entries(dueTimes)) {
    await office.addTask({ customerName: `Customer ${group}`, dueAt: `${dueTime}+02:00` });
  }
  const phone = await openLinkedPhone({ time: '2027-03-01T10:00+02:00' });

  for (const [group, dueTime] of Object.entries(dueTimes)) {
    const card = getTaskCard(phone.getByRole('group', { name: group }), `Customer ${group}`);
    await expect(card).toContainText(dueTime.slice(-5));
  }
});

test("tapping a task's phone number calls it", async ({ office, openLinkedPhone }) => {
  await office.addTask({ phone: '210 000 0002' });
  const phone = await openLinkedPhone();
  await getButton(phone, 'Call 210 000 0002').click();
  await expect(phone.notifications.notice(/210 ?000 ?0002/)).toBeVisible();
});

test("a task's draft shows the office's notes", async ({ office, openLinkedPhone }) => {
  await office.addTask({ customerName: 'Example Hotel', notes: 'The key is at the reception' });
  const phone = await openLinkedPhone();
  await getTaskCard(phone, 'Example Hotel').click();
  await expect(getNotice(phone, 'Notes from the office')).toContainText('The key is at the reception');
});

test('the company switcher shows the count of open tasks', async ({ office, openLinkedPhone }) => {
  await Promise.all([office.addTask(), office.addTask(), office.addTask({ status: 'done', doneAt: new Date() })]);
  const phone = await openLinkedPhone();
  await activeCompany(phone).click();
  await expect(phone.getByRole('radio')).toContainText('2 open tasks');
});

test("a colleague from the office's roster is added with one tap", async ({ office, openLinkedPhone }) => {
  await office.addColleague('Άννα Δοκιμής');
  const editor = editorOn(await openLinkedPhone());
  await editor.startNew();
  await editor.enter({ colleagues: ['Άννα Δοκιμής'] });
  await expect(editor.section('colleagues').getByRole('checkbox')).toBeChecked();
});

test('an HTML response keeps the stored tasks and shows "Not updated"', async ({ office, openLinkedPhone }) => {
  await office.addTask();
  const phone = await openLinkedPhone();
  await phone.route('**/tasks', (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Hotel Wi-Fi</h1>' }));
  await getButton(phone, 'Refresh tasks').click();
  await expect(getNotice(phone, 'Not updated')).toContainText('The network may need you to sign in');
  await expect(getTaskCard(phone)).toBeVisible();
});

test('a revoked token shows "Rescan company QR" until a new code is scanned', async ({
  office,
  camera,
  watchdog,
  openLinkedPhone,
}) => {
  watchdog.expectFailedRequest(/status of 401/);
  const phone = await openLinkedPhone();
  await camera.show(await renderSetupCode(await office.reissueCode()));
  await office.addTask();
  await getButton(phone, 'Refresh tasks').click();
  await expect(getNotice(phone, 'Rescan company QR')).toBeVisible();

  await getButton(phone, 'Scan').click();
  await getButton(phone, 'Confirm').click();
  await expect(getTaskCard(phone)).toBeVisible();
  await expect(getNotice(phone, 'Rescan company QR')).toBeHidden();
});

test('taps: a task on Home reaches the share sheet in at most 9 taps', async ({ office, openLinkedPhone }) => {
  await office.addTask({ workType: null });
  const phone = await openLinkedPhone();
  const editor = editorOn(phone);
  await getButton(phone, 'Settings').click();
  await phone.getByRole('button', { name: 'Add your signature' }).click();
  await signAndSave(phone);
  await getButton(phone, 'Back').click();

  const getTapCount = await startCountingTaps(phone);
  await getTaskCard(phone).click();
  await editor.enter({ workType: 'breakdown', diagnosis: 'The cold room does not cool.' });
  await editor.button('times.departure.now').click();
  await signAsCustomer(phone);
  await finalizeReport(phone);
  await sharePdf(phone);

  // Task, work type, Now, customer's signature, Sign, Save, Finalize and Share.
  expect(await getTapCount()).toBe(8);
});
