import type { LaneLayout } from './laneLayout';
import type { ValueAxis } from './valueAxis';

/** Round numbers that lie on the axis, at most `most` of them. */
function roundLevels({ bottom, top }: ValueAxis, most: number, decimals: number): number[] {
  const rough = Math.max((top - bottom) / most, 10 ** -decimals);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = power * ([1, 2, 5].find((factor) => factor * power >= rough) ?? 10);
  const first = Math.ceil(bottom / step);
  return Array.from(
    { length: Math.floor(top / step) - first + 1 },
    (_, index) => (first + index) * step,
  );
}

/** The round numbers that get a rule and a label, clear of the target's limits. */
export function ruledLevels(layout: LaneLayout, limits: number[], decimals: number): number[] {
  const { y, fontSize, plotHeight } = layout;
  const clearOf = (others: number[]) => (level: number) =>
    others.every((other) => Math.abs(y(other) - y(level)) > fontSize * 1.2);
  const most = Math.max(2, plotHeight / fontSize / 1.8);
  const levels = roundLevels(layout, most, decimals).filter(clearOf(limits));
  if (levels.some((level) => level > Math.max(...limits))) return levels;
  // The limits have crowded them out, and readings above the target still need a number to go by.
  const highest = roundLevels(layout, 3 * most, decimals).slice(-1);
  return [...levels, ...highest.filter(clearOf([...limits, ...levels]))];
}
