import { describeFilter } from './filterWords';

test('a filter that lets everything through has no words', () => {
  expect(
    describeFilter({ types: [], tags: { match: 'all', names: [] }, text: ' ', hasNote: false }),
  ).toEqual([]);
});

test('every active part is named', () => {
  expect(
    describeFilter({
      types: ['glucose', 'bp', 'weight'],
      contexts: ['fasting'],
      categories: ['high', 'low'],
      tags: { match: 'all', names: ['late, heavy', 'walk'] },
      text: ' café ',
      hasNote: true,
      critical: true,
      from: '2026-03-01',
      to: '2026-03-07',
    }),
  ).toEqual([
    'Blood sugar, Blood pressure or Weight',
    'Fasting',
    'High or Low',
    'Tagged “late, heavy” and “walk”',
    'Containing “café”',
    'Has a note',
    'Very high or very low',
    '1 Mar – 7 Mar 2026',
  ]);
});

test.each([
  [{ tags: { match: 'any', names: ['a', 'b'] } }, 'Tagged “a” or “b”'],
  [{ tags: { match: 'without', names: ['a', 'b'] } }, 'Not tagged “a” or “b”'],
  [{ from: '2026-03-01' }, 'From 1 Mar 2026'],
  [{ to: '2026-03-01' }, 'Up to 1 Mar 2026'],
])('%j reads as %s', (filter, words) => {
  expect(describeFilter(filter)).toEqual([words]);
});
