import { requireOptionalNativeModule } from 'expo';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { ReminderAccess, ReminderScheduler } from '../application/reminderScheduler';
import { DOSE_ACTIONS, type Reminder } from '../domain/reminder';
import { dataFor, readResponse } from './notificationPayload';

const CHANNEL = 'reminders';
const DOSE_CATEGORY = 'dose';
// Under the 64 and 500 that the systems hold.
const LIMITS = { ios: 60, android: 300 };
// iOS drops the milliseconds of a time, and refuses one that has then passed.
const SHORTEST_WAIT_MS = 1500;

const onAndroid = (): boolean => Platform.OS === 'android';

/** See `modules/exact-alarms`. iOS has no such module, and needs none. */
const exactAlarms = (): { areAllowed(): boolean; openSettings(): void } | null =>
  requireOptionalNativeModule('ExactAlarms');

/** Creating it again changes nothing that the person has set, and tells what they have. */
async function channelIsOn(): Promise<boolean> {
  if (!onAndroid()) return true;
  const channel = await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
  return channel?.importance !== Notifications.AndroidImportance.NONE;
}

async function access(): Promise<ReminderAccess> {
  if (!(await channelIsOn())) return 'refused';
  // Android's `granted` stays true when notifications are switched off; `status` does not.
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status !== 'granted') return canAskAgain && !granted ? 'unasked' : 'refused';
  return exactAlarms()?.areAllowed() === false ? 'inexact' : 'allowed';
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

async function schedule({ id, at, title, body, subject }: Reminder): Promise<void> {
  if (at < Date.now() + SHORTEST_WAIT_MS) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      data: dataFor(subject),
      ...(subject.kind === 'doses' && { categoryIdentifier: DOSE_CATEGORY }),
    },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: at,
      channelId: CHANNEL,
    },
  });
}

async function cancel(id: string): Promise<void> {
  await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.dismissNotificationAsync(id);
}

async function replanAll(plan: readonly Reminder[]): Promise<void> {
  await offerDoseActions();
  const planned = new Set(plan.map(({ id }) => id));
  const waiting = await Notifications.getAllScheduledNotificationsAsync();
  const shown = await Notifications.getPresentedNotificationsAsync();
  for (const { identifier } of [...waiting, ...shown.map(({ request }) => request)]) {
    if (!planned.has(identifier)) await cancel(identifier);
  }
  // Android's list can name alarms that it has lost, so all are set again, which replaces them.
  // One that is just due is left alone: it may be about to ring.
  const failures: unknown[] = [];
  for (const reminder of plan) await schedule(reminder).catch((error) => failures.push(error));
  if (failures.length > 0) throw failures[0];
}

export const scheduler: ReminderScheduler = {
  get limit() {
    return onAndroid() ? LIMITS.android : LIMITS.ios;
  },
  needsOpenPage: false,
  access,
  async requestAccess() {
    await Notifications.requestPermissionsAsync();
  },
  openSettings: async (state) =>
    state === 'inexact' ? exactAlarms()?.openSettings() : openSettings(),
  replanAll,
  cancel,
  showWhileOpen() {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
  },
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
