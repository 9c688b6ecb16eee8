import { briefsOf, fixtureText, previewOf, readingsIn } from '@test/csvFiles';

const SUGAR = 'glucose.mgdl';
const dated = (...dates) =>
  ['Date,Sugar mg/dL', ...dates.map((date) => `${date} 08:00,104`)].join('\n');
const valued = (...values) =>
  ['Date;Sugar', ...values.map((value, at) => `2026-03-04 08:${10 + at};${value}`)].join('\n');
const daysIn = async (text, answers) =>
  (await readingsIn(text, answers)).map((one) => one.slice(0, 10));
const openIn = async (text, answers) => (await previewOf(text, answers)).open;

describe('a column', () => {
  test.each([
    ['Date,Morning sugar,Evening,Night\n2026-03-04,104,151,133', ['Evening', 'Night']],
    ['Date,Sugar (g),Stress level\n2026-03-04,45,7', ['Sugar (g)', 'Stress level']],
    ['Date,Sugar before insulin,Water\n2026-03-04,104,8', ['Sugar before insulin', 'Water']],
    ['Date,Sugar,Status\n2026-03-04,104,Fasting\n2026-03-05,99,Tired', ['Status']],
    ['Date,Sugar,Time since meal\n2026-03-04,104,1:30', ['Time since meal']],
    ['Date,Fasting time,Fasting\n2026-03-04,7.10,104', ['Fasting time']],
    ['Date,Dose\n2026-03-04,about 6.5\n2026-03-05,6.9%', ['Dose']],
    ['2026-03-04,07:30,80', ['Column 3']],
  ])('of %p that nothing explains is a question', async (text, open) => {
    expect(await previewOf(text)).toMatchObject({ open, questions: [] });
  });

  test.each(['Ketones (mmol/L)', 'Average glucose', 'Target max (mg/dL)', 'Pulse pressure', '#'])(
    'headed %p is never proposed as a reading',
    async (heading) => {
      const { columns } = await previewOf(`Date,${heading}\n2026-03-04,45`);
      expect([undefined, 'leftOut']).toContain(columns[1].proposed);
    },
  );

  test('that names a measure is not left out for cells that cannot be read', async () => {
    const { findings } = await previewOf('Date,BP\n2026-03-04,132/84/70');
    expect(findings.unreadable).toEqual([
      { line: 2, cause: 'Blood pressure “132/84/70”. It is not a number' },
    ]);
  });

  test('keeps what its heading says about when, once it is named', async () => {
    const text = 'Date,Morning sugar,Evening,Night\n2026-03-04,104,151,133';
    expect(await readingsIn(text, { Evening: SUGAR, Night: SUGAR })).toEqual([
      '2026-03-04 07:00 104',
      '2026-03-04 18:00 151',
      '2026-03-04 22:00 133',
    ]);
  });

  test('is offered only the meanings that its cells allow', async () => {
    const { columns } = await previewOf('Date,A,B\n2026-03-04,132/84,132');
    expect(Object.values(columns[1].options)).toEqual(
      expect.arrayContaining(['Blood pressure', 'Note', 'Leave out']),
    );
    expect(columns[1].options[SUGAR]).toBeUndefined();
    expect(columns[2].options).toMatchObject({ 'bp.sys': 'Systolic', [SUGAR]: 'Blood sugar' });
    expect(columns[2].options['spo2.percent']).toBeUndefined();
  });

  test.each([
    ['AM BP,PM BP,PM pulse', '120/80,130/85,70', ['07:00 bp 120/80', '18:00 bp 130/85 70']],
    ['Sys,Sys,Dia,Dia', '120,130,80,85', ['12:00 bp 120/80', '12:00 bp 130/85']],
    ['Sugar,Pulse', '104,70', ['12:00 104', '12:00 heartRate 70']],
    ['LDL cholesterol,Cholesterol,HDL', '110,190,45', ['12:00 cholesterol 190 110 45']],
    ['Cholesterol (mmol/L),HDL (mmol/L)', '5,1', ['12:00 cholesterol 193.35 mmol 38.67']],
    [
      'SpO2 (%),Steps,Water (ml)',
      '97,"10,234","1,000"',
      ['12:00 spo2 97', '12:00 steps 10234', '12:00 water 1000'],
    ],
    ['Insulin type,Insulin dose', 'Lantus,18', ['12:00 insulin 18 Lantus']],
  ])('of %p joins those that make one reading with it', async (headings, cells, readings) => {
    const read = await readingsIn(`Date,${headings}\n2026-03-04,${cells}`);
    expect(read.map((one) => one.slice(11))).toEqual(readings);
  });
});

describe('two columns of dates or of times', () => {
  test('are never chosen between by the app', async () => {
    const text = 'Timestamp,Date,Time,Sugar\n3/30/2026 21:04:11,3/28/2026,2:30:00 PM,104';
    expect(await openIn(text)).toEqual(['which']);
    expect(await readingsIn(text, { 'which/date': '1' })).toEqual(['2026-03-28 14:30 104']);

    const ratio = 'Date,Sugar,Factor\n2026-03-04 07:46,104,1:10';
    expect(await openIn(ratio)).toEqual(['which']);
    expect(await readingsIn(ratio, { 'which/time': '0' })).toEqual(['2026-03-04 07:46 104']);
  });

  test('need no question in tables that stand side by side', async () => {
    expect(await readingsIn('Date,Sugar,Date,BP\n2026-03-04,104,2026-03-09,120/80')).toEqual([
      '2026-03-04 12:00 104',
      '2026-03-09 12:00 bp 120/80',
    ]);
  });
});

describe('day or month first', () => {
  test('is settled by dates that fit only one order, or by the heading', async () => {
    expect((await daysIn(dated('02/03/2026', '14/03/2026', '15/03/2026')))[0]).toBe('2026-03-02');
    expect((await daysIn(dated('02/03/2026', '03/14/2026', '03/15/2026')))[0]).toBe('2026-02-03');
    expect(await daysIn('Date (MM/DD/YYYY),Sugar\n02/03/2026,104')).toEqual(['2026-02-03']);
    expect(await daysIn(dated('03/03/2026'))).toEqual(['2026-03-03']);
    expect(await daysIn(dated('03/03/26'))).toEqual(['2026-03-03']);
  });

  test.each([
    ['fit both orders', ['02.03.2026', '05.03.2026']],
    ['contradict each other', ['14/03/2026', '03/15/2026']],
    ['may start with the year', ['26-03-13', '26-03-14']],
  ])('is asked when the dates %s', async (_, dates) => {
    expect(await openIn(dated(...dates))).toEqual(['dayOrder']);
  });

  test('is not settled by one slip, which is then reported', async () => {
    const text = dated('01/11/2026', '02/11/2026', '04/13/2026', '04/11/2026', '05/11/2026');
    expect(await openIn(text)).toEqual(['dayOrder']);
    const { findings } = await previewOf(text, { dayOrder: 'dayFirst' });
    expect(briefsOf(findings)[0]).toBe('2026-11-01 08:00 104');
    expect(findings.unreadable).toEqual([
      { line: 4, cause: '“04/13/2026” is not a date when read day first' },
    ]);
  });
});

describe('a missing year', () => {
  test.each(['18 May', 'May 18', '18/5', '18.05.', '5月18日'])('is asked for %p', async (date) => {
    const text = `Date,Sugar\n${date},104`;
    expect(await openIn(text)).toEqual(['year']);
    expect(await daysIn(text, { year: 'in2025' })).toEqual(['2025-05-18']);
  });

  test('is asked again where the dates jump, as at New Year', async () => {
    const text = 'Date,Sugar\n20 Dec,104\n31 Dec,105\n2 Jan,106\n29 Feb,107';
    const { findings } = await previewOf(text, ({ key, title }) =>
      key.startsWith('year') ? (title.includes('December') ? 'in2024' : 'in2025') : undefined,
    );
    expect(briefsOf(findings).map((one) => one.slice(0, 10))).toEqual([
      '2024-12-20',
      '2024-12-31',
      '2025-01-02',
    ]);
    expect(findings.unreadable).toEqual([{ line: 5, cause: '“29 Feb” is not a date in 2025' }]);
  });
});

describe('the unit', () => {
  test.each([
    [['24', '104'], 'mg/dL'],
    [['24', '6'], 'mmol/L'],
    [['24,5'], 'mmol/L'],
    [[...Array.from({ length: 30 }, (_, at) => `${5 + at / 10}`), '58'], 'mmol/L'],
    [['24', '31'], undefined],
    [['5,8', '104'], undefined],
    [['1,10', '1,45', '0,98'], undefined],
  ])('of %j is %s', async (values, answer) => {
    const { questions } = await previewOf(valued(...values));
    expect(questions.map((one) => one.answer)).toEqual([answer]);
  });

  test('of a weight is asked, and is not swayed by rows of another kind', async () => {
    const text = 'Date,Type,Value\n2026-03-04 08:00,Glucose,5.8\n2026-03-04 08:01,Weight,150';
    expect(await openIn(text)).toEqual(['unit']);
    expect(await readingsIn(text, { 'unit/weight/undefined': 'lb' })).toEqual([
      '2026-03-04 08:00 104.4',
      '2026-03-04 08:01 weight 68.0396',
    ]);
  });

  test('may differ from row to row', async () => {
    const text = 'Date,Value,Unit\n2026-03-04 08:00,24,mg/dL\n2026-03-04 09:00,24,mmol/L';
    expect(await readingsIn(text)).toEqual(['2026-03-04 08:00 24', '2026-03-04 09:00 432']);
  });

  test('in a wrong heading can be corrected', async () => {
    const text = 'Date,Sugar (mg/dL)\n2026-03-04 08:00,5.8';
    expect(await readingsIn(text)).toEqual([]);
    expect(await readingsIn(text, { unit: 'mmol/L' })).toEqual(['2026-03-04 08:00 104.4']);
  });
});

describe('words', () => {
  test('in a column that says when are asked about until they are known', async () => {
    const text = fixtureText('needs-answers.csv');
    const answers = { dayOrder: 'dayFirst', Weight: 'leftOut', unit: 'mmol/L' };
    expect(await openIn(text, answers)).toEqual(['word']);
    const first = async (word) => (await readingsIn(text, { ...answers, word }))[0];
    expect(await first('fasting')).toBe('2026-06-02 07:30 396 | Fasting');
    expect(await first('tag')).toBe('2026-06-02 07:30 396 | #Dawn');
    expect(await first('skip')).toBe('2026-06-02 21:10 522 | After dinner');
  });

  test('in a heading that is only partly understood are asked about', async () => {
    const text = 'Date,Glucose before gym (mg/dL)\n2026-03-04 07:30,104';
    expect(await openIn(text)).toEqual(['word']);
    expect(await readingsIn(text, { word: 'beforeMeal,' })).toEqual([
      '2026-03-04 07:30 104 | Before meal',
    ]);
  });

  test.each([
    'fast food',
    'fast',
    'after',
    'before test',
    'control',
    'insulin',
    'no food',
    'After walk',
  ])('such as the tag %p neither set a context nor drop the row', async (tag) => {
    expect(
      await readingsIn(`Date,Sugar,Tags,Food\n2026-03-04 13:10,135,${tag},${tag}`, {
        Food: 'leftOut',
      }),
    ).toEqual([`2026-03-04 13:10 135 | #${tag}`]);
  });

  test.each(['Tags', 'Note'])(
    'under %s that name control solution are a question',
    async (heading) => {
      const text = `Date,Sugar,${heading}\n2026-03-04 07:30,104,\n2026-03-04 07:35,118,Control solution`;
      expect(await openIn(text)).toEqual(['control']);
      expect(await readingsIn(text, { control: 'skip' })).toEqual(['2026-03-04 07:30 104']);
      expect(await readingsIn(text, { control: 'keep' })).toHaveLength(2);
    },
  );
});
