import type { Db } from '@/shared/db/tables';
import { sameData } from '@/shared/utils/canonicalJson';
import { dayOf } from '@/shared/utils/days';

import type { ReadingEntry } from '../domain/reading';
import { dateSlip, insulinSlip, type Slip } from '../domain/slips';
import type { Owner } from '../infrastructure/filterSql';
import { amountToCompare } from '../infrastructure/insulinQueries';

/** What to ask before these are saved. An edit is asked only about what it changes. */
export async function possibleSlips(
  db: Db,
  owner: Owner,
  entries: readonly ReadingEntry[],
  stored?: ReadingEntry,
): Promise<Slip[]> {
  const slips: (Slip | undefined)[] = [];
  for (const { type, values } of entries) {
    if (type !== 'insulin' || sameData(values, stored?.values)) continue;
    const { units = 0, kind = '' } = values;
    slips.push(insulinSlip(units, kind, await amountToCompare(db, owner, kind, units)));
  }
  const [first] = entries;
  const keepsDay = stored && first && dayOf(stored.takenAt) === dayOf(first.takenAt);
  if (first && !keepsDay) slips.push(dateSlip(first, Date.now()));
  return slips.filter((slip) => slip !== undefined);
}
