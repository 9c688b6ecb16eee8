import fc from 'fast-check';

import { periodEnding, rangeOf } from '@/features/readings/domain/period';
import { SUGAR_SCALES } from '@/features/readings/domain/scale';
import { DAY_MINUTES } from '@/shared/utils/days';

import { drawLane } from './drawing';
import { laneLayout, nearestPoint } from './laneLayout';
import { periodAxis, timeTicks } from './timeAxis';
import { joinUp, smooth } from './trendLine';

const TODAY = '2026-06-10';
const MONTH = periodAxis(periodEnding('month', TODAY));
const FRAME = { width: 318, plotHeight: 92, fontSize: 12, dated: true, namesMarks: true };
const onDays = (days, value = () => 100) =>
  days.map((day) => ({ minute: (day + 0.5) * DAY_MINUTES, value: value(day) }));
const upTo = (count, from = 0) => Array.from({ length: count }, (_, index) => from + index);
const aLane = (points, fields) => ({
  style: 'dots',
  scale: SUGAR_SCALES.mgdl,
  bands: [{ low: 80, high: 130 }],
  line: [],
  points,
  ...fields,
});

describe('the line', () => {
  const pieces = (days, length) =>
    joinUp(onDays(days), length * DAY_MINUTES).map((piece) => piece.length);

  test('breaks at a gap that is long for its period', () => {
    const withGap = [...upTo(10), ...upTo(10, 16)];
    expect(pieces(withGap, 30)).toEqual([10, 10]);
    expect(pieces(withGap, 365)).toEqual([20]);
    expect(pieces([0, 1, 2, 5, 6], 7)).toEqual([3, 2]);
  });

  test('joins a weekly habit over a month, but not two readings far apart', () => {
    expect(pieces([1, 8, 15, 22, 29], 30)).toEqual([5]);
    expect(pieces([1, 20], 30)).toEqual([]);
  });

  test('runs through the points where there are only a few', () => {
    const few = [onDays([100, 120], (day) => day)];
    expect(smooth(few, 365 * DAY_MINUTES)).toEqual(few);
  });

  test('never spans more than a quarter of the period, and stays among its own points', () => {
    const someDays = fc.uniqueArray(fc.nat(89)).map((days) => days.sort((a, b) => a - b));
    fc.assert(
      fc.property(someDays, (days) => {
        const span = 90 * DAY_MINUTES;
        const joined = joinUp(
          onDays(days, (day) => 80 + ((day * 37) % 120)),
          span,
        );
        smooth(joined, span).forEach((piece, index) => {
          const own = joined[index].map(({ value }) => value);
          piece.forEach(({ minute, value }, at) => {
            expect(minute - (piece[at - 1]?.minute ?? minute)).toBeLessThanOrEqual(span / 4);
            expect(value).toBeGreaterThan(Math.min(...own) - 1e-6);
            expect(value).toBeLessThan(Math.max(...own) + 1e-6);
          });
        });
      }),
      { seed: 18 },
    );
  });
});

test.each([
  [1, '00:00 06:00 12:00 18:00 24:00'],
  [7, 'Thu Fri Sat Sun Mon Tue Wed'],
  [30, '13 May 20 May 27 May 3 Jun 10 Jun'],
  [90, 'Apr May Jun'],
  [365, 'Aug Oct Dec Feb Apr Jun'],
  [3650, '2018 2020 2022 2024 2026'],
])('the axis of %i days reads %s', (days, labels) => {
  const ticks = timeTicks(periodAxis(rangeOf({ days }, TODAY)), 38);
  expect(ticks.map(({ label }) => label).join(' ')).toBe(labels);
});

test('the band’s edges are labelled, and a far outlier is an arrow with its number', () => {
  const lane = aLane(onDays(upTo(30), (day) => (day === 20 ? 580 : 110 + day)));
  const layout = laneLayout(lane, MONTH, FRAME);
  const { labels } = drawLane(lane, MONTH, [], layout);
  expect(layout.top).toBeLessThan(150);
  expect(labels.filter(({ strong }) => strong).map(({ text }) => text)).toEqual(['130', '80']);
  expect(labels.map(({ text }) => text)).toContain('580');
  expect(nearestPoint(lane, layout, { x: layout.x(20 * DAY_MINUTES), y: 0 })).toBe(20);
});

test('readings above the target have a number on the axis to go by', () => {
  const lane = aLane(onDays(upTo(30), (day) => 64 + 4 * day));
  const { labels } = drawLane(lane, MONTH, [], laneLayout(lane, MONTH, FRAME));
  expect(labels.map(({ text }) => text)).toContain('180');
});

test('the numbers of two bars at one time both stand above the taller', () => {
  const points = [75, 35].map((value) => ({ minute: 600, value }));
  const lane = aLane(points, { style: 'bars', numbered: true, bands: [] });
  const axis = periodAxis(periodEnding('day', TODAY));
  const layout = laneLayout(lane, axis, { ...FRAME, dated: false, namesMarks: false });
  const { labels } = drawLane(lane, axis, [], layout);
  expect(labels.map(({ y }) => y < layout.y(75))).toEqual([true, true]);
});

test('the lowest dot’s number stands beneath it, off the line and off the dates', () => {
  for (const low of upTo(30, 70)) {
    const lane = aLane(
      onDays([3, 6], (day) => (day === 3 ? 160 : low)),
      { numbered: true },
    );
    const layout = laneLayout(lane, MONTH, { ...FRAME, plotHeight: 168 });
    const { labels } = drawLane(lane, MONTH, [], layout);
    const number = labels.find(({ text, anchor }) => text === String(low) && anchor === 'middle');
    expect(number.y).toBeGreaterThan(layout.y(low));
    expect(number.y).toBeLessThanOrEqual(layout.plot.bottom);
  }
});

test('whatever the points, period and size, labels stay inside and apart, and no number is broken', () => {
  const point = fc.record({
    along: fc.double({ min: 0, max: 1, noNaN: true }),
    value: fc.option(fc.integer({ min: 20, max: 600 }), { nil: undefined }),
  });
  fc.assert(
    fc.property(
      fc.array(point, { minLength: 1, maxLength: 40 }),
      fc.constantFrom(1, 2, 7, 14, 63, 365, 800, 40_000),
      fc.constantFrom('dots', 'ranges', 'bars'),
      fc.constantFrom([318, 12], [248, 18], [166, 7]),
      fc.boolean(),
      (some, days, style, [width, fontSize], numbered) => {
        const axis = periodAxis(rangeOf({ days }, TODAY));
        const points = some
          .sort((a, b) => a.along - b.along)
          .map(({ along, value }) => ({
            minute: along * axis.span,
            value,
            low: value,
            high: value,
            offScale: value ? undefined : ['HI'],
          }));
        const lane = aLane(points, { style, numbered });
        const layout = laneLayout(lane, axis, { ...FRAME, width, fontSize });
        const drawing = drawLane(
          lane,
          axis,
          points.map(({ minute }) => ({ minute, label: '18 Apr' })),
          layout,
        );
        expect(JSON.stringify(drawing)).not.toMatch(/NaN|null|undefined|Infinity|Invalid/);
        const boxes = drawing.labels.map(({ x, y, text, anchor }) => {
          const length = text.length * layout.letterWidth;
          const left = x - length * { start: 0, middle: 0.5, end: 1 }[anchor];
          return { left, right: left + length, y };
        });
        for (const box of boxes) {
          expect(box.left > -0.01 && box.right < width + 0.01 && box.y <= layout.height).toBe(true);
          const touching = boxes.filter(
            ({ left, right, y }) =>
              Math.abs(y - box.y) < fontSize && left < box.right && box.left < right,
          );
          expect(touching).toEqual([box]);
        }
      },
    ),
    { seed: 18, numRuns: 60 },
  );
});
