import type { LinePoint } from './lane';

function usualGap(points: readonly LinePoint[]): number {
  const gaps = points.slice(1).map(({ minute }, index) => minute - (points[index]?.minute ?? 0));
  return gaps.sort((a, b) => a - b)[Math.floor(gaps.length / 2)] ?? 0;
}

/**
 * A gap is long from an eighth of the period. For someone who measures seldom, such as once a
 * week, it stretches to a quarter.
 */
const longGap = (points: readonly LinePoint[], span: number): number =>
  Math.min(Math.max(2.5 * usualGap(points), span / 8), span / 4);

/** Joins points that are in time order, and breaks off at each long gap. */
export function joinUp(points: readonly LinePoint[], span: number): LinePoint[][] {
  const limit = longGap(points, span);
  const pieces: LinePoint[][] = [];
  for (const point of points) {
    const piece = pieces.at(-1);
    if (piece && point.minute - (piece.at(-1)?.minute ?? 0) <= limit) piece.push(point);
    else pieces.push([point]);
  }
  return pieces.filter((piece) => piece.length > 1);
}

// With fewer points than this in a piece, each of them is news and none is noise.
const FEWEST_TO_SMOOTH = 8;

/** Replaces each value by the middle one of itself and its neighbours, so one odd day is no trend. */
const withoutSpikes = (piece: readonly LinePoint[]): LinePoint[] =>
  piece.map(({ minute, value }, index) => {
    const first = Math.min(Math.max(index - 1, 0), piece.length - 3);
    const three = piece.slice(first, first + 3).map((point) => point.value);
    return { minute, value: three.sort((a, b) => a - b)[1] ?? value };
  });

/** Moves each point to a bell-weighted average of its piece. */
export const smooth = (pieces: readonly LinePoint[][], span: number): LinePoint[][] =>
  pieces.map((points) => {
    if (points.length < FEWEST_TO_SMOOTH) return points;
    const piece = withoutSpikes(points);
    const bell = Math.max(span / 30, 1.5 * usualGap(points));
    return piece.map(({ minute }) => {
      let [sum, weights] = [0, 0];
      for (const other of piece) {
        const weight = Math.exp(-(((other.minute - minute) / bell) ** 2) / 2);
        sum += weight * other.value;
        weights += weight;
      }
      return { minute, value: sum / weights };
    });
  });
