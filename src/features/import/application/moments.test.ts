import { previewOf, readingsIn } from '@test/csvFiles';

/** The clock time and the rest of each reading, all of which must be on 18 May 2026. */
const onTheDay = async (text) =>
  (await readingsIn(text)).map((reading) => reading.replace('2026-05-18 ', ''));

describe('a length of time is never a time of day', () => {
  test.each([
    ['Time after food', '2 hrs', '14:00 150 | 2 h after meal', 'hoursAfter'],
    ['Time after food', '2', '14:00 150 | 2 h after meal', 'hoursAfter'],
    ['Hours after meal', '2h', '14:00 150 | 2 h after meal', 'hoursAfter'],
    ['Time since last meal', '60 min', '14:00 150 | 1 h after meal', 'hoursAfter'],
    ['Zeit nach dem Essen', '2:00', '14:00 150 | 2 h after meal', 'hoursAfter'],
    ['Time', '2 hrs', '14:00 150 | 2 h after meal', 'hoursAfter'],
    ['Time since meal', '1:30', '14:00 150 | After meal', 'leftOut'],
    ['Time after food', '1h30', '14:00 150 | After meal', 'leftOut'],
    ['Time after food', '90', '14:00 150 | After meal', 'leftOut'],
    ['Hours fasted', '10:30', '14:00 150 | After meal', 'leftOut'],
    ['Duration', '1:00', '14:00 150 | After meal', 'leftOut'],
    ['Yoga', '1h', '14:00 150 | After meal', 'leftOut'],
    ['After lunch time', '14:30', '14:30 150 | After meal', 'time'],
    ['Time after food', '14:30', '14:30 150 | After meal', 'time'],
    ['Time (2 hrs after food)', '14:30', '14:30 150 | After meal', 'time'],
    ['Time (hrs)', '1430 hrs', '14:30 150 | After meal', 'time'],
    ['Heure', '15h', '15:00 150 | After meal', 'time'],
  ])('%p holding %p gives %p', async (heading, cell, reading, role) => {
    const text = `Date,Fasting,Time,PP,${heading}\n18/05/2026,100,07:10,150,${cell}`;
    expect(await onTheDay(text)).toEqual(['07:10 100 | Fasting', reading]);
    expect((await previewOf(text)).roles[4]).toBe(role);
  });

  test.each([
    ['Sugar,Hours after meal', '150,2h', ['14:00 150 | 2 h after meal']],
    ['Sugar,Time since meal', '150,1:30', ['12:00 150']],
    ['Time since meal,Sugar,Time', '10:30,150,08:15', ['08:15 150']],
    ['Sugar,Hours', '150,10', ['12:00 150']],
    ['Hour,Sugar', '2,150', ['12:00 150']],
    ['1.5 hours after lunch', '150', ['14:30 150 | After lunch']],
    [
      'Fasting,Time,PP',
      'n/a,07:10,150\n18/05/2026,100,07:20,',
      ['14:00 150 | After meal', '07:20 100 | Fasting'],
    ],
    ['Sleep,Sugar', '7:30,150', ['12:00 150']],
    ['Screen,Time,Sugar', '3:30,08:15,150', ['08:15 150']],
    ['Time,Sugar,When', '15:00,150,2h', ['15:00 150 | 2 h after meal']],
    ['Time,Fasting,PP,Time since meal', '15:00,,150,1:30', ['15:00 150 | After meal']],
    [
      'Time,Fasting,Time since meal,PP',
      '07:10,100,1:30,150',
      ['07:10 100 | Fasting', '14:00 150 | After meal'],
    ],
  ])('%p holding %p', async (headings, cells, readings) => {
    expect(await onTheDay(`Date,${headings}\n18/05/2026,${cells}`)).toEqual(readings);
  });

  test('among times of day it is reported', async () => {
    const { findings } = await previewOf(
      'Date,Time,Sugar\n18/05/2026,07:00,100\n18/05/2026,2 hrs,150',
    );
    expect(findings.unreadable).toEqual([{ line: 3, cause: '“2 hrs” is not a time' }]);
  });
});

describe('a year is never invented', () => {
  test.each([
    '20 May 07.15',
    'May 20 07.15',
    'Mar 20 07.15',
    '20 May at 19',
    '18-19 May',
    '18 & 19 May',
    'May 18-19',
    '10-11 May 2026',
    '30 May - 12 June',
    'Mar 30 - Apr 12',
    '10-11/05',
    '20/05 19',
    '5月20日 07',
  ])('%p is refused', async (date) => {
    const { findings } = await previewOf(`Date,Sugar\n${date},111`);
    expect(findings.unreadable).toEqual([
      { line: 2, cause: `“${date}” is not a date with a day, month and year` },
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
  ])('%p has one', async (date) => {
    expect(await onTheDay(`Date,Sugar\n"${date}",111`)).toEqual(['12:00 111']);
  });
});

describe('hours and minutes in columns of their own', () => {
  test.each([
    ['Date,Hour,Minute', '2026-05-18,7,30', '2026-05-18,19,5'],
    ['Date,HH,MM', '2026-05-18,07,30', '2026-05-18,19,05'],
    ['Date,Minute,Hour (0-23)', '2026-05-18,30.0,7.0', '2026-05-18,5.0,19.0'],
    ['Date,Hours,Minutes,AM/PM', '2026-05-18,7,30,AM', '2026-05-18,7,5,PM'],
    ['Date,Hour,Min', '2026-05-18,7 AM,30', '2026-05-18,7 PM,5'],
    ['Year,Month,Day,Hour,Min', '2026,5,18,7,30', '2026,5,18,19,5'],
    ['HH,MM,DD,MM,YYYY', '7,30,18,5,2026', '19,5,18,5,2026'],
    ['Datum,Stunde,Minute', '18.05.2026,7,30', '18.05.2026,19,5'],
    ['Date,Time,Hours,Minutes', '2026-05-18,07:30,8,15', '2026-05-18,19:05,0,45'],
  ])('%p', async (headings, first, second) => {
    const text = `${headings},Glucose (mg/dL)\n${first},104\n${second},150`;
    expect(await onTheDay(text)).toEqual(['07:30 104', '19:05 150']);
  });

  test('each timing may have its pair, and an hour may stand alone', async () => {
    expect(await onTheDay('Date,Hr,Min,Fasting,Hr,Min,PP\n2026-05-18,7,5,104,14,0,150')).toEqual([
      '07:05 104 | Fasting',
      '14:00 150 | After meal',
    ]);
    expect(await onTheDay('Date,Hour,Sugar\n2026-05-18,19,150')).toEqual(['19:00 150']);
  });

  test.each(['7,75', '25,0', ',30', '7,'])('%p is reported', async (cells) => {
    const { findings } = await previewOf(
      `Date,Hour,Minute,Sugar\n2026-05-18,7,30,104\n2026-05-18,${cells},150`,
    );
    expect(findings.unreadable).toEqual([{ line: 3, cause: expect.stringMatching(/not a time/) }]);
  });
});

describe('times without AM or PM', () => {
  const TIMINGS = 'Date,Time,Fasting,Time,After lunch,Time,Bedtime';
  const clocksIn = async (text) => (await onTheDay(text)).map((reading) => reading.slice(0, 5));

  test.each([
    ['7:30,104,2:30,150,10:00,130', ['07:30', '14:30', '22:00']],
    ['07:30:00,104,02:30:00,150,10:00:00,130', ['07:30', '14:30', '22:00']],
    ['7.30,104,12.45,150,12.15,130', ['07:30', '12:45', '00:15']],
    ['19:30,104,2:30,150,10:00,130', ['19:30', '02:30', '10:00']],
    ['0:30,104,2:30,150,10:00,130', ['00:30', '02:30', '10:00']],
    ['7:30 PM,104,2:30,150,10:00,130', ['19:30', '02:30', '10:00']],
  ])('%p is at %p', async (cells, clocks) => {
    expect(await clocksIn(`${TIMINGS}\n18/05/2026,${cells}`)).toEqual(clocks);
  });

  test.each([
    ['7:30', 'Evening', '19:30'],
    ['7:30', 'Morning', '07:30'],
    ['7:30', 'Before dinner', '19:30'],
    ['11:30', 'Before lunch', '11:30'],
    ['11:00', 'Night', '23:00'],
    ['3:00', 'Night', '03:00'],
    ['1:00', 'Bedtime', '01:00'],
    ['2:30', 'PP', '14:30'],
    ['9:30', 'PP', '09:30'],
  ])('%s, %s is %s', async (time, when, clock) => {
    expect(await clocksIn(`Date,Time,When,Sugar\n18/05/2026,${time},${when},104`)).toEqual([clock]);
    expect(await clocksIn(`Date,When,Sugar\n18/05/2026 ${time},${when},104`)).toEqual([clock]);
  });

  test.each([
    'Date,Time,When,Sugar\n18/05/2026,02:30,After lunch,150\n19/05/2026,21:00,,',
    'Date,Time (24h),When,Sugar\n18/05/2026,2:30,After lunch,150',
    'Date,When,Sugar\n2026-05-18T02:30,After lunch,150',
  ])('a night worker’s 02:30 stays in %p', async (text) => {
    expect(await clocksIn(text)).toEqual(['02:30']);
  });

  test('the preview counts those that were moved and those that nothing settles', async () => {
    const { findings } = await previewOf(
      'Date,Time,When,Sugar\n18/05/2026,7:30,Fasting,104\n18/05/2026,9:30,,140\n18/05/2026,10:00,Bedtime,130',
    );
    expect(findings.halvesOfDay).toEqual({ moved: 1, unsure: 1 });
  });
});
