import type { Db } from '@/shared/db/tables';
import { daysBetween, type Day } from '@/shared/utils/days';

import { firstUnbackedDay } from '../infrastructure/backupQueries';

const DAYS_WITHOUT_BACKUP = 30;

/** The day of the oldest reading that no backup holds, once that is 30 days ago. */
export async function backupDueSince(db: Db, profileId: string, today: Day): Promise<Day | null> {
  const first = await firstUnbackedDay(db, profileId);
  return first && daysBetween(first, today) >= DAYS_WITHOUT_BACKUP ? first : null;
}
