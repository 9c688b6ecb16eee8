import type { Profile } from '@/features/profiles/domain/profile';
import type { ReadingFilter } from '@/features/readings/domain/filter';
import type { DayRange } from '@/features/readings/domain/period';
import type { ReadingType } from '@/features/readings/domain/reading';
import type { Part } from '@/features/readings/domain/summary';
import { SUGAR_GROUPS } from '@/features/sugar/domain/sugarGroups';
import { TIME_OF_DAY_ORDER } from '@/features/pressure/domain/timesOfDay';
import type { Db } from '@/shared/db/tables';
import type { Day } from '@/shared/utils/days';

import { rangesAround } from '../domain/medicineChanges';
import { loadBreakdown } from './loadFigures';

export interface AroundChange {
  ranges: { before: DayRange; after?: DayRange };
  /** A side without readings is unset. */
  rows: { label: string; before?: Part; after?: Part }[];
}

/** A type's figures on each side of the day on which a medicine changed. */
export async function loadAroundChange(
  db: Db,
  profile: Profile,
  type: ReadingType,
  { tags }: ReadingFilter,
  day: Day,
  today: Day,
): Promise<AroundChange> {
  async function partsIn(range?: DayRange): Promise<Part[]> {
    if (!range) return [];
    const { all, parts } = await loadBreakdown(db, profile, type, { ...range, tags });
    // Sugar's overall average moves with when the person tested.
    return type === 'glucose' || all.summary.count === 0 ? parts : [...parts, all];
  }
  const ranges = rangesAround(day, today);
  const sides = [await partsIn(ranges.before), await partsIn(ranges.after)];
  const rows = [...SUGAR_GROUPS, ...TIME_OF_DAY_ORDER, 'all'].flatMap((key) => {
    const [before, after] = sides.map((parts) => parts.find((part) => part.key === key));
    const label = (before ?? after)?.label;
    return label ? [{ label, before, after }] : [];
  });
  return { ranges, rows };
}
