import type { SQLiteDatabase } from 'expo-sqlite';
import { sql } from 'kysely';

import { joinPins, MOST_PINS } from '@/features/profiles/domain/pinHash';
import { profileSchema } from '@/features/profiles/domain/profileSchema';
import { readStoredPins, readVersion1Pin } from '@/features/profiles/infrastructure/lockStore';
import { listOf, upsertRows } from '@/shared/db/bulk';
import type { Tables, Trx } from '@/shared/db/tables';
import { newId } from '@/shared/records/newId';
import { RECORD_KINDS, type RecordKind } from '@/shared/records/record';
import { BATCH_SIZE, batchesOf } from '@/shared/utils/batches';
import { isStorageFault } from '@/shared/utils/errors';

import { forEachKind, STORED_KINDS } from '../../domain/kinds';
import { queryBuilder, SETTINGS } from '../connect';
import { createTables, migrate } from '../migrate';
import { RECORD_TABLES } from '../recordTables';
import { lastRescue } from './lastRescue';
import { eachReadableBatch } from './readableRows';

/** Triggers fill the other tables again. */
const COPIED = [...RECORD_KINDS, 'deletions', 'localState'] as const;

/** Gives undefined for work that the damage defeats. A full disk is no reason to leave out data. */
async function unlessDamaged<Result>(work: Promise<Result>): Promise<Result | undefined> {
  try {
    return await work;
  } catch (error) {
    if (isStorageFault(error)) throw error;
    return undefined;
  }
}

/** Does the work for all the items that it can be done for, and gives the others. */
async function faultyAmong<Item>(
  items: readonly Item[],
  work: (some: readonly Item[]) => Promise<void>,
): Promise<Item[]> {
  if (await unlessDamaged(work(items).then(() => true))) return [];
  if (items.length <= 1) return [...items];
  const faulty: Item[] = [];
  for (const half of batchesOf(items, Math.ceil(items.length / 2))) {
    faulty.push(...(await faultyAmong(half, work)));
  }
  return faulty;
}

/** Gives false if any row was left behind. */
async function copyTable(damaged: SQLiteDatabase, trx: Trx, table: keyof Tables): Promise<boolean> {
  const query = sql<{ name: string }>`select name from pragma_table_info(${table})`;
  const columns = (await query.execute(trx)).rows.map(({ name }) => name);
  if (columns.length === 0) return true;
  let refused = 0;
  const allRead = await eachReadableBatch(damaged, table, columns, async (rows) => {
    refused += (await faultyAmong(rows, (some) => upsertRows(trx, table, some))).length;
  });
  return allRead && refused === 0;
}

/** One garbled record would stop every backup and sync. Gives false if there was any. */
async function dropGarbled(trx: Trx, kind: RecordKind): Promise<boolean> {
  let whole = true;
  for (let after = ''; ;) {
    const { rows } = await sql<{ id: string }>`
      select id from ${sql.table(kind)} where id > ${after}
      union select id from deletions where kind = ${kind} and id > ${after}
      order by id limit ${BATCH_SIZE}`.execute(trx);
    const ids = rows.map(({ id }) => id);
    const garbled = await faultyAmong(ids, async (some) => {
      const found = await RECORD_TABLES[kind].find(trx, some);
      for (const id of some) STORED_KINDS[kind].schema.parse(found.get(id));
    });
    for (const table of garbled.length > 0 ? [kind, 'deletions'] : []) {
      await sql`delete from ${sql.table(table)} where id in ${listOf(garbled)}`.execute(trx);
      whole = false;
    }
    if (ids.length < BATCH_SIZE) return whole;
    after = ids.at(-1) ?? '';
  }
}

/**
 * Gives a profile to records that have lost theirs, behind the PIN that secure storage still holds.
 * Its stamps are so old that a backup or the account puts its name, units and targets right.
 */
async function replaceLostProfiles(trx: Trx): Promise<string[]> {
  const owners = RECORD_KINDS.filter((kind) => kind !== 'profiles').map(
    (kind) => sql`select profileId from ${sql.table(kind)}`,
  );
  const { rows } = await sql<{ profileId: string }>`
    ${sql.join(owners, sql` union `)} except select id from profiles`.execute(trx);
  const names: string[] = [];
  for (const { profileId: id } of rows) {
    const pins = [await readVersion1Pin(id), ...(await readStoredPins(id))];
    const pinHash = joinPins(pins.flatMap((pin) => pin ?? []).slice(-MOST_PINS));
    const name = `Rescued logbook${rows.length > 1 ? ` ${names.length + 1}` : ''}`;
    const longAgo = new Date(0).toISOString();
    const profile = profileSchema.parse({
      id,
      name,
      unitGlucose: 'mgdl',
      unitWeight: 'kg',
      ...(pinHash && { locked: true, pinHash, lockFamily: newId() }),
      createdAt: longAgo,
      updatedAt: longAgo,
    });
    await RECORD_TABLES.profiles.put(trx, [profile]);
    names.push(name);
  }
  return names;
}

async function versionOf(damaged: SQLiteDatabase): Promise<number> {
  // With this, SQLite reads on where the file is shorter than its header says.
  await damaged.execAsync('pragma writable_schema = on');
  const [row] = await damaged.getAllAsync<{ user_version: number }>('pragma user_version');
  return row?.user_version ?? 0;
}

/** Fills an empty file with all that can be read of a damaged one, which may be of an old version. */
export async function rescue(damaged: SQLiteDatabase, fresh: SQLiteDatabase): Promise<void> {
  // Records arrive whether or not their parents could be read.
  await fresh.execAsync(`${SETTINGS} pragma foreign_keys = off;`);
  const db = queryBuilder(async () => fresh);
  const readable = await createTables(db, (await unlessDamaged(versionOf(damaged))) ?? 0);
  const partial = new Set<string>(readable ? [] : COPIED);
  await db.transaction().execute(async (trx) => {
    for (const table of COPIED) {
      if (!(await copyTable(damaged, trx, table))) partial.add(table);
    }
  });
  await migrate(db);

  await db.transaction().execute(async (trx) => {
    for (const kind of RECORD_KINDS) if (!(await dropGarbled(trx, kind))) partial.add(kind);
    await sql`delete from localState where not json_valid(value)`.execute(trx);
    const renamed = await replaceLostProfiles(trx);
    for (const table of COPIED) {
      await sql`delete from ${sql.table(table)}
        where rowid in (select "rowid" from pragma_foreign_key_check(${table}))`.execute(trx);
    }
    const saved = forEachKind(() => 0);
    for (const kind of RECORD_KINDS) {
      const query = sql<{ count: number }>`select count(*) as count from ${sql.table(kind)}`;
      saved[kind] = (await query.execute(trx)).rows[0]?.count ?? 0;
    }
    const incomplete = RECORD_KINDS.filter((kind) => partial.has(kind));
    const settingsLost = partial.has('localState');
    await lastRescue.write(trx, { saved, incomplete, renamed, settingsLost });
  });
}
