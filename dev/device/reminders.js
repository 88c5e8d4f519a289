import { clear, createStore, del, keys, set, values } from 'idb-keyval';
import { showNotice } from './systemLayer.js';

const PERMISSION = 'preview.notificationPermission';
const OPENING_TAP = 'preview.openingTap';
const MOST_PENDING_ON_IOS = 64;

// Like a phone's alarms, these outlive the app and its own storage.
const pending = createStore('fieldslip-reminders', 'pending');
const timers = new Map();
const shown = new Map();
const tapListeners = new Set();

const permission = () => sessionStorage.getItem(PERMISSION) ?? 'undetermined';

function dismiss(id) {
  shown.get(id)?.notice.remove();
  shown.delete(id);
}

function tap(data) {
  if (tapListeners.size === 0) sessionStorage.setItem(OPENING_TAP, JSON.stringify(data));
  tapListeners.forEach((listener) => listener(data));
}

async function fire({ id, title, body, data }) {
  await del(id, pending);
  if (permission() !== 'granted') return;
  dismiss(id);
  const notice = showNotice(`${title}\n${body}`, { onTap: () => tap(data), onGone: () => shown.delete(id) });
  shown.set(id, { notice, data });
}

function arm(reminder) {
  clearTimeout(timers.get(reminder.id));
  const wait = (reminder.at ?? 0) - Date.now();
  if (wait <= 0) fire(reminder);
  // Looking again every second follows a clock that is moved.
  else timers.set(reminder.id, setTimeout(arm, Math.min(wait, 1000), reminder));
}

export const reminders = {
  permission: async () => permission(),

  async requestPermission() {
    if (permission() === 'undetermined') sessionStorage.setItem(PERMISSION, 'granted');
    return permission();
  },

  async schedule(reminder) {
    const others = (await keys(pending)).filter((id) => id !== reminder.id);
    if (others.length >= MOST_PENDING_ON_IOS) throw new Error('iOS holds no more reminders');
    await set(reminder.id, reminder, pending);
    arm(reminder);
  },

  scheduledIds: () => keys(pending),
  presentedIds: async () => [...shown.keys()],

  async cancel(id) {
    clearTimeout(timers.get(id));
    dismiss(id);
    await del(id, pending);
  },

  async cancelAll() {
    timers.forEach((timer) => clearTimeout(timer));
    [...shown.keys()].forEach(dismiss);
    await clear(pending);
  },

  subscribeToTaps(listener) {
    tapListeners.add(listener);
    const openingTap = sessionStorage.getItem(OPENING_TAP);
    sessionStorage.removeItem(OPENING_TAP);
    if (openingTap) listener(JSON.parse(openingTap));
    return () => void tapListeners.delete(listener);
  },
};

export const notifications = {
  /** Sets the alarms of an earlier run going again. */
  resume: async () => (await values(pending)).forEach(arm),

  setPermission: (status) => sessionStorage.setItem(PERMISSION, status),

  /** Makes the next load a cold start from a tap on the newest notice. */
  tapWhileClosed: () => sessionStorage.setItem(OPENING_TAP, JSON.stringify([...shown.values()].at(-1).data)),
};
