import { readFileSync } from 'node:fs';

import { prepareRestore, restoreBackup } from '@/features/backup/application/restoreBackup';
import { listProfiles } from '@/features/profiles/infrastructure/profileTable';
import { latestReadings, pageOfReadings } from '@/features/readings/infrastructure/readingQueries';
import { writtenIn } from '@/features/records/domain/kinds';
import { RECORD_TABLES } from '@/features/records/infrastructure/recordTables';
import { connect } from '@/features/records/infrastructure/connect';

import { readBackupText } from './backups';
import { testLogbook } from './database';
import { openInMemory } from './stand-ins/expo-sqlite';

// These files were written by release 1.0.0 and hold the same records. They never change.
const backupText = readFileSync('test/fixtures/version1/backup.json', 'utf8');
const databaseFile = readFileSync('test/fixtures/version1/logbook.db');

async function expectWhole(db) {
  const { version, exportedAt, ...lists } = JSON.parse(backupText);
  expect([version, exportedAt]).toEqual([1, '2027-01-06T06:00:00.000Z']);
  for (const [kind, records] of Object.entries(lists)) {
    const stored = await RECORD_TABLES[kind].find(
      db,
      records.map(({ id }) => id),
    );
    expect(records.map(({ id }) => writtenIn(1, kind, stored.get(id)))).toMatchObject(
      records.map(({ tagsUpdatedAt: _, ...record }) => record),
    );
  }
  const [profile] = await listProfiles(db);
  expect((await latestReadings(db, profile.id)).length).toBe(11);
  const filter = {
    text: 'САХАР',
    tags: { match: 'all', names: ['café'] },
    categories: ['high'],
    from: '2027-01-03',
    to: '2027-01-03',
  };
  expect((await pageOfReadings(db, profile, filter, { limit: 5 })).readings).toMatchObject([
    { values: { mgdl: 126 } },
  ]);
}

test('a version 1 database opens whole', async () => {
  await expectWhole(connect(() => openInMemory(databaseFile)));
});

test('a version 1 backup restores whole', async () => {
  const { db } = await testLogbook({ profiles: [] });
  await restoreBackup(db, await prepareRestore(db, await readBackupText(backupText)), 'replace');
  await expectWhole(db);
});
