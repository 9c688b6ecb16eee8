import fc from 'fast-check';

import { canonicalJson, sameData } from './canonicalJson';

const { value } = fc.letrec((tie) => ({
  value: fc.oneof(
    { maxDepth: 2 },
    fc.constantFrom(0, 1, '1', null, false),
    fc.array(tie('value'), { maxLength: 2 }),
    fc.dictionary(
      fc.constantFrom('0', 'a', 'valueOf'),
      fc.option(tie('value'), { nil: undefined }),
    ),
  ),
}));

it('finds two values the same just when their canonical JSON is', () =>
  fc.assert(
    fc.property(value, value, (a, b) => {
      expect(sameData(a, b)).toBe(canonicalJson(a) === canonicalJson(b));
      expect(sameData(a, JSON.parse(canonicalJson(a)))).toBe(true);
    }),
    { numRuns: 2000 },
  ));
