import { createPort } from '@/shared/utils/port';

import type { Reminder, ReminderResponse } from '../domain/reminder';

/** `inexact` is Android without exact alarms: reminders come, but can be an hour late. */
export type ReminderAccess = 'allowed' | 'inexact' | 'unasked' | 'refused';

export const canRing = (access: ReminderAccess): boolean =>
  access === 'allowed' || access === 'inexact';

export interface ReminderScheduler {
  /** How many reminders may wait at once. */
  limit: number;
  needsOpenPage: boolean;
  /** From now on, a reminder that falls due is shown although the app is open. */
  showWhileOpen(): void;
  access(): Promise<ReminderAccess>;
  /** Shows the system's question. */
  requestAccess(): Promise<void>;
  /** Opens the system page that can mend this state. */
  openSettings(access: ReminderAccess): Promise<void>;
  /** Schedules the plan's future, and cancels whatever is not in it, rung or not. */
  replanAll(plan: readonly Reminder[]): Promise<void>;
  cancel(id: string): Promise<void>;
  /** Includes the response that started the app. One response may arrive more than once. */
  onResponse(listener: (response: ReminderResponse) => void): () => void;
}

export const reminderScheduler = createPort<ReminderScheduler>('reminder scheduler');
