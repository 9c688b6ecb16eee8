import { fixtureText, inBrief, previewOf } from '@test/csvFiles';

const NOTHING_ELSE = { alreadyThere: 0, notSugar: {}, lines: [] };

test.each([
  [
    'tick-columns.csv',
    [
      '2026-05-18 07:10 104 | Before meal',
      '2026-05-18 13:45 171 | After meal',
      '2026-05-19 22:15 LO',
    ],
    { notSugar: { control: 1 } },
  ],
  [
    'mixed-records.csv',
    ['2026-05-18 07:10 104 | Before meal', '2026-05-18 13:45 171 | After meal | Rice, dal'],
    { notSugar: { other: 4, ketone: 1 } },
  ],
  [
    'sensor.csv',
    ['2026-05-18 07:10 104', '2026-05-18 07:15 LO', '2026-05-18 07:20 66'],
    { notSugar: { noValue: 4, other: 1 } },
  ],
  [
    'sensor-german.csv',
    ['2026-05-18 07:10 104.4', '2026-05-18 13:45 171'],
    { alreadyThere: 1, notSugar: { noValue: 2 } },
  ],
  ['title-with-range.csv', ['2026-05-18 07:10 104.4', '2026-05-18 13:45 171'], {}],
  [
    'zero-for-nothing.csv',
    ['2026-05-18 07:10 104.4', '2026-05-18 13:45 171 | Rice, dal'],
    { notSugar: { noValue: 1 } },
  ],
  [
    'outline.csv',
    ['2026-05-18 07:10 104 | #Tired', '2026-05-18 13:45 171 | After lunch | Rice, dal'],
    { notSugar: { other: 3 } },
  ],
  [
    'column-per-slot.csv',
    [
      '2026-05-18 07:00 104 | Fasting | Rice and dal',
      '2026-05-18 14:30 171 | 2 h after lunch | Rice and dal',
      '2026-05-19 07:00 98 | Fasting',
      '2026-05-19 22:30 132 | Bedtime',
    ],
    { lines: [4], timesAssumed: 4 },
  ],
  [
    'two-heading-rows.csv',
    [
      '2026-05-18 07:30 104.4 | Before breakfast',
      '2026-05-18 09:30 145.8 | After breakfast',
      '2026-05-18 21:00 171 | After dinner',
    ],
    { timesAssumed: 3 },
  ],
  [
    'time-per-slot.csv',
    [
      '2026-05-18 07:10 104 | Fasting',
      '2026-05-18 13:45 171 | After meal',
      '2026-05-19 06:55 98 | Fasting',
    ],
    {},
  ],
  [
    'dates-once.csv',
    ['2026-05-18 07:10 104', '2026-05-18 13:45 171', '2026-05-19 06:55 98', '2026-05-19 22:15 132'],
    { datesFromAbove: 2 },
  ],
  ['two-tables.csv', ['2026-05-18 07:10 104', '2026-05-18 13:45 171'], { lines: [6, 7] }],
  ['both-units.csv', ['2026-05-18 07:10 104', '2026-05-18 13:45 171'], {}],
  [
    'french.csv',
    [
      '2026-05-18 07:10 104 | Fasting',
      '2026-05-19 13:45 171 | After lunch | Gâteau',
      '2026-07-01 09:30 140 | 2 h after breakfast',
    ],
    {},
  ],
  [
    'spanish.csv',
    ['2026-05-18 07:10 104 | Fasting', '2026-05-18 21:45 171 | After dinner | Cumpleaños'],
    { notSugar: { control: 1 } },
  ],
  [
    'russian.csv',
    [
      '2026-05-18 07:10 104.4 | Fasting',
      '2026-05-18 13:45 171 | 2 h after lunch | торт',
      '2026-05-18 22:15 131.4 | Bedtime',
    ],
    {},
  ],
  [
    'hindi.csv',
    ['2026-05-18 07:10 104 | Fasting', '2026-05-18 13:45 171 | After lunch | थोड़ा चक्कर आया'],
    {},
  ],
  [
    'chinese.csv',
    ['2026-05-18 07:10 104.4 | Fasting', '2026-05-18 13:45 171 | 2 h after lunch | 米饭'],
    {},
  ],
  ['unknown-language.csv', ['2026-05-18 07:10 104.4', '2026-05-18 13:45 171'], {}],
])('%s is read without a question', async (name, readings, rest) => {
  const { findings } = await previewOf(fixtureText(name));
  const { fresh, unreadable, alreadyThere, notSugar, timesAssumed, datesFromAbove } = findings;
  expect(fresh.map(inBrief)).toEqual(readings);
  const lines = unreadable.map(({ line }) => line);
  expect({ alreadyThere, notSugar, lines, timesAssumed, datesFromAbove }).toEqual({
    ...NOTHING_ELSE,
    timesAssumed: 0,
    datesFromAbove: 0,
    ...rest,
  });
});
