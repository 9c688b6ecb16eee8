import type { DayRange } from '@/features/readings/domain/period';
import { addDays, localDay, type Day } from '@/shared/utils/days';

import { isExtra, statusOf, type Dose } from './dose';
import type { CurrentMedicine } from './medicine';

export interface Adherence {
  taken: number;
  skipped: number;
  missed: number;
  /** The three together. Doses that are still to come or can still be taken are left out. */
  total: number;
  /** Undefined while there are no doses. It is 100 only when all were taken, and 0 when none was. */
  percent: number | undefined;
}

export function adherenceOf(doses: readonly Dose[], now: number): Adherence {
  const counts = { taken: 0, skipped: 0, missed: 0, pending: 0, snoozed: 0 };
  for (const dose of doses) {
    if (dose.scheduledAt <= now && !isExtra(dose)) counts[statusOf(dose, now)]++;
  }
  const { taken, skipped, missed } = counts;
  const total = taken + skipped + missed;
  const rounded = Math.round((100 * taken) / total);
  const percent = Math.min(Math.max(rounded, taken > 0 ? 1 : 0), taken < total ? 99 : 100);
  return { taken, skipped, missed, total, percent: total > 0 ? percent : undefined };
}

/** The spans of days, each ending today, that the screens show. */
export const ADHERENCE_SPANS = [7, 30] as const;

/** The days that the longest span covers. */
export const adherenceDays = (today: Day): DayRange => ({
  from: addDays(today, 1 - Math.max(...ADHERENCE_SPANS)),
  to: today,
});

export function recentAdherence(doses: readonly Dose[], days: number, now: number): Adherence {
  const from = addDays(localDay(now), 1 - days);
  return adherenceOf(
    doses.filter(({ day }) => day >= from),
    now,
  );
}

/** A medicine's doses for as long as one strength and amount held. */
export interface DosingPeriod extends DayRange {
  medicine: CurrentMedicine;
  strength: string;
  /** In words; empty if none was given. */
  amounts: string;
  adherence: Adherence;
  /** Taken when needed, or on top of the schedule. */
  extraDoses: number;
  /** Whether the medicine has other periods in the same report, so that its dates matter. */
  isOneOfSeveral: boolean;
}
