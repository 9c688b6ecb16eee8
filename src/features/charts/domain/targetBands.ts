import type { Targets } from '@/features/profiles/domain/targets';
import { KINDS } from '@/features/readings/domain/kinds';
import type { ReadingType, SugarTiming } from '@/features/readings/domain/reading';
import type { Scale } from '@/features/readings/domain/scale';

import type { Band, Point } from './lane';

/** One band, or for a pair one for each number. */
export function bandsOf(
  type: ReadingType,
  targets: Targets,
  scale: Scale,
  timing: SugarTiming = {},
): Band[] {
  const shown = (stored?: number): number | undefined => stored && scale.fromStored(stored);
  return (KINDS[type].targetBands?.(targets, timing) ?? []).map(({ low, high }) => ({
    low: shown(low),
    high: shown(high),
  }));
}

/** For one day's sugar: each reading's own target lies behind it, up to halfway to the next. */
export function steppedBands(readings: readonly Point[], targets: Targets, scale: Scale): Band[] {
  const steps: Band[] = [];
  readings.forEach(({ minute, timing }, index) => {
    const [band] = bandsOf('glucose', targets, scale, timing);
    const last = steps.at(-1);
    if (last && last.high === band?.high) return;
    const from = last && (minute + (readings[index - 1]?.minute ?? minute)) / 2;
    if (last) last.to = from;
    steps.push({ ...band, from });
  });
  return steps;
}
