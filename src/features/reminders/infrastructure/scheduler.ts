import { requireOptionalNativeModule } from 'expo';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { ReminderAccess, ReminderScheduler } from '../application/reminderScheduler';
import type { Capacity } from '../domain/plan';
import { DOSE_ACTIONS, overlap, type Reminder } from '../domain/reminder';
import { dropFormerChannel, reminderChannel } from './androidChannel';
import { readResponse, readSubject } from './notificationPayload';
import { DOSE_CATEGORY, requestFor } from './notificationRequest';

// The slots stay under the 64 and 500 that the systems hold.
const CAPACITIES = {
  ios: { slots: 60, days: 60, doseDays: 10 },
  android: { slots: 450, days: 60, doseDays: 60 },
} satisfies Record<string, Capacity>;
// iOS drops the milliseconds of a time, and refuses one that has then passed.
const SHORTEST_WAIT_MS = 1500;

const onAndroid = (): boolean => Platform.OS === 'android';

/** See `modules/exact-alarms`. iOS has no such module, and needs none. */
const exactAlarms = (): { areAllowed(): boolean; openSettings(): void } | null =>
  requireOptionalNativeModule('ExactAlarms');

/**
 * What this run of the app has scheduled, by id. Android's own list also names alarms that were
 * lost when the app was force-stopped, so each run sets every reminder once.
 */
const scheduled = new Map<string, string>();

async function access(): Promise<ReminderAccess> {
  const channel = onAndroid() ? await reminderChannel() : null;
  if (channel?.importance === Notifications.AndroidImportance.NONE) return 'refused';
  // Android's `granted` stays true when notifications are switched off; `status` does not.
  const { status, granted, canAskAgain, ios } = await Notifications.getPermissionsAsync();
  if (status !== 'granted') return canAskAgain && !granted ? 'unasked' : 'refused';
  if (exactAlarms()?.areAllowed() === false) return 'inexact';
  const sounds = channel
    ? channel.importance >= Notifications.AndroidImportance.DEFAULT && channel.sound !== null
    : ios?.allowsSound !== false;
  return sounds ? 'allowed' : 'silent';
}

async function offerDoseActions(): Promise<void> {
  // iOS delivers no button to a killed app unless the button opens it. Android runs a task.
  const options = { opensAppToForeground: !onAndroid() };
  await Notifications.setNotificationCategoryAsync(
    DOSE_CATEGORY,
    Object.entries(DOSE_ACTIONS).map(([identifier, buttonTitle]) => ({
      identifier,
      buttonTitle,
      options,
    })),
  );
}

/** One that rang under another id, as before a change of zone, stays unless its words could leak. */
function stillStands(shown: Notifications.NotificationRequest, rung: readonly Reminder[]): boolean {
  const subject = readSubject(shown);
  // Removing Android's own summary of several reminders would remove them all.
  if (!subject) return true;
  return rung.some(
    (each) => each.id === shown.identifier || (!each.locked && overlap(each.subject, subject)),
  );
}

/** Returns how many are still showing. */
async function dismissSettled(plan: readonly Reminder[]): Promise<number> {
  const shown = (await Notifications.getPresentedNotificationsAsync()).map((each) => each.request);
  const rung = plan.filter(({ at }) => at < Date.now() + SHORTEST_WAIT_MS);
  const settled = shown.filter((request) => !stillStands(request, rung));
  for (const { identifier } of settled) await Notifications.dismissNotificationAsync(identifier);
  return shown.length - settled.length;
}

/** Returns the ids that are still waiting. */
async function cancelUnplanned(plan: readonly Reminder[]): Promise<Set<string>> {
  const planned = new Set(plan.map(({ id }) => id));
  const waiting = new Set<string>();
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (planned.has(identifier)) waiting.add(identifier);
    else await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  for (const id of scheduled.keys()) if (!waiting.has(id)) scheduled.delete(id);
  return waiting;
}

async function replanAll(plan: readonly Reminder[], isOutdated: () => boolean): Promise<void> {
  await offerDoseActions();
  const channelId = onAndroid() ? (await reminderChannel())?.id : undefined;
  const showing = await dismissSettled(plan);
  const waiting = await cancelUnplanned(plan);
  // An alarm that was set without exact access stays inexact until it is set again.
  const exact = exactAlarms()?.areAllowed();
  const failures: unknown[] = [];

  async function schedule(reminder: Reminder): Promise<void> {
    const { id, at, title, body, subject } = reminder;
    const version = JSON.stringify([title, body, subject, channelId, exact]);
    // One that is just due is left alone: it may be about to ring.
    if (scheduled.get(id) === version || at < Date.now() + SHORTEST_WAIT_MS) return;
    await Notifications.scheduleNotificationAsync(requestFor(reminder, channelId)).then(
      () => scheduled.set(id, version),
      (error) => failures.push(error),
    );
  }

  // What is missing or has changed comes first. Renewing the rest takes Android some seconds.
  const isRenewal = ({ id }: Reminder): boolean => waiting.has(id) && !scheduled.has(id);
  const renewals = plan.filter(isRenewal);
  for (const reminder of plan.filter((each) => !isRenewal(each))) await schedule(reminder);
  for (const reminder of renewals) if (!isOutdated()) await schedule(reminder);
  if (failures.length > 0) throw failures[0];
  if (channelId && showing === 0 && !isOutdated()) await dropFormerChannel(channelId);
}

export const scheduler: ReminderScheduler = {
  get capacity() {
    return onAndroid() ? CAPACITIES.android : CAPACITIES.ios;
  },
  needsOpenPage: false,
  start() {
    scheduled.clear();
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
  },
  access,
  async requestAccess() {
    await Notifications.requestPermissionsAsync();
  },
  openSettings: async (state) =>
    state === 'inexact' ? exactAlarms()?.openSettings() : openSettings(),
  replanAll,
  // Android leaves a notification showing after one of its buttons is pressed.
  dismiss: (id) => Notifications.dismissNotificationAsync(id),
  onResponse(listener) {
    const pass = (raw: Notifications.NotificationResponse | null): void => {
      if (!raw) return;
      Notifications.clearLastNotificationResponse();
      const response = readResponse(raw);
      if (response) listener(response);
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(pass);
    pass(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
