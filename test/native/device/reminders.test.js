import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import reminders from '../../../src/services/device/reminders.js';
import { GRANTED, UNDETERMINED } from '../support/permissions.js';

jest.mock('expo-notifications', () => require('../support/expoNotificationsMock.js'));

const DATA = { companyId: 'c1', taskId: 't1' };
const REMINDER = { id: 'c1/t1', title: 'Example Hotel', body: 'Due 10:00', data: DATA };
const RESPONSE = { notification: { date: 1000, request: { identifier: 'c1/t1', content: { data: DATA } } } };

// The wrapper registers its handler on import, and mock calls are cleared before each test.
const [notificationHandler] = Notifications.setNotificationHandler.mock.lastCall;

test('notifications are shown in the foreground', async () => {
  expect(await notificationHandler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldShowList: true,
  });
});

test('requestPermission creates the Android channel before it prompts', async () => {
  let channelsAtPrompt;
  Notifications.getPermissionsAsync.mockResolvedValue(UNDETERMINED);
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelsAtPrompt = [...Notifications.setNotificationChannelAsync.mock.calls];
    return GRANTED;
  });

  await reminders.requestPermission('Tasks');

  const channel = ['tasks', { name: 'Tasks', importance: Notifications.AndroidImportance.HIGH }];
  expect(channelsAtPrompt).toEqual(Platform.select({ android: [channel], ios: [] }));
});

test('schedule uses a date trigger for a future time', async () => {
  const date = new Date(Date.now() + 3_600_000);

  await reminders.schedule({ ...REMINDER, at: date });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'c1/t1',
    content: { title: 'Example Hotel', body: 'Due 10:00', data: DATA, sound: true },
    trigger: { type: 'date', date, channelId: 'tasks' },
  });
});

test.each([
  ['null', null],
  ['in the past', new Date(0)],
  ['within a second', new Date(Date.now() + 1000)],
])('schedule uses an immediate trigger if the time is %s', async (description, at) => {
  await reminders.schedule({ ...REMINDER, at });

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({ channelId: 'tasks' });
});

test('presentedIds lists only the notifications of tasks', async () => {
  Notifications.getPresentedNotificationsAsync.mockResolvedValueOnce([
    { request: { identifier: 'c1/t1', content: { data: { companyId: 'c1', taskId: 't1' } } } },
    { request: { identifier: 'group-summary', content: { data: null } } },
  ]);

  expect(await reminders.presentedIds()).toEqual(['c1/t1']);
});

test('cancel removes both the scheduled and the delivered notification', async () => {
  await reminders.cancel('c1/t1');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('c1/t1');
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('c1/t1');
});

describe('subscribeToTaps', () => {
  const emitResponse = (response) => Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](response);

  test('delivers a tap while the app is running', () => {
    const listener = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValue(null);

    reminders.subscribeToTaps(listener);
    emitResponse(RESPONSE);

    expect(listener.mock.calls).toEqual([[DATA]]);
  });

  test('delivers the launch tap once, even if it also arrives as an event', () => {
    const listener = jest.fn();
    Notifications.getLastNotificationResponse.mockReturnValue(RESPONSE);

    reminders.subscribeToTaps(listener);
    expect(listener.mock.calls).toEqual([[DATA]]);

    emitResponse(RESPONSE);
    expect(listener.mock.calls).toEqual([[DATA]]);
  });
});
