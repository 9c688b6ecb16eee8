import { commit } from '@/shared/db/commit';
import { localState } from '@/shared/db/localState';
import type { Db } from '@/shared/db/tables';
import { sameData } from '@/shared/utils/canonicalJson';
import { HOUR_MS } from '@/shared/utils/days';
import { createSignal } from '@/shared/utils/signal';

import type { SugarTiming } from '../domain/reading';
import { DUE_FOR_MS, endsTimer, replaces, type TestTimer } from '../domain/testTimer';
import { findReadings } from '../infrastructure/readingQueries';
import { recentSamples } from '../infrastructure/sampleQueries';

/** Release 1.0.0 stored only a time and a slot, and for a test of the reminders only a time. */
type StoredTimer = TestTimer | { at: number; slot?: SugarTiming };

const stored = localState<StoredTimer[]>('oneOffReminders');

/** Fires after a timer was set, moved or cancelled. `set` is the one that now has to ring. */
export const timersChanged = createSignal<{ set?: TestTimer }>();

function upgrade(timer: StoredTimer): TestTimer[] {
  if ('timing' in timer) return [timer];
  const { at, slot } = timer;
  return slot ? [{ at, timing: slot, after: at - (slot.hoursAfter ?? 1) * HOUR_MS }] : [];
}

async function readTimers(db: Db, profileId: string, now: number): Promise<TestTimer[]> {
  const timers = ((await stored.read(db, profileId)) ?? []).flatMap(upgrade);
  return timers.filter(({ at }) => at + DUE_FOR_MS > now);
}

/** The timers whose reading is still there and whose test is still to be done. */
export async function runningTimers(db: Db, profileId: string, now: number): Promise<TestTimer[]> {
  const timers = await readTimers(db, profileId, now);
  if (timers.length === 0) return [];
  const ids = timers.flatMap(({ readingId }) => readingId ?? []);
  const kept = (await findReadings(db, profileId, ids)).map(({ id }) => id);
  const readings = await recentSamples(db, profileId, ['glucose'], now);
  return timers.filter(
    (timer) =>
      (!timer.readingId || kept.includes(timer.readingId)) &&
      !readings.some((reading) => reading.id !== timer.readingId && endsTimer(reading, timer)),
  );
}

/** Sets a timer, cancels one, or does both to move it. */
export async function changeTimers(
  db: Db,
  profileId: string,
  { set, cancel }: { set?: TestTimer; cancel?: TestTimer },
): Promise<void> {
  await commit(db, async (trx) => {
    const others = (await readTimers(trx, profileId, Date.now())).filter(
      (timer) => !sameData(timer, cancel) && !(set && replaces(set, timer)),
    );
    await stored.write(trx, set ? [...others, set] : others, profileId);
  });
  timersChanged.emit({ set });
}
