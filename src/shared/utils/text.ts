// Readings store the results of `foldCase` and `foldForSearch`, so a change to either needs a
// migration that runs `refoldReadings`.

// Normalising is slow on phones, and most text does not need it.
const ASCII = /^[\0-\x7f]*$/;

// Joiners, direction marks, fillers and the selectors of an emoji's style. The flags of England,
// Scotland and Wales differ only by invisible letters, so the first group keeps those.
const INVISIBLE =
  /(\u{1f3f4}[\u{e0020}-\u{e007f}]+)|[\x80-\x9f\xad\u034f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufe00-\ufe0f\uffa0\u{e0000}-\u{e0fff}]/gu;

/** Removes differences of case and of Unicode spelling, and whatever cannot be seen. */
export function foldCase(text: string): string {
  if (ASCII.test(text)) return text.toLowerCase();
  return (
    text
      .replace(INVISIBLE, '$1')
      .normalize('NFC')
      // Upper case unites ß with ss, but would also unite the Turkish ı with i.
      .replace(/[^ı]+/g, (part) => part.toLowerCase().toUpperCase().toLowerCase())
      .replace(/ς/g, 'σ')
      .replace(/i\u0307+/g, 'i')
      .normalize('NFC')
  );
}

/** A letter, and the marks on it that people leave out. Others, as in й or का, make another word. */
const OPTIONAL_MARKS = [
  // Accents on Latin and Greek letters.
  /([a-zøæıα-ω])[\u0300-\u036f]+/g,
  // The dots of ё, and the stress on a Cyrillic vowel.
  /(е)[\u0300\u0301\u0308]+/g,
  /([аиоуыэюяіє])[\u0300\u0301]+/g,
];
// Hebrew points; Arabic vowel signs, hamza and tatweel; the nukta of Indian scripts.
const ALWAYS_OPTIONAL =
  /[\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u0640\u064b-\u065f\u0670\u093c\u09bc\u0a3c\u0abc\u0b3c\u0cbc]/g;

/** Signs for which people type another. */
const TYPED_AS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '\u0671': '\u0627', // Alef with wasla, alef.
  '\u0629': '\u0647', // Teh marbuta, heh.
  '\u0649': '\u064a', // Alef maksura, yeh.
  '\u06cc': '\u064a', // The Persian yeh, the Arabic one.
  '\u06a9': '\u0643', // The Persian kaf, the Arabic one.
  '\u0901': '\u0902', // Chandrabindu, anusvara.
};
const TYPED_OTHERWISE = new RegExp(Object.keys(TYPED_AS).join('|'), 'g');

/** Also removes what people leave out when typing, such as accents. */
export function foldForSearch(text: string): string {
  if (ASCII.test(text)) return text.toLowerCase();
  return OPTIONAL_MARKS.reduce(
    (rest, marks) => rest.replace(marks, '$1'),
    foldCase(text).normalize('NFD'),
  )
    .replace(ALWAYS_OPTIONAL, '')
    .replace(TYPED_OTHERWISE, (sign) => TYPED_AS[sign] ?? sign)
    .normalize('NFC');
}

/** The folded words of a search; a text matches when it holds them all. */
export const searchWords = (query: string): string[] =>
  foldForSearch(query).split(/\s+/).filter(Boolean);

/** Tells which texts a search finds. An empty search finds them all. */
export function matcherFor(query: string): (text: string) => boolean {
  const words = searchWords(query);
  return (text) => words.every((word) => foldForSearch(text).includes(word));
}

/** Counts an emoji as one, where `length` counts two. */
export const characterCount = (text: string): number => Array.from(text).length;

export const capitalise = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
