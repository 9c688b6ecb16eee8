import { sql } from 'kysely';

import { readingTable } from '@/features/readings/infrastructure/readingTable';
import { commit } from '@/shared/db/commit';
import { shareWritten } from '@/shared/files/shareFile';
import { markDeleted } from '@/shared/records/record';
import { addDays, localDay } from '@/shared/utils/days';
import { backUp, catchSharedFile, restore } from '@test/backups';
import { setNow } from '@test/clock';
import { testLogbook } from '@test/database';
import { aProfile, aReading, daysAgo } from '@test/logbooks';

import { backupDueSince } from './backupDue';
import { createBackup } from './createBackup';

const me = aProfile();
const from = (days) => aReading({ takenAt: daysAgo(days) });
const put = (db, ...readings) => commit(db, (trx) => readingTable.put(trx, readings));
const dueIn = (db, days) => backupDueSince(db, me.id, addDays(localDay(), days));
let db, first;

beforeEach(async () => {
  setNow('2026-06-03T12:00:00Z');
  first = from(29);
  ({ db } = await testLogbook({ readings: [first] }));
});

it('is due once a reading has been in no backup for 30 days', async () => {
  expect([await dueIn(db, 0), await dueIn(db, 1)]).toEqual([null, '2026-05-05']);
  catchSharedFile();
  shareWritten.mockRejectedValueOnce(new Error('no space'));
  await expect(createBackup(db, [me])).rejects.toThrow('no space');
  expect(await dueIn(db, 1)).toBe('2026-05-05');
  await backUp(db);
  expect(await dueIn(db, 100)).toBeNull();
});

it('is due for old readings that came after the backup, while they are there', async () => {
  await backUp(db);
  const imported = from(400);
  await put(db, from(0), imported);
  expect(await dueIn(db, 0)).toBe('2025-04-29');
  await put(db, markDeleted(imported));
  expect([await dueIn(db, 29), await dueIn(db, 30)]).toEqual([null, '2026-06-03']);
});

it('is not silenced by a backup that was made under a wrong clock', async () => {
  setNow('2037-01-01T12:00:00Z');
  await backUp(db);
  setNow('2026-06-03T12:00:00Z');
  await put(db, from(0));
  expect(await dueIn(db, 30)).toBe('2026-06-03');
});

it('counts a reading that takes the place of a deleted one', async () => {
  await backUp(db);
  await put(db, markDeleted(first));
  await put(db, from(0));
  expect(await dueIn(db, 30)).toBe('2026-06-03');
});

it('counts a reading that arrives while the share sheet is open', async () => {
  catchSharedFile();
  shareWritten.mockImplementationOnce(async (_title, _type, write) => {
    await write(() => {});
    await put(db, from(40));
  });
  await createBackup(db, [me]);
  expect(await dueIn(db, 0)).toBe('2026-04-24');
});

it('is not due for what a restore brought, but still is for what Merge kept', async () => {
  const text = await backUp(db);
  const fresh = await testLogbook({ profiles: [] });
  await restore(fresh.db, text, 'merge');
  expect(await dueIn(fresh.db, 100)).toBeNull();
  await put(fresh.db, from(0));
  await restore(fresh.db, text, 'merge');
  expect(await dueIn(fresh.db, 100)).toBe('2026-06-03');
});

it('reports a backup as made when only its date finds no room', async () => {
  const pieces = catchSharedFile();
  await sql`create trigger noRoom before insert on localState
    begin select raise(abort, 'database or disk is full'); end`.execute(db);
  expect(await createBackup(db, [me])).toEqual({
    profiles: [me],
    unnoted: expect.stringContaining('storage is full'),
  });
  expect(JSON.parse(pieces.join('')).readings).toHaveLength(1);
});
