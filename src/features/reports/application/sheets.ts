import { loadDiary } from '@/features/pressure/application/loadDiary';
import type { Profile } from '@/features/profiles/domain/profile';
import type { ReadingFilter } from '@/features/readings/domain/filter';
import { daysIn } from '@/features/readings/domain/period';
import { periodPages } from '@/features/readings/domain/periodPages';
import { loadLogbookGrid } from '@/features/sugar/application/loadLogbookGrid';
import type { Db } from '@/shared/db/tables';
import { Refusal } from '@/shared/utils/errors';

import { diarySheet } from '../domain/doctorPage/diarySheet';
import { documentHtml } from '../domain/doctorPage/frame';
import type { Content } from '../domain/doctorPage/markup';
import { logbookSheet } from '../domain/doctorPage/sugarSheet';
import { loadPrinting } from './loadPrinting';

const MOST_DAYS = 366;

/** The sugar logbook or the pressure diary by itself: one page for up to a month. */
export async function sheetHtml(
  db: Db,
  profile: Profile,
  sheet: 'logbook' | 'diary',
  wanted: ReadingFilter,
  { includeNotes, leaveOutFirstDay }: { includeNotes: boolean; leaveOutFirstDay: boolean },
): Promise<string> {
  const printing = await loadPrinting(db, profile, wanted, includeNotes);
  if (daysIn(printing.filter) > MOST_DAYS) {
    throw new Refusal('This sheet can cover at most one year. Choose fewer days.');
  }
  const pages = periodPages(printing.filter).reverse();
  const sheets: Content[] = [];
  for (const { from, to } of pages) {
    // Without the wanted types, which would keep carbs and insulin off the logbook.
    const filter = { from, to, tags: wanted.tags };
    const own = { ...printing, filter };
    sheets.push(
      sheet === 'logbook'
        ? logbookSheet(own, await loadLogbookGrid(db, profile, filter))
        : diarySheet(
            own,
            await loadDiary(db, profile, filter, leaveOutFirstDay && pages.length === 1),
          ),
    );
  }
  return documentHtml(printing, sheets);
}
