import { addDays, localDay } from '@/shared/utils/days';

import { statusOf, type Dose } from './dose';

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
  for (const dose of doses) if (dose.scheduledAt <= now) counts[statusOf(dose, now)]++;
  const { taken, skipped, missed } = counts;
  const total = taken + skipped + missed;
  const rounded = Math.round((100 * taken) / total);
  const percent = Math.min(Math.max(rounded, taken > 0 ? 1 : 0), taken < total ? 99 : 100);
  return { taken, skipped, missed, total, percent: total > 0 ? percent : undefined };
}

/** The spans of days, each ending today, that the screens show. */
export const ADHERENCE_SPANS = [7, 30] as const;
export const LONGEST_SPAN = Math.max(...ADHERENCE_SPANS);

export function recentAdherence(doses: readonly Dose[], days: number, now: number): Adherence {
  const from = addDays(localDay(now), 1 - days);
  return adherenceOf(
    doses.filter(({ day }) => day >= from),
    now,
  );
}
