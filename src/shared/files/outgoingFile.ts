export const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
} as const;

/** Keeps letters of any script and drops what a file system would refuse. */
export function fileName(title: string, type: keyof typeof FILE_TYPES): string {
  const safe = title.replace(/[\s\0-\x1f/\\:*?"<>|%#.]+/g, '-');
  return `${safe}.${type}`;
}
