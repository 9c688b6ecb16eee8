import type { Scale } from '@/features/readings/domain/scale';
import type { Owner } from '@/features/readings/infrastructure/filterSql';
import type { Db } from '@/shared/db/tables';
import { DAY_MINUTES } from '@/shared/utils/days';

import type { Lane, LinePoint, Point, TimeAxis } from '../domain/lane';
import { stretchMiddle } from '../domain/timeAxis';
import { joinUp, smooth } from '../domain/trendLine';
import {
  readDots,
  readStretches,
  type Dot,
  type Source,
  type Stretch,
} from '../infrastructure/pointQueries';

/** A lane with more readings is drawn as each stretch's average and range. */
const MOST_DOTS = 400;
// A lane with no more readings than this has room to number them.
const MOST_NUMBERED = 12;

export interface Plotted {
  drawn: Pick<Lane, 'style' | 'line' | 'numbered' | 'scale' | 'points'>;
  stretches: Stretch[];
}

interface Manner {
  scale: Scale;
  /** `each` joins a few readings one to the next and numbers them. `ranges` never draws dots. */
  prefers?: 'each' | 'ranges';
}

const lineThrough = (points: readonly Point[]): LinePoint[] =>
  points.flatMap(({ minute, value }) => (value === undefined ? [] : [{ minute, value }]));

function asRanges(stretches: Stretch[], axis: TimeAxis, scale: Scale): Plotted {
  const shown = (stored: number | null): number | undefined =>
    stored === null ? undefined : scale.fromStored(stored);
  const points = stretches.map((stretch): Point => {
    const { index, count, measured, sum, lowest, highest } = stretch;
    return {
      minute: stretchMiddle(axis, index),
      value: shown(measured > 0 ? sum / measured : null),
      low: shown(lowest),
      high: shown(highest),
      offScale: (['HI', 'LO'] as const).filter((end) => stretch[end]),
      count,
    };
  });
  return {
    stretches,
    drawn: { style: 'ranges', scale, points, line: joinUp(lineThrough(points), axis.span) },
  };
}

function asDots(
  dots: Dot[],
  stretches: Stretch[],
  { span, stretch }: TimeAxis,
  { scale, prefers }: Manner,
): Plotted {
  const points = dots.map(
    ([, rowKey, minute, amount, offScale, standing, noted, context, hoursAfter]) => ({
      rowKey,
      minute,
      value: amount === null ? undefined : scale.fromStored(amount),
      offScale: offScale ? [offScale] : undefined,
      standing: standing ?? undefined,
      noted: noted === 1,
      timing: { context: context ?? undefined, hoursAfter: hoursAfter ?? undefined },
    }),
  );
  const numbered = prefers === 'each' && points.length <= MOST_NUMBERED;
  const averages = stretches.flatMap(({ minute, sum, measured }) =>
    minute === null ? [] : [{ minute, value: scale.fromStored(sum / measured) }],
  );
  const joined = joinUp(numbered ? lineThrough(points) : averages, span);
  // The ups and downs within a day are its pattern, not noise.
  const line = numbered || stretch < DAY_MINUTES ? joined : smooth(joined, span);
  return { stretches, drawn: { style: 'dots', scale, points, line, numbered } };
}

/** Each lane's points and line, by the lane's key. Their number is bounded whatever the logbook. */
export async function loadPoints(
  db: Db,
  owner: Owner,
  source: Source,
  manner: Manner,
): Promise<Map<string, Plotted>> {
  const stretches = await readStretches(db, owner, source);
  const ofLane = (key: string): Stretch[] => stretches.filter(({ lane }) => lane === key);
  const keys = [...new Set(stretches.map(({ lane }) => lane))];
  const dotted = keys.filter(
    (key) =>
      manner.prefers !== 'ranges' &&
      ofLane(key).reduce((sum, { count }) => sum + count, 0) <= MOST_DOTS,
  );
  const dots = await readDots(db, owner, source, dotted);
  return new Map(
    keys.map((key) => [
      key,
      dotted.includes(key)
        ? asDots(
            dots.filter(([lane]) => lane === key),
            ofLane(key),
            source.axis,
            manner,
          )
        : asRanges(ofLane(key), source.axis, manner.scale),
    ]),
  );
}
