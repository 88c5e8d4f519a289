import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPermission } from './permission.js';

const CHANNEL_ID = 'tasks';
// iOS truncates a trigger date to seconds and rejects one in the past. Android discards it silently.
const MIN_TRIGGER_DELAY_MS = 2000;

const permission = createPermission(Notifications.getPermissionsAsync, Notifications.requestPermissionsAsync);

// Without a handler, notifications are suppressed while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Returns a trigger for `date`, or an immediate trigger if `date` is absent or too near. */
function createTrigger(date) {
  if (!date || date - Date.now() <= MIN_TRIGGER_DELAY_MS) return { channelId: CHANNEL_ID };
  return { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID };
}

export default {
  permission: permission.getStatus,

  async requestPermission(channelName) {
    // Android shows the permission prompt only after a channel exists. Repeating this call only updates the name.
    if (Platform.OS === 'android') {
      const importance = Notifications.AndroidImportance.HIGH;
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, { name: channelName, importance });
    }
    return permission.requestAccess();
  },

  async schedule({ id, title, body, at, data }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: createTrigger(at),
    });
  },

  async scheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => request.identifier);
  },

  async presentedIds() {
    const requests = (await Notifications.getPresentedNotificationsAsync()).map(({ request }) => request);
    // Android also lists notifications that the app did not schedule, such as a group summary.
    return requests.filter(({ content }) => content.data?.taskId).map(({ identifier }) => identifier);
  },

  async cancel(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },

  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  subscribeToTaps(listener) {
    let lastResponseKey = null;

    // The response that launched the app can arrive twice: as the last response and as an event.
    function handleResponse(response) {
      Notifications.clearLastNotificationResponse();
      const { date, request } = response.notification;
      const responseKey = `${request.identifier} ${date}`;
      if (responseKey === lastResponseKey) return;
      lastResponseKey = responseKey;
      listener(request.content.data);
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  },
};
