import fc from 'fast-check';

import { idSchema } from '@/shared/records/schemas';

import { FOODS } from '../infrastructure/foods';
import { everydayName, GI_BANDS, servingsOf, totalCarbs, withoutPortion } from './food';
import { searchFoods } from './searchFoods';

const found = (query) => searchFoods(FOODS, query).map(({ id }) => id);

test('the list has at least 80 foods, most of them Indian, with ids that a meal can store', () => {
  expect(FOODS.length).toBeGreaterThanOrEqual(80);
  expect(FOODS.filter(({ region }) => region.includes('India')).length).toBeGreaterThan(
    FOODS.length / 2,
  );
  expect(new Set(FOODS.map(({ id }) => idSchema.parse(id))).size).toBe(FOODS.length);
});

test('each food has a GI band, and carbs that fit its portion and have exactly one source', () => {
  for (const food of FOODS) {
    expect(Object.keys(GI_BANDS)).toContain(food.giBand);
    expect(food.carbsG).toBeLessThanOrEqual(Number(/\(([\d.]+) (g|ml)\)$/.exec(food.portion)[1]));
    expect([food.fnddsCode, food.estimatedFrom].filter(Boolean)).toHaveLength(1);
  }
});

test.each([
  ['roti', 'chapati'],
  [' ROTI ', 'chapati'],
  ['रोटी', 'chapati'],
  ['okra', 'bhindi'],
  ['brown rice', 'brown-rice'],
  ['dal', 'dal'],
  ['eggs', 'egg'],
  ['rotis', 'chapati'],
  ['idlis', 'idli'],
  ['chapathi', 'chapati'],
  ['chappathis', 'chapati'],
  ['biriyani', 'chicken-biryani'],
  ['veg briyani', 'vegetable-biryani'],
  ['masala chai', 'chai'],
  ['ladies finger', 'bhindi'],
  ['ladyfingers', 'bhindi'],
  ['oats', 'oats-milk'],
  ['coffee', 'black-coffee'],
  ['salad', 'salad'],
  ['mangoes', 'mango'],
  ['pooris', 'puri'],
  ['dosas', 'dosa'],
  ['wada', 'vada'],
  ['सब्जी', 'vegetable-curry'],
  ['गुड', 'jaggery'],
])('searching for "%s" finds %s first', (query, id) => {
  expect(found(query)[0]).toBe(id);
});

test('each name of each food finds it, at every letter typed', () => {
  for (const food of FOODS) {
    for (const name of [food.name, ...food.otherNames]) {
      for (const typed of [name.slice(0, 3), name.slice(0, -1), name]) {
        expect(found(typed)).toContain(food.id);
      }
    }
  }
});

test('another spelling finds little besides what was meant', () => {
  expect(found('idlis')).toEqual(['idli']);
  expect(found('biriyani')).toHaveLength(3);
  expect(found('zucchini')).toEqual([]);
});

test('each food has an everyday name of its own that fits a tag', () => {
  const names = FOODS.map(everydayName);
  expect(names).toEqual(expect.arrayContaining(['white rice', 'chicken biryani', 'chapati']));
  expect(new Set(names).size).toBe(FOODS.length);
  expect(names.filter((name) => name.length > 40)).toEqual([]);
});

test('an empty search keeps the whole list in order, and symbols are only text', () => {
  expect(searchFoods(FOODS, ' ')).toEqual(FOODS);
  expect(found('.*')).toEqual([]);
});

test('carbs add up by portion; an unknown food is kept and adds nothing', () => {
  const meal = ['chapati', 'from-elsewhere', 'dal', 'chapati'];
  expect(totalCarbs(FOODS, meal)).toBe(83);
  expect(servingsOf(FOODS, meal).map(({ id, portions }) => [id, portions])).toEqual([
    ['chapati', 2],
    ['from-elsewhere', 1],
    ['dal', 1],
  ]);
  expect(totalCarbs(FOODS, ['ghee'])).toBe(0);
  expect(totalCarbs(FOODS, ['from-elsewhere'])).toBeUndefined();
});

test('removing the portion that was just added gives the same meal back', () => {
  const anId = fc.constantFrom('idli', 'sambar', 'vada', 'unknown');
  fc.assert(
    fc.property(fc.array(anId), anId, (meal, id) => {
      expect(withoutPortion([...meal, id], id)).toEqual(meal);
    }),
  );
});
