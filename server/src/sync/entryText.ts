import { FORMAT, schemaFor } from '@/features/records/domain/kinds';

import type { Entry } from './ledger';

export const writeEntry = (entry: Entry): string => JSON.stringify({ ...entry, format: FORMAT });

/**
 * An entry of an older format is upgraded as it is read. Format 1 stored a few records that no app
 * can read; those stay in the database, but give nothing, so that they block no phone.
 */
export function readEntry({ body }: { body: string }): Entry[] {
  const { format = 1, ...entry } = JSON.parse(body) as Entry & { format?: number };
  if (format === FORMAT || entry.kind === 'revivals') return [entry];
  const { data: record } = schemaFor(entry.kind, format).safeParse(entry.record);
  return record ? [{ ...entry, record }] : [];
}
