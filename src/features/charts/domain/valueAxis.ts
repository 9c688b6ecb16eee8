import type { Lane } from './lane';

export interface ValueAxis {
  bottom: number;
  top: number;
}

export const limitsOf = ({ bands }: Pick<Lane, 'bands'>): number[] => [
  ...new Set(bands.flatMap(({ low, high }) => [low ?? [], high ?? []].flat())),
];

/** Leaves out the few values that lie so far off that they would flatten all the others. */
function withoutOutliers(values: number[], limits: number[], { style }: Lane): number[] {
  if (values.length < 5) return values;
  const sorted = [...values].sort((a, b) => a - b);
  const tail = Math.ceil(sorted.length / 25);
  const core = [...sorted.slice(tail, -tail), ...limits];
  const [lowest, highest] = [Math.min(...core), Math.max(...core)];
  const reach = style === 'bars' ? 2 * highest : Math.max((highest - lowest) * 0.75, highest / 5);
  return values.filter((value) => value >= lowest - reach && value <= highest + reach);
}

/** Spans the target and the points. A point beyond it is drawn at the edge, with its number. */
export function valueAxis(lane: Lane): ValueAxis {
  const limits = limitsOf(lane);
  const all = lane.points.flatMap(({ value, low, high }) =>
    [low ?? value ?? [], high ?? []].flat(),
  );
  const values = [...(lane.numbered ? all : withoutOutliers(all, limits, lane)), ...limits];
  if (values.length === 0) return { bottom: 0, top: 1 };
  // Ranges that all reach far up must not flatten the line of their averages.
  const ceiling =
    lane.style === 'ranges'
      ? 2 * Math.max(...lane.points.map(({ value = 0 }) => value), ...limits)
      : Infinity;
  const [lowest, highest] = [Math.min(...values), Math.min(Math.max(...values), ceiling)];
  if (lane.style === 'bars') return { bottom: 0, top: highest * 1.05 || 1 };
  // Equal readings still get room for labels that differ.
  const margin = Math.max(
    (highest - lowest) / 12,
    highest / 100,
    10 ** -(lane.scale?.decimals ?? 0),
  );
  // The lowest dot's number goes beneath it, clear of the line.
  const below = lane.numbered ? 2 * margin : margin;
  return { bottom: Math.max(0, lowest - below), top: highest + margin };
}
