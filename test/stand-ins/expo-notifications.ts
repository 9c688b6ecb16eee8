import { Platform } from 'react-native';

import { localInstant } from '@/shared/utils/days';

// The library's own types and payload mapping, over a system that exists only in memory.
const { mapNotificationRequest, mapNotificationResponse } = jest.requireActual(
  'expo-notifications/build/utils/mapNotificationResponse',
);
export const { AndroidImportance, AndroidNotificationVisibility } = jest.requireActual(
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
  channels: new Map(),
  /** Android's list still names an alarm that a force stop has taken. */
  lostAlarms: new Set(),
  mostWaiting: 0,
  timesScheduled: 0,
  lastResponse: null,
  handler: undefined,
  refuses: (_request) => false,
});

const two = (number) => String(number).padStart(2, '0');

/** When a waiting request rings next. A calendar trigger is read on the phone's present clock. */
export function ringsAt({ trigger, repeatsAt }) {
  if (trigger.type === 'timeInterval') return repeatsAt;
  if (trigger.type === 'date') return trigger.date;
  const { year, month, day, hour, minute, second } = trigger;
  const time = `${two(hour)}:${two(minute)}`;
  return localInstant(`${year}-${two(month)}-${two(day)}`, time) + second * 1000;
}

/** A request as the native side writes it. */
function nativeRequest({ identifier, content: { data, ...content }, trigger }) {
  return onIos()
    ? { identifier, content: { ...content, data }, trigger: { type: trigger.type } }
    : { identifier, content: { ...content, dataString: JSON.stringify(data) }, trigger };
}

/** An Android channel as it is when nobody has changed its settings. */
export const aChannel = (id, settings = {}) => ({
  id,
  importance: AndroidImportance.HIGH,
  sound: 'default',
  enableVibrate: false,
  bypassDnd: false,
  lockscreenVisibility: AndroidNotificationVisibility.UNKNOWN,
  ...settings,
});

/** The phone's side. */
export const system = {
  ...fresh(),
  tasks: new Set(),
  reset: () => Object.assign(system, fresh()),
  /** The requests that will really ring, soonest first. */
  armed: () =>
    [...system.waiting.values()]
      .filter(({ identifier }) => !system.lostAlarms.has(identifier))
      .map((request) => [ringsAt(request), request])
      .sort(([a], [b]) => a - b)
      .map(([, request]) => request),
  /** Shows the notifications that have come due, and returns them. */
  deliver() {
    const due = system.armed().filter((request) => ringsAt(request) <= Date.now());
    for (const request of due) {
      const { identifier, trigger, repeatsAt } = request;
      system.shown.set(identifier, request);
      if (!trigger.repeats) system.waiting.delete(identifier);
      else
        system.waiting.set(identifier, {
          ...request,
          repeatsAt: repeatsAt + trigger.seconds * 1000,
        });
    }
    return due;
  },
  /** A response as the native side writes it, which is also what a task gets. */
  rawResponse(request, actionIdentifier) {
    const date = ringsAt(request) / (onIos() ? 1000 : 1);
    return { actionIdentifier, notification: { date, request: nativeRequest(request) } };
  },
  /** Tells the listeners, and keeps the response for an app that has none yet. */
  tap(request, actionIdentifier = DEFAULT_ACTION_IDENTIFIER) {
    const response = mapNotificationResponse(system.rawResponse(request, actionIdentifier));
    system.lastResponse = response;
    system.listeners.forEach((listener) => listener(response));
  },
};

export async function scheduleNotificationAsync(input) {
  const { identifier, trigger } = input;
  const request = { ...input, repeatsAt: Date.now() + trigger.seconds * 1000 };
  if (system.refuses(request)) throw new Error('Failed to schedule notification');
  if (onIos() && trigger.type === 'date' && Math.floor(trigger.date / 1000) * 1000 <= Date.now()) {
    throw new Error('time interval must be greater than 0');
  }
  if (!onIos() && trigger.type === 'calendar') throw new Error('Not supported on Android');
  if (!onIos() && !system.channels.has(trigger.channelId)) throw new Error('No such channel');
  system.waiting.delete(identifier);
  system.lostAlarms.delete(identifier);
  if (system.waiting.size >= (onIos() ? 64 : 500)) throw new Error('Too many notifications');
  if (ringsAt(request) > Date.now()) system.waiting.set(identifier, request);
  system.mostWaiting = Math.max(system.mostWaiting, system.waiting.size);
  system.timesScheduled += 1;
  return identifier;
}

const listed = (requests) =>
  [...requests.values()].map((request) => mapNotificationRequest(nativeRequest(request)));

export const getAllScheduledNotificationsAsync = async () => listed(system.waiting);
export const getPresentedNotificationsAsync = async () =>
  listed(system.shown).map((request) => ({ request }));
export const cancelScheduledNotificationAsync = async (id) => void system.waiting.delete(id);
export const dismissNotificationAsync = async (id) => void system.shown.delete(id);
export const setNotificationCategoryAsync = async (id, actions) =>
  void system.categories.set(id, actions);
export const getNotificationChannelAsync = async (id) => system.channels.get(id) ?? null;

export async function setNotificationChannelAsync(id, settings) {
  if (!system.channels.has(id)) system.channels.set(id, aChannel(id, settings));
  return system.channels.get(id);
}

export async function deleteNotificationChannelAsync(id) {
  system.channels.delete(id);
  for (const [identifier, { trigger }] of system.shown) {
    if (trigger.channelId === id) system.shown.delete(identifier);
  }
}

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
