export const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
} as const;

export type TextType = 'csv' | 'json';
export type WriteText = (append: (piece: string) => void) => Promise<void>;

// A file system allows 255 bytes, and a character takes up to four. A title ends in its dates.
const KEPT_AT_START = 24;
const KEPT_AT_END = 36;

/** Keeps letters and digits of any script. Android refuses many other signs, such as `[`. */
export function fileName(title: string, type: keyof typeof FILE_TYPES): string {
  const characters = Array.from(title.match(/[\p{L}\p{M}\p{N}]+/gu)?.join('-') ?? '');
  characters.splice(KEPT_AT_START, characters.length - KEPT_AT_START - KEPT_AT_END);
  return `${characters.join('')}.${type}`;
}
