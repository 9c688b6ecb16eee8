import { DEFAULT_TARGETS } from '@/features/profiles/domain/targets';
import { CATEGORIES } from '@/features/readings/domain/category';
import { KINDS } from '@/features/readings/domain/kinds';

import { TOPICS } from '../domain/article';
import { ARTICLES } from './articles';

const bodyOf = (id) => ARTICLES.find((article) => article.id === id).body;
const bandsOf = (type, slot = {}, unitGlucose = 'mgdl') =>
  KINDS[type].bands(DEFAULT_TARGETS, { unitGlucose, unitWeight: 'kg' }, slot);
const line = ({ category, range }) => `**${CATEGORIES[category].label}:** ${range}`;

test('there are at least 12 articles, on every topic, and each names its guidance', () => {
  expect(new Set(ARTICLES.map(({ id }) => id)).size).toBe(ARTICLES.length);
  expect(ARTICLES.length).toBeGreaterThanOrEqual(12);
  expect(new Set(ARTICLES.map(({ topic }) => topic))).toEqual(new Set(Object.keys(TOPICS)));
  expect(ARTICLES.filter(({ sources }) => sources.length === 0)).toEqual([]);
});

test.each(ARTICLES)('$id loads nothing and speaks of no dose', ({ body }) => {
  expect(body).not.toMatch(/\]\(|https?:|^\d+\. /m);
  expect(body).not.toMatch(/\b(doses?|dosage|tablets?|inject\w*|units of)\b|\d mg\b(?!\/dL)/i);
});

test.each([
  ['pressure-numbers', 'bp'],
  ['hba1c', 'hba1c'],
])('%s gives the ranges that the app uses', (id, type) => {
  expect(bodyOf(id)).toContain(bandsOf(type).map(line).join('\n- '));
});

test.each(['fasting', 'afterMeal'])(
  'the %s sugar ranges are the app’s, in both units',
  (context) => {
    const inMmol = bandsOf('glucose', { context }, 'mmol');
    const lines = bandsOf('glucose', { context }).map(
      (band, index) => `${line(band)} (${inMmol[index].range})`,
    );
    expect(bodyOf('sugar-ranges')).toContain(lines.join('\n- '));
  },
);
