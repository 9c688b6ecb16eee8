import { travelTo } from '@test/clock';

import { describeTiming } from '@/features/readings/domain/wording';

import { readDate, splitMoment } from './dateCell';
import { readTimeCell, zonedTimeOf } from './timeCell';
import { readWhen } from './whenCell';

function read(cell, timeCell?) {
  const { date, time: inDate } = splitMoment(cell);
  const time = readTimeCell(timeCell ?? inDate);
  return time && zonedTimeOf(readDate(date).dayFirst, time);
}

test.each([
  ['2026-03-04T19:05:30', '19:05:30.000+05:30'],
  ['2026-03-04T19:05:30.25-08:00', '19:05:30.250-08:00'],
  ['2026-03-04 19:05:30 +0100', '19:05:30.000+01:00'],
  ['2026-03-04T13:35:00Z', '19:05:00.000+05:30'],
  ['1772631300', '19:05:00.000+05:30'],
  ['1772631300000', '19:05:00.000+05:30'],
  ['20260304T190530', '19:05:30.000+05:30'],
  ['46085.7951389', '19:05:00.000+05:30'],
  ['Wednesday, March 4th, 2026 at 7:05 pm', '19:05:00.000+05:30'],
  ['Wed Mar 04 19:05:00 IST 2026', '19:05:00.000+05:30'],
  ['mar. 4 mars 2026 à 19h05', '19:05:00.000+05:30'],
  ['Mi., 04.03.2026, 19.05 Uhr', '19:05:00.000+05:30'],
  ['19:05 04/03/2026', '19:05:00.000+05:30'],
  ['4 Mar 26 7pm', '19:00:00.000+05:30'],
  ['4 марта 2026 г. в 19:05', '19:05:00.000+05:30'],
  ['2026. 3. 4. 오후 7:05', '19:05:00.000+05:30'],
  ['04/03/2026 12:05 AM', '00:05:00.000+05:30'],
  ['04/03/2026 12:05 PM', '12:05:00.000+05:30'],
])('in India, %p is on 4 March at %s', (cell, time) => {
  travelTo('Asia/Kolkata');
  expect(read(cell)).toBe(`2026-03-04T${time}`);
});

test('each reading gets the offset of its own season', () => {
  travelTo('Europe/Berlin');
  expect(read('15.01.2026', '0730')).toBe('2026-01-15T07:30:00.000+01:00');
  expect(read('15.07.2026', '0.3125')).toBe('2026-07-15T07:30:00.000+02:00');
});

test.each(['7', '7.3', '0.25', '24:00', '7:60', '13:00 AM', 'soon'])('%p is not a time', (time) => {
  expect(read('2026-03-04', time)).toBeUndefined();
});

test.each([
  ['Pre-meal', 'Before meal'],
  ['POSTPRANDIAL', 'After meal'],
  ['afterMeal', 'After meal'],
  ['2hr PP', '2 hours after meal'],
  ['120 min after lunch', '2 hours after lunch'],
  ['1.5 h after dinner', 'After dinner'],
  ['Before bed', 'Bedtime'],
  ['Fasting, before breakfast', 'Fasting'],
  ['nüchtern', 'Fasting'],
  ['Vor dem Schlafengehen', 'Bedtime'],
  ['Nach der Mahlzeit', 'After meal'],
  ['Avant le dîner', 'Before dinner'],
  ['Antes del desayuno', 'Before breakfast'],
  ['Após o almoço', 'After lunch'],
  ['na czczo', 'Fasting'],
  ['Na de maaltijd', 'After meal'],
  ['до еды', 'Before meal'],
  ['खाने से पहले', 'Before meal'],
  ['सोने से पहले', 'Bedtime'],
  ['朝食前', 'Before breakfast'],
  ['No mark', undefined],
  ['Afternoon', undefined],
])('%p means %s', (text, timing) => {
  expect(describeTiming(readWhen(text))).toBe(timing);
});

test.each([
  'After walk',
  'non-fasting',
  'Before gym',
  'After fasting',
  'nicht nüchtern',
  'fast food',
  'fasting food',
  '3',
])('%p is not taken for a context', (text) => expect(readWhen(text)).toBeUndefined());
