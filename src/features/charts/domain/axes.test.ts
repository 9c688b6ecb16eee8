import fc from 'fast-check';

import { periodEnding } from '@/features/readings/domain/period';
import { READING_TYPES } from '@/features/readings/domain/reading';
import { SUGAR_SCALES } from '@/features/readings/domain/scale';
import { mainScale } from '@/features/readings/domain/wording';
import { DAY_MINUTES } from '@/shared/utils/days';

import { levelLabel, periodTicks, shadedRanges, spacedTicks, valueAxis } from './axes';
import { dotsOf, nearestDot } from './dots';

test('the value axis holds every number and is never empty, also for none, one or equal readings', () => {
  const scales = READING_TYPES.map((type) =>
    mainScale(type, { unitGlucose: 'mmol', unitWeight: 'lb' }),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...scales),
      fc.array(fc.constantFrom(0, 0.3, 1), { maxLength: 3 }),
      (scale, shares) => {
        const shown = shares.map((share) => scale.min + share * (scale.max - scale.min));
        const { bottom, top } = valueAxis(
          shown.map((value) => ({ amount: scale.toStored(value) })),
          [],
          scale,
        );
        expect(top - bottom).toBeGreaterThanOrEqual(2 * 10 ** -scale.decimals);
        expect(shown.filter((value) => !(value >= bottom && value < top))).toEqual([]);
      },
    ),
  );
});

test('HI is drawn above and LO below every number and limit', () => {
  const points = [{ offScale: 'HI' }, { amount: 600 }, { amount: 20 }, { offScale: 'LO' }];
  const { mgdl } = SUGAR_SCALES;
  const [high, , , low] = dotsOf(points, mgdl, valueAxis(points, [70, 140], mgdl));
  expect(high.value).toBeGreaterThan(600);
  expect(low.value).toBeLessThan(20);
});

test('a high diastolic is not shaded by the systolic target', () => {
  const points = [
    { amount: 135, secondAmount: 95 },
    { amount: 108, secondAmount: 70 },
  ];
  expect(
    shadedRanges([{ high: 120 }, { high: 80 }], points, mainScale('bp', {}), {
      bottom: 60,
      top: 140,
    }),
  ).toEqual([
    { bottom: 108, top: 120 },
    { bottom: 60, top: 80 },
  ]);
});

test.each([
  ['day', 0, '00:00 06:00 12:00 18:00 24:00'],
  ['week', 0, 'Thu Fri Sat Sun Mon Tue Wed'],
  ['week', 1.5, 'Thu Sat Mon Wed'],
  ['month', 0, '9 Dec 16 Dec 23 Dec 30 Dec 6 Jan'],
  ['year', 60, 'Apr Jul Oct Jan'],
])('a %s with ticks %d days apart is labelled %s', (period, days, labels) => {
  const ticks = spacedTicks(periodTicks(periodEnding(period, '2027-01-06')), days * DAY_MINUTES);
  expect(ticks.map(({ label }) => label).join(' ')).toBe(labels);
});

test('levels are short, and oxygen has none above 100%', () => {
  expect([500, 2500].map((ml) => levelLabel(ml, mainScale('water', {})))).toEqual(['500', '2.5k']);
  expect([100, 102].map((percent) => levelLabel(percent, mainScale('spo2', {})))).toEqual([
    '100',
    '',
  ]);
});

test('a tap picks the nearest dot in both directions', () => {
  const dots = [
    { minute: 10, value: 200 },
    { minute: 14, value: 60 },
  ];
  expect(nearestDot(dots, { x: 0, y: 90 }, ({ minute, value }) => ({ x: minute, y: value }))).toBe(
    dots[1],
  );
});
