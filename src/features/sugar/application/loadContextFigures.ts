import type { ReadingFilter } from '@/features/readings/domain/filter';
import { stepRange, type DayRange } from '@/features/readings/domain/period';
import { CONTEXTS, type SugarContext } from '@/features/readings/domain/reading';
import type { Summary } from '@/features/readings/domain/summary';
import type { Owner } from '@/features/readings/infrastructure/filterSql';
import { summariseSugarByContext } from '@/features/readings/infrastructure/summaryQueries';
import type { Db } from '@/shared/db/tables';

import type { ContextFigures } from '../domain/contextFigures';
import { averagesByContext } from '../infrastructure/sugarQueries';

/** A period's sugar figures: overall, and for each context that has readings. */
export async function loadContextFigures(
  db: Db,
  owner: Owner,
  filter: ReadingFilter & DayRange,
): Promise<{ overall: Summary; contexts: ContextFigures[] }> {
  const [{ overall, groups }, previous] = await Promise.all([
    summariseSugarByContext(db, owner, filter),
    averagesByContext(db, owner, { ...filter, ...stepRange(filter, -1) }),
  ]);
  const contexts = (Object.keys(CONTEXTS) as SugarContext[]).flatMap((context) => {
    const summary = groups.get(context);
    return summary ? [{ context, summary, previousAverage: previous.get(context) }] : [];
  });
  return { overall, contexts };
}
