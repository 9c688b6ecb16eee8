import { Mutex } from 'async-mutex';
import type { SQLiteBindValue, SQLiteDatabase } from 'expo-sqlite';
import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
} from 'kysely';

import { isDamage } from '@/shared/utils/errors';
import { createSignal } from '@/shared/utils/signal';

/** Fires with the error when a query runs into a damaged part of the file. */
export const damageFound = createSignal<unknown>();

export interface TurnTakingDriver extends Driver {
  /** Waits for its turn, lets `before` close or move the file, and opens it again. */
  reopen(before: () => Promise<void>): Promise<void>;
}

/** Hands its one connection out in turn, so no other query can slip into a transaction. */
export function turnTakingDriver(open: () => Promise<SQLiteDatabase>): TurnTakingDriver {
  let sqlite: SQLiteDatabase;
  let opening: Promise<void> | undefined;

  /** Queries share an attempt. If it fails, the next query makes another. */
  function whenOpen(before = async (): Promise<void> => undefined): Promise<void> {
    return (opening ??= before()
      .then(open)
      .then(
        (file) => void (sqlite = file),
        (error: unknown) => {
          opening = undefined;
          throw error;
        },
      ));
  }

  async function run<Row>({ sql, parameters }: CompiledQuery): Promise<{ rows: Row[] }> {
    const statement = await sqlite.prepareAsync(sql);
    try {
      const result = await statement.executeAsync<Row>(parameters as SQLiteBindValue[]);
      return { rows: await result.getAllAsync() };
    } finally {
      // Finalising a failed statement fails too, in words that would hide the cause.
      await statement.finalizeAsync().catch(() => undefined);
    }
  }

  const connection: DatabaseConnection = {
    executeQuery: <Row>(query: CompiledQuery) =>
      run<Row>(query).catch((error: unknown) => {
        if (isDamage(error)) damageFound.emit(error);
        throw error;
      }),
    streamQuery() {
      throw new Error('expo-sqlite does not stream');
    },
  };
  const inUse = new Mutex();

  return {
    init: async () => undefined,
    reopen: (before) =>
      inUse.runExclusive(async () => {
        await opening?.catch(() => undefined);
        opening = undefined;
        await whenOpen(before);
      }),
    async acquireConnection() {
      await whenOpen();
      await inUse.acquire();
      return connection;
    },
    releaseConnection: async () => inUse.release(),
    beginTransaction: () => sqlite.execAsync('begin immediate'),
    commitTransaction: () => sqlite.execAsync('commit'),
    async rollbackTransaction() {
      // SQLite has already rolled back after a full disk; asking again would hide that error.
      if (await sqlite.isInTransactionAsync()) await sqlite.execAsync('rollback');
    },
    destroy: () => sqlite.closeAsync(),
  };
}

export function expoSqliteDialect(driver: Driver): Dialect {
  return {
    createDriver: () => driver,
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
