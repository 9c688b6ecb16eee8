import type { SugarTiming } from '@/features/readings/domain/reading';
import type { TestReminder } from '@/features/readings/domain/testReminder';
import { commit } from '@/shared/db/commit';
import { localState } from '@/shared/db/localState';
import type { Db } from '@/shared/db/tables';
import { sameData } from '@/shared/utils/canonicalJson';
import { Refusal } from '@/shared/utils/errors';

import { isCurrent } from '../domain/plan';
import type { Reminder } from '../domain/reminder';
import { canRing } from './reminderScheduler';
import { allowReminders, usePlanning, type ReminderSource } from './replanReminders';

/** A reminder to test sugar; without a slot, a trial of the reminders themselves. */
interface OneOff {
  at: number;
  slot?: SugarTiming;
}

/** `refused` means that notifications are off, so nothing rings until they are turned on. */
type Outcome = 'set' | 'refused';

export const TRIAL_SECONDS = 5;

const oneOffs = localState<OneOff[]>('oneOffReminders');

export const oneOffReminders: ReminderSource = async (db, { id, name, locked }) =>
  ((await oneOffs.read(db, id)) ?? []).map(({ at, slot }): Reminder => {
    const ring = { id: `once/${id}/${at}`, at };
    if (!slot) {
      const body = 'Your reminders will arrive like this.';
      return { ...ring, title: 'Test reminder', body, subject: { kind: 'notice' } };
    }
    return {
      ...ring,
      title: `${name}: ${locked ? 'time for a reading' : 'time to test your blood sugar'}`,
      body: 'Open this to add the reading.',
      subject: { kind: 'sugarTest', profileId: id, slot },
    };
  });

async function remindOnce(db: Db, profileId: string, wanted: OneOff): Promise<Outcome> {
  await commit(db, async (trx) => {
    const others = ((await oneOffs.read(trx, profileId)) ?? []).filter(
      (kept) => isCurrent(kept, Date.now()) && !sameData(kept.slot, wanted.slot),
    );
    await oneOffs.write(trx, [...others, wanted], profileId);
  });
  await allowReminders(db);
  const { access, problem } = usePlanning.getState();
  if (problem) throw new Refusal(`The reminder could not be set. ${problem}`);
  return access && canRing(access) ? 'set' : 'refused';
}

/** Replaces an earlier reminder for the same timing. */
export async function remindToTest(
  db: Db,
  profileId: string,
  { at, timing }: TestReminder,
): Promise<Outcome> {
  if (at <= Date.now()) throw new Refusal('That time has already passed.');
  return remindOnce(db, profileId, { at, slot: timing });
}

export async function sendTrialReminder(db: Db, profileId: string): Promise<Outcome> {
  // Answering the system's question can take longer than the wait.
  await allowReminders(db);
  return remindOnce(db, profileId, { at: Date.now() + TRIAL_SECONDS * 1000 });
}
