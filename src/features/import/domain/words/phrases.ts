import { toAsciiDigits } from '@/shared/utils/numbers';
import { foldForSearch } from '@/shared/utils/text';

// Only the start of a longer text is looked at, so that no cell is slow to read.
export const LONGEST_PHRASE = 200;
const CAMEL_HUMP = /([A-Za-z])([A-Z][a-z])/g;
// Chinese, Japanese and Korean run words together, so there each character stands alone.
const STANDS_ALONE = /\d+|[\u3040-\u9fff\uac00-\ud7a3]/g;
const PUNCTUATION = /[\s!-/:-@[-`{-~\u00a1-\u00bf\u0964\u2000-\u206f\u3000-\u303f]+/g;

/** Turns any script's digits, and the wide letters and signs of East Asian keyboards, into ASCII. */
export function toNarrow(text: string): string {
  if (!/[^\0-\x7f]/.test(text)) return text;
  const narrow = (wide: string): string => String.fromCharCode(wide.charCodeAt(0) - 0xfee0);
  return toAsciiDigits(text).replace(/[\uff01-\uff5e]/g, narrow);
}

/** "BGValue (Nüchtern)" gives "bg value nuchtern". */
export function plainWords(text: string): string {
  return foldForSearch(toNarrow(text.slice(0, LONGEST_PHRASE)).replace(CAMEL_HUMP, '$1 $2'))
    .replace(STANDS_ALONE, ' $& ')
    .replace(PUNCTUATION, ' ')
    .trim();
}

/** Each method takes `plainWords`. */
export interface Phrases {
  occurIn(words: string): boolean;
  /** True when the words are one of the phrases and nothing more. */
  match(words: string): boolean;
  removeFrom(words: string): string;
}

/** From a list with commas between its phrases. A star at either end stands for any letters. */
export function phrases(list: string): Phrases {
  const letters = (starred: boolean): string => (starred ? '[^ ]*' : '');
  const pattern = list
    .split(',')
    .map((phrase) => phrase.trim())
    .sort((a, b) => b.length - a.length)
    .map((one) => letters(one.startsWith('*')) + plainWords(one) + letters(one.endsWith('*')))
    .join('|');
  const anywhere = new RegExp(`(?:^| )(?:${pattern})(?= |$)`, 'g');
  const whole = new RegExp(`^(?:${pattern})$`);
  return {
    occurIn: (words) => words.search(anywhere) >= 0,
    match: (words) => whole.test(words),
    removeFrom: (words) => words.replace(anywhere, '').trim(),
  };
}

/** A file says the same few things on every row, so each is worked out once. */
export function remembering<Result>(read: (text: string) => Result): (text: string) => Result {
  const known = new Map<string, Result>();
  return (text) => {
    if (!known.has(text)) known.set(text, read(text));
    return known.get(text) as Result;
  };
}
