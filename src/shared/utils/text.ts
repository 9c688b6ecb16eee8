const LATIN_WITHOUT_MARKS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', æ: 'ae', œ: 'oe' };

// Normalising is slow on phones, and most text does not need it.
const ASCII = /^[\0-\x7f]*$/;

/** Removes differences of case and of Unicode spelling. */
export function foldCase(text: string): string {
  if (ASCII.test(text)) return text.toLowerCase();
  // Upper case unites ß with ss; lower case before it brings the capital ẞ along.
  return text.toLowerCase().toUpperCase().toLowerCase().replace(/ς/g, 'σ').normalize('NFC');
}

/** Also removes accents, from Latin letters only: in other scripts the marks change the word. */
export function foldForSearch(text: string): string {
  if (ASCII.test(text)) return text.toLowerCase();
  return foldCase(text)
    .normalize('NFD')
    .replace(/([a-zøæ])[\u0300-\u036f]+/g, '$1')
    .replace(/[øłđæœ]/g, (letter) => LATIN_WITHOUT_MARKS[letter] ?? letter)
    .replace(/\ufe0f/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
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
