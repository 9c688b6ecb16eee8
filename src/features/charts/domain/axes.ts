import type { TargetBand } from '@/features/readings/domain/kinds/kind';
import { daysIn, type DayRange } from '@/features/readings/domain/period';
import type { Scale } from '@/features/readings/domain/scale';
import { formatDay, nameHour } from '@/shared/utils/dateWords';
import { addDays, DAY_MINUTES } from '@/shared/utils/days';

import type { ChartPoint } from './series';

/** In the unit shown. HI and LO are drawn at the ends, clear of every number. */
export interface ValueAxis {
  bottom: number;
  top: number;
}

/** Spans the points and the target limits, which are in the stored unit. It is never empty. */
export function valueAxis(
  points: readonly ChartPoint[],
  limits: readonly number[],
  scale: Scale,
): ValueAxis {
  const stored = points.flatMap(({ amount, secondAmount }) =>
    [amount ?? [], secondAmount ?? []].flat(),
  );
  const values = [...stored, ...limits].map(scale.fromStored);
  const [lowest, highest] =
    values.length > 0 ? [Math.min(...values), Math.max(...values)] : [scale.min, scale.max];
  // Equal readings still get room for labels that differ.
  const margin = Math.max((highest - lowest) / 12, highest / 100, 2 * 10 ** -scale.decimals);
  const room = (end: string): number =>
    points.some(({ offScale }) => offScale === end) ? 2 * margin : margin;
  return { bottom: Math.max(0, lowest - room('LO')), top: highest + room('HI') };
}

/** Short enough for the margin. The axis may reach past 100%, but no label does. */
export function levelLabel(value: number, { unit }: Scale): string {
  if (unit === '%' && value > 100) return '';
  return value >= 1000 ? `${value / 1000}k` : String(value);
}

const PAIRED_BAND_DEPTH = 10;

/**
 * Where to shade. An open end runs to the end of the axis, but systolic's stops under its own
 * line: further down it would make a high diastolic look within target.
 */
export function shadedRanges(
  bands: readonly TargetBand[],
  points: readonly ChartPoint[],
  scale: Scale,
  axis: ValueAxis,
): ValueAxis[] {
  return bands.map(({ low, high }, index) => {
    const top = high === undefined ? axis.top : scale.fromStored(high);
    if (low !== undefined) return { bottom: scale.fromStored(low), top };
    if (index === bands.length - 1) return { bottom: axis.bottom, top };
    const ownLine = points.flatMap(({ amount }) => amount ?? []).map(scale.fromStored);
    return { bottom: Math.min(top - PAIRED_BAND_DEPTH, ...ownLine), top };
  });
}

export interface Tick {
  minute: number;
  label: string;
}

export const clockTicks = (): Tick[] =>
  [0, 6, 12, 18, 24].map((hour) => ({ minute: hour * 60, label: nameHour(hour) }));

/** Clock times for a day, weekdays for a week, dates for a month and months beyond that. */
export function periodTicks(range: DayRange): Tick[] {
  const length = daysIn(range);
  if (length === 1) return clockTicks();
  const days = Array.from({ length }, (_, index) => ({ index, day: addDays(range.from, index) }));
  const [pattern, marked] =
    length <= 7
      ? ['ddd', days]
      : length <= 62
        ? ['D MMM', days.filter(({ index }) => (length - 1 - index) % 7 === 0)]
        : ['MMM', days.filter(({ day }) => day.endsWith('-01'))];
  return marked.map(({ index, day }) => ({
    minute: (index + 0.5) * DAY_MINUTES,
    label: formatDay(day, pattern),
  }));
}

/** Leaves out ticks, evenly and counting from the last, until they are at least `gap` minutes apart. */
export function spacedTicks(ticks: readonly Tick[], gap: number): Tick[] {
  const distances = ticks.slice(1).map(({ minute }, index) => minute - (ticks[index]?.minute ?? 0));
  const every = Math.max(1, Math.ceil(gap / Math.min(...distances)));
  return ticks.filter((_, index) => (ticks.length - 1 - index) % every === 0);
}
