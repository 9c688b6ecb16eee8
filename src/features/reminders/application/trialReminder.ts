import type { Db } from '@/shared/db/tables';
import { MINUTE_MS } from '@/shared/utils/days';

import { allowReminders, confirmReminders, type ReminderSource } from './replanReminders';

export const TRIAL_SECONDS = 5;
const SHOWN_MS = 10 * MINUTE_MS;

let trial: { profileId: string; at: number } | undefined;

export const trialReminder: ReminderSource = async (_db, { id }) =>
  trial?.profileId === id
    ? [
        {
          id: `trial/${trial.at}`,
          purpose: 'timer',
          at: trial.at,
          until: trial.at + SHOWN_MS,
          title: 'Sample reminder',
          body: 'Your reminders will arrive like this.',
          subject: { kind: 'notice' },
        },
      ]
    : [];

/** Lets a person see and hear a reminder. False means that notifications are off. */
export async function sendTrialReminder(db: Db, profileId: string): Promise<boolean> {
  // Answering the system's question can take longer than the wait.
  await allowReminders(db);
  trial = { profileId, at: Date.now() + TRIAL_SECONDS * 1000 };
  return confirmReminders(db);
}
