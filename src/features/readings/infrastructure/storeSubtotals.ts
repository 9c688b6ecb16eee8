import { sql } from 'kysely';

import { listProfiles } from '@/features/profiles/infrastructure/profileTable';
import { listOf } from '@/shared/db/bulk';
import type { Db, Trx } from '@/shared/db/tables';
import { batchesOf } from '@/shared/utils/batches';
import type { Day } from '@/shared/utils/days';

import { KINDS } from '../domain/kinds';
import type { ReadingType } from '../domain/reading';
import type { Owner } from './filterSql';
import {
  CROWDED_DAYS,
  rulesFingerprint,
  selectList,
  STORED_HOURS,
  subtotalColumns,
  TOTALS,
  totalsSql,
} from './subtotalsSql';

// Few enough that a screen's query does not wait long for its turn.
const DAYS_AT_A_TIME = 30;

async function storeDays(trx: Trx, owner: Owner, type: ReadingType, days: Day[]): Promise<void> {
  const theseDays = sql`profileId = ${owner.id} and type = ${type} and day in ${listOf(days)}`;
  // A trigger removes the subtotals that these days had.
  await sql`update readingDays set rules = ${rulesFingerprint(type, owner.targets)} where ${theseDays}`.execute(
    trx,
  );

  const columns = subtotalColumns(owner, type, { judged: true });
  const totals = Object.keys(TOTALS) as (keyof typeof TOTALS)[];
  const timing = sql`day, context, meal, hoursAfter, offScale`;
  const judgement = sql`category, standing, danger`;
  await sql`
    with finest as (
      select hour - hour % ${sql.lit(STORED_HOURS)} as part, ${timing}, ${judgement}, ${totalsSql(totals)}
      from (select ${selectList(columns)} from readings indexed by readingsByType where ${theseDays})
      group by part, ${timing}, ${judgement})
    insert into daySubtotals (profileId, type, hour, ${timing}, ${judgement}, ${sql.raw(totals.join())})
    select ${owner.id}, ${type}, * from (
      select null, ${timing}, ${judgement}, ${totalsSql(totals)} from finest group by ${timing}, ${judgement}
      union all
      select part, ${timing}, null, null, null, ${totalsSql(totals)} from finest group by ${timing}, part)`.execute(
    trx,
  );
}

/** Brings the subtotals of crowded days up to date. Figures are right without it, only slower. */
export async function storeSubtotals(db: Db): Promise<void> {
  const { rows } = await sql<{ profileId: string; type: ReadingType; rules: string | null }>`
    select distinct profileId, type, rules from ${CROWDED_DAYS}`.execute(db);
  const profiles = rows.length > 0 ? await listProfiles(db) : [];
  for (const { profileId, type, rules } of rows) {
    const owner = profiles.find(({ id }) => id === profileId);
    if (!owner || KINDS[type].toldAs || rules === rulesFingerprint(type, owner.targets)) continue;
    const outdated = await sql<{ day: Day }>`
      select day from ${CROWDED_DAYS} and profileId = ${profileId} and type = ${type} and rules is ${rules}
      order by day desc`.execute(db);
    const days = outdated.rows.map(({ day }) => day);
    for (const batch of batchesOf(days, DAYS_AT_A_TIME)) {
      await db.transaction().execute((trx) => storeDays(trx, owner, type, batch));
    }
  }
}
