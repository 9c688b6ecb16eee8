import fc from 'fast-check';

import { foldForSearch, searchWords } from '@/shared/utils/text';

import { markMatches } from './marks';

const bracketed = (text, query) =>
  markMatches(text, searchWords(query))
    .map((stretch) => (stretch.marked ? `[${stretch.text}]` : stretch.text))
    .join('');

test.each([
  ['cafe', 'Café, two cakes', '[Café], two cakes'],
  ['cafe', 'Cafe\u0301!', '[Cafe\u0301]!'],
  ['САХАР', 'мой сахар', 'мой [сахар]'],
  ['50%', '500 or 50%', '500 or [50%]'],
  ['walk dal', 'Dal, then\nwalking', '[Dal], then\n[walk]ing'],
  ['e 5', 'Straße 5', 'Straß[e] [5]'],
  ['strasse', 'Straße 5', '[Straße] 5'],
  ['ana', 'banana', 'b[anana]'],
  ['चक', 'थोड़ा चक्कर', 'थोड़ा [चक्क]र'],
  ['🏃', 'a 🏃🏽‍♀️ b', 'a [🏃🏽‍♀️] b'],
  ['🇮🇳', '🇬🇧🇮🇳', '🇬🇧[🇮🇳]'],
  ['혈당', '혈당'.normalize('NFD'), `[${'혈당'.normalize('NFD')}]`],
  ['еще', 'ещё раз', '[ещё] раз'],
  ['الافطار', 'قبل الإفـطار', 'قبل [الإفـطار]'],
  ['ميروم', 'می\u200cروم', '[می\u200cروم]'],
  ['थोडा', 'थोड़ा चक्कर', '[थोड़ा] चक्कर'],
  ['', 'plain', 'plain'],
])('%s in %j', (query, text, expected) => {
  expect(bracketed(text, query)).toBe(expected);
});

test('marking keeps the text whole, and marks something whenever the search finds it', () => {
  const signs = fc.oneof(
    fc.constantFrom(...'aéßİıёΣςй ़्कि\n%’🍰🏽', '\u0301', '\u200d', '\ufe0f'),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  );
  const parts = fc.string({ unit: signs, maxLength: 6 });
  fc.assert(
    fc.property(parts, parts, parts, (before, query, after) => {
      const text = before + query + after;
      const words = searchWords(query);
      const stretches = markMatches(text, words);
      expect(stretches.map((stretch) => stretch.text).join('')).toBe(text);
      expect(stretches.some(({ marked }) => marked)).toBe(
        words.some((word) => foldForSearch(text).includes(word)),
      );
    }),
    { numRuns: 1000 },
  );
});
