import { create } from 'zustand';

import type { Profile } from '@/features/profiles/domain/profile';
import { listProfiles } from '@/features/profiles/infrastructure/profileTable';
import { catchUpWithPhoneClock } from '@/shared/clock/phoneClock';
import type { Db } from '@/shared/db/tables';
import { explainError } from '@/shared/utils/errors';
import { oneRunAtATime } from '@/shared/utils/oneRunAtATime';
import { createPort } from '@/shared/utils/port';

import { planReminders } from '../domain/plan';
import type { Reminder } from '../domain/reminder';
import { canRing, reminderScheduler, type ReminderAccess } from './reminderScheduler';

/** With `locked`, no text may say anything about the person's health. */
export type Addressee = Pick<Profile, 'id' | 'name' | 'locked'>;

/** Gives a profile's reminders, including the first that lies beyond the planned days. */
export type ReminderSource = (db: Db, addressee: Addressee, now: number) => Promise<Reminder[]>;

export const reminderSources = createPort<readonly ReminderSource[]>('reminder sources');

/** How the last planning went. Empty until there has been one. */
export const usePlanning = create<{ access?: ReminderAccess; problem?: string }>(() => ({}));

async function wantedReminders(db: Db, now: number): Promise<Reminder[]> {
  const wanted: Reminder[] = [];
  for (const { id, name, locked } of await listProfiles(db)) {
    for (const source of reminderSources.get()) {
      wanted.push(...(await source(db, { id, name, locked }, now)));
    }
  }
  return wanted;
}

async function replanNow(db: Db): Promise<void> {
  try {
    await catchUpWithPhoneClock();
    const scheduler = reminderScheduler.get();
    const access = await scheduler.access();
    const wanted = canRing(access) ? await wantedReminders(db, Date.now()) : [];
    await scheduler.replanAll(planReminders(wanted, Date.now(), scheduler.limit));
    usePlanning.setState({ access, problem: undefined });
  } catch (error) {
    usePlanning.setState({ problem: explainError(error) });
  }
}

/** Plans for every profile. A failure is kept in `usePlanning` for the screens to show. */
export const replanReminders = oneRunAtATime(replanNow);

/** Asks for notifications if the system still lets it, and plans with the answer. */
export async function allowReminders(db: Db): Promise<void> {
  const scheduler = reminderScheduler.get();
  if ((await scheduler.access()) === 'unasked') await scheduler.requestAccess();
  await replanReminders(db);
}
