import { dayOf, type ClockTime } from '@/shared/utils/days';

import { blankPart, COMPANION_TYPES, type DraftPart } from './draft';
import { isHabit, isNear } from './habit';
import { READING_TYPES, type ReadingEntry, type ReadingType } from './reading';

/** Lists of these are newest first. */
export type PastReading = Pick<ReadingEntry, 'type' | 'takenAt'> & { insulinKind: string };

// A new habit takes over within days, however long the old one lasted.
const DAYS_LOOKED_AT = 7;

// A number that was meant as sugar must never land in a box for insulin.
const MAY_OPEN = READING_TYPES.filter((type) => type !== 'insulin');

const daysOf = (readings: readonly PastReading[]): string[] => [
  ...new Set(readings.map(({ takenAt }) => dayOf(takenAt))),
];

const ofType = (readings: readonly PastReading[], type: ReadingType): PastReading[] =>
  readings.filter((reading) => reading.type === type);

/** The readings on the last days that have one of `leading`. */
function onLastDaysOf(leading: readonly PastReading[], all: readonly PastReading[]): PastReading[] {
  const days = daysOf(leading).slice(0, DAYS_LOOKED_AT);
  return all.filter(({ takenAt }) => days.includes(dayOf(takenAt)));
}

/** The first of these types among those logged on the most days. */
function commonest(
  readings: readonly PastReading[],
  types: readonly ReadingType[],
): ReadingType | undefined {
  const days = types.map((type) => daysOf(ofType(readings, type)).length);
  return Math.max(...days) > 0 ? types[days.indexOf(Math.max(...days))] : undefined;
}

/** What the person logs at this hour; or else sugar or pressure, whichever they log more. */
export function usualType(past: readonly PastReading[], clock: ClockTime): ReadingType {
  const near = past.filter((reading) => isNear(reading, clock));
  const recent = onLastDaysOf(near, near);
  const habits = MAY_OPEN.filter((type) =>
    isHabit(daysOf(ofType(recent, type)).length, daysOf(recent).length),
  );
  // Sugar comes first in the list, and its form has room for the others.
  const [habit] = habits;
  const all = daysOf(past).length;
  const everyDay = MAY_OPEN.find((type) => isHabit(daysOf(ofType(past, type)).length, all));
  return habit ?? commonest(past, ['glucose', 'bp']) ?? everyDay ?? 'glucose';
}

/** Empty parts for what usually goes with sugar at this hour, one for each kind of insulin. */
export function usualCompanions(past: readonly PastReading[], clock: ClockTime): DraftPart[] {
  const near = past.filter((reading) => isNear(reading, clock));
  const recent = onLastDaysOf(ofType(near, 'glucose'), near);
  return COMPANION_TYPES.flatMap((type) => {
    const readings = ofType(recent, type);
    const isUsual = (kind: string): boolean =>
      isHabit(
        daysOf(readings.filter(({ insulinKind }) => insulinKind === kind)).length,
        daysOf(recent).length,
      );
    return kindsOf(readings)
      .filter(isUsual)
      .map((kind) => blankPart(type, kind));
  });
}

const kindsOf = (readings: readonly PastReading[]): string[] =>
  [...new Set(readings.map(({ insulinKind }) => insulinKind))].sort();

/** The kind taken at this hour, or the person's only one. Between several, they must choose. */
export function usualInsulinKind(past: readonly PastReading[], clock: ClockTime): string {
  const doses = ofType(past, 'insulin');
  const near = doses.filter((dose) => isNear(dose, clock));
  const [kind = '', ...others] = kindsOf(near.length > 0 ? onLastDaysOf(near, near) : doses);
  return others.length === 0 ? kind : '';
}
