import fc from 'fast-check';

import { addDays } from '@/shared/utils/days';

import { daysIn, periodEnding } from './period';
import { periodPages } from './periodPages';

test('a month is one page, and the pages of a year cover it without gap or overlap', () => {
  const month = periodEnding('month', '2026-03-10');
  expect(periodPages(month)).toEqual([month]);
  fc.assert(
    fc.property(fc.nat(1500), (offset) => {
      const year = periodEnding('year', addDays('2024-01-01', offset));
      const pages = periodPages(year);
      expect([...pages.map(({ to }) => addDays(to, 1)), year.from]).toEqual([
        addDays(year.to, 1),
        ...pages.map(({ from }) => from),
      ]);
      expect(Math.max(...pages.map(daysIn))).toBe(31);
    }),
  );
});
