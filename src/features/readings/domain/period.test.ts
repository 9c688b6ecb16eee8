import { nameLength, periodUpTo, rangeOf, stepRange } from './period';

const TODAY = '2026-06-10';

test.each([
  [{ days: 90 }, '2026-03-13', TODAY],
  [{ days: 14, to: '2026-03-01' }, '2026-02-16', '2026-03-01'],
  [{ from: '2026-04-18' }, '2026-04-18', TODAY],
  [{ from: '2026-04-18', to: '2026-04-20' }, '2026-04-18', '2026-04-20'],
  [{ from: '2026-06-01', to: '9999-12-31' }, '2026-06-01', TODAY],
  [{ from: '2030-01-01', to: '2030-01-05' }, TODAY, TODAY],
])('%j runs from %s to %s', (period, from, to) => {
  expect(rangeOf(period, TODAY)).toEqual({ from, to });
});

test('a period without an end moves on at midnight, and one since a day keeps its start', () => {
  expect(rangeOf({ days: 7 }, '2026-06-11')).toEqual({ from: '2026-06-05', to: '2026-06-11' });
  expect(rangeOf({ from: '2026-06-04' }, '2026-06-11').from).toBe('2026-06-04');
});

test('a step that reaches today follows the calendar again', () => {
  const earlier = stepRange(rangeOf({ days: 90 }, TODAY), -1);
  expect(periodUpTo(90, earlier.to, TODAY)).toEqual({ days: 90, to: '2026-03-12' });
  expect(periodUpTo(90, stepRange(earlier, 1).to, TODAY)).toEqual({ days: 90 });
});

test('a length has the name of its segment, or else its days', () => {
  const names = [1, 7, 14, 30, 365].map((days) => nameLength(rangeOf({ days }, TODAY)));
  expect(names).toEqual(['day', 'week', '14 days', 'month', 'year']);
});
