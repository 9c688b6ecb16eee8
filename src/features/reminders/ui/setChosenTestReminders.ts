import { testReminderChosen } from '@/features/readings/application/testReminderChosen';
import type { TestReminder } from '@/features/readings/domain/testReminder';
import type { Db } from '@/shared/db/tables';
import { showFailure, showMessage } from '@/shared/ui/snackbar';
import { nameTimeOf } from '@/shared/utils/dateWords';

import { remindToTest } from '../application/remindToTest';

async function setAndTell(db: Db, profileId: string, reminder: TestReminder): Promise<void> {
  showMessage(
    (await remindToTest(db, profileId, reminder)) === 'set'
      ? `Saved. You will be reminded to test at ${nameTimeOf(reminder.at)}.`
      : 'Saved, but the reminder cannot ring: notifications are off. See the Medicines tab.',
  );
}

/** Sets each reminder that is asked for in the reading form. Returns the function that stops. */
export const setChosenTestReminders = (db: Db): (() => void) =>
  testReminderChosen.listen(
    ({ profileId, reminder }) => void setAndTell(db, profileId, reminder).catch(showFailure),
  );
