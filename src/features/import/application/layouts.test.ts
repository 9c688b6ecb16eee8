import { briefsOf, fixtureText, previewOf } from '@test/csvFiles';

const SUGAR = 'glucose.mgdl';
const [MORNING, AFTERNOON] = ['2026-05-18 07:10', '2026-05-18 13:45'];

// Each has the answers that it needs, its readings, and what is passed over or cannot be read.
test.each([
  [
    'tick-columns.csv',
    {},
    [`${MORNING} 104 | Before meal`, `${AFTERNOON} 171 | After meal`, '2026-05-19 22:15 LO'],
    { 'marked “Control test”': 1 },
  ],
  [
    'mixed-records.csv',
    { 'Additional Value': 'when' },
    [
      `${MORNING} 104 | Before meal`,
      '2026-05-18 07:20 meal 45 | Toast',
      '2026-05-18 07:21 insulin 24 | #Rapid',
      `${AFTERNOON} 171 | After meal | Rice, dal`,
      '2026-05-19 09:00 cholesterol 190',
    ],
    { 'marked “Blood Ketone”': 1, 'marked “Activity”': 1 },
  ],
  [
    'sensor.csv',
    { 'Event Type': 'kind' },
    [`${MORNING} 104`, '2026-05-18 07:15 LO', '2026-05-18 07:18 meal 30', '2026-05-18 07:20 66'],
    { 'with no reading': 3, 'marked “Alert”': 1 },
  ],
  [
    'sensor-german.csv',
    {},
    [
      `${MORNING} 104.4`,
      `${AFTERNOON} 171`,
      '2026-05-18 13:50 insulin 6 Schnellwirkendes Insulin (Einheiten)',
    ],
    { 'repeated in the file': 1, 'with no reading': 1 },
  ],
  ['title-with-range.csv', {}, [`${MORNING} 104.4`, `${AFTERNOON} 171`], {}],
  [
    'zero-for-nothing.csv',
    { carb_bolus: 'insulin.units', category: 'leftOut', 'unit/weight/undefined': 'kg' },
    [
      `${MORNING} 104.4`,
      '2026-05-18 12:30 meal 60',
      '2026-05-18 12:30 insulin 6 carb_bolus',
      `${AFTERNOON} 171 | Rice, dal`,
      `${AFTERNOON} weight 71.5 | Rice, dal`,
      `${AFTERNOON} hba1c 6.4 | Rice, dal`,
      `${AFTERNOON} cholesterol 189.483 mmol | Rice, dal`,
    ],
    {},
  ],
  [
    'outline.csv',
    { 'unit/weight/undefined': 'kg' },
    [
      `${MORNING} 104 | #Tired`,
      `${MORNING} weight 71.5 | #Tired`,
      `${AFTERNOON} insulin 24 | Rice, dal`,
      `${AFTERNOON} 171 | After lunch | Rice, dal`,
      `${AFTERNOON} bp 132/84 | Rice, dal`,
    ],
    {},
  ],
  [
    'column-per-slot.csv',
    { 'unit/weight/undefined': 'kg' },
    [
      '2026-05-18 07:00 104 | Fasting | Rice and dal',
      '2026-05-18 14:30 171 | 2 hours after lunch | Rice and dal',
      '2026-05-18 12:00 weight 71.5 | Rice and dal',
      '2026-05-19 07:00 98 | Fasting',
      '2026-05-19 22:30 132 | Bedtime',
      '2026-05-19 12:00 weight 71.2',
    ],
    { lines: [4] },
  ],
  [
    'two-heading-rows.csv',
    {},
    [
      '2026-05-18 07:30 104.4 | Before breakfast',
      '2026-05-18 09:30 145.8 | After breakfast',
      '2026-05-18 21:00 171 | After dinner',
    ],
    {},
  ],
  [
    'insulin-beside-sugar.csv',
    {},
    [
      '2026-05-18 07:30 104 | Before breakfast',
      '2026-05-18 19:00 171 | Before dinner',
      '2026-05-18 07:30 insulin 26',
      '2026-05-18 19:00 insulin 20',
    ],
    {},
  ],
  [
    'whole-diary.csv',
    {},
    [
      `${AFTERNOON} 171 | After lunch | 2 glucose tablets | #Tired | #fast food`,
      `${AFTERNOON} insulin 5 Insulin (Meal) | 2 glucose tablets | #Tired | #fast food`,
      `${AFTERNOON} insulin 1.5 Insulin (Correction) | 2 glucose tablets | #Tired | #fast food`,
      `${AFTERNOON} meal 60 | Lunch | 2 glucose tablets | #Tired | #fast food`,
      `${MORNING} 61 | Fasting | juice`,
      `${MORNING} insulin 18 Basal Injection Units | juice`,
      `${MORNING} bp 128/82 | juice`,
      `${MORNING} weight 72.5755 | juice`,
      `${MORNING} hba1c 6.9 | juice`,
    ],
    { 'giving the total of the insulin doses beside it': 1 },
  ],
  [
    'cuff.csv',
    {},
    [
      `${MORNING} bp 126/81 64`,
      `${AFTERNOON} bp 139/88 71 | after tea`,
      '2026-05-19 07:00 heartRate 58',
    ],
    { lines: [5, 6] },
  ],
  [
    'time-per-slot.csv',
    {},
    [`${MORNING} 104 | Fasting`, `${AFTERNOON} 171 | After meal`, '2026-05-19 06:55 98 | Fasting'],
    {},
  ],
  [
    'dates-once.csv',
    { dateAbove: 'yes' },
    [`${MORNING} 104`, `${AFTERNOON} 171`, '2026-05-19 06:55 98', '2026-05-19 22:15 132'],
    {},
  ],
  ['two-tables.csv', {}, [`${MORNING} 104`, `${AFTERNOON} 171`], { lines: [6, 7] }],
  [
    'both-units.csv',
    {},
    [`${MORNING} 104`, `${MORNING} hba1c 6.54304 mmolMol`, `${AFTERNOON} 171`],
    { 'given again in another unit': 1 },
  ],
  [
    'french.csv',
    {},
    [
      `${MORNING} 104 | Fasting`,
      '2026-05-19 13:45 171 | After lunch | Gâteau',
      '2026-07-01 09:30 140 | 2 hours after breakfast',
    ],
    {},
  ],
  [
    'spanish.csv',
    { word: 'skip' },
    [`${MORNING} 104 | Fasting`, '2026-05-18 21:45 171 | After dinner | Cumpleaños'],
    { 'marked “Solución de control”': 1 },
  ],
  [
    'russian.csv',
    {},
    [
      `${MORNING} 104.4 | Fasting`,
      `${AFTERNOON} 171 | 2 hours after lunch | торт`,
      '2026-05-18 22:15 131.4 | Bedtime',
    ],
    {},
  ],
  [
    'hindi.csv',
    {},
    [`${MORNING} 104 | Fasting`, `${AFTERNOON} 171 | After lunch | थोड़ा चक्कर आया`],
    {},
  ],
  [
    'chinese.csv',
    {},
    [`${MORNING} 104.4 | Fasting`, `${AFTERNOON} 171 | 2 hours after lunch | 米饭`],
    {},
  ],
  [
    'unknown-language.csv',
    { 'Sukari (mmol/L)': SUGAR, 'Asidi (mmol/L)': 'leftOut', Uzito: 'leftOut' },
    [`${MORNING} 104.4`, `${AFTERNOON} 171`],
    {},
  ],
])('%s', async (name, answers, readings, { lines = [], ...skipped }) => {
  const { findings, asked, open } = await previewOf(fixtureText(name), answers);
  expect(open).toEqual([]);
  expect(asked).toHaveLength(Object.keys(answers).length);
  expect(briefsOf(findings)).toEqual(readings);
  expect(findings.unreadable.map(({ line }) => line)).toEqual(lines);
  expect(Object.fromEntries(findings.skipped)).toEqual(skipped);
});
