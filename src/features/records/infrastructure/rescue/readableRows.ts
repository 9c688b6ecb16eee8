import type { SQLiteDatabase } from 'expo-sqlite';

import { BATCH_SIZE } from '@/shared/utils/batches';

type Row = Record<string, unknown> & { position: number; zeroed: number | null };

// No logbook has a rowid near this.
const LAST_ROWID = 2 ** 31;

/**
 * Visits every row of a table that SQLite can still reach, stepping over the pages that it cannot.
 * Gives false if it had to leave any out.
 */
export async function eachReadableBatch(
  file: SQLiteDatabase,
  table: string,
  columns: readonly string[],
  visit: (rows: object[]) => Promise<void>,
): Promise<boolean> {
  // The end of a long value can be zeroed without SQLite noticing. The app never stores a zero byte.
  const zeroed = columns.map((column) => `instr(cast("${column}" as blob), x'00')`).join(' or ');
  const source = `select rowid as position, ${zeroed} as zeroed, * from ${table}
    where rowid >= ? order by rowid limit ?`;
  const read = (from: number, limit: number): Promise<Row[] | undefined> =>
    file.getAllAsync<Row>(source, [from, limit]).catch(() => undefined);

  /** Takes ever longer steps over a gap, then shorter ones again from the last that failed. */
  async function firstReadableAfter(unreadable: number): Promise<number> {
    for (let last = unreadable; last < LAST_ROWID;) {
      const step = 1 + Math.floor((last - unreadable) / 16);
      if (await read(last + step, 1)) return step === 1 ? last + 1 : firstReadableAfter(last);
      last += step;
    }
    return LAST_ROWID;
  }

  let whole = true;
  let limit = BATCH_SIZE;
  for (let from = 0; from < LAST_ROWID;) {
    const rows = await read(from, limit);
    if (!rows) {
      whole = false;
      if (limit === 1) from = await firstReadableAfter(from);
      limit = Math.ceil(limit / 2);
      continue;
    }
    const last = rows.at(-1);
    if (!last) break;
    const sound = rows.filter((row) => !row.zeroed);
    whole &&= sound.length === rows.length;
    await visit(sound.map(({ position, zeroed: _, ...row }) => row));
    from = Math.max(from, last.position) + 1;
    limit = Math.min(2 * limit, BATCH_SIZE);
  }
  return whole;
}
