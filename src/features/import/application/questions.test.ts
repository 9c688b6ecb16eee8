import { fixtureText, inBrief, previewOf, readingsIn } from '@test/csvFiles';

const dated = (...dates) =>
  ['Date,Sugar mg/dL', ...dates.map((date) => `${date} 08:00,104`)].join('\n');
const valued = (...values) =>
  ['Date;Sugar', ...values.map((value, at) => `2026-03-04 08:${10 + at};${value}`)].join('\n');
const daysIn = async (text, choices) =>
  (await readingsIn(text, choices)).map((one) => one.slice(0, 10));

describe('day or month first', () => {
  test('is settled by one date anywhere in the file', async () => {
    expect(await daysIn(dated('02/03/2026', '14/03/2026'))).toEqual(['2026-03-02', '2026-03-14']);
    expect(await daysIn(dated('02/03/2026', '03/14/2026'))).toEqual(['2026-02-03', '2026-03-14']);
    const late = dated(...Array(3000).fill('02/03/2026'), '03/14/2026');
    expect(await daysIn(late)).toEqual(['2026-02-03', '2026-03-14']);
  });

  test('is settled by a heading that spells it, and needless where both give one day', async () => {
    expect(await daysIn('Date (MM/DD/YYYY),Sugar\n02/03/2026,104')).toEqual(['2026-02-03']);
    expect(await daysIn(dated('03/03/2026'))).toEqual(['2026-03-03']);
    expect(await daysIn(dated('03/03/26'))).toEqual(['2026-03-03']);
  });

  test.each([
    ['fit both orders', ['02.03.2026', '05.03.2026']],
    ['contradict each other', ['14/03/2026', '03/15/2026']],
    ['may start with the year', ['26-03-13', '26-03-14']],
  ])('is asked when the dates %s', async (_, dates) => {
    expect(await previewOf(dated(...dates))).toMatchObject({ questions: ['dayOrder'] });
  });

  test('once answered, reports the rows that do not fit', async () => {
    const { findings } = await previewOf(dated('14/03/2026', '03/15/2026'), {
      dayOrder: 'dayFirst',
    });
    expect(findings.unreadable).toEqual([
      { line: 3, cause: '“03/15/2026 08:00” is not a date when read day first' },
    ]);
  });
});

describe('the unit', () => {
  test.each([
    [['24', '104'], 'mgdl'],
    [['24', '6'], 'mmol'],
    [['24,5'], 'mmol'],
    [[...Array(30).fill('5,8'), '58'], 'mmol'],
    [['24', '31'], undefined],
    [['5,8', '104'], undefined],
    [['1,10', '1,45', '0,98'], undefined],
  ])('of %j is %s', async (values, settled) => {
    const { unit, questions } = await previewOf(valued(...values));
    expect(unit.settled).toBe(settled);
    expect(questions).toEqual(settled ? [] : ['unit']);
  });

  test('is not swayed by the rows of other measurements', async () => {
    const text = 'Date,Type,Value\n2026-03-04 08:00,Glucose,5.8\n2026-03-04 08:01,Weight,80';
    expect(await readingsIn(text)).toEqual(['2026-03-04 08:00 104.4']);
  });

  test('may differ from row to row', async () => {
    const text = 'Date,Value,Unit\n2026-03-04 08:00,24,mg/dL\n2026-03-04 09:00,24,mmol/L';
    expect(await readingsIn(text)).toEqual(['2026-03-04 08:00 24', '2026-03-04 09:00 432']);
  });

  test('in a wrong heading can be corrected', async () => {
    const text = 'Date,Sugar (mg/dL)\n2026-03-04 08:00,5.8';
    expect(await readingsIn(text)).toEqual([]);
    expect(await readingsIn(text, { unit: 'mmol' })).toEqual(['2026-03-04 08:00 104.4']);
  });
});

describe('the sugar column', () => {
  test.each([
    'Date,Weight,Pulse\n2026-03-04,80,72',
    'Date,Cholesterol (mg/dL),Ketones (mmol/L)\n2026-03-04,190,1.4',
    'Date,Sugar (g),Stress level\n2026-03-04,45,7',
    'Date,Average glucose (mg/dL)\n2026-03-04,120',
    'Tarehe,Uzito\n2026-03-04,80',
    '2026-03-04,07:30,80',
  ])('is never assumed in %p', async (text) => {
    expect(await previewOf(text)).toMatchObject({ questions: ['sugarColumn'] });
  });

  test('can be named by the person, also in a file without headings', async () => {
    const roles = ['date', 'time', 'sugar', 'note'];
    expect(await readingsIn('2026-03-04,07:30,80,ok', { roles })).toEqual([
      '2026-03-04 07:30 80 | ok',
    ]);
  });
});

test('a strange context word is kept as a tag until it is matched', async () => {
  const text = fixtureText('needs-answers.csv');
  const answers = { dayOrder: 'dayFirst', unit: 'mmol' };
  const { findings } = await previewOf(text, answers);
  expect([...findings.strangeWords]).toEqual([['dawn', 'Dawn']]);
  expect(inBrief(findings.fresh[0])).toBe('2026-06-02 07:30 396 | #Dawn');

  const matched = (meaning) => ({ ...answers, matches: new Map([['dawn', meaning]]) });
  expect((await readingsIn(text, matched({ context: 'fasting' })))[0]).toBe(
    '2026-06-02 07:30 396 | Fasting',
  );
  expect((await readingsIn(text, matched({})))[0]).toBe('2026-06-02 07:30 396');
  expect((await previewOf(text, matched('notSugar'))).findings.notSugar).toEqual({ other: 2 });
});
