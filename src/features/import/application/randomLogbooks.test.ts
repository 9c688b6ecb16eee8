import { bringIn, previewOf } from '@test/csvFiles';
import { testLogbook } from '@test/database';
import fc from 'fast-check';
import Papa from 'papaparse';

import { addDays } from '@/shared/utils/days';
import { roundTo } from '@/shared/utils/numbers';

const between = (min, max, step = 1) =>
  fc.integer({ min: min / step, max: max / step }).map((count) => roundTo(count * step, 1));
const as =
  (type, key, store = Number) =>
  (amount) => [String(amount), type, { [key]: store(amount) }];
const pressure = fc.tuple(between(100, 190), between(50, 99));

// A column's role and unit, its possible headings, and its cells with the reading that each gives.
const MEASURED = [
  [
    'glucose.mgdl',
    'mg/dL',
    ['Sugar', 'Glucose (mg/dL)', 'Sukari'],
    between(20, 600).map(as('glucose', 'mgdl')),
  ],
  [
    'glucose.mgdl',
    'mmol/L',
    ['BG', 'Result', 'Reading mmol/L'],
    between(2, 33, 0.1).map(as('glucose', 'mgdl', (mmol) => roundTo(mmol * 18, 2))),
  ],
  [
    'bp.sys',
    'mmHg',
    ['BP', 'Shinikizo'],
    pressure.map(([sys, dia]) => [`${sys}/${dia}`, 'bp', { sys, dia }]),
  ],
  [
    'weight.kg',
    'lb',
    ['Weight', 'Weight (lbs)'],
    between(100, 300).map(as('weight', 'kg', (lb) => roundTo(lb / 2.2046, 4))),
  ],
  ['insulin.units', 'units', ['Insulin', 'Dose'], between(1, 40, 0.5).map(as('insulin', 'units'))],
  ['meal.carbsG', 'g', ['Carbs (g)', 'KH'], between(1, 150).map(as('meal', 'carbsG'))],
  ['hba1c.percent', '%', ['HbA1c', 'Lab'], between(4, 14, 0.1).map(as('hba1c', 'percent'))],
];
const CONTEXTS = {
  '': undefined,
  Fasting: 'fasting',
  'After meal': 'afterMeal',
  Bedtime: 'bedtime',
};
const freeText = fc
  .array(
    fc.constantFrom(
      'sugar',
      'fast',
      'control',
      'insulin',
      'food',
      'glucose',
      'ketone',
      '3 tablets',
      'test',
      'weight',
      'low',
      'no',
    ),
    { minLength: 1, maxLength: 3 },
  )
  .map((words) => words.join(' '));
const twelve = (hour, minute) => `${hour % 12 || 12}:${minute} ${hour < 12 ? 'am' : 'PM'}`;

const logbooks = fc
  .uniqueArray(fc.constantFrom(...MEASURED), {
    minLength: 1,
    maxLength: 4,
    selector: ([role]) => role,
  })
  .chain((measured) =>
    fc.record({
      measured: fc.constant(measured),
      headings: fc.tuple(...measured.map(([, , names]) => fc.constantFrom(...names))),
      textHeading: fc.constantFrom('What I ate', 'Type', 'Event', 'Notes', 'Status', 'Tags'),
      order: fc.shuffledSubarray([...Array(measured.length + 4).keys()], {
        minLength: measured.length + 4,
      }),
      delimiter: fc.constantFrom(',', ';', '\t'),
      decimal: fc.constantFrom('.', ','),
      dayOrder: fc.constantFrom('dayFirst', 'monthFirst', 'iso'),
      clock: fc.constantFrom(
        twelve,
        (hour, minute) => `${hour}:${minute}`,
        () => '',
      ),
      rows: fc.array(
        fc.record({
          hour: between(0, 23),
          minute: between(10, 59),
          when: fc.constantFrom(...Object.keys(CONTEXTS)),
          text: freeText,
          cells: fc.tuple(
            ...measured.map(([, , , cell]) =>
              fc.oneof({ weight: 6, arbitrary: cell }, fc.constantFrom([''], ['-'], ['oops'])),
            ),
          ),
        }),
        { minLength: 1, maxLength: 20 },
      ),
    }),
  );

test('with true answers, every value comes in exactly or is named, and only once', async () => {
  await fc.assert(
    fc.asyncProperty(logbooks, async (layout) => {
      const { measured, headings, textHeading, order, delimiter, decimal, dayOrder, clock, rows } =
        layout;
      const [expected, spoiled] = [[], []];
      // Random times in a random context are only ever what they say.
      const table = rows.map(({ hour, minute, when, text, cells }, at) => {
        const day = addDays('2026-02-25', at);
        const [year, month, date] = day.split('-');
        const dates = {
          iso: day,
          dayFirst: `${date}/${month}/${year}`,
          monthFirst: `${month}/${date}/${year}`,
        };
        const time = clock(hour, minute);
        for (const [, type, values] of cells.filter(([, type]) => type)) {
          const moment = time ? `${day}T${String(hour).padStart(2, '0')}:${minute}` : day;
          expected.push(
            JSON.stringify([moment, type, values, type === 'glucose' && CONTEXTS[when]]),
          );
        }
        if (cells.some(([cell]) => cell === 'oops')) spoiled.push(at + 2);
        return [
          dates[dayOrder],
          time,
          when,
          text,
          ...cells.map(([cell]) => cell.replace('.', decimal)),
        ];
      });
      const names = ['Date', 'Time', 'When', textHeading, ...headings];
      const roles = [
        'date',
        'time',
        'when',
        textHeading === 'Tags' ? 'tags' : 'note',
        ...measured.map(([role]) => role),
      ];
      const text = Papa.unparse(
        [names, ...table].map((row) => order.map((at) => row[at])),
        { delimiter },
      );
      fc.pre(measured.every((_, at) => rows.some(({ cells }) => cells[at][1])));

      // Only what is asked gets an answer: each proposal stands, and must do no harm.
      // The exception is a "Type" column of nothing but such words, which is a column of kinds to any eye.
      const truth = ({ key, title, answer }) => {
        const [topic, type] = key.split('/');
        if (answer && !['kind', 'value'].includes(answer)) return undefined;
        if (topic === 'column') return roles[names.indexOf(title)];
        if (topic === 'unit') return measured.find(([role]) => role.startsWith(type))?.[1];
        return { dayOrder, half: 'written', control: 'keep', word: 'tag' }[topic];
      };
      const logbook = await testLogbook();
      const { toAdd, unreadable } = await bringIn(logbook, text, truth);
      const imported = toAdd.map(({ usualClock, entry: { type, takenAt, values, context } }) =>
        JSON.stringify([
          takenAt.slice(0, usualClock ? 10 : 16),
          type,
          { ...values, kind: undefined },
          type === 'glucose' && context,
        ]),
      );
      expect(imported.sort()).toEqual(expected.sort());
      expect(unreadable.map(({ line }) => line)).toEqual(spoiled);

      const again = await previewOf(text, {}, logbook);
      expect(again).toMatchObject({
        asked: [],
        findings: { toAdd: [], alreadyThere: toAdd.length },
      });
    }),
    { numRuns: 80, seed: 20 },
  );
});
