import type { Targets } from '@/features/profiles/domain/targets';
import { standingOf } from '@/features/readings/domain/assess';
import type { Standing } from '@/features/readings/domain/category';
import { KINDS } from '@/features/readings/domain/kinds';

import { subjectOf, type Ranking, type Spread } from './ranking';

/** The room, as a share of the numbers' span, in which a line goes on to HI or LO. */
const OFF_SCALE_ROOM = 0.1;

/** Places run from 0 to 1 along a row. */
type Stretch = [from: number, to: number];

export interface RowDrawing {
  /** The target, or for a rise the point of no rise. */
  band: Stretch;
  line: Stretch;
  dot?: number;
  standing?: Standing;
}

/** Gives the function that draws a tag's row. All rows share one scale. */
export function rowDrawer(
  { measure, tags }: Ranking,
  targets: Targets,
): (tag: Spread) => RowDrawing {
  const { type, ...timing } = subjectOf(measure);
  const { low = 0, high = 0 } =
    measure === 'rise' ? {} : (KINDS[type].targetBands?.(targets, timing)[0] ?? {});
  const least = tags.reduce(
    (end, { numbers }) => Math.min(end, numbers?.lowest.amount ?? end),
    low,
  );
  const most = tags.reduce(
    (end, { numbers }) => Math.max(end, numbers?.highest.amount ?? end),
    high,
  );
  const roomFor = (end: 'HI' | 'LO'): number =>
    tags.some(({ offScale }) => offScale[end] > 0) ? (most - least) * OFF_SCALE_ROOM : 0;
  const [start, end] = [least - roomFor('LO'), most + roomFor('HI')];
  const place = (amount: number): number => (amount - start) / (end - start || 1);

  return ({ numbers, offScale }) => {
    const { average, lowest, highest } = numbers ?? {};
    // The colour goes by the average as it is shown, and a pressure is shown in whole numbers.
    const [sys, dia] = [average?.amount, average?.secondAmount].map(
      (one) => one && Math.round(one),
    );
    const values = { mgdl: average?.amount, sys, dia };
    return {
      band: [place(low), place(high)],
      line: [
        place(offScale.LO > 0 ? start : (lowest?.amount ?? most)),
        place(offScale.HI > 0 ? end : (highest?.amount ?? least)),
      ],
      dot: average && place(average.amount),
      standing: measure === 'rise' ? undefined : standingOf({ type, values, ...timing }, targets),
    };
  };
}
