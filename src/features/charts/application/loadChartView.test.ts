import { sensorReadings, unevenReadings } from '@test/chartLogbooks';
import { setNow } from '@test/clock';
import { testLogbook } from '@test/database';
import { aProfile, aReading } from '@test/logbooks';
import { aDoseEvent, aMedicine, prescribed, withMedicines } from '@test/medicines';
import { periodEnding } from '@/features/readings/domain/period';
import { READING_TYPES } from '@/features/readings/domain/reading';
import { selectedReadings } from '@/features/readings/infrastructure/selectionQueries';
import { describeComparison } from '@/features/tags/domain/comparison';
import { dayOf } from '@/shared/utils/days';

import { figureColumns } from '../domain/figureColumns';
import {
  describeChange,
  deviationSentence,
  offScaleSentence,
  withinSentence,
} from '../domain/figureWords';
import { describeLane, describePoint, selectPoint } from '../domain/laneWords';
import { nameChangeDay } from '../domain/medicineChanges';
import { loadAroundChange } from './loadAroundChange';
import { loadChartView } from './loadChartView';

const TODAY = '2026-03-10';
const DAY = { from: '2026-03-05', to: '2026-03-05' };
beforeEach(() => setNow(`${TODAY}T23:00:00Z`));

const at = (time, fields) => aReading({ takenAt: `2026-03-${time}:00.000+00:00`, ...fields });
const sugar = (mgdl, context, more = {}, time = '05T08:00') =>
  at(time, { values: typeof mgdl === 'string' ? { offScale: mgdl } : { mgdl }, context, ...more });
const withTargets = (targets, fields) =>
  aProfile({ targets: { ...aProfile().targets, ...targets }, ...fields });

async function viewOf(readings, { profile = aProfile(), also, withPulse, ...filter } = {}) {
  const { db } = await testLogbook({ profiles: [profile], readings, also });
  const request = {
    type: readings[0].type,
    withPulse,
    filter: { ...periodEnding('week', TODAY), ...filter },
  };
  const view = await loadChartView(db, profile, request);
  const behind = (lane, point) =>
    selectedReadings(db, profile, selectPoint(lane, view.chart.axis, point), {
      skip: 0,
      limit: 5000,
    });
  return { ...view, db, profile, behind };
}

describe('sugar', () => {
  const mixed = [
    sugar(90, 'fasting'),
    sugar(130, 'afterMeal', { hoursAfter: 2 }),
    sugar(150, 'afterMeal'),
    sugar(120),
  ];
  const told = ({ lanes }) =>
    lanes.map(({ title, target, bands, points }) => [title, target, bands, points.length]);

  test('has a lane for each context in use, with its own labelled band', async () => {
    const profile = withTargets({ glucoseFastingMax: 130 });
    expect(told((await viewOf(mixed, { profile })).chart)).toEqual([
      ['Fasting', 'Your target: 70–130 mg/dL', [{ low: 70, high: 130 }], 1],
      ['After meal', 'Default target: 70–139 mg/dL', [{ low: 70, high: 140 }], 2],
      ['Random', 'Default target: 70–139 mg/dL', [{ low: 70, high: 140 }], 1],
    ]);
  });

  test('with a two-hour target gives those readings a lane and a row of their own', async () => {
    const profile = withTargets({ glucoseTwoHourMax: 115.2 }, { unitGlucose: 'mmol' });
    const { chart, figures, behind } = await viewOf(mixed.slice(1, 3), { profile });
    expect(chart.lanes.map(({ title, target }) => `${title}. ${target}`)).toEqual([
      'After meal. Default target: 3.9–7.7 mmol/L',
      '2 hours after. Your target: 3.9–6.3 mmol/L',
    ]);
    expect(figures.rows.map(({ summary }) => summary.numbers.sum)).toEqual([150, 130]);
    expect(await behind(chart.lanes[1], chart.lanes[1].points[0])).toEqual([mixed[1]]);
  });

  test('for one day has each reading’s own target, and carbs, insulin and doses beneath', async () => {
    const medicines = [
      aMedicine(),
      aMedicine({ name: 'Aspirin', strength: '75 mg' }),
      aMedicine({ name: 'Untaken' }),
    ];
    const doseEvents = medicines
      .slice(0, 2)
      .map((medicine) => aDoseEvent(medicine, { day: DAY.to }));
    const { chart } = await viewOf(
      [
        sugar(95, 'fasting', {}, '05T07:00'),
        sugar(160, 'afterMeal', {}, '05T09:00'),
        sugar(120, 'bedtime', {}, '05T22:00'),
        at('05T07:30', { type: 'meal', values: { carbsG: 55 } }),
        at('05T07:30', { type: 'insulin', values: { units: 6 } }),
        at('06T07:30', { type: 'insulin', values: { units: 9 } }),
      ],
      { ...DAY, also: withMedicines({ medicines, doseEvents }) },
    );
    expect(chart.lanes[0].bands).toEqual([
      { low: 70, high: 99, to: 8 * 60 },
      { low: 70, high: 140, from: 8 * 60 },
    ]);
    expect(chart.lanes[0].line).toEqual([
      [
        { minute: 420, value: 95 },
        { minute: 540, value: 160 },
      ],
    ]);
    expect(
      chart.lanes
        .slice(1)
        .map((lane) => [
          lane.title,
          ...lane.points.map((point) => describePoint(lane, chart.axis, point)),
        ]),
    ).toEqual([
      ['Carbs (g)', 'Thu 5 Mar, 07:30: 55 g'],
      ['Insulin (units)', 'Thu 5 Mar, 07:30: 6 units'],
      ['Doses taken', '08:00: Aspirin 75 mg\n08:00: Metformin 500 mg'],
    ]);
  });

  test('of a sensor is ranges, beside finger-sticks that stay dots', async () => {
    const sensor = sensorReadings({ days: 7, lastDay: TODAY });
    const { chart, behind, findings } = await viewOf([
      ...sensor,
      sugar(90, 'fasting'),
      sugar(99, 'fasting', {}, '06T07:00'),
    ]);
    expect(chart.lanes.map(({ style, points }) => [style, points.length])).toEqual([
      ['dots', 2],
      ['ranges', 7],
    ]);
    const [, lane] = chart.lanes;
    const own = sensor
      .filter(({ takenAt }) => dayOf(takenAt) === '2026-03-05')
      .map(({ values }) => values.mgdl);
    expect(lane.points[1]).toMatchObject({
      count: 288,
      low: Math.min(...own),
      high: Math.max(...own),
      value: expect.closeTo(own.reduce((sum, mgdl) => sum + mgdl) / 288),
    });
    expect((await behind(lane, lane.points[1])).map(({ values }) => values.mgdl)).toEqual(own);

    const noonToTwo = sensor
      .filter(({ takenAt }) => /T1[23]/.test(takenAt))
      .map(({ values }) => values.mgdl);
    const {
      axis,
      lanes: [byTime],
    } = findings.sugar.timeOfDay.chart;
    expect(describePoint(byTime, axis, byTime.points[6])).toBe(
      `12:00 to 14:00: 168 readings from ${Math.min(...noonToTwo)} mg/dL to ${Math.max(...noonToTwo)} mg/dL, average ${Math.round(noonToTwo.reduce((sum, mgdl) => sum + mgdl) / 168)} mg/dL`,
    );
  });

  test.each([
    [['HI', 100, 120], '110 100 HI', 'HI once'],
    [['LO', 'HI', 100], '100 LO HI', 'HI once and LO once'],
    [['HI', 'HI'], '– HI HI', 'HI twice'],
  ])('%j has the average, lowest and highest %s', async (results, shown, remark) => {
    const { figures, chart } = await viewOf(results.map((result) => sugar(result)));
    const { average, lowest, highest } = figureColumns(figures);
    expect([average, lowest, highest].map(({ of }) => of(figures.all).value).join(' ')).toBe(shown);
    expect(offScaleSentence(figures.all.summary)).toContain(`The meter showed ${remark}.`);
    expect(chart.lanes[0].points).toHaveLength(results.length);
  });

  test.each([
    [100, 94, 'mgdl', 'down from 100 mg/dL the week before'],
    [100.4, 100.6, 'mgdl', 'up from 100 mg/dL the week before'],
    [100, 101, 'mmol', 'the same as the week before'],
  ])('from %d to %d in %s is “%s”', async (before, now, unitGlucose, words) => {
    const readings = [sugar(before, 'fasting', {}, '03T07:00'), sugar(now, 'fasting')];
    const { figures } = await viewOf(readings, { profile: aProfile({ unitGlucose }) });
    expect(describeChange(figures, figures.rows[0])).toBe(words);
  });

  test('has a standard deviation from 30 numbers, which HI is not', async () => {
    const thirty = Array.from({ length: 30 }, (_, index) => sugar(index % 2 ? 80 : 120));
    const words = async (readings) => {
      const { figures } = await viewOf(readings);
      return deviationSentence(figures, figures.rows);
    };
    expect(await words(thirty)).toBe(
      'How much readings vary (standard deviation): Random 20 mg/dL.',
    );
    expect(await words([...thirty.slice(1), sugar('HI')])).toBeUndefined();
  });

  test('has quarters of the day that average readings, and the last HbA1c by the period’s end', async () => {
    const hba1c = (day, percent) =>
      aReading({ type: 'hba1c', takenAt: `${day}T10:00:00Z`, values: { percent } });
    const { findings } = await viewOf([
      ...[
        ['05T06:00', 90],
        ['06T06:30', 90],
        ['07T11:59', 180],
        ['08T18:00', 140],
      ].map(([time, mgdl]) => sugar(mgdl, 'random', {}, time)),
      hba1c('2025-11-01', 7.1),
      hba1c('2026-04-01', 6.4),
    ]);
    expect(findings.sugar.timeOfDay.parts).toEqual([
      { fromHour: 6, toHour: 12, average: 120 },
      { fromHour: 18, toHour: 24, average: 140 },
    ]);
    expect(findings.sugar.hba1c.values.percent).toBe(7.1);
  });

  test('under a tag filter compares that tag within a context', async () => {
    const readings = [
      ...[160, 170, 180].map((mgdl) => sugar(mgdl, 'afterMeal', { tags: ['Ate out'] })),
      ...[120, 130, 140].map((mgdl) => sugar(mgdl, 'afterMeal')),
    ];
    const {
      findings: { tagFinding },
      profile,
    } = await viewOf(readings, { tags: { match: 'any', names: ['Ate out'] } });
    expect(describeComparison(tagFinding.comparisons[0], tagFinding.tag, profile)).toBe(
      'After meal: 3 readings with “Ate out” averaged 170 mg/dL, and 3 readings without it averaged 130 mg/dL.',
    );
  });
});

test('pressure is each day’s average and range over the whole target, and its pulse on request', async () => {
  const pressure = (time, sys, dia, pulse) => at(time, { type: 'bp', values: { sys, dia, pulse } });
  const readings = [
    pressure('05T07:00', 140, 80, 70),
    pressure('05T20:00', 130, 90),
    pressure('06T07:00', 70, 40, 60),
  ];
  const { chart, figures } = await viewOf(readings, {
    profile: withTargets({ sysMax: 135, diaMax: 85 }),
    withPulse: true,
  });
  expect(
    chart.lanes.map((lane) => [lane.bands, describePoint(lane, chart.axis, lane.points[0])]),
  ).toEqual([
    [[{ low: 90, high: 135 }], 'Thu 5 Mar: 2 readings from 130 mmHg to 140 mmHg, average 135 mmHg'],
    [[{ low: 60, high: 85 }], 'Thu 5 Mar: 2 readings from 80 mmHg to 90 mmHg, average 85 mmHg'],
    [[], 'Thu 5 Mar: one reading, 70 bpm'],
  ]);
  expect(describeLane(chart.lanes[0], chart.axis)).toBe(
    'Systolic chart, 4 Mar – 10 Mar 2026. From 70 mmHg to 140 mmHg. The line starts at 135 mmHg and ends at 70 mmHg. Your target: below 135/85 mmHg.',
  );
  expect(figures.all).toMatchObject({
    pulse: 65,
    lowPressures: 1,
    summary: { standings: { below: 1, within: 0, above: 2 } },
  });
});

test('insulin is daily bars by kind: 24 and 4 each day are 28 units a day', async () => {
  const insulin = (time, units, kind) => at(time, { type: 'insulin', values: { units, kind } });
  const { chart, figures } = await viewOf([
    insulin('05T22:00', 24, 'Lantus'),
    insulin('05T23:00', 4, 'NovoRapid'),
    insulin('06T12:00', 1.5, 'novorapid'),
    insulin('06T19:00', 2.5, 'NovoRapid'),
    insulin('06T22:00', 24, 'Lantus'),
  ]);
  expect(
    chart.lanes.map(({ title, style, points }) => [title, style, points.map(({ value }) => value)]),
  ).toEqual([
    ['Lantus', 'bars', [24, 24]],
    ['NovoRapid', 'bars', [4, 4]],
  ]);
  const { average, total } = figureColumns(figures);
  expect(
    [...figures.rows, figures.all].map(
      (row) => `${row.label} ${average.of(row).value} ${total.of(row).value}`,
    ),
  ).toEqual(['Lantus 24 48', 'NovoRapid 4 8', 'All 28 56']);
});

test.each([
  ['water', [{ ml: 2200 }, { ml: 800 }], {}, 'You reached the default goal on 1 of 2 days.'],
  ['hba1c', [{ percent: 8.1 }, { percent: 6.9 }], {}, 'Both readings were above the Normal range.'],
  [
    'hba1c',
    [{ percent: 8.1 }, { percent: 6.9 }],
    { hba1cMax: 7 },
    '1 of 2 readings was within your target.',
  ],
  ['cholesterol', [{ total: 250 }], {}, 'That reading was above the Normal range.'],
  [
    'bp',
    [
      { sys: 135, dia: 85 },
      { sys: 70, dia: 40 },
    ],
    {},
    'None of the 2 readings were within the default target.',
  ],
  ['weight', [{ kg: 70 }], {}, undefined],
])('%s %j with the targets %j: %s', async (type, values, targets, sentence) => {
  const readings = values.map((own, index) => at(`0${5 + index}T08:00`, { type, values: own }));
  const { figures } = await viewOf(readings, { profile: withTargets(targets) });
  expect(withinSentence(type, figures.all)).toBe(sentence);
});

test('a start, a new strength and a stop are marks, and a tap compares the days on each side', async () => {
  const started = aMedicine({ startDate: '2026-03-01' });
  const stronger = prescribed(started, { strength: '1000 mg' }, Date.parse('2026-03-05T15:00Z'));
  const moved = prescribed(
    stronger,
    { times: [{ time: '09:00' }] },
    Date.parse('2026-03-07T15:00Z'),
  );
  const stopped = prescribed(moved, { state: 'stopped' }, Date.parse('2026-03-09T15:00Z'));
  const fasting = (time, mgdl) => sugar(mgdl, 'fasting', {}, time);
  const readings = [
    fasting('03T07:00', 150),
    fasting('04T07:00', 140),
    fasting('05T07:00', 300),
    fasting('06T07:00', 120),
    sugar(180, 'afterMeal', {}, '08T14:00'),
  ];
  const { changes, db, profile } = await viewOf(readings, {
    from: '2026-03-01',
    also: withMedicines({ medicines: [stopped] }),
  });
  expect(changes.map(nameChangeDay)).toEqual([
    '1 Mar: Metformin 500 mg started',
    '5 Mar: Metformin 1000 mg',
    '9 Mar: Metformin stopped',
  ]);

  const { ranges, rows } = await loadAroundChange(db, profile, 'glucose', {}, '2026-03-05', TODAY);
  expect(ranges).toEqual({
    before: { from: '2026-02-03', to: '2026-03-04' },
    after: { from: '2026-03-06', to: TODAY },
  });
  const side = (part) => part && [part.summary.numbers.average.amount, part.summary.count];
  expect(rows.map(({ label, before, after }) => [label, side(before), side(after)])).toEqual([
    ['Fasting', [145, 2], [120, 1]],
    ['After meal', undefined, [180, 1]],
  ]);
});

test('one reading makes no chart, and an empty period knows where the last one is', async () => {
  expect((await viewOf([sugar(100)])).chart).toBeUndefined();
  expect(
    (await viewOf([at('01T08:00', {}), at('02T08:00', {}), at('20T08:00', {})])).earlierDay,
  ).toBe('2026-03-02');
});

test.each(READING_TYPES)(
  'the points of %s are bounded, in order, and each has its readings',
  async (type) => {
    const readings = unevenReadings({ type, count: 900, days: 365, lastDay: TODAY });
    const { chart, behind } = await viewOf(readings, periodEnding('year', TODAY));
    for (const lane of chart.lanes) {
      const minutes = lane.points.map(({ minute }) => minute);
      expect(minutes).toEqual([...minutes].sort((a, b) => a - b));
      expect(minutes.length).toBeLessThanOrEqual(400);
      expect(lane.line).toHaveLength(lane.style === 'bars' ? 0 : 2);
      expect(await behind(lane, lane.points.at(-1))).not.toEqual([]);
    }
  },
);
