import fc from 'fast-check';

import { cleanTag, tagKey, tidyTags } from './tags';

const flag = (letters) =>
  `🏴${[...`${letters}\x7f`].map((one) => String.fromCodePoint(0xe0000 + one.charCodeAt(0))).join('')}`;

test.each([
  ['Walk', ' walk '],
  ['❤️', '❤'],
  ['İlaç', 'ilaç'],
  ['I\u0307laç', 'İLAÇ'],
  ['Sır', 'sır'],
  ['Straße', 'STRASSE'],
  ['ΖΆΧΑΡΟΣ', 'ζάχαρος'],
  ['walk', '\u200ewalk\u200b'],
  ['ate out', 'ate \u2060 out'],
  ['क्\u200dष', 'क्ष'],
])('%j and %j are one tag, in the first spelling', (first, second) => {
  expect(tidyTags([first, second])).toEqual([first.normalize('NFC')]);
});

test.each([
  ['sır', 'sir'],
  ['café', 'cafe'],
  ['कल', 'काल'],
  ['👍', '👍🏽'],
  [flag('gbeng'), flag('gbsct')],
])('%j and %j are two tags', (first, second) => {
  expect(tidyTags([first, second])).toEqual([first, second]);
});

test.each(['\u200b', '\u200d\u200c', ' \ufe0f ', '\u3164', '\u2800', '\u00ad\ufeff', '\u202e'])(
  '%j is no tag',
  (invisible) => {
    expect(cleanTag(invisible)).toBe('');
    expect(tidyTags([invisible, 'a'])).toEqual(['a']);
  },
);

test('tidying twice changes nothing, and no spelling changes its key by being tidied', () => {
  const sign = fc.oneof(
    fc.constantFrom(
      ...'aIİıißΣ \n❤🏴',
      '\u0307',
      '\u0345',
      '\u200b',
      '\ufe0f',
      '\ufeff',
      '\u{e0067}',
    ),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  );
  fc.assert(
    fc.property(fc.array(fc.string({ unit: sign, maxLength: 5 })), (typed) => {
      const tags = tidyTags(typed);
      expect(tidyTags(tags)).toEqual(tags);
      expect(tags.map(tagKey)).toEqual([...new Set(typed.map(tagKey))].filter(Boolean));
    }),
    { numRuns: 1000 },
  );
});
