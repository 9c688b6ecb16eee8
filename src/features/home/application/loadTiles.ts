import { sql } from 'kysely';

import type { Profile } from '@/features/profiles/domain/profile';
import { eachDayOf, periodEnding } from '@/features/readings/domain/period';
import type { LoggedReading } from '@/features/readings/domain/reading';
import type { Amounts, PlainSummary } from '@/features/readings/domain/summary';
import { summarisePlainly } from '@/features/readings/infrastructure/summaryQueries';
import type { Db } from '@/shared/db/tables';
import type { Day } from '@/shared/utils/days';

export interface Tile {
  reading: LoggedReading;
  /** The week's readings of the same type and context. */
  week: PlainSummary;
  /** Their average on each of the seven days. */
  trend: (Amounts | null)[];
}

async function loadTile(
  db: Db,
  profile: Profile,
  reading: LoggedReading,
  today: Day,
): Promise<Tile> {
  const contexts = reading.type === 'glucose' ? [reading.context ?? 'random'] : [];
  const days = periodEnding('week', today);
  const filter = { ...days, contexts };
  const { overall, groups } = await summarisePlainly(
    db,
    profile,
    reading.type,
    filter,
    sql<Day>`day`,
  );
  const trend = eachDayOf(days).map((day) => groups.get(day)?.numbers?.average ?? null);
  return { reading, week: overall, trend };
}

/** One for sugar and one for pressure, or for someone who logs neither, one for their first type. */
export async function loadTiles(
  db: Db,
  profile: Profile,
  latest: readonly LoggedReading[],
  today: Day,
): Promise<Tile[]> {
  const main = latest.filter(({ type }) => type === 'glucose' || type === 'bp');
  const tiles: Tile[] = [];
  for (const reading of main.length > 0 ? main : latest.slice(0, 1)) {
    tiles.push(await loadTile(db, profile, reading, today));
  }
  return tiles;
}
