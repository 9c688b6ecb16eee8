import { create } from 'zustand';

import type { Profile } from '@/features/profiles/domain/profile';
import { listProfiles } from '@/features/profiles/infrastructure/profileTable';
import { catchUpWithPhoneClock } from '@/shared/clock/phoneClock';
import type { Db } from '@/shared/db/tables';
import { addDays, localDay, localInstant, type Day } from '@/shared/utils/days';
import { explainError, Refusal } from '@/shared/utils/errors';
import { oneRunAtATime } from '@/shared/utils/oneRunAtATime';
import { createPort } from '@/shared/utils/port';

import { planReminders, type Plan } from '../domain/plan';
import type { Reminder } from '../domain/reminder';
import { canRing, reminderScheduler, type ReminderAccess } from './reminderScheduler';

/** With `locked`, no text may say anything about the person's health. */
export type Addressee = Pick<Profile, 'id' | 'name' | 'locked'>;

export interface Span {
  now: number;
  lastDay: Day;
}

/** Gives a profile's reminders up to the last day, and at least the first one after it. */
export type ReminderSource = (db: Db, addressee: Addressee, span: Span) => Promise<Reminder[]>;

export const reminderSources = createPort<readonly ReminderSource[]>('reminder sources');

interface Planning extends Partial<Omit<Plan, 'reminders'>> {
  access?: ReminderAccess;
  problem?: string;
}

/** How the last planning went. Empty until there has been one. */
export const usePlanning = create<Planning>(() => ({}));

async function wantedReminders(db: Db, span: Span): Promise<Reminder[]> {
  const wanted: Reminder[][] = [];
  for (const { id, name, locked } of await listProfiles(db)) {
    for (const source of reminderSources.get()) {
      wanted.push(await source(db, { id, name, locked }, span));
    }
  }
  return wanted.flat();
}

let requests = 0;

const replanInTurn = oneRunAtATime(async (db: Db) => {
  const request = requests;
  try {
    await catchUpWithPhoneClock();
    const scheduler = reminderScheduler.get();
    const access = await scheduler.access();
    const now = Date.now();
    const lastDay = addDays(localDay(now), scheduler.capacity.days);
    const horizon = localInstant(addDays(lastDay, 1), '00:00');
    const wanted = canRing(access) ? await wantedReminders(db, { now, lastDay }) : [];
    const { reminders, ...outlook } = planReminders(wanted, { now, horizon }, scheduler.capacity);
    usePlanning.setState({ access });
    await scheduler.replanAll(reminders, () => requests > request);
    usePlanning.setState({ ...outlook, problem: undefined });
  } catch (error) {
    usePlanning.setState({ problem: explainError(error) });
  }
});

/** Plans for every profile. A failure is kept in `usePlanning` for the screens to show. */
export function replanReminders(db: Db): Promise<void> {
  requests += 1;
  return replanInTurn(db);
}

/** Asks for notifications if the system still lets it, and plans with the answer. */
export async function allowReminders(db: Db): Promise<void> {
  const scheduler = reminderScheduler.get();
  if ((await scheduler.access()) === 'unasked') await scheduler.requestAccess();
  await replanReminders(db);
}

/** Whether a reminder that has just been stored will ring. It refuses if planning failed. */
export async function confirmReminders(db: Db): Promise<boolean> {
  await allowReminders(db);
  const { access, problem } = usePlanning.getState();
  if (problem) throw new Refusal(`The reminder could not be set. ${problem}`);
  return access !== undefined && canRing(access);
}
