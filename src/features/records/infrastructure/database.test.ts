import { sql } from 'kysely';

import { testLogbook } from '@test/database';
import { aReading, randomReadings } from '@test/logbooks';
import { openInMemory } from '@test/stand-ins/expo-sqlite';
import { readingTable } from '@/features/readings/infrastructure/readingTable';
import { explainError } from '@/shared/utils/errors';

import { commit, committed } from '@/shared/db/commit';
import { connect, whenReady } from './connect';

const readingCount = async (db) => (await db.selectFrom('readings').select('id').execute()).length;

test('a query never slips into someone else’s transaction', async () => {
  const { db } = await testLogbook();
  let outsider;
  const failing = commit(db, async (trx) => {
    await readingTable.put(trx, [aReading()]);
    outsider = readingCount(db);
    await new Promise((resolve) => setTimeout(resolve, 10));
    throw new Error('interrupted');
  });
  await expect(failing).rejects.toThrow('interrupted');
  expect(await outsider).toBe(0);
});

test('only a commit that succeeded is announced, with what it wrote', async () => {
  const { db } = await testLogbook();
  const heard = jest.fn();
  const stop = committed.listen(heard);
  await commit(db, (trx) => readingTable.put(trx, [aReading()]));
  await expect(
    commit(db, (trx) => readingTable.put(trx, [aReading({ profileId: 'nobody' })])),
  ).rejects.toThrow();
  stop();
  expect(heard.mock.calls).toEqual([[new Set(['readings'])]]);
});

test('a full disk is named, loses nothing, and the next write works once there is room', async () => {
  const { db } = await testLogbook({ readings: [aReading()] });
  const write = () => commit(db, (trx) => readingTable.put(trx, randomReadings({ count: 300 })));
  await sql`pragma max_page_count = 1`.execute(db);
  expect(await write().catch(explainError)).toMatch(/storage is full/);
  expect(await readingCount(db)).toBe(1);
  await sql`pragma max_page_count = 100000`.execute(db);
  await write();
  expect(await readingCount(db)).toBe(301);
});

test('a database from a newer version is refused and left as it is', async () => {
  const file = await openInMemory();
  await file.execAsync('pragma user_version = 99');
  await expect(readingCount(connect(async () => file))).rejects.toThrow(/newer version/);
  expect(await file.getAllAsync('select name from sqlite_schema')).toEqual([]);
});

test('a file that could not be opened is tried again', async () => {
  const open = jest.fn(() => openInMemory()).mockRejectedValueOnce(new Error('in use'));
  const db = connect(open);
  await expect(whenReady(db)).rejects.toThrow('in use');
  expect(await Promise.all([readingCount(db), readingCount(db)])).toEqual([0, 0]);
  expect(open).toHaveBeenCalledTimes(2);
});
