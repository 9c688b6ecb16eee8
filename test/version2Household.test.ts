import { readFileSync } from 'node:fs';

import { trySecret } from '@/features/profiles/application/unlock';
import { listProfiles } from '@/features/profiles/infrastructure/profileTable';
import { openNewReading } from '@/features/readings/application/openForm';
import { connect } from '@/features/records/infrastructure/connect';
import { RECORD_TABLES } from '@/features/records/infrastructure/recordTables';
import { signedInAccount } from '@/features/sync/infrastructure/accountState';

import { restore } from './backups';
import { setNow, travelTo } from './clock';
import { testLogbook } from './database';
import { householdFigures } from './householdFigures';
import { ZONE } from './householdLines';
import { PIN, resetLocks } from './locks';
import { keychain } from './stand-ins/expo-secure-store';
import { openInMemory } from './stand-ins/expo-sqlite';

// Release 1.1.0 wrote these files, the figures included. They never change.
const fixture = (name) => readFileSync(`test/fixtures/version2/${name}`);
const { version, exportedAt, ...lists } = JSON.parse(fixture('backup.json'));

beforeEach(() => {
  resetLocks();
  travelTo(ZONE);
  setNow(exportedAt);
});

async function expectWhole(db) {
  for (const [kind, all] of Object.entries(lists)) {
    const records = all.filter(({ deleted }) => !deleted);
    const ids = records.map(({ id }) => id);
    const stored = await RECORD_TABLES[kind].find(db, ids);
    expect(ids).not.toEqual([]);
    expect(ids.map((id) => stored.get(id))).toMatchObject(records);
  }
  expect(await householdFigures(db)).toEqual(JSON.parse(fixture('figures.json')));
  const [, ravi] = await listProfiles(db);
  expect(await trySecret(ravi, 'pin', '1357')).toBe(false);
  expect(await trySecret(ravi, 'pin', PIN)).toBe(true);
}

test('a version 2 database opens whole, with its PIN, sign-in and draft', async () => {
  const { secureStorage } = JSON.parse(fixture('phone.json'));
  for (const [key, value] of Object.entries(secureStorage)) keychain.set(key, value);
  const db = connect(() => openInMemory(fixture('logbook.db')));
  await expectWhole(db);

  expect(await signedInAccount(db)).toMatchObject({ email: 'household@example.org' });
  const [asha] = await listProfiles(db);
  expect((await openNewReading(db, asha, {})).kept.draft).toMatchObject({
    numbers: { mgdl: '6.' },
    context: 'bedtime',
    note: 'Half writ',
    others: [{ type: 'meal', numbers: { carbsG: '15' } }],
  });
});

test('a version 2 backup restores whole, with its PIN', async () => {
  expect(version).toBe(2);
  const { db } = await testLogbook({ profiles: [] });
  await restore(db, String(fixture('backup.json')), 'replace');
  await expectWhole(db);
});
