import { sql, type RawBuilder } from 'kysely';

import { STORED_KINDS, type ParentKind } from '@/features/records/domain/kinds';
import { listOf } from '@/shared/db/bulk';
import type { Db, Trx } from '@/shared/db/tables';
import { RECORD_KINDS, type RecordKind } from '@/shared/records/record';

export async function unsentAmong(db: Db, kind: RecordKind, ids: string[]): Promise<Set<string>> {
  const { rows } = await sql<{ id: string; unsent: number }>`
    select id, unsent from ${sql.table(kind)} where id in ${listOf(ids)}
    union all
    select id, unsent from deletions where kind = ${kind} and id in ${listOf(ids)}`.execute(db);
  return new Set(rows.filter(({ unsent }) => unsent).map(({ id }) => id));
}

const CHILD_KINDS = RECORD_KINDS.filter((kind) => kind !== 'profiles');

async function sumOf(db: Db, counts: RawBuilder<unknown>[]): Promise<number> {
  const { rows } = await sql<{
    total: number;
  }>`select ${sql.join(counts, sql` + `)} as total`.execute(db);
  return rows[0]?.total ?? 0;
}

const unsentIn = (table: RecordKind | 'deletions', profileIds: string[]): RawBuilder<unknown> =>
  sql`(select count(*) from ${sql.table(table)}
    where ${sql.id(table === 'profiles' ? 'id' : 'profileId')} in ${listOf(profileIds)} and unsent = 1)`;

/** Whether the profile has a reading, medicine or other record that the server never got. */
export const holdsUnsent = async (db: Db, profileId: string): Promise<boolean> =>
  (await sumOf(
    db,
    CHILD_KINDS.map((kind) => unsentIn(kind, [profileId])),
  )) > 0;

/** Records and deletions alike. */
export const unsentCount = (db: Db, profileIds: string[]): Promise<number> =>
  sumOf(
    db,
    [...RECORD_KINDS, 'deletions' as const].map((table) => unsentIn(table, profileIds)),
  );

export async function markSent(trx: Trx, kind: RecordKind, ids: string[]): Promise<void> {
  await sql`update ${sql.table(kind)} set unsent = 0 where id in ${listOf(ids)}`.execute(trx);
  await sql`update deletions set unsent = 0 where kind = ${kind} and id in ${listOf(ids)}`.execute(
    trx,
  );
}

/** Queues again all that belongs to these profiles or medicines; a profile belongs to itself. */
export async function markUnsent(trx: Trx, parentIds: string[]): Promise<void> {
  const links = [
    ['profiles', 'id'],
    ['deletions', 'profileId'],
    ...RECORD_KINDS.flatMap((kind) =>
      STORED_KINDS[kind].parents.map(({ field }) => [kind, field] as const),
    ),
  ] as const;
  for (const [table, parent] of links) {
    await sql`update ${sql.table(table)} set unsent = 1
      where ${sql.id(parent)} in ${listOf(parentIds)} and unsent = 0`.execute(trx);
  }
}

export async function liveIds(db: Db, kind: ParentKind): Promise<Set<string>> {
  return new Set((await db.selectFrom(kind).select('id').execute()).map(({ id }) => id));
}
