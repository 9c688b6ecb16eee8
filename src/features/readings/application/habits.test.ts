import { setNow } from '@test/clock';
import { testLogbook } from '@test/database';
import { aProfile, aReading, daysAgo } from '@test/logbooks';

import { dueNow } from './dueNow';
import { openNewReading } from './openForm';

const profile = aProfile();

beforeEach(() => setNow('2026-03-12T20:00:00Z'));

describe('what the form opens on, at 20:00', () => {
  const VALUES = {
    glucose: { mgdl: 100 },
    bp: { sys: 120, dia: 80 },
    weight: { kg: 70 },
    meal: { carbsG: 50 },
    water: { ml: 200 },
  };
  /** One reading on each of these days back. A name that is no type is a kind of insulin. */
  const logged = (name, clock, from, to = from) =>
    Array.from({ length: to - from + 1 }, (_, day) =>
      aReading({
        takenAt: daysAgo(from + day, clock),
        ...(VALUES[name]
          ? { type: name, values: VALUES[name] }
          : { type: 'insulin', values: { units: 6, kind: name } }),
      }),
    );
  async function opensOn(lists, request = {}) {
    const { db } = await testLogbook({ readings: lists.flat() });
    const { fresh } = await openNewReading(db, profile, request);
    const parts = [fresh, ...fresh.others];
    expect(parts.flatMap(({ numbers }) => Object.values(numbers))).toEqual([]);
    return parts.map(({ type, insulinKind }) => insulinKind || type);
  }
  afterEach(() => dueNow.provide(async () => undefined));

  test.each([
    ['nothing logged', [], ['glucose']],
    [
      'pressure at this hour',
      [
        ['glucose', '07:00', 1, 7],
        ['bp', '19:30', 1, 3],
      ],
      ['bp'],
    ],
    ['only ever pressure, long ago', [['bp', '07:00', 90]], ['bp']],
    [
      'water once, just now',
      [
        ['glucose', '07:00', 1, 7],
        ['water', '19:55', 0],
      ],
      ['glucose'],
    ],
    [
      'insulin at this hour',
      [
        ['glucose', '07:00', 1, 7],
        ['Lantus', '20:00', 1, 7],
      ],
      ['glucose'],
    ],
    ['nothing but insulin', [['Lantus', '20:00', 1, 7]], ['glucose']],
    [
      'a new habit after an old one',
      [
        ['glucose', '20:00', 1, 25],
        ['bp', '20:05', 1, 4],
      ],
      ['glucose', 'bp'],
    ],
    [
      'a habit given up',
      [
        ['glucose', '20:00', 1, 25],
        ['weight', '20:00', 5, 25],
      ],
      ['glucose'],
    ],
    [
      'a meal with two insulins',
      [
        ['glucose', '19:45', 1, 7],
        ['meal', '19:45', 1, 7],
        ['Rapid', '19:45', 1, 7],
        ['Lantus', '20:00', 1, 7],
        ['bp', '07:00', 1, 7],
      ],
      ['glucose', 'meal', 'Lantus', 'Rapid'],
    ],
  ])('%s', async (_, habits, expected) => {
    expect(await opensOn(habits.map((habit) => logged(...habit)))).toEqual(expected);
  });

  test('insulin that is asked for names the kind of that hour, and none where there are several', async () => {
    const insulin = { type: 'insulin' };
    const lunch = logged('Rapid', '12:00', 1, 3);
    expect(await opensOn([lunch, logged('Lantus', '20:00', 1, 3)], insulin)).toEqual(['Lantus']);
    expect(await opensOn([lunch, logged('Lantus', '23:00', 1, 3)], insulin)).toEqual(['insulin']);
    expect(await opensOn([lunch], insulin)).toEqual(['Rapid']);
  });

  test('what is due comes before the habit, and a request before both', async () => {
    const timing = { context: 'afterMeal', meal: 'dinner' };
    dueNow.provide(async () => ({ types: ['weight', 'glucose'], timing }));
    const habit = [logged('bp', '20:00', 1, 7)];
    expect(await opensOn(habit)).toEqual(['glucose', 'weight']);
    expect(await opensOn(habit, { type: 'bp' })).toEqual(['bp']);
    const { db } = await testLogbook();
    expect((await openNewReading(db, profile, {})).fresh).toMatchObject(timing);
    const { fresh } = await openNewReading(db, profile, { day: '2026-03-10', context: 'fasting' });
    expect(fresh).toMatchObject({ context: 'fasting', others: [] });
  });
});
