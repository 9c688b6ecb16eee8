import { backUp, restore } from '@test/backups';
import { testLogbook } from '@test/database';
import { aProfile, aReading } from '@test/logbooks';
import { storedReadings } from '@test/storedReadings';

import { withOffer } from '../domain/tagOffer';
import { findTagOffer } from './findTagOffer';

const other = aProfile({ name: 'Other' });
const at = (time) => `2026-03-${time.replace(' ', 'T')}:00Z`;
const meal = (time, food, fields = {}) =>
  aReading({ type: 'meal', takenAt: at(time), values: { foodIds: [food] }, ...fields });
const sugar = (time, context, tag, fields = {}) =>
  aReading({ takenAt: at(time), context, tags: [tag], ...fields });

async function offered(readings, time, itsMeal?) {
  const { db, profile } = await testLogbook({ profiles: [aProfile(), other], readings });
  const moment = { day: at(time).slice(0, 10), instant: Date.parse(at(time)), meal: itsMeal };
  return (await findTagOffer(db, profile.id, moment))?.tags;
}

test('the last meal counts with its first course, but no earlier or later one', async () => {
  const meals = [
    meal('05 10:30', 'idli'),
    meal('05 12:00', 'rasam'),
    meal('05 12:40', 'white-rice', { tags: ['Ate out', 'RASAM'] }),
    meal('05 14:30', 'barfi'),
  ];
  expect(await offered(meals, '05 14:00')).toEqual(['rasam', 'white rice', 'Ate out']);
});

test('a meal reaches four hours on, also past midnight', async () => {
  const dinner = [meal('05 22:00', 'naan')];
  expect(await offered(dinner, '06 02:00')).toEqual(['naan']);
  expect(await offered(dinner, '06 02:01')).toBeUndefined();
});

test('only the last reading before the meal gives its tags', async () => {
  const readings = [
    sugar('05 11:00', 'fasting', 'early'),
    sugar('05 12:00', 'beforeMeal', 'walk'),
    sugar('05 13:00', 'random', 'dizzy'),
  ];
  expect(await offered(readings, '05 14:00')).toEqual(['walk']);
});

test('nothing comes from another meal, another person or a tag that the form would refuse', async () => {
  const readings = [
    sugar('05 10:30', 'fasting', 'early'),
    meal('05 11:00', 'idli', { meal: 'breakfast' }),
    meal('05 12:00', 'dal', { profileId: other.id }),
    meal('05 12:30', 'from-elsewhere', { tags: ['x'.repeat(41)] }),
  ];
  expect(await offered(readings, '05 14:00', 'lunch')).toBeUndefined();
});

test('an offer never takes a reading past 20 tags', () => {
  const tags = Array.from({ length: 19 }, (_, index) => `t${index}`);
  expect(withOffer({ tags }, { tags: ['T0', 'a', 'b'] }).tags).toEqual(['a', ...tags]);
});

test('a backup remembers that the foods were offered, so that an unticked one stays out', async () => {
  const readings = [sugar('05 14:00', 'afterMeal', 'dal', { foodsOffered: true })];
  const text = await backUp((await testLogbook({ readings })).db);
  const { db } = await testLogbook({ profiles: [] });
  await restore(db, text, 'merge');
  expect(await storedReadings({ db, profile: aProfile() })).toMatchObject([{ foodsOffered: true }]);
});
