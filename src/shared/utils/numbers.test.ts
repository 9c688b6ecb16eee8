import fc from 'fast-check';

import { countOf, parseNumber, roundTo } from './numbers';

test.each([
  ['5,8', 5.8],
  ['5.8', 5.8],
  [' १२० ', 120],
  ['٥٫٨', 5.8],
  ['১২০', 120],
  ['7.', 7],
])('%s is %d', (typed, value) => {
  expect(parseNumber(typed)).toEqual({ value });
});

test.each([
  ['', /Enter a number/],
  ['1e2', /digits only/],
  ['0x10', /digits only/],
  ['1 2', /digits only/],
  ['5.8.1', /only one decimal/],
  ['1,000', /thousands/],
  ['1.000', /thousands/],
])('"%s" is refused with the cause', (typed, cause) => {
  expect(parseNumber(typed)).toEqual({ problem: expect.stringMatching(cause) });
});

test('any text gives a finite number or a cause', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'0159.,-e +१x') }), (typed) => {
      const parsed = parseNumber(typed);
      expect('problem' in parsed ? parsed.problem.length > 0 : Number.isFinite(parsed.value)).toBe(
        true,
      );
    }),
  );
});

test('halves round up', () => {
  expect([roundTo(144.9 / 18, 1), roundTo(1.005, 2), roundTo(8.04, 1)]).toEqual([8.1, 1.01, 8]);
});

test('counts are worded', () => {
  expect([countOf(1, 'tag'), countOf(12000, 'tag')]).toEqual(['1 tag', '12,000 tags']);
});
