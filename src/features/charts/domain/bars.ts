import type { DayTotal } from '@/features/readings/domain/dayTotals';
import type { Day } from '@/shared/utils/days';

import type { Point, TimeAxis } from './lane';
import { noonOf, stretchIndex, stretchMiddle } from './timeAxis';

/** A bar for each day's total. Where a stretch has several days, the average of those logged. */
export function barsOf(totals: readonly DayTotal[], firstDay: Day, axis: TimeAxis): Point[] {
  const stretches = new Map<number, { sum: number; count: number }>();
  for (const { day, total } of totals) {
    const index = stretchIndex(axis, noonOf(firstDay, day));
    const { sum = 0, count = 0 } = stretches.get(index) ?? {};
    stretches.set(index, { sum: sum + total, count: count + 1 });
  }
  return [...stretches].map(([index, { sum, count }]) => ({
    minute: stretchMiddle(axis, index),
    value: sum / count,
    count,
  }));
}
