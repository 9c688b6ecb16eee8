import { sensorReadings } from '@test/chartLogbooks';
import { setNow } from '@test/clock';
import { testLogbook } from '@test/database';
import { aProfile, aReading } from '@test/logbooks';
import { aDoseEvent, aMedicine, prescribed, withMedicines } from '@test/medicines';
import fc from 'fast-check';

import { Refusal } from '@/shared/utils/errors';

import { markup } from '../domain/doctorPage/markup';
import { doctorPageHtml, MAX_PDF_READINGS } from './doctorPage';
import { sheetHtml } from './sheets';

beforeEach(() => setNow('2026-06-07T12:00:00Z'));

const WEEK = { from: '2026-06-01', to: '2026-06-07' };
const on = (date, fields) =>
  aReading({ takenAt: `2026-06-${String(date).padStart(2, '0')}T08:00:00+05:30`, ...fields });
const sugar = (date, mgdl, context, fields) => on(date, { values: { mgdl }, context, ...fields });

const unescape = (html) => html.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));
const wordsOf = (html) =>
  unescape(html.replace(/<style>.*<\/style>|<[^>]*>/gs, ' ')).replace(/\s+/g, ' ');

async function print(contents, filter = WEEK, options = {}) {
  const { db, profile } = await testLogbook(contents);
  const html = await doctorPageHtml(db, profile, filter, { includeNotes: true, ...options });
  const [pageOne, rest] = html.split('<div class="detail">').map(wordsOf);
  return { html, pageOne, rest };
}

const THREE = [sugar(1, 90, 'fasting'), sugar(2, 100, 'fasting'), sugar(3, 180, 'afterMeal')];

test('page one gives the name, dates, targets, sugar by context, pressure and medicines', async () => {
  const medicine = aMedicine({ startDate: '2026-06-01', days: [1, 4] });
  const { pageOne, rest } = await print({
    readings: [
      ...THREE,
      on(4, { type: 'bp', values: { sys: 185, dia: 95, pulse: 80 } }),
      on(5, { type: 'bp', values: { sys: 85, dia: 55 } }),
      on(5, { type: 'hba1c', values: { percent: 6.54304, typedIn: 'mmolMol' } }),
    ],
    also: withMedicines({
      medicines: [medicine],
      doseEvents: [aDoseEvent(medicine, { day: '2026-06-01' })],
    }),
  });
  for (const words of [
    'Test Home readings, 1 Jun 2026 – 7 Jun 2026',
    'Fasting 70–99 (default) 95 90 100 0 1 1 of 2',
    'After meal 70–139 (default) 180 180 180 0 1 0 of 1',
    'No sugar reading was low. 1 reading was very high.',
    'Thu 4 Jun 2026, 08:00 · 185/95 mmHg, Crisis',
    'Morning 135/75 80 85/55 185/95 0 of 2',
    'Target: below 120/80 mmHg (default). Readings by stage: 1 Normal, 1 Crisis. 1 reading was below 90/60.',
    'Metformin 500 mg Mon, Thu at 08:00 1 0 1 50%',
    'HbA1c 5 Jun 2026: 48 mmol/mol , High',
  ]) {
    expect(pageOne).toContain(words);
  }
  expect(rest).toContain('2 Jun 2026 100↑ 08:00');
  expect(rest).toContain('3 Jun 2026 08:00 180 mg/dL Blood sugar, After meal Elevated');
});

test('a filter is stated, and narrows every part', async () => {
  const { pageOne, rest } = await print({ readings: THREE }, { ...WEEK, contexts: ['fasting'] });
  expect(pageOne).toContain('2 readings');
  expect(pageOne).toContain('Only these readings are included: Fasting');
  expect(pageOne).toContain('Fasting 70–99 (default) 95');
  expect(pageOne + rest).not.toContain('180');
});

test('a person who uses mmol/L sees no mg/dL, and LO is never averaged', async () => {
  const { html, pageOne } = await print({
    profiles: [aProfile({ unitGlucose: 'mmol' })],
    readings: [sugar(1, 126, 'fasting'), on(2, { values: { offScale: 'LO' }, context: 'fasting' })],
  });
  expect(pageOne).toContain('Fasting 3.9–5.5 (default) 7.0 LO 7.0 1 1 0 of 2');
  expect(pageOne).toContain('2 Jun 2026, 08:00 · LO, Very low');
  expect(html).not.toContain('mg/dL');
});

test('an old critical reading stays on page one among many later lows, and all follow', async () => {
  const lows = Array.from({ length: 20 }, () => sugar(5, 65));
  const { pageOne, rest } = await print({ readings: [sugar(1, 450), ...lows] });
  expect(pageOne).toContain('20 sugar readings were low. 1 reading was very high.');
  expect(pageOne).toContain('1 Jun 2026, 08:00 · 450 mg/dL, Very high');
  expect(pageOne).toContain('The whole list follows this summary');
  expect(rest.match(/· 65 mg\/dL, Low/g)).toHaveLength(20);
});

test('the person’s text prints as typed wherever it appears, and nothing can load', async () => {
  const note = 'खाली पेट, сахар <5 & <b>ok</b>';
  const tag = '</title><img src=x>';
  const profile = aProfile({ id: aProfile().id, name: tag });
  const { html, rest } = await print(
    {
      profiles: [profile],
      readings: [on(1, { type: 'insulin', values: { units: 4, kind: tag }, note, tags: [tag] })],
      also: withMedicines({ medicines: [aMedicine({ name: tag, strength: tag })] }),
    },
    { ...WEEK, tags: { match: 'any', names: [tag] } },
  );
  expect(rest).toContain(note);
  expect(html).not.toMatch(/<img|<script|<link|<b>ok|url\(|https?:/);
});

test('any text comes back whole from the markup, and opens no element or attribute', () => {
  fc.assert(
    fc.property(fc.string(), (text) => {
      const { html } = markup`${[text]}`;
      expect(html).not.toMatch(/[<>"']/);
      expect(unescape(html)).toBe(text);
    }),
  );
});

test('notes can be left out, and tags stay', async () => {
  const readings = [sugar(1, 45, 'fasting', { note: 'private words', tags: ['walk'] })];
  const { html } = await print({ readings }, WEEK, { includeNotes: false });
  expect(html).not.toContain('private words');
  expect(html).toContain('walk');
});

test('without dates it runs from the first reading to today, for this profile only', async () => {
  const other = aProfile({ name: 'Other' });
  const { pageOne } = await print(
    {
      profiles: [aProfile(), other],
      readings: [sugar(3, 100), sugar(1, 45, 'fasting', { profileId: other.id })],
    },
    {},
  );
  expect(pageOne).toContain('Home readings, 3 Jun 2026 – 7 Jun 2026 1 reading');
  expect(pageOne).toContain('No sugar reading was low');
});

test.each([
  ['equal readings', [sugar(1, 100), sugar(1, 100)]],
  ['only HI', [1, 2].map((date) => on(date, { values: { offScale: 'HI' } }))],
  ['meals without carbs', [1, 2].map((date) => on(date, { type: 'meal', values: {} }))],
  ['no steps', [1, 2].map((date) => on(date, { type: 'steps', values: { count: 0 } }))],
])('%s leave no broken number', async (_, readings) => {
  expect((await print({ readings })).html).not.toMatch(/NaN|Infinity|undefined/);
});

test('no readings, or too many to list, are refused', async () => {
  await expect(print({})).rejects.toEqual(new Refusal('There are no readings for these choices.'));
  const readings = sensorReadings({ days: Math.ceil((MAX_PDF_READINGS + 1) / 48), perDay: 48 });
  await expect(print({ readings }, {})).rejects.toThrow(
    'A PDF lists at most 5,000 readings, and you chose 5,040 readings. Choose fewer days, or export as CSV.',
  );
});

test('a sensor’s day is counted whole, and lists its extremes and what the person added', async () => {
  const sensor = sensorReadings({ days: 1, lastDay: '2026-06-02' }).map((reading, index) => ({
    ...reading,
    values: { mgdl: { 10: 61, 20: 45, 30: 290 }[index] ?? 110 },
    note: index === 10 ? 'Shaky at night' : undefined,
  }));
  const { pageOne, rest } = await print({
    readings: [...sensor, sugar(2, 97, 'fasting'), sugar(3, 133)],
  });
  expect(pageOne).toContain('290 readings');
  expect(pageOne).toContain('61 mg/dL, Low · Blood sugar · Shaky at night');
  const log = rest.split('Log ·')[1];
  expect(log).toContain('Blood sugar: 289 readings, average 110 mg/dL.');
  expect(log.match(/(?<=:\d\d )\d+(?= mg)/g)).toEqual(['61', '45', '290', '97', '133']);
});

test('laboratory results are listed in order with all their parts, and never averaged', async () => {
  const { pageOne } = await print({
    readings: [
      on(1, { type: 'hba1c', values: { percent: 8.4 }, takenAt: '2025-12-01T08:00:00Z' }),
      on(1, { type: 'hba1c', values: { percent: 8.1 } }),
      on(6, { type: 'hba1c', values: { percent: 6.9 } }),
      on(6, { type: 'cholesterol', values: { total: 210, ldl: 130, hdl: 45, trig: 170 } }),
    ],
  });
  expect(pageOne).toContain(
    '1 Dec 2025 (before this period): 8.4% , High 1 Jun 2026: 8.1% , High 6 Jun 2026: 6.9% , High',
  );
  expect(pageOne).toContain(
    'total 210 mg/dL , Borderline · LDL 130 mg/dL · HDL 45 mg/dL · Triglycerides 170 mg/dL',
  );
  expect(pageOne).not.toMatch(/average|7\.5%/i);
});

test('sugar and pressure each get a chart, also when the other has one reading', async () => {
  const pressures = [1, 2, 3].map((date) =>
    on(date, { type: 'bp', values: { sys: 130, dia: 80 } }),
  );
  const charts = async (readings) =>
    (await print({ readings })).html.match(/(?<=aria-label=").*?(?= chart)/g);
  expect(await charts([sugar(1, 100), ...pressures])).toEqual(['Systolic', 'Diastolic']);
  expect(await charts([...THREE, sugar(4, 170, 'afterMeal'), ...pressures])).toEqual([
    'Fasting',
    'After meal',
    'Systolic',
    'Diastolic',
  ]);
});

test('a medicine has its dated changes, and the chart marks those of the period', async () => {
  const medicine = prescribed(
    aMedicine({ startDate: '2026-01-05' }),
    { strength: '1000 mg' },
    Date.parse('2026-06-03T15:00Z'),
  );
  const { pageOne, html } = await print({
    readings: THREE,
    also: withMedicines({ medicines: [medicine] }),
  });
  expect(pageOne).toMatch(
    /5 Jan 2026 – Started: 500 mg.* 3 Jun 2026 – Strength changed from 500 mg to 1000 mg/,
  );
  expect(html).toContain('>3 Jun</text>');
  expect(html).not.toContain('>5 Jan</text>');
});

describe('a sheet by itself', () => {
  async function printSheet(sheet, readings, filter = WEEK, options = {}) {
    const { db, profile } = await testLogbook({ readings });
    return wordsOf(
      await sheetHtml(db, profile, sheet, filter, {
        includeNotes: true,
        leaveOutFirstDay: true,
        ...options,
      }),
    );
  }
  const breakfast = [
    sugar(2, 130, 'fasting', { note: 'private words' }),
    on(2, { type: 'meal', values: { carbsG: 45, foodIds: ['chapati', 'chapati'] } }),
    on(2, { type: 'insulin', values: { units: 6, kind: 'Rapid' } }),
  ];

  test('has every weekday, with carbs, insulin, foods and notes', async () => {
    expect(await printSheet('logbook', breakfast)).toContain(
      'Mon 1 Jun Tue 2 Jun 130↑ 08:00 45 g, 6 units a 08:00 private words 08:00 Chapati × 2 Wed 3 Jun',
    );
    expect(await printSheet('logbook', breakfast, WEEK, { includeNotes: false })).not.toContain(
      'private',
    );
  });

  test('keeps its carbs, insulin and foods when Export asks for sugar', async () => {
    expect(await printSheet('logbook', breakfast, { ...WEEK, types: ['glucose'] })).toBe(
      await printSheet('logbook', breakfast),
    );
  });

  test('says whether the diary’s first day is left out', async () => {
    const readings = [160, 130, 132].map((sys, index) =>
      on(index + 1, { type: 'bp', values: { sys, dia: 80, pulse: 70 } }),
    );
    expect(await printSheet('diary', readings)).toContain(
      'Average of 2 readings: 131/80 mmHg, pulse 70 The first day, Mon 1 Jun, is left out',
    );
    expect(await printSheet('diary', readings, WEEK, { leaveOutFirstDay: false })).toContain(
      'Average of 3 readings: 141/80',
    );
  });

  test('covers at most a year', async () => {
    await expect(printSheet('logbook', breakfast, { ...WEEK, from: '2025-01-01' })).rejects.toThrow(
      'at most one year',
    );
  });
});

test('the log names a meal’s foods, and keeps the id of one that is not in the list', async () => {
  const foodIds = ['chapati', 'aloo-gobi', 'chapati', 'from-another-list'];
  const { rest } = await print({ readings: [on(2, { type: 'meal', values: { foodIds } })] });
  expect(rest).toContain('Meal, 4 portions Chapati × 2, Aloo gobi, from-another-list');
});
