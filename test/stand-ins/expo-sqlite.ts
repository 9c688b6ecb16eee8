import { TextDecoder } from 'node:util';

import initSqlJs from 'sql.js';

// The engine takes its decoder as it starts. Expo's, which the app keeps, is many times slower.
const appDecoder = globalThis.TextDecoder;
globalThis.TextDecoder = TextDecoder;
const engine = initSqlJs();
globalThis.TextDecoder = appDecoder;

/** expo-sqlite's async API on real SQLite in memory, optionally starting from a database file. */
export async function openInMemory(file?: Uint8Array) {
  const sqlite = new (await engine).Database(file);
  return {
    sqlite,
    async execAsync(source: string) {
      sqlite.exec(source);
    },
    async getAllAsync(source: string, parameters = []) {
      const statement = sqlite.prepare(source, parameters);
      try {
        const rows = [];
        while (statement.step()) rows.push(statement.getAsObject());
        return rows;
      } finally {
        statement.free();
      }
    },
    async prepareAsync(source: string) {
      return {
        executeAsync: async (parameters) => ({
          getAllAsync: () => this.getAllAsync(source, parameters),
        }),
        finalizeAsync: async () => {},
      };
    },
    async isInTransactionAsync() {
      try {
        sqlite.exec('begin; rollback');
        return false;
      } catch {
        return true;
      }
    },
    async closeAsync() {
      sqlite.close();
    },
  };
}

export const openDatabaseAsync = () => openInMemory();
