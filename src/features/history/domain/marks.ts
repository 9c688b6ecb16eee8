import { foldForSearch } from '@/shared/utils/text';

interface Stretch {
  text: string;
  marked: boolean;
}

// What is drawn as one sign and must not be cut: a flag, or a character with its marks, skin tone
// or Hangul parts, and whatever a joiner or an Indic virama ties to it.
const SIGN =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:[\u200d\u094d\u09cd\u0a4d\u0acd\u0b4d\u0c4d\u0ccd\u0d4d]+\S|[\p{M}\u0640\u200c\u{e0020}-\u{e007f}\u{1f3fb}-\u{1f3ff}\u1160-\u11ff])*/gu;

/** Cuts a text into the stretches that do and do not match the folded words of a search. */
export function markMatches(text: string, words: readonly string[]): Stretch[] {
  if (words.length === 0) return [{ text, marked: false }];
  const signs = text.match(SIGN) ?? [];
  // Folding changes lengths ("ß" becomes "ss"), so each folded unit remembers its sign.
  const foldedSigns = signs.map(foldForSearch);
  const signAt = foldedSigns.flatMap((sign, index) => Array<number>(sign.length).fill(index));
  const folded = foldedSigns.join('');

  const hits = new Set<number>();
  for (const word of words) {
    for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + 1)) {
      for (const index of signAt.slice(at, at + word.length)) hits.add(index);
    }
  }

  const stretches: Stretch[] = [];
  for (const [index, sign] of signs.entries()) {
    const last = stretches.at(-1);
    if (last?.marked === hits.has(index)) last.text += sign;
    else stretches.push({ text: sign, marked: hits.has(index) });
  }
  return stretches;
}
