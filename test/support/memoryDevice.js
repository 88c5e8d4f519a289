import { randomUUID } from 'node:crypto';
import { createListeners } from '../../src/helpers/listeners.js';
import { createMemoryFiles } from './memoryFiles.js';
import { createMemoryImages } from './memoryImages.js';
import { createNodeSqlite } from './nodeSqlite.js';

// Android's limit for one AsyncStorage value, and iOS's for pending notifications.
const MAX_VALUE_BYTES = 2 * 1024 * 1024;
const MAX_PENDING_REMINDERS = 64;

function createKeyValue() {
  const stored = new Map();
  return {
    stored,
    getItem: async (key) => stored.get(key) ?? null,
    async setItem(key, value) {
      if (typeof value !== 'string') throw new TypeError(`The value of ${key} is not a string: ${value}`);
      if (Buffer.byteLength(value) > MAX_VALUE_BYTES) throw new Error(`${key} exceeds ${MAX_VALUE_BYTES} bytes`);
      stored.set(key, value);
    },
    removeItem: async (key) => void stored.delete(key),
    clear: async () => stored.clear(),
  };
}

function createNetwork() {
  const { subscribe, notify } = createListeners();
  let isConnected = true;
  return {
    subscribe,
    isConnected: async () => isConnected,
    setConnected(value) {
      isConnected = value;
      notify(value);
    },
  };
}

function createSharing(files) {
  const shared = [];
  let isSharing = false;
  return {
    shared,
    async share(path, options) {
      if (isSharing) throw new Error(`Cannot share ${path} while another share is pending`);
      isSharing = true;
      try {
        shared.push({ path, bytes: await files.read(path), ...options });
      } finally {
        isSharing = false;
      }
    },
  };
}

function createReminders() {
  const taps = createListeners();
  const scheduled = new Map();
  const reminders = {
    scheduled,
    shownAtOnce: [],
    answer: 'granted',
    tap: taps.notify,
    subscribeToTaps: taps.subscribe,
    permission: async () => reminders.answer,
    requestPermission: async () => reminders.answer,
    async schedule(reminder) {
      if (reminder.at && !scheduled.has(reminder.id) && scheduled.size >= MAX_PENDING_REMINDERS) {
        throw new Error(`More than ${MAX_PENDING_REMINDERS} reminders are pending`);
      }
      if (reminder.at) scheduled.set(reminder.id, reminder);
      else reminders.shownAtOnce.push(reminder);
    },
    scheduledIds: async () => [...scheduled.keys()],
    presentedIds: async () => reminders.shownAtOnce.map(({ id }) => id),
    cancel: async (id) => void scheduled.delete(id),
    cancelAll: async () => scheduled.clear(),
  };
  return reminders;
}

/**
 * A phone's device for Node: a real SQLite, and everything else in memory. It outlives the services built on it, as a
 * phone outlives the app. With `directory`, the database is a file there. Set `clock` to a Date to stop time.
 */
export function createMemoryDevice({ directory } = {}) {
  const files = createMemoryFiles();
  const appStates = createListeners();
  const device = {
    platform: 'android',
    appVersion: '1.0.0',
    clock: null,
    now: () => new Date(device.clock ?? Date.now()),
    newId: () => randomUUID(),
    sqlite: createNodeSqlite(directory),
    keyValue: createKeyValue(),
    files,
    images: createMemoryImages(files),
    printer: {
      cssPageMargin: '0',
      toPdf: async (html) => files.addTemporary(Buffer.from(`%PDF-1.4\n${html}\n%%EOF\n`)),
    },
    sharing: createSharing(files),
    network: createNetwork(),
    appState: { subscribe: appStates.subscribe, set: appStates.notify },
    reminders: createReminders(),
  };
  return device;
}
