/** Rounds halves up, also where binary fractions fall a hair short (8.05 gives 8.1). */
export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return Math.round(value * scale + 1e-7) / scale;
}

// The zero of each script's digits: Arabic, Persian, the Indic scripts, Thai and full width.
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xff10,
];

export function toAsciiDigits(text: string): string {
  return text.replace(/[\u0660-\u0e59\uff10-\uff19]/g, (character) => {
    const code = character.charCodeAt(0);
    const zero = ZEROS.find((first) => code >= first && code <= first + 9);
    return zero === undefined ? character : String(code - zero);
  });
}

export type ParsedNumber = { value: number } | { problem: string };

/** Reads a number as people type it: with a decimal point or comma, in any script's digits. */
export function parseNumber(typed: string): ParsedNumber {
  const text = toAsciiDigits(typed.trim()).replace(/[,\u066b]/g, '.');
  if (text === '') return { problem: 'Enter a number' };
  if (/^[1-9]\d{0,2}(\.\d{3})+$/.test(text)) {
    return { problem: 'Leave out the thousands separator, or use fewer decimals' };
  }
  if (/\..*\./.test(text)) return { problem: 'Use only one decimal point or comma' };
  if (!/^-?(\d+\.?\d*|\.\d+)$/.test(text)) return { problem: 'Use digits only' };
  return { value: Number(text) };
}

/** "1,200". */
export const withCommas = (count: number): string => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** "1 reading", "1,200 readings". */
export function countOf(count: number, one: string, many: string = `${one}s`): string {
  return `${withCommas(count)} ${count === 1 ? one : many}`;
}
