import { sql, type Insertable, type RawBuilder, type Selectable } from 'kysely';

import {
  isLive,
  type DeletionMarker,
  type LiveRecord,
  type RecordKind,
  type Stored,
} from '@/shared/records/record';
import { BATCH_SIZE, batchesOf } from '@/shared/utils/batches';

import { listOf, upsertRows } from './bulk';
import { noteWrite } from './commit';
import type { Db, RecordColumns, Tables, Trx } from './tables';

/** How every kind of record is written, and how backup and sync read it. */
export interface RecordTable<Live extends LiveRecord> {
  kind: RecordKind;
  /** The stored versions of these ids, deletion markers included. */
  find(db: Db, ids: readonly string[]): Promise<Map<string, Stored<Live>>>;
  /**
   * Stores records as they are; a marker removes its record and that record's children.
   * They wait for the next sync, unless the server already has them.
   */
  put(trx: Trx, records: readonly Stored<Live>[], options?: { onServer: boolean }): Promise<void>;
  /** All of a profile's records and markers, a batch at a time. */
  eachBatch(
    db: Db,
    profileId: string,
    visit: (records: Stored<Live>[]) => Promise<void> | void,
  ): Promise<void>;
  /** Records and markers that the server does not have yet. */
  unsent(db: Db, profileId: string, limit: number): Promise<Stored<Live>[]>;
}

interface RowCodec<Live, Kind extends RecordKind> {
  toRow(record: Live): Omit<Insertable<Tables[Kind]>, keyof RecordColumns>;
  fromRow(row: Selectable<Tables[Kind]>): Live;
}

/** The fields that every kind of record has, for its `fromRow`. */
export const recordFromRow = ({
  id,
  updatedAt,
  stamps,
}: Selectable<RecordColumns>): LiveRecord => ({
  id,
  updatedAt,
  stamps: stamps ? (JSON.parse(stamps) as LiveRecord['stamps']) : undefined,
  deleted: false,
});

export function recordTable<Live extends LiveRecord, Kind extends RecordKind>(
  kind: Kind,
  { toRow, fromRow }: RowCodec<Live, Kind>,
): RecordTable<Live> {
  const table = sql.table(kind);
  const owner = sql.id(kind === 'profiles' ? 'id' : 'profileId');

  async function selectLive(db: Db, clause: RawBuilder<unknown>): Promise<Live[]> {
    const query = sql<Selectable<Tables[Kind]>>`select * from ${table} where ${clause}`;
    return (await query.execute(db)).rows.map(fromRow);
  }

  async function selectMarkers(db: Db, clause: RawBuilder<unknown>): Promise<DeletionMarker[]> {
    const query = sql<Omit<DeletionMarker, 'deleted'>>`
      select id, profileId, updatedAt from deletions where kind = ${kind} and ${clause}`;
    return (await query.execute(db)).rows.map((row) => ({ ...row, deleted: true }));
  }

  async function putBatch(trx: Trx, records: Stored<Live>[], unsent: number): Promise<void> {
    const live = records.filter(isLive);
    const markers = records.filter((record): record is DeletionMarker => record.deleted);
    if (live.length > 0) {
      const ids = listOf(live.map(({ id }) => id));
      await sql`delete from deletions where kind = ${kind} and id in ${ids}`.execute(trx);
      await upsertRows(
        trx,
        kind,
        live.map((record) => ({
          id: record.id,
          updatedAt: record.updatedAt,
          stamps: record.stamps ? JSON.stringify(record.stamps) : null,
          unsent,
          ...toRow(record),
        })),
      );
    }
    if (markers.length > 0) {
      await sql`delete from ${table} where id in ${listOf(markers.map(({ id }) => id))}`.execute(
        trx,
      );
      const rows = markers.map(({ id, profileId, updatedAt }) => ({
        kind,
        id,
        profileId,
        updatedAt,
        unsent,
      }));
      await upsertRows(trx, 'deletions', rows);
    }
    noteWrite(trx, kind);
  }

  return {
    kind,
    async find(db, ids) {
      const clause = sql`id in ${listOf(ids)}`;
      const found = [...(await selectLive(db, clause)), ...(await selectMarkers(db, clause))];
      return new Map(found.map((record) => [record.id, record]));
    },
    async put(trx, records, options) {
      for (const batch of batchesOf(records)) await putBatch(trx, batch, options?.onServer ? 0 : 1);
    },
    async eachBatch(db, profileId, visit) {
      // The unary plus makes SQLite walk the table in order instead of sorting it for each batch.
      const page = (
        after: number,
      ): RawBuilder<Selectable<Tables[Kind]> & { position: number }> => sql`
        select rowid as position, * from ${table}
        where +${owner} = ${profileId} and rowid > ${after} order by rowid limit ${BATCH_SIZE}`;
      for (let after = 0; ;) {
        const { rows } = await page(after).execute(db);
        const last = rows.at(-1);
        if (!last) break;
        await visit(rows.map(fromRow));
        after = last.position;
      }
      const markers = await selectMarkers(db, sql`profileId = ${profileId}`);
      for (const batch of batchesOf(markers)) await visit(batch);
    },
    async unsent(db, profileId, limit) {
      const live = await selectLive(db, sql`${owner} = ${profileId} and unsent = 1 limit ${limit}`);
      const room = limit - live.length;
      const markers = await selectMarkers(
        db,
        sql`profileId = ${profileId} and unsent = 1 limit ${room}`,
      );
      return [...live, ...markers];
    },
  };
}
