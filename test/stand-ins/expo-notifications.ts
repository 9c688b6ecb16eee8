import { Platform } from 'react-native';

// The library's own types and payload mapping, over a system that exists only in memory.
const { mapNotificationResponse } = jest.requireActual(
  'expo-notifications/build/utils/mapNotificationResponse',
);
export const { AndroidImportance } = jest.requireActual(
  'expo-notifications/build/NotificationChannelManager.types',
);
export const { SchedulableTriggerInputTypes } = jest.requireActual(
  'expo-notifications/build/Notifications.types',
);
export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';

const onIos = () => Platform.OS === 'ios';

export const PERMISSIONS = {
  granted: { status: 'granted', granted: true, canAskAgain: true },
  unasked: { status: 'undetermined', granted: false, canAskAgain: true },
  denied: { status: 'denied', granted: false, canAskAgain: false },
  switchedOff: { status: 'denied', granted: true, canAskAgain: true },
};

const fresh = () => ({
  waiting: new Map(),
  shown: new Map(),
  categories: new Map(),
  listeners: new Set(),
  permission: PERMISSIONS.granted,
  answerToRequest: PERMISSIONS.granted,
  channelImportance: undefined,
  lastResponse: null,
  handler: undefined,
  refuses: (_request) => false,
});

/** The phone's side. */
export const system = {
  ...fresh(),
  tasks: new Set(),
  reset: () => Object.assign(system, fresh()),
  /** Shows the notifications that have come due, and returns them. */
  deliver() {
    const due = [...system.waiting.values()].filter(({ trigger }) => trigger.date <= Date.now());
    for (const request of due) {
      system.waiting.delete(request.identifier);
      system.shown.set(request.identifier, request);
    }
    return due;
  },
  /** A response as the native side writes it, which is also what a task gets. */
  rawResponse({ identifier, content: { data, ...content }, trigger }, actionIdentifier) {
    const request = onIos()
      ? { identifier, content: { ...content, data }, trigger: { type: 'timeInterval' } }
      : { identifier, content: { ...content, dataString: JSON.stringify(data) }, trigger };
    const date = onIos() ? trigger.date / 1000 : trigger.date;
    return { actionIdentifier, notification: { date, request } };
  },
  /** Tells the listeners, and keeps the response for an app that has none yet. */
  tap(request, actionIdentifier = DEFAULT_ACTION_IDENTIFIER) {
    const response = mapNotificationResponse(system.rawResponse(request, actionIdentifier));
    system.lastResponse = response;
    system.listeners.forEach((listener) => listener(response));
  },
};

export async function scheduleNotificationAsync(request) {
  const { identifier, trigger } = request;
  if (system.refuses(request)) throw new Error('Failed to schedule notification');
  if (onIos() && Math.floor(trigger.date / 1000) * 1000 <= Date.now()) {
    throw new Error('time interval must be greater than 0');
  }
  system.waiting.delete(identifier);
  if (system.waiting.size >= (onIos() ? 64 : 500)) throw new Error('Too many notifications');
  if (trigger.date > Date.now()) system.waiting.set(identifier, request);
  return identifier;
}

export const getAllScheduledNotificationsAsync = async () => [...system.waiting.values()];
export const getPresentedNotificationsAsync = async () =>
  [...system.shown.values()].map((request) => ({ request }));
export const cancelScheduledNotificationAsync = async (id) => void system.waiting.delete(id);
export const dismissNotificationAsync = async (id) => void system.shown.delete(id);
export const setNotificationCategoryAsync = async (id, actions) =>
  void system.categories.set(id, actions);
export const setNotificationChannelAsync = async (id, channel) => ({
  id,
  importance: system.channelImportance ?? channel.importance,
});
export const getPermissionsAsync = async () => system.permission;
export const requestPermissionsAsync = async () => (system.permission = system.answerToRequest);
export const setNotificationHandler = (handler) => void (system.handler = handler);
export const getLastNotificationResponse = () => system.lastResponse;
export const clearLastNotificationResponse = () => void (system.lastResponse = null);
export const registerTaskAsync = async (name) => void system.tasks.add(name);

export function addNotificationResponseReceivedListener(listener) {
  system.listeners.add(listener);
  return { remove: () => system.listeners.delete(listener) };
}
