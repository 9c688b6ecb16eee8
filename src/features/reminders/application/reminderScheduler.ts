import { createPort } from '@/shared/utils/port';

import type { Capacity } from '../domain/plan';
import type { Reminder, ReminderResponse } from '../domain/reminder';

/**
 * `inexact` is Android without exact alarms: reminders come, but can be an hour late. With
 * `silent` they come without a sound, which the person has chosen in the system's settings.
 */
export type ReminderAccess = 'allowed' | 'silent' | 'inexact' | 'unasked' | 'refused';

export const canRing = (access: ReminderAccess): boolean =>
  access !== 'unasked' && access !== 'refused';

export interface ReminderScheduler {
  capacity: Capacity;
  needsOpenPage: boolean;
  /** Called as the app's code starts. From then on a reminder is shown although the app is open. */
  start(): void;
  access(): Promise<ReminderAccess>;
  /** Shows the system's question. */
  requestAccess(): Promise<void>;
  /** Opens the system page that can mend this state. */
  openSettings(access: ReminderAccess): Promise<void>;
  /**
   * Schedules the plan's future, and cancels whatever is not in it, rung or not. Work that can
   * wait is left to the next call as soon as `isOutdated` says that one is coming.
   */
  replanAll(plan: readonly Reminder[], isOutdated: () => boolean): Promise<void>;
  /** Takes away a reminder that is showing. */
  dismiss(id: string): Promise<void>;
  /** Includes the response that started the app. One response may arrive more than once. */
  onResponse(listener: (response: ReminderResponse) => void): () => void;
}

export const reminderScheduler = createPort<ReminderScheduler>('reminder scheduler');
