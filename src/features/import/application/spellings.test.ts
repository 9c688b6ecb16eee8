import { travelTo } from '@test/clock';
import { briefsOf, previewOf, readingsIn } from '@test/csvFiles';
import fc from 'fast-check';
import Papa from 'papaparse';

import { Refusal } from '@/shared/utils/errors';

import { refuseOtherFormats } from '../domain/sheet';

const READINGS = [
  '2026-03-04 00:10 104.4 | Fasting',
  '2026-03-14 21:15 151.2 | After dinner | Café, "big" cakes\nand tea | #ate out',
  '2026-03-15 12:05 HI',
];

const spelling = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t', '|', ', '),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotes: fc.boolean(),
  letters: fc.constantFrom(
    String,
    (text) => text.toUpperCase(),
    (text) => text.toLowerCase(),
  ),
  padding: fc.constantFrom('', ' ', '\u00a0'),
  decimal: fc.constantFrom('.', ','),
  above: fc.constantFrom(
    [],
    [['My diary']],
    [['sep=;'], [], ['Name', 'Asha'], ['Printed', '20.03.2026']],
  ),
  emptyRows: fc.boolean(),
  order: fc.shuffledSubarray([0, 1, 2, 3, 4, 5], { minLength: 6 }),
  date: fc.constantFrom(
    (day) => `2026-03-${day}`,
    (day) => `${day}/03/2026`,
    (day) => `3/${Number(day)}/26`,
    (day) => `${day}.03.26`,
    (day) => `Mar ${Number(day)}, 2026`,
    (day) => `${day}-Mar-2026`,
    (day) => `${day}. März 2026`,
    (day) => `202603${day}`,
    (day) => String(46081 + Number(day)),
  ),
  times: fc.constantFrom(
    ['00:10', '21:15', '12:05'],
    ['0:10:00', '21:15:00', '12:05:00'],
    ['12:10 AM', '9:15 PM', '12:05 PM'],
    ['12:10\u202fa.m.', '9:15\u202fp.m.', '12:05\u202fp.m.'],
    ['0h10', '21h15', '12h05'],
    ['00.10', '21.15', '12.05'],
  ),
});

test('however a file is spelled, it gives the same readings as a clean one', async () => {
  await fc.assert(
    fc.asyncProperty(
      spelling,
      async ({ letters, padding, decimal, date, times, order, above, emptyRows, ...csv }) => {
        const table = [
          ['Date', 'Time', 'Glucose (mmol/L)', 'When', 'Notes', 'Tags'].map((cell) =>
            letters(cell),
          ),
          [date('04'), times[0], `5${decimal}8`, letters('Fasting'), '', ''],
          ...(emptyRows ? [['', '', '', '', '', '']] : []),
          [
            date('14'),
            times[1],
            `8${decimal}4`,
            letters('After dinner'),
            'Café, "big" cakes\nand tea',
            'ate out',
          ],
          [date('15'), times[2], letters('Hi'), '', '', ''],
        ].map((row) => order.map((at) => `${padding}${row[at]}${padding}`));
        const { findings } = await previewOf(Papa.unparse([...above, ...table], csv));
        expect(briefsOf(findings)).toEqual(READINGS);
        expect(findings.unreadable).toEqual([]);
      },
    ),
    { numRuns: 150, seed: 20 },
  );
});

test('line ends may be mixed, and a line number counts the lines inside a note', async () => {
  const text =
    'Date,Sugar,Note\r\n2026-03-04 07:00,104,"two\r\nlines"\n\r\n2026-03-04 08:00,five,\r\n';
  const { findings } = await previewOf(text);
  expect(briefsOf(findings)).toEqual(['2026-03-04 07:00 104 | two\nlines']);
  expect(findings.unreadable).toEqual([
    { line: 5, cause: 'Blood sugar “five”. It is not a number' },
  ]);
});

test('a stray quote mark costs one row, not the rest of the file', async () => {
  const { findings } = await previewOf(
    'Date,Sugar,Note\n2026-03-04 07:00,104,"never closed\n2026-03-04 08:00,120,"big" meal\n2026-03-04 09:00,130,"a, b"',
  );
  expect(briefsOf(findings)).toEqual([
    '2026-03-04 08:00 120 | "big" meal',
    '2026-03-04 09:00 130 | a, b',
  ]);
  expect(findings.unreadable).toEqual([{ line: 2, cause: 'A quote mark is not closed' }]);
});

test.each([
  ['2026-03-04 07:00,5,8,', /decimal comma/],
  ['2026-03-04 07:00,5,8', /decimal comma/],
  ['2026-03-04 07:00,5.8,rice, dal', /more cells than/],
  ['2026-03-04 07:00,104,', /Did you mean mg\/dL\?/],
  ['2026-03-04 07:00,-5.8,', /not a number/],
  ['2026-03-04 07:00,>12,', /not an exact value/],
  ['2026-02-30 07:00,5.8,', /not a date/],
  ['2026-03-04 25:00,5.8,', /not a time/],
  ['2026-03-04 7:00 jioni,5.8,', /not a date/],
  ['2069-03-04 07:00,5.8,', /in the future/],
  [`2026-03-04 07:00,5.8,${'x'.repeat(501)}`, /at most 500 characters/],
])('the row %p is reported and not guessed at', async (row, cause) => {
  const { findings } = await previewOf(`Date,Sugar (mmol/L),Note\n2026-03-01 07:00,6.1,\n${row}`);
  expect(findings.toAdd).toHaveLength(1);
  expect(findings.unreadable).toEqual([{ line: 3, cause: expect.stringMatching(cause) }]);
});

test.each([
  ['Date,Time,Sugar\n,,(mg/dL)\n2026-03-04,07:30,24', '2026-03-04 07:30 24'],
  ['Values in mmol/L\nDate,Sugar\n2026-03-04 07:30,24', '2026-03-04 07:30 432'],
  ['Date,Reading\n2026-03-04 07:30,24 mmol/L', '2026-03-04 07:30 432'],
  ['Date,Sugar mg%\n2026-03-04 07:30,>600', '2026-03-04 07:30 HI'],
  ['Date,Sugar\n2026-03-04 07:30,5.551', '2026-03-04 07:30 99.92'],
  ['Date,Sugar\n2026-03-04 07:30,５．８', '2026-03-04 07:30 104.4'],
  ['Date,Sugar,Sugar level\n2026-03-04 07:30,190,High', '2026-03-04 07:30 190'],
  [
    'Date,Sugar,Meal,Timing\n2026-03-04 07:30,104,Lunch,Before',
    '2026-03-04 07:30 104 | Before lunch',
  ],
  [
    'Date,Sugar,Tags\n2026-03-04 07:30,104,"After walk,Dinner"',
    '2026-03-04 07:30 104 | #After walk | #Dinner',
  ],
  ['Date,Sugar,Note\n2026-03-04 07:30,104,good control', '2026-03-04 07:30 104 | good control'],
  ['Datum;Zeit;BZ\n14.03.2026;7.30 Uhr;104', '2026-03-14 07:30 104'],
  ['Date,Sugar,Status\n2026-03-04 07:30,104,Poor control', '2026-03-04 07:30 104'],
  ['Date,Sugar,Fasting\n2026-03-04 07:30,104,*', '2026-03-04 07:30 104 | Fasting'],
  [
    'Date,Sugar,Description,Tags\n2026-03-04 07:30, 104, "Rice, dal",',
    '2026-03-04 07:30 104 | Rice, dal',
  ],
  ['Date,Sugar\n2026-03-04 07:30,102 mg', '2026-03-04 07:30 102'],
  ['Date,Fasting sugar (70-100)\n2026-03-04 07:30,102', '2026-03-04 07:30 102 | Fasting'],
  [
    'Date,Sugar,Tags\n2026-03-04 07:30,99,"Pre-meal,Fasting"',
    '2026-03-04 07:30 99 | Fasting | #Pre-meal',
  ],
  ['Date,Sugar,Weight\n,-,kg\n2026-03-04 07:30,102,', '2026-03-04 07:30 102'],
  ['Date,2 hr PP\n2026-03-04 13:30,102', '2026-03-04 13:30 102 | 2 hours after meal'],
  ['Date,Sugar,Ketones,Signs\n2026-03-04 07:30,320,Yes,ketones present', '2026-03-04 07:30 320'],
  [
    'Date, Sugar, Meal, Note\n2026-03-04 07:30, 104,,"Rice, dal"',
    '2026-03-04 07:30 104 | Rice, dal',
  ],
])('%p', async (text, reading) => {
  expect(await readingsIn(text)).toEqual([reading]);
});

test('a heading that is a time of day gives its readings that time', async () => {
  expect(
    await readingsIn('Date,08:00,20:00\n2026-03-04,,104', { '20:00': 'glucose.mgdl' }),
  ).toEqual(['2026-03-04 20:00 104']);
});

test('a long file keeps every row and line number, wherever its pieces end', async () => {
  const note = (at) => `${'word '.repeat(at % 80)}\nline ${at}`.trim();
  const rows = Array.from({ length: 2000 }, (_, at) => [
    new Date(1.7e12 + at * 60_000).toISOString(),
    at === 1999 ? 'five' : 104,
    note(at),
  ]);
  const { findings } = await previewOf(Papa.unparse([['Date', 'Sugar', 'Note'], ...rows]));
  expect(findings.toAdd.map(({ entry }) => entry.note)).toEqual(
    rows.slice(0, -1).map((row) => row[2]),
  );
  expect(findings.unreadable).toMatchObject([{ line: 2 + 2 * 1999 - 25 }]);
});

test('a spreadsheet’s own file is told how to become CSV', () => {
  expect(() => refuseOtherFormats('Sugar.XLSX')).toThrow('save it as CSV');
  expect(() => refuseOtherFormats('xlsx.csv')).not.toThrow();
});

test('times under a heading that says UTC are shown on the phone’s clock', async () => {
  travelTo('Asia/Kolkata');
  const text = 'Date,Time (UTC),Sugar\n2026-03-04,20:00,104';
  expect(await readingsIn(text)).toEqual(['2026-03-05 01:30 104']);
});

test.each([
  ['', /empty/],
  ['Date,Sugar\n', /no rows/],
  ['Dear doctor\nAll is well', /No table/],
  ['{"version": 1, "readings": []}', /restore a backup/],
  ['a,'.repeat(20_000), /No table/],
  [`Date,Sugar\n${'a b'.repeat(2_000_000)}\n2026-03-04,104`, /Line 2 .* too long/],
  ['D\0a\0t\0e\0', /CSV UTF-8/],
  ['\n'.repeat(500_001), /more than 500,000 lines/],
])('file %# is refused with its cause', async (text, cause) => {
  await expect(previewOf(text)).rejects.toThrow(cause);
});

test('any text is refused in words, or read after any answers, and never crashes', async () => {
  const piece = fc.constantFrom(
    ',',
    ';',
    '"',
    '\n',
    '\r',
    ' ',
    'Date',
    'Sugar',
    'Time',
    'Tags',
    'mg/dL',
    '2026-03-04',
    '3/4/26',
    '7:30',
    '104',
    '5,8',
    'HI',
    'é',
    '\ud83c',
  );
  const firstAnswer = ({ answer, options }) => (answer ? undefined : Object.keys(options)[0]);
  const lines = fc.array(piece, { maxLength: 30 }).map((pieces) => pieces.join(''));
  await fc.assert(
    fc.asyncProperty(fc.constantFrom('', 'Date,Sugar,Tags\n'), lines, async (top, rest) => {
      const preview = await previewOf(top + rest, firstAnswer).catch((error) => error);
      if (preview instanceof Error) return expect(preview).toBeInstanceOf(Refusal);
      expect(preview.open).toEqual([]);
    }),
    { numRuns: 200 },
  );
});
