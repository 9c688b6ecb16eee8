import { readFileSync } from 'node:fs';

import { trySecret } from '@/features/profiles/application/unlock';
import { listProfiles } from '@/features/profiles/infrastructure/profileTable';
import { fetchAgain } from '@/features/sync/application/fetchAgain';
import { RECORD_KINDS } from '@/shared/records/record';
import { backUp, restore } from '@test/backups';
import { testLogbook } from '@test/database';
import { aLockedProfile, answerPinRequests, PIN, resetLocks } from '@test/locks';
import { aProfile, aReading, randomReadings, seededRandom } from '@test/logbooks';
import { randomMedicines, withMedicines } from '@test/medicines';
import { keychain } from '@test/stand-ins/expo-secure-store';
import { openInMemory } from '@test/stand-ins/expo-sqlite';
import { phonesInStep } from '@test/syncingPhones';

import { connect } from '../connect';
import { RECORD_TABLES } from '../recordTables';
import { lastRescue } from './lastRescue';
import { rescue } from './rescue';

const PAGE = 4096;
// No page holds more readings.
const READINGS_ON_A_PAGE = 20;
const asha = aLockedProfile({ name: 'Asha', unitGlucose: 'mmol' });
const readings = [
  ...randomReadings({ count: 400, profileId: asha.id }),
  aReading({ profileId: asha.id, note: 'long '.repeat(1900) }),
];
let sound, original, backup, pages;

async function recordsOf(db) {
  const records = {};
  for (const { id } of await listProfiles(db)) {
    for (const kind of RECORD_KINDS) {
      await RECORD_TABLES[kind].eachBatch(db, id, (batch) => {
        for (const record of batch) records[record.id] = record;
      });
    }
  }
  return records;
}

async function rescued(bytes) {
  const [damaged, fresh] = [await openInMemory(bytes), await openInMemory()];
  await rescue(damaged, fresh);
  await damaged.closeAsync();
  const db = connect(async () => fresh);
  expect(await fresh.getAllAsync('pragma integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  expect(await fresh.getAllAsync('pragma foreign_key_check')).toEqual([]);
  return { db, report: await lastRescue.read(db), records: await recordsOf(db) };
}

const zeroed = (bytes, page) => Uint8Array.from(bytes).fill(0, (page - 1) * PAGE, page * PAGE);

async function rootPage(bytes, name) {
  const file = await openInMemory(Uint8Array.from(bytes));
  const query = 'select rootpage from sqlite_schema where name = ?';
  return (await file.getAllAsync(query, [name]))[0].rootpage;
}

beforeAll(async () => {
  resetLocks();
  const also = withMedicines(randomMedicines({ days: 5, profileId: asha.id }));
  const { db, file } = await testLogbook({ profiles: [asha], readings, also });
  answerPinRequests(PIN);
  [original, backup] = [await recordsOf(db), await backUp(db)];
  await file.execAsync('pragma journal_mode = delete');
  sound = Uint8Array.from(file.sqlite.export());
  pages = sound.length / PAGE;
});

/** What is saved is unchanged, the report is true, and Merge brings back the rest. */
async function expectTrueRescue(bytes) {
  const { db, report, records } = await rescued(bytes);
  for (const [id, record] of Object.entries(records)) {
    if (!report.renamed.includes(record.name)) expect(record).toEqual(original[id]);
  }
  expect(report.saved.readings).toBe(readings.filter(({ id }) => id in records).length);
  if (report.incomplete.length === 0) expect(records).toEqual(original);
  else await restore(db, backup, 'merge');
  expect({ ...(await recordsOf(db)), [asha.id]: asha }).toEqual(original);
  expect(await listProfiles(db)).toMatchObject([
    { name: 'Asha', unitGlucose: 'mmol', locked: true },
  ]);
  return report;
}

it('saves everything when only an index is damaged', async () => {
  const report = await expectTrueRescue(zeroed(sound, await rootPage(sound, 'readingsByTime')));
  expect(report).toMatchObject({ incomplete: [], saved: { profiles: 1, readings: 401 } });
  expect(report.settingsLost).toBe(false);
});

it('says so when the phone’s own settings, its sign-in among them, are lost', async () => {
  const report = await expectTrueRescue(zeroed(sound, await rootPage(sound, 'localState')));
  expect(report).toMatchObject({ incomplete: [], settingsLost: true });
});

it('loses no more than a zeroed page held', async () => {
  const random = seededRandom(6);
  const root = await rootPage(sound, 'readings');
  const losses = [];
  while (losses.length < 16) {
    const page = 2 + Math.floor(random() * (pages - 1));
    if (page === root) continue;
    losses.push(readings.length - (await expectTrueRescue(zeroed(sound, page))).saved.readings);
  }
  expect(Math.max(...losses)).toBeGreaterThan(0);
  expect(Math.max(...losses)).toBeLessThanOrEqual(READINGS_ON_A_PAGE);
});

it('keeps no reading whose long note was zeroed in part', async () => {
  const page = Math.ceil(Buffer.from(sound).lastIndexOf('long long') / PAGE);
  await expectTrueRescue(zeroed(sound, page));
});

it.each([1000, 3 * PAGE, 30 * PAGE + 100])(
  'reads a file whose last %d bytes are cut off',
  async (cut) => {
    const report = await expectTrueRescue(sound.slice(0, -cut));
    expect(report.saved.readings).toBeGreaterThan(200);
  },
);

it('drops a record that was garbled where SQLite cannot tell', async () => {
  const bytes = Buffer.from(sound);
  bytes.write('x', bytes.indexOf('{"mgdl":') + 8);
  expect(await expectTrueRescue(bytes)).toMatchObject({
    incomplete: ['readings'],
    saved: { readings: 400 },
  });
});

it('keeps the readings of a lost profile, behind its PIN', async () => {
  const bytes = zeroed(sound, await rootPage(sound, 'profiles'));
  const { db, report } = await rescued(Uint8Array.from(bytes));
  const [profile] = await listProfiles(db);
  expect(report).toMatchObject({ renamed: [profile.name], saved: { readings: 401 } });
  expect([profile.locked, await trySecret(profile, 'pin', PIN)]).toEqual([true, true]);
  await expectTrueRescue(bytes);
});

it('starts an empty logbook when the file is no database at all', async () => {
  expect(await expectTrueRescue(zeroed(sound, 1))).toMatchObject({
    incomplete: RECORD_KINDS,
    saved: { profiles: 0 },
  });
});

it('upgrades a damaged file of version 1, with its lock', async () => {
  const folder = 'test/fixtures/version1/household';
  const { secureStorage } = JSON.parse(readFileSync(`${folder}/phone.json`));
  for (const [key, value] of Object.entries(secureStorage)) keychain.set(key, value);
  const bytes = readFileSync(`${folder}/logbook.db`);
  const expected = await recordsOf(connect(() => openInMemory(Uint8Array.from(bytes))));
  const { records } = await rescued(zeroed(bytes, await rootPage(bytes, 'readingsByType')));
  expect(records).toEqual(expected);
});

it('lets sync bring back what was lost', async () => {
  const { phones } = await phonesInStep({ profiles: [aProfile()], readings: [aReading()] }, 1);
  const [phone] = phones;
  const before = await phone.contents();
  await phone.db.deleteFrom('readings').execute();
  await fetchAgain(phone.use());
  expect(await phone.contents()).toEqual(before);
});
