import { arrangeTags, describeUse } from './tagList';

const tags = [
  { name: 'zumba', uses: 1200, lastDay: '2025-12-30', lastInstant: 1 },
  { name: 'Walk', uses: 1, lastDay: '2026-03-04', lastInstant: 3 },
  { name: 'éclair', uses: 2, lastDay: '2026-03-01', lastInstant: 2 },
];

test.each([
  ['', 'uses', ['zumba', 'éclair', 'Walk']],
  ['', 'recent', ['Walk', 'éclair', 'zumba']],
  ['', 'name', ['éclair', 'Walk', 'zumba']],
  ['ECL', 'uses', ['éclair']],
])('“%s” by %s lists %j', (search, order, names) => {
  expect(arrangeTags(tags, search, order).map(({ name }) => name)).toEqual(names);
});

test('a tag says its count and last use', () => {
  expect(tags.map((tag) => describeUse(tag, '2026-03-05'))).toEqual([
    '1,200 readings · last used 30 Dec 2025',
    '1 reading · last used yesterday',
    '2 readings · last used 1 Mar 2026',
  ]);
});
