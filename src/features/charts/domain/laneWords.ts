import { formatInUnit, withUnit } from '@/features/readings/domain/scale';
import type { Selection } from '@/features/readings/domain/selection';
import { nameDayRange, nameHour, nameTime, weekdayAndDate } from '@/shared/utils/dateWords';
import { DAY_MINUTES } from '@/shared/utils/days';
import { countOf } from '@/shared/utils/numbers';

import type { Chart, Lane, Point, TimeAxis } from './lane';
import { clockAt, dayAt, nameStretch, stretchBounds, stretchIndex } from './timeAxis';

const inWords = ({ scale }: Lane, value: number): string =>
  scale ? withUnit(formatInUnit(value, scale), scale.unit) : '';

/** The text alternative of a lane's picture. */
export function describeLane(lane: Lane, { firstDay, span }: TimeAxis): string {
  const { title, target, points, line } = lane;
  const dates = firstDay
    ? nameDayRange(firstDay, dayAt(firstDay, span - 1))
    : 'with the readings of every day';
  const values = points.flatMap(({ value, low, high }) => [low ?? value ?? [], high ?? []].flat());
  const [first, last] = [line[0]?.[0], line.at(-1)?.at(-1)];
  const offScale = [...new Set(points.flatMap((point) => point.offScale ?? []))];
  return [
    `${title} chart, ${dates}`,
    values.length > 0
      ? `From ${inWords(lane, Math.min(...values))} to ${inWords(lane, Math.max(...values))}`
      : points
          .map(({ event }) => event?.words.replace(/\n/g, '. '))
          .filter(Boolean)
          .join('. '),
    offScale.length > 0 && `The meter also showed ${offScale.join(' and ')}`,
    first &&
      last &&
      `The line starts at ${inWords(lane, first.value)} and ends at ${inWords(lane, last.value)}`,
    target,
  ]
    .filter(Boolean)
    .map((sentence) => `${sentence}.`)
    .join(' ');
}

/** One line under a chart that says what its shapes are. */
export function explainChart({ axis, lanes }: Chart): string {
  // A range of one reading is a dot, and a numbered bar explains itself.
  const drawnAs = ({ style, points, numbered }: Lane): Lane['style'] | undefined => {
    if (style === 'ranges' && points.every(({ count }) => count === 1)) return 'dots';
    return style === 'bars' && numbered ? undefined : style;
  };
  const has = (style: Lane['style']): boolean => lanes.some((lane) => drawnAs(lane) === style);
  const stretch = nameStretch(axis);
  const smoothed = lanes.some(
    ({ style, line, numbered }) => style === 'dots' && line.length > 0 && !numbered,
  );
  return [
    has('dots') && `Each dot is a reading${smoothed ? ', and the line is their trend' : ''}.`,
    lanes.some(({ style, points }) => style === 'dots' && points.some(({ noted }) => noted)) &&
      'A ring marks a note or a tag.',
    has('ranges') &&
      `Each bar runs from the lowest to the highest reading of ${stretch}. The line joins the averages.`,
    has('bars') &&
      (axis.stretch > DAY_MINUTES
        ? `Each bar is the daily average over ${stretch}.`
        : `Each bar is the total for ${stretch}.`),
  ]
    .filter(Boolean)
    .join(' ');
}

function stretchAt(axis: TimeAxis, { minute }: Point) {
  const [start, end] = stretchBounds(axis, stretchIndex(axis, minute));
  const { firstDay, stretch } = axis;
  return {
    days: firstDay ? { from: dayAt(firstDay, start), to: dayAt(firstDay, end - 1) } : undefined,
    hours:
      stretch < DAY_MINUTES
        ? Array.from({ length: stretch / 60 }, (_, index) => start / 60 + index)
        : undefined,
  };
}

/** The readings behind a point. */
export function selectPoint(
  { selection }: Lane,
  axis: TimeAxis,
  point: Point,
): Selection | undefined {
  if (!selection) return undefined;
  const { days, hours } = stretchAt(axis, point);
  const { rowKey } = point;
  return {
    filter: { ...selection.filter, ...days },
    only: {
      ...selection.only,
      ...(hours && { hour: hours }),
      ...(rowKey !== undefined && { rowKey: [rowKey] }),
    },
  };
}

/** "Wed 3 Jun: 4 readings from 118 mmHg to 150 mmHg, average 132 mmHg". */
export function describePoint(lane: Lane, axis: TimeAxis, point: Point): string {
  const { minute, value, low, high, count, offScale, event } = point;
  if (event) return event.words;
  if (count === undefined) {
    const shown = nameTime(clockAt(minute));
    const when = axis.firstDay
      ? `${weekdayAndDate(dayAt(axis.firstDay, minute))}, ${shown}`
      : shown;
    return `${when}: ${value === undefined ? offScale?.join() : inWords(lane, value)}`;
  }
  const { days, hours } = stretchAt(axis, point);
  const when =
    hours || !days
      ? `${nameHour(hours?.[0] ?? 0)} to ${nameHour((hours?.at(-1) ?? 0) + 1)}`
      : days.from === days.to
        ? weekdayAndDate(days.to)
        : nameDayRange(days.from, days.to);
  if (lane.style === 'bars') {
    const total = inWords(lane, value ?? 0);
    return axis.stretch > DAY_MINUTES
      ? `${when}: ${total} a day, over ${countOf(count, 'day')}`
      : `${when}: ${total} in all`;
  }
  if (value === undefined || low === undefined || high === undefined) {
    return `${when}: ${countOf(count, 'reading')} without a number`;
  }
  if (count === 1) return `${when}: one reading, ${inWords(lane, value)}`;
  return `${when}: ${countOf(count, 'reading')} from ${inWords(lane, low)} to ${inWords(lane, high)}, average ${inWords(lane, value)}`;
}
