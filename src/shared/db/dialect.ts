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

/** Hands its one connection out in turn, so no other query can slip into a transaction. */
function turnTakingDriver(open: () => Promise<SQLiteDatabase>): Driver {
  let sqlite: SQLiteDatabase;
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery) {
      const statement = await sqlite.prepareAsync(sql);
      try {
        const result = await statement.executeAsync<Row>(parameters as SQLiteBindValue[]);
        return { rows: await result.getAllAsync() };
      } finally {
        // Finalising a failed statement fails too, in words that would hide the cause.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
    streamQuery() {
      throw new Error('expo-sqlite does not stream');
    },
  };
  const inUse = new Mutex();

  return {
    async init() {
      sqlite = await open();
    },
    async acquireConnection() {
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

export function expoSqliteDialect(open: () => Promise<SQLiteDatabase>): Dialect {
  return {
    createDriver: () => turnTakingDriver(open),
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
