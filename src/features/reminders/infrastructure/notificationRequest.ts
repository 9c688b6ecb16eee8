import {
  SchedulableTriggerInputTypes,
  type NotificationRequestInput,
  type NotificationTriggerInput,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { clockOf, DAY_MS, dayOf, localInstant, toZonedTime } from '@/shared/utils/days';

import type { Reminder } from '../domain/reminder';
import { dataFor } from './notificationPayload';

export const DOSE_CATEGORY = 'dose';

/** Undefined in the hour that the clocks repeat, where a date and time would mean its first pass. */
function calendarTrigger(at: number): NotificationTriggerInput | undefined {
  const wall = toZonedTime(at);
  if (localInstant(dayOf(wall), clockOf(wall)) !== at) return undefined;
  const [year, month, day, hour, minute] = wall.split(/\D/).map(Number);
  // With no zone of its own, it follows the phone's.
  return { type: SchedulableTriggerInputTypes.CALENDAR, year, month, day, hour, minute, second: 0 };
}

function triggerFor(
  { at, everyDays, followsClock }: Reminder,
  channelId?: string,
): NotificationTriggerInput {
  if (everyDays) {
    const seconds = (everyDays * DAY_MS) / 1000;
    return { type: SchedulableTriggerInputTypes.TIME_INTERVAL, seconds, repeats: true, channelId };
  }
  // Android refuses a calendar trigger.
  const onCalendar = followsClock && Platform.OS === 'ios' ? calendarTrigger(at) : undefined;
  return onCalendar ?? { type: SchedulableTriggerInputTypes.DATE, date: at, channelId };
}

export function requestFor(reminder: Reminder, channelId?: string): NotificationRequestInput {
  const { id, title, body, subject, everyDays } = reminder;
  return {
    identifier: id,
    content: {
      title,
      body,
      sound: true,
      // A repeating notice can come at any hour, so it lets a sleeper sleep.
      interruptionLevel: everyDays ? 'active' : 'timeSensitive',
      data: dataFor(subject),
      ...(subject.kind === 'doses' && { categoryIdentifier: DOSE_CATEGORY }),
    },
    trigger: triggerFor(reminder, channelId),
  };
}
