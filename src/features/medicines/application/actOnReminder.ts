import { reminderScheduler } from '@/features/reminders/application/reminderScheduler';
import { replanReminders } from '@/features/reminders/application/replanReminders';
import type { ReminderResponse } from '@/features/reminders/domain/reminder';
import { catchUpWithPhoneClock } from '@/shared/clock/phoneClock';
import type { Db } from '@/shared/db/tables';

import { answerReminder } from './answerDose';

/**
 * Saves a button's answer, and only then takes the reminder away and plans the next ones.
 * Returns the number of doses that it answered.
 */
export async function actOnReminder(
  db: Db,
  { reminderId, subject, action }: ReminderResponse,
): Promise<number> {
  await catchUpWithPhoneClock();
  const answered =
    subject.kind === 'doses' && action !== 'open'
      ? await answerReminder(db, reminderId, subject, action)
      : 0;
  await reminderScheduler.get().dismiss(reminderId);
  await replanReminders(db);
  return answered;
}
