import { previewOf, readingsIn } from '@test/csvFiles';

/** The clock time and the rest of each reading, all of which must be on 18 May 2026. */
const onTheDay = async (text, answers) =>
  (await readingsIn(text, answers)).map((reading) => reading.replace('2026-05-18 ', ''));
const causesIn = async (text, answers) =>
  (await previewOf(text, answers)).findings.unreadable.map(({ cause }) => cause);

afterEach(() => jest.restoreAllMocks());

describe('a length of time', () => {
  const sheet = (heading, cell) =>
    `Date,Fasting,Time,PP,${heading}\n18/05/2026,100,07:10,150,${cell}`;

  test.each([
    ['Time after food', '2'],
    ['Hours after meal', '2h'],
    ['Zeit nach dem Essen', '2:00'],
    ['Time since meal', '1:30'],
    ['Hours fasted', '10:30'],
    ['Duration', '1:00'],
    ['Sleep', '7:30'],
  ])('under %p, %p is not proposed as a time of day', async (heading, cell) => {
    expect([undefined, 'leftOut']).toContain(
      (await previewOf(sheet(heading, cell))).columns[4].proposed,
    );
  });

  test.each([
    ['Time after food', '2 hrs', {}, '2 hours after meal'],
    ['Time since last meal', '60 min', {}, '1 hour after meal'],
    ['Hours after meal', '2h', { 'Hours after meal': 'when' }, '2 hours after meal'],
    [
      'Hours after meal',
      '2',
      { 'Hours after meal': 'when', word: 'afterMeal,2' },
      '2 hours after meal',
    ],
  ])('under %p, %p gives the hours after the meal', async (heading, cell, answers, timing) => {
    expect(await onTheDay(sheet(heading, cell), answers)).toEqual([
      '07:10 100 | Fasting',
      `14:00 150 | ${timing}`,
    ]);
  });

  test('among times of day is reported', async () => {
    expect(await causesIn('Date,Time,Sugar\n18/05/2026,07:00,100\n18/05/2026,2 hrs,150')).toEqual([
      '“2 hrs” is not a time',
    ]);
  });
});

describe('a date', () => {
  test.each([
    '20 May 07.15',
    'Mar 20 07.15',
    '20 May at 19',
    '18-19 May',
    '18 & 19 May',
    'May 18-19',
    '10-11 May 2026',
    '30 May - 12 June',
    '10-11/05',
    '20/05 19',
    '5月20日 07',
    'May 2026',
  ])('such as %p is refused', async (date) => {
    expect(await causesIn(`Date,Sugar\n2026-05-18,104\n${date},111`)).toEqual([
      `“${date}” is not a date`,
    ]);
  });

  test.each([
    '18 May 26',
    '18-May-26',
    '18May26',
    "18th May '26",
    '18. Mai 26',
    'May 18, 26',
    'May-18-26',
    '18 de mayo de 26',
    '18/5-26',
    '18. 05.26',
    'mar. 18/05/26',
    'mar. 18 mai 26',
  ])('such as %p has a year', async (date) => {
    expect(await onTheDay(`Date,Sugar\n"${date}",111`)).toEqual(['12:00 111']);
  });

  test('that is missing comes from the row above only when the person says so', async () => {
    const text = 'Date,Time,Sugar\n18/05/2026,07:10,104\n,13:45,171\n,Average,138';
    expect((await previewOf(text)).open).toEqual(['dateAbove']);
    expect(await causesIn(text, { dateAbove: 'no' })).toEqual(['It has no date', 'It has no date']);
    expect(await causesIn(text, { dateAbove: 'yes' })).toEqual(['It has no date']);
  });
});

test.each([
  ['Date,Hour,Minute', '2026-05-18,7,30', '2026-05-18,19,5'],
  ['Date,HH,MM', '2026-05-18,07,30', '2026-05-18,19,05'],
  ['Date,Minute,Hour (0-23)', '2026-05-18,30.0,7.0', '2026-05-18,5.0,19.0'],
  ['Date,Hours,Minutes,AM/PM', '2026-05-18,7,30,AM', '2026-05-18,7,5,PM'],
  ['Date,Hour,Min', '2026-05-18,7 AM,30', '2026-05-18,7 PM,5'],
  ['Year,Month,Day,Hour,Min', '2026,5,18,7,30', '2026,5,18,19,5'],
  ['Day,Month,Year,Hour,Min', '18,May,2026,7,30', '18,May,2026,19,5'],
  ['Date,Time,AM/PM', '2026-05-18,7:30,AM', '2026-05-18,7:05,PM'],
  ['Date,Time', '2026-05-18 07:30,', '2026-05-18,19:05'],
  ['Date,Time', '2026-05-18 00:00:00,1899-12-30 07:30:00', '2026-05-18 00:00:00,19:05'],
  ['Date,Time zone', '2026-05-18 07:30,+02:00', '2026-05-18 19:05,+02:00'],
])('the parts under %p make one date and time', async (headings, first, second) => {
  const text = `${headings},Glucose (mg/dL)\n${first},104\n${second},150`;
  const roleOf = ({ key, title, answer }) =>
    key.startsWith('column') && !/Gluc/.test(title) && answer !== 'date'
      ? /Year|Month|Day/.test(title)
        ? 'date'
        : 'time'
      : undefined;
  expect(await onTheDay(text, roleOf)).toEqual(['07:30 104', '19:05 150']);
});

test('each reading may have its own hour and minute, and an hour may stand alone', async () => {
  const asTime = ({ title }) => (/^(Hour|Min)/.test(title) ? 'time' : undefined);
  expect(
    await onTheDay('Date,Hour,Min,Fasting,Hour,Min,PP\n2026-05-18,7,5,104,14,0,150', asTime),
  ).toEqual(['07:05 104 | Fasting', '14:00 150 | After meal']);
  expect(await onTheDay('Date,Hour,Sugar\n2026-05-18,19,150', asTime)).toEqual(['19:00 150']);
});

describe('a time without AM or PM', () => {
  const clocksIn = async (text, answers) =>
    (await onTheDay(text, answers)).map((one) => one.slice(0, 5));
  const sheet = (...rows) =>
    ['Date,Time,When,Sugar', ...rows.map((row) => `18/05/2026,${row},104`)].join('\n');

  test.each([
    ['7:30,Fasting'],
    ['11:30,Before lunch'],
    ['3:00,Night'],
    ['1:00,Bedtime'],
    ['08:00,', '10:00,'],
    ['7:00,', '13:30,'],
    ['7:30:15,'],
  ])('needs no question in %p', async (...rows) => {
    expect((await previewOf(sheet(...rows))).asked).toEqual([]);
  });

  test.each([
    ['2:30,After lunch', '02:30', '14:30'],
    ['02:30:00,After lunch', '02:30', '14:30'],
    ['7:30,Evening', '07:30', '19:30'],
    ['10:00,Bedtime', '10:00', '22:00'],
    ['12:15,Bedtime', '12:15', '00:15'],
    ['9:30,', '09:30', '21:30'],
  ])('is asked about in %p', async (row, written, other) => {
    expect((await previewOf(sheet(row))).open).toEqual(['half']);
    expect(await clocksIn(sheet(row), { half: 'written' })).toEqual([written]);
    expect(await clocksIn(sheet(row), { half: 'other' })).toEqual([other]);
    expect(await causesIn(sheet(row), { half: 'mixed' })).toEqual([
      expect.stringMatching(/needs AM or PM/),
    ]);
  });

  test('is still asked about when one time among many is on the 24-hour clock', async () => {
    const text = sheet('7:30,', '2:30,', '8:15,', '3:00,', '22:00,');
    expect((await previewOf(text)).open).toEqual(['half']);
  });

  test.each([
    'Date,Time (24h),When,Sugar\n18/05/2026,2:30,After lunch,150',
    'Date,When,Sugar\n2026-05-18T02:30,After lunch,150',
  ])('stays a night worker’s 02:30 in %p', async (text) => {
    expect(await clocksIn(text)).toEqual(['02:30']);
  });
});

describe('a reading without a time', () => {
  test('may have a word in its place, unless that word straddles midnight', async () => {
    const text =
      'Date,Time,Sugar\n18/05/2026,13:45,171\n18/05/2026,Morning,104\n18/05/2026,night,150';
    expect(await onTheDay(text)).toEqual(['13:45 171', '07:00 104']);
    expect(await causesIn(text)).toEqual([
      '“night” could be before or after midnight. Write the time',
    ]);
  });

  test('is never put in the future today, and is refused tomorrow', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2026-05-18T21:40:00Z'));
    const text = 'Date,Fasting,Bedtime\n18/05/2026,104,132\n19/05/2026,99,';
    expect(await onTheDay(text)).toEqual(['07:00 104 | Fasting', '21:40 132 | Bedtime']);
    expect(await causesIn(text)).toEqual([expect.stringMatching(/in the future/)]);
  });

  test('does not take the next column of times when its own is empty', async () => {
    const text = 'Date,Time,Fasting,Time,PP\n18/05/2026,,100,13:45,150';
    expect(await onTheDay(text)).toEqual(['07:00 100 | Fasting', '13:45 150 | After meal']);
  });

  test('does not take the time of the reading beside it', async () => {
    const text = 'Date,Fasting,Time,PP\n18/05/2026,100,07:10,150\n18/05/2026,,13:10,160';
    expect(await onTheDay(text)).toEqual([
      '07:10 100 | Fasting',
      '14:00 150 | After meal',
      '13:10 160 | After meal',
    ]);
  });
});
