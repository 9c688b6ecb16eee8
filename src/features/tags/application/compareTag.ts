import type { ReadingFilter } from '@/features/readings/domain/filter';
import { CONTEXTS, type SugarContext } from '@/features/readings/domain/reading';
import type { Owner } from '@/features/readings/infrastructure/filterSql';
import type { Db } from '@/shared/db/tables';

import { COMPARED_TYPES, type Comparison, type Side } from '../domain/comparison';
import { averagesByTag, type SideRow } from '../infrastructure/comparisonQueries';

// Pressure is the group without a context.
const GROUPS = [...(Object.keys(CONTEXTS) as SugarContext[]), null];

function sideOf(row: SideRow | undefined): Side {
  const { count = 0, offScale = 0, amount = null, secondAmount } = row ?? {};
  const average = amount === null ? undefined : { amount, secondAmount: secondAmount ?? undefined };
  return { count, offScale, average };
}

/** Sugar in each context, then pressure, wherever the tag is on some of those readings. */
export async function compareTag(
  db: Db,
  owner: Owner,
  tag: string,
  filter: Omit<ReadingFilter, 'tags'> = {},
): Promise<Comparison[]> {
  const comparisons: Comparison[] = [];
  for (const type of COMPARED_TYPES) {
    if (filter.types?.length && !filter.types.includes(type)) continue;
    const rows = await averagesByTag(db, owner, tag, { ...filter, tags: undefined, types: [type] });
    for (const context of GROUPS) {
      const [others, tagged] = [0, 1].map((side) =>
        rows.find((row) => row.context === context && row.tagged === side),
      );
      if (!tagged) continue;
      comparisons.push({
        type,
        context: context ?? undefined,
        tagged: sideOf(tagged),
        others: sideOf(others),
      });
    }
  }
  return comparisons;
}
