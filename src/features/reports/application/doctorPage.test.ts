import { setNow } from '@test/clock';
import { testLogbook } from '@test/database';
import { aProfile, aReading } from '@test/logbooks';
import { aDoseEvent, aMedicine, withMedicines } from '@test/medicines';
import fc from 'fast-check';

import { Refusal } from '@/shared/utils/errors';

import { markup } from '../domain/doctorPage/markup';
import { doctorPageHtml, MAX_PDF_READINGS } from './doctorPage';

beforeEach(() => setNow('2026-06-07T12:00:00Z'));

const WEEK = { from: '2026-06-01', to: '2026-06-07' };
const on = (date, fields) =>
  aReading({ takenAt: `2026-06-${String(date).padStart(2, '0')}T08:00:00+05:30`, ...fields });
const sugar = (date, mgdl, context, fields) => on(date, { values: { mgdl }, context, ...fields });

const unescape = (html) => html.replace(/&#(\d+);/g, (_, code) => String.fromCharCode(code));
const wordsOf = (html) => unescape(html.replace(/<[^>]*>/g, ' ')).replace(/\s+/g, ' ');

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
    'Fasting 70–99 mg/dL 2 95 90 100 0 1 1',
    'After meal 70–139 mg/dL 1 180 180 180 0 0 1',
    '4 Jun 2026, 08:00 · 185/95 mmHg, Crisis (critical)',
    'below 120/80 2 135/75 85/55 185/95 0 1',
    'Below 90/60: 1 · Average pulse: 80 bpm',
    'Metformin 500 mg Mon, Thu at 08:00 1 0 1 50%',
    'HbA1c: 48 mmol/mol on 5 Jun 2026',
  ]) {
    expect(pageOne).toContain(words);
  }
  expect(rest).toContain('2 Jun 2026 100↑ 08:00');
  expect(rest).toContain('3 Jun 2026 08:00 180 mg/dL Blood sugar, After meal Elevated');
});

test('a filter is stated, and narrows every part', async () => {
  const { pageOne, rest } = await print({ readings: THREE }, { ...WEEK, contexts: ['fasting'] });
  expect(pageOne).toContain('2 readings');
  expect(pageOne).toContain('Filtered, so other readings are not shown: Fasting');
  expect(pageOne).toContain('Fasting 70–99 mg/dL 2 95');
  expect(pageOne + rest).not.toContain('180');
});

test('a person who uses mmol/L sees no mg/dL, and LO is never averaged', async () => {
  const { html, pageOne } = await print({
    profiles: [aProfile({ unitGlucose: 'mmol' })],
    readings: [sugar(1, 126, 'fasting'), on(2, { values: { offScale: 'LO' }, context: 'fasting' })],
  });
  expect(pageOne).toContain('Fasting 3.9–5.5 mmol/L 2 7.0 LO 7.0 1 0 1');
  expect(pageOne).toContain('2 Jun 2026, 08:00 · LO, Low (critical)');
  expect(html).not.toContain('mg/dL');
});

test('an old critical reading stays on page one among many later lows, and all follow', async () => {
  const lows = Array.from({ length: 20 }, () => sugar(5, 65));
  const { pageOne, rest } = await print({ readings: [sugar(1, 450), ...lows] });
  expect(pageOne).toContain('Sugar below target: 20 · Critical, low or high: 1');
  expect(pageOne).toContain('1 Jun 2026, 08:00 · 450 mg/dL, High (critical)');
  expect(pageOne).toContain('12 of 21');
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
  expect(pageOne).toContain('None among these readings');
});

test.each([
  ['equal readings', [sugar(1, 100), sugar(1, 100)]],
  ['only HI', [1, 2].map((date) => on(date, { values: { offScale: 'HI' } }))],
  ['meals without carbs', [1, 2].map((date) => on(date, { type: 'meal', values: {} }))],
  ['no steps', [1, 2].map((date) => on(date, { type: 'steps', values: { count: 0 } }))],
])('%s leave no broken number', async (_, readings) => {
  expect((await print({ readings })).html).not.toMatch(/NaN|Infinity|undefined/);
});

test('no readings, or too many, are refused before any is read', async () => {
  await expect(print({})).rejects.toEqual(new Refusal('There are no readings for these choices.'));

  const one = sugar(1, 100);
  const readings = Array.from({ length: MAX_PDF_READINGS + 1 }, (_, index) => ({
    ...one,
    id: `reading-${index}`,
  }));
  const onProgress = jest.fn();
  await expect(print({ readings }, WEEK, { onProgress })).rejects.toThrow(
    'A PDF holds at most 5,000 readings, and you chose 5,001 readings. Choose shorter dates, or export as CSV.',
  );
  expect(onProgress).not.toHaveBeenCalled();
});

test('the log names a meal’s foods, and keeps the id of one that is not in the list', async () => {
  const foodIds = ['chapati', 'aloo-gobi', 'chapati', 'from-another-list'];
  const { rest } = await print({ readings: [on(2, { type: 'meal', values: { foodIds } })] });
  expect(rest).toContain('Meal, 4 portions Chapati × 2, Aloo gobi, from-another-list');
});
