import { actOnReminder } from '@/features/medicines/application/actOnReminder';
import { ANSWER_MESSAGES } from '@/features/medicines/ui/statusLooks';
import { switchToProfile } from '@/features/profiles/application/access';
import { reminderScheduler } from '@/features/reminders/application/reminderScheduler';
import type { ReminderResponse, Subject } from '@/features/reminders/domain/reminder';
import type { Db } from '@/shared/db/tables';
import { showFailure, showMessage } from '@/shared/ui/snackbar';
import { weekdayAndDate } from '@/shared/utils/dateWords';
import { localDay } from '@/shared/utils/days';

import { navigateFor } from './navigateFor';

function open(subject: Subject): void {
  if (subject.kind === 'notice') return;
  const { profileId } = subject;
  switchToProfile(profileId);
  if (subject.kind === 'doses') {
    navigateFor(profileId, 'Doses', { day: subject.day, ids: subject.ids.join(',') });
  } else {
    navigateFor(profileId, 'AddReading', subject.form);
  }
}

async function respond(db: Db, response: ReminderResponse): Promise<void> {
  const { action, subject } = response;
  if (action === 'open') open(subject);
  const answered = await actOnReminder(db, response);
  if (action === 'open' || subject.kind !== 'doses' || answered === 0) return;
  const itsDay = subject.day === localDay() ? '' : `, for ${weekdayAndDate(subject.day)}`;
  showMessage(`${ANSWER_MESSAGES[action]}${itsDay}`);
}

/** Acts on each tap on a reminder. Returns the function that stops. */
export const respondToReminders = (db: Db): (() => void) =>
  reminderScheduler.get().onResponse((response) => void respond(db, response).catch(showFailure));
