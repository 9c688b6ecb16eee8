import { testLogbook } from '@test/database';
import { aProfile, aReading } from '@test/logbooks';
import { periodEnding } from '@/features/readings/domain/period';
import { summaryFigures } from '@/features/readings/domain/summaryFigures';
import { describeComparison } from '@/features/tags/domain/comparison';

import { describeOffScale, describeWithin } from '../domain/chartWords';
import { dayParts } from '../domain/dayParts';
import { loadChartView } from './loadChartView';

const at = (time, fields) => aReading({ takenAt: `2026-03-${time}:00.000+00:00`, ...fields });
const sugar = (mgdl, context, more = {}) => at('05T08:00', { values: { mgdl }, context, ...more });

async function viewOf(readings, { profile = aProfile(), ...filter } = {}) {
  const { db } = await testLogbook({ profiles: [profile], readings });
  return loadChartView(db, profile, {
    type: readings[0].type,
    period: 'week',
    filter: { ...periodEnding('week', '2026-03-10'), ...filter },
  });
}

describe('targets', () => {
  const mixed = [
    sugar(90, 'fasting'),
    sugar(130, 'afterMeal', { hoursAfter: 2 }),
    sugar(130, 'afterMeal'),
    sugar(120),
  ];

  test('one context has its own band', async () => {
    expect((await viewOf(mixed, { contexts: ['fasting'] })).targets).toMatchObject({
      bands: [{ low: 70, high: 99 }],
      captions: ['Your target: 70–99 mg/dL'],
    });
  });

  test('contexts with different targets get lines and words, but no band', async () => {
    expect((await viewOf(mixed)).targets).toEqual({
      bands: [],
      limits: [70, 99, 140],
      captions: ['Fasting: 70–99 mg/dL', 'After meal, Random: 70–139 mg/dL'],
    });
  });

  test('contexts that share a target share its band', async () => {
    expect((await viewOf(mixed.slice(1))).targets.bands).toEqual([{ low: 70, high: 140 }]);
  });

  test('a two-hour target splits the after-meal readings', async () => {
    const profile = aProfile({
      unitGlucose: 'mmol',
      targets: { ...aProfile().targets, glucoseTwoHourMax: 115.2 },
    });
    expect((await viewOf(mixed, { profile, contexts: ['afterMeal'] })).targets).toMatchObject({
      bands: [],
      captions: ['After meal: 3.9–7.7 mmol/L', '2 h after meal: 3.9–6.3 mmol/L'],
    });
  });

  test.each([
    ['bp', { sys: 120, dia: 80 }, ['Target: below 120/80 mmHg']],
    ['heartRate', { bpm: 70 }, ['Target: 60–100 bpm']],
    ['water', { ml: 200 }, ['Target: 2000 ml or more']],
    ['hba1c', { percent: 6.45156, typedIn: 'mmolMol' }, ['Target: below 39 mmol/mol']],
    ['weight', { kg: 70 }, []],
  ])('%s', async (type, values, captions) => {
    expect((await viewOf([at('05T08:00', { type, values })])).targets.captions).toEqual(captions);
  });
});

test.each([
  [['HI', 100, 120], '110 100 HI', '1 HI counted, but left out of the average.'],
  [['LO', 'HI', 100], '100 LO HI', '1 HI and 1 LO counted, but left out of the average.'],
  [['HI', 'HI'], '– HI HI', '2 HI counted, but left out of the average.'],
  [[100, 100], '100 100 100', undefined],
])('the average, lowest and highest of %j are %s', async (results, figures, remark) => {
  const { summary, units, series } = await viewOf(
    results.map((result) =>
      at('05T08:00', {
        values: typeof result === 'string' ? { offScale: result } : { mgdl: result },
      }),
    ),
  );
  expect(
    Object.values(summaryFigures('glucose', units, summary))
      .map(({ value }) => value)
      .join(' '),
  ).toBe(figures);
  expect(describeOffScale(summary)).toBe(remark);
  expect(series.points).toHaveLength(results.length);
});

test('water’s figures are of days, and a day keeps the mark of an earlier note', async () => {
  const water = (time, ml, note) => at(time, { type: 'water', values: { ml }, note });
  const { summary, measure, series } = await viewOf([
    water('05T08:00', 1500, 'Hot day'),
    water('05T15:00', 700),
    water('06T08:00', 800),
  ]);
  expect(summary.numbers).toMatchObject({
    average: { amount: 1500 },
    lowest: { amount: 800 },
    highest: { amount: 2200 },
  });
  expect(describeWithin(summary, measure)).toBe('1 of 2 days within your target');
  expect(series.points.map(({ amount, reading }) => [amount, reading.note])).toEqual([
    [2200, 'Hot day'],
    [800, undefined],
  ]);
});

test('an empty period knows where the last matching reading is', async () => {
  const readings = [
    at('01T08:00', { context: 'fasting' }),
    at('02T08:00', {}),
    at('20T08:00', { context: 'fasting' }),
  ];
  expect((await viewOf(readings, { contexts: ['fasting'] })).earlierDay).toBe('2026-03-01');
});

test('the quarters of the day average readings, not hours', async () => {
  const { timeOfDay } = await viewOf(
    [
      ['05T06:00', 90],
      ['06T06:30', 90],
      ['07T11:59', 180],
      ['08T18:00', 140],
    ].map(([time, mgdl]) => at(time, { values: { mgdl } })),
  );
  expect(dayParts(timeOfDay.averages)).toEqual([
    { hours: '06:00–12:00', average: 120 },
    { hours: '18:00–24:00', average: 140 },
  ]);
});

test('the most used tag is compared within a context, once each side has three readings', async () => {
  const readings = [
    ...[160, 170, 180].map((mgdl) => sugar(mgdl, 'afterMeal', { tags: ['Ate out'] })),
    ...[120, 130, 140].map((mgdl) => sugar(mgdl, 'afterMeal')),
    sugar(90, 'fasting'),
  ];
  const { tagFinding, units } = await viewOf(readings, { contexts: ['afterMeal'] });
  expect(describeComparison(tagFinding.comparisons[0], tagFinding.tag, units)).toBe(
    'After meal, tagged Ate out: 170 (3 readings); others: 130 (3)',
  );
  expect((await viewOf(readings.slice(1), { contexts: ['afterMeal'] })).tagFinding).toBeUndefined();
});
