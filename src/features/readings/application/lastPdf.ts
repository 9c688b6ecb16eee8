import { commit } from '@/shared/db/commit';
import { localState } from '@/shared/db/localState';
import type { Db } from '@/shared/db/tables';
import type { Day } from '@/shared/utils/days';

// Two days are kept, so that a PDF "since the last PDF" can be made again on the same day.
const pdfDays = localState<Day[]>('pdfDays');

/** The last day before today on which this phone made a PDF of the profile. */
export async function lastPdfDay(db: Db, profileId: string, today: Day): Promise<Day | undefined> {
  return (await pdfDays.read(db, profileId))?.findLast((day) => day < today);
}

export const notePdfMade = (db: Db, profileId: string, today: Day): Promise<void> =>
  commit(db, async (trx) => {
    const earlier = await lastPdfDay(trx, profileId, today);
    await pdfDays.write(trx, earlier ? [earlier, today] : [today], profileId);
  });
