import type { Profile } from '@/features/profiles/domain/profile';
import type { ReadingFilter } from '@/features/readings/domain/filter';
import { countReadings, eachReadingBatch } from '@/features/readings/infrastructure/readingQueries';
import type { Db } from '@/shared/db/tables';
import type { OnProgress } from '@/shared/utils/batches';

import { CSV_HEADER, csvLines } from '../domain/csvFormat';

export interface ExportOptions {
  includeNotes: boolean;
  onProgress?: OnProgress;
}

/** The CSV file of the matching readings, oldest first, in pieces that are never joined in memory. */
export async function csvPieces(
  db: Db,
  profile: Profile,
  filter: ReadingFilter,
  { includeNotes, onProgress }: ExportOptions,
): Promise<string[]> {
  const total = await countReadings(db, profile, filter);
  const pieces = [CSV_HEADER];
  let done = 0;
  await eachReadingBatch(db, profile, filter, (readings) => {
    const shared = includeNotes ? readings : readings.map((one) => ({ ...one, note: undefined }));
    pieces.push(csvLines(shared, profile));
    done += readings.length;
    onProgress?.(done, total);
  });
  return pieces;
}
