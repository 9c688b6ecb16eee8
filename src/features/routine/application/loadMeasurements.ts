import type { Profile } from '@/features/profiles/domain/profile';
import { runningTimers } from '@/features/readings/application/testTimers';
import type { Due } from '@/features/readings/domain/opening';
import { DUE_FOR_MS } from '@/features/readings/domain/testTimer';
import { recentSamples } from '@/features/readings/infrastructure/sampleQueries';
import type { Db } from '@/shared/db/tables';
import { addDays, daysBetween, localDay, MINUTE_MS, type Day } from '@/shared/utils/days';

import { measurementsOn, tickOff, withTimers, type Measurement } from '../domain/measurement';
import { listRoutine } from '../infrastructure/routineTable';

// A reading that is logged today can count for yesterday or tomorrow, but no further.
const NEAR_DAYS = 3;
const NEARLY_DUE_MS = 30 * MINUTE_MS;

/** What the routine and the timers ask for, from yesterday to the last day or at least tomorrow. */
export async function loadMeasurements(
  db: Db,
  profileId: string,
  now: number,
  lastDay: Day = localDay(now),
): Promise<Measurement[]> {
  const tests = await listRoutine(db, profileId);
  const yesterday = addDays(localDay(now), -1);
  const length = Math.max(NEAR_DAYS, daysBetween(yesterday, lastDay) + 1);
  const days = Array.from({ length }, (_, index) => addDays(yesterday, index));
  const near = measurementsOn(tests, days.slice(0, NEAR_DAYS), now);
  const types = [...new Set(near.map(({ tested }) => tested.type))];
  const readings = types.length > 0 ? await recentSamples(db, profileId, types, now) : [];
  const timers = await runningTimers(db, profileId, now);
  return [
    ...withTimers(tickOff(near, readings), timers, profileId),
    ...measurementsOn(tests, days.slice(NEAR_DAYS), now),
  ];
}

/** What the reading form should open on: whatever is due or nearly so, the nearest first. */
export async function measurementsDue(
  db: Db,
  { id }: Pick<Profile, 'id'>,
  now: number,
): Promise<Due | undefined> {
  const due = (await loadMeasurements(db, id, now))
    .filter(({ at, reading }) => !reading && at - NEARLY_DUE_MS <= now && now < at + DUE_FOR_MS)
    .sort((a, b) => Math.abs(a.at - now) - Math.abs(b.at - now))
    .map(({ tested }) => tested);
  if (due.length === 0) return undefined;
  return { types: due.map(({ type }) => type), timing: due.find(({ type }) => type === 'glucose') };
}
