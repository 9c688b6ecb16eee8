import type { Scale } from '@/features/readings/domain/scale';

import type { ValueAxis } from './axes';
import type { ChartPoint } from './series';

/** Where a point is drawn. A pressure reading has two dots. */
export interface Dot {
  minute: number;
  /** In the unit shown. */
  value: number;
  point: ChartPoint;
}

export function dotsOf(
  points: readonly ChartPoint[],
  scale: Scale,
  { bottom, top }: ValueAxis,
): Dot[] {
  return points.flatMap((point) => {
    const values = point.offScale
      ? [point.offScale === 'HI' ? top : bottom]
      : [point.amount ?? [], point.secondAmount ?? []].flat().map(scale.fromStored);
    return values.map((value) => ({ minute: point.minute, value, point }));
  });
}

/** The HIs and LOs with room for their name: those with none like them in the `gap` minutes before. */
export function namedOffScale(points: readonly ChartPoint[], gap: number): Set<ChartPoint> {
  return new Set(
    (['HI', 'LO'] as const).flatMap((end) =>
      points
        .filter(({ offScale }) => offScale === end)
        .sort((a, b) => a.minute - b.minute)
        .filter(({ minute }, index, all) => minute - (all[index - 1]?.minute ?? -Infinity) >= gap),
    ),
  );
}

/** The dot nearest to a tap, however far away, so that no tap misses. */
export function nearestDot(
  dots: readonly Dot[],
  tap: { x: number; y: number },
  place: (dot: Dot) => { x: number; y: number },
): Dot | undefined {
  const distances = dots.map(place).map(({ x, y }) => Math.hypot(x - tap.x, y - tap.y));
  return dots[distances.indexOf(Math.min(...distances))];
}
