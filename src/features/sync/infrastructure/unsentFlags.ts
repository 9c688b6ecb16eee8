import { sql } from 'kysely';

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
