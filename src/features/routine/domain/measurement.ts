import { timingsAgree, type LoggedReading } from '@/features/readings/domain/reading';
import { followsMeal, type TestTimer } from '@/features/readings/domain/testTimer';
import {
  clockOf,
  dayOf,
  HOUR_MS,
  localInstant,
  toZonedTime,
  type ClockTime,
  type Day,
} from '@/shared/utils/days';

import { hasEnded, TESTED_TYPES, testedKey, type RoutineTest, type Tested } from './routineTest';

/** One reading that the routine or a timer asks for. Whether it is done is never stored. */
export interface Measurement {
  id: string;
  tested: Tested;
  day: Day;
  time: ClockTime;
  at: number;
  /** The reading that has ticked it off. */
  reading?: LoggedReading;
  timer?: TestTimer;
}

type Occasion = Pick<LoggedReading, 'type' | 'takenAt' | 'context' | 'meal' | 'hoursAfter'>;

/** How many hours before and after its time a reading still counts, by how surely it is the one. */
const REACH = {
  /** Its label, such as Fasting or After lunch, leaves no doubt. A day has one weight. */
  certain: { before: 6, after: 12 },
  likely: { before: 2, after: 6 },
  /** Sugar with no label, as most meters give it. */
  possible: { before: 1, after: 2 },
};
type Fit = keyof typeof REACH;

function isAskedFor(test: RoutineTest, day: Day, time: ClockTime, now: number): boolean {
  // A `setAt` in the future comes from a wrong clock, and holds nothing back.
  const wasTooLate = `${day}T${time}` < test.setAt.slice(0, 16) && Date.parse(test.setAt) <= now;
  return test.days.includes(new Date(day).getUTCDay()) && !hasEnded(test, day) && !wasTooLate;
}

const placeOf = ({ tested }: Measurement): number => TESTED_TYPES.indexOf(tested.type);

/**
 * In time order, with sugar first since its form has room for the others. Two tests that ask for
 * the same thing at the same time ask once.
 */
export function measurementsOn(
  tests: readonly RoutineTest[],
  days: readonly Day[],
  now: number,
): Measurement[] {
  const byId = new Map<string, Measurement>();
  for (const test of tests) {
    const { profileId, type, context, meal, hoursAfter } = test;
    const tested = { type, context, meal, hoursAfter };
    for (const day of days) {
      for (const time of test.times.filter((each) => isAskedFor(test, day, each, now))) {
        const id = `${profileId}/${day}/${time}/${testedKey(test)}`;
        byId.set(id, { id, tested, day, time, at: localInstant(day, time) });
      }
    }
  }
  return [...byId.values()].sort((a, b) => a.at - b.at || placeOf(a) - placeOf(b));
}

function fitOf(reading: Occasion, tested: Tested): Fit | undefined {
  if (reading.type !== tested.type) return undefined;
  if (tested.type !== 'glucose') return tested.type === 'weight' ? 'certain' : 'likely';
  if ([reading, tested].some(({ context = 'random' }) => context === 'random')) return 'possible';
  if (!timingsAgree(reading, tested)) return undefined;
  const isAboutAMeal = tested.context === 'beforeMeal' || tested.context === 'afterMeal';
  return isAboutAMeal && !(reading.meal && tested.meal) ? 'likely' : 'certain';
}

/** On the wall clock, so that what was measured before a flight is not asked for again after it. */
const hoursLate = ({ takenAt }: Occasion, { day, time }: Measurement): number =>
  (Date.parse(`${takenAt.slice(0, 16)}Z`) - Date.parse(`${day}T${time}Z`)) / HOUR_MS;

/** A reading counts for one measurement only: the nearest that it can be. */
function measurementFor(
  reading: Occasion,
  measurements: readonly Measurement[],
): Measurement | undefined {
  const distance = (each: Measurement): number => Math.abs(hoursLate(reading, each));
  const candidates = measurements.filter((each) => {
    const fit = fitOf(reading, each.tested);
    const late = hoursLate(reading, each);
    return fit && late >= -REACH[fit].before && late <= REACH[fit].after;
  });
  return candidates.sort((a, b) => distance(a) - distance(b))[0];
}

/** Gives each measurement the nearest of the readings that count for it. */
export function tickOff(
  measurements: readonly Measurement[],
  readings: readonly LoggedReading[],
): Measurement[] {
  const ticks = new Map<Measurement, LoggedReading>();
  for (const reading of readings) {
    const measurement = measurementFor(reading, measurements);
    if (!measurement) continue;
    const distance = (each: Occasion): number => Math.abs(hoursLate(each, measurement));
    const rival = ticks.get(measurement);
    if (!rival || distance(reading) < distance(rival)) ticks.set(measurement, reading);
  }
  return measurements.map((each) => ({ ...each, reading: ticks.get(each) }));
}

/** A timer knows when the meal really was, so it takes the place of the routine's test after it. */
export function withTimers(
  measurements: readonly Measurement[],
  timers: readonly TestTimer[],
  profileId: string,
): Measurement[] {
  const replaced = new Set<Measurement | undefined>();
  const timed = timers.map((timer): Measurement => {
    const tested = { ...timer.timing, type: 'glucose' } as const;
    const takenAt = toZonedTime(timer.at);
    const occasion = { ...tested, takenAt };
    const alike = measurements.filter((each) => fitOf(occasion, each.tested) === 'certain');
    if (followsMeal(timer)) replaced.add(measurementFor(occasion, alike));
    const [day, time] = [dayOf(takenAt), clockOf(takenAt)];
    return { id: `once/${profileId}/${timer.at}`, tested, day, time, at: timer.at, timer };
  });
  const kept = measurements.filter((each) => each.reading ?? !replaced.has(each));
  return [...kept, ...timed].sort((a, b) => a.at - b.at);
}
