import { readFileSync } from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { backupDueSince } from '@/features/backup/application/backupDue';
import { prepareRestore, restoreBackup } from '@/features/backup/application/restoreBackup';
import { findLastReplace, undoReplace } from '@/features/backup/application/undoReplace';
import { linkedProfile, readLink } from '@/features/health/application/linkState';
import { lastImport } from '@/features/import/application/importMemory';
import { undoImport } from '@/features/import/application/importReadings';
import { answerReminder } from '@/features/medicines/application/answerDose';
import { keptDraft } from '@/features/medicines/application/keptDraft';
import { editMedicine } from '@/features/medicines/application/saveMedicine';
import { listMedicines } from '@/features/medicines/infrastructure/medicineTable';
import { listMeters } from '@/features/meters/application/knownMeters';
import { timeQuestions, userQuestions } from '@/features/meters/domain/meter';
import { useActiveProfileId } from '@/features/profiles/application/activeProfile';
import { eraseUnusedPins } from '@/features/profiles/application/deleteData';
import { loadLockStatus, trySecret } from '@/features/profiles/application/unlock';
import { listProfiles } from '@/features/profiles/infrastructure/profileTable';
import { criticalReadings } from '@/features/readings/application/criticalReading';
import { openNewReading, openStoredReading } from '@/features/readings/application/openForm';
import { addReading, editReading } from '@/features/readings/application/saveReading';
import { tagKey, tidyTags } from '@/features/readings/domain/tags';
import { readResponse } from '@/features/reminders/infrastructure/notificationPayload';
import { measurementReminders } from '@/features/routine/application/measurementReminders';
import { shouldOfferTargets } from '@/features/settings/application/targetsOffer';
import { hasUnsent, nextRequest } from '@/features/sync/application/nextRequest';
import { signedInAccount } from '@/features/sync/infrastructure/accountState';
import { tokenStore } from '@/features/sync/infrastructure/tokenStore';
import { commit } from '@/shared/db/commit';
import { connect } from '@/features/records/infrastructure/connect';
import { useThemeChoice } from '@/shared/ui/theme/useTheme';
import { changedFields } from '@/shared/utils/canonicalJson';

import { backUp, readBackupText } from './backups';
import { setNow, travelTo } from './clock';
import { testLogbook } from './database';
import { figuresOf, householdFigures } from './householdFigures';
import { NOW, ZONE } from './householdLines';
import { answerPinRequests, PIN, RECOVERY_CODE, resetLocks } from './locks';
import { system } from './stand-ins/expo-notifications';
import { keychain } from './stand-ins/expo-secure-store';
import { openInMemory } from './stand-ins/expo-sqlite';
import { storedReadings } from './storedReadings';

jest.mock('expo-notifications', () => jest.requireActual('./stand-ins/expo-notifications'));

// Release 1.0.0 wrote these files, the figures included. They never change.
const fixture = (name) => readFileSync(`test/fixtures/version1/household/${name}`);
const released = JSON.parse(fixture('figures.json'));
const phone = JSON.parse(fixture('phone.json'));

/** Spellings that are one tag today count as one, under the first. What is no tag today goes. */
function underTodaysSpelling(tags) {
  const firstUse = (name) => tags[name].readings[0];
  const names = Object.keys(tags).sort((a, b) => firstUse(a).localeCompare(firstUse(b)));
  return Object.fromEntries(
    tidyTags(names).map((name) => {
      const spellings = names.filter((other) => tagKey(other) === tagKey(name));
      const readings = [...new Set(spellings.flatMap((other) => tags[other].readings))].sort();
      return [name, { uses: readings.length, readings }];
    }),
  );
}

async function expectReleasedFigures(logbook) {
  const figures = await householdFigures(logbook);
  expect(Object.keys(figures)).toEqual(['Asha', 'Ravi', 'Mira']);
  for (const [name, { tags, ...rest }] of Object.entries(released.household)) {
    expect(figures[name]).toEqual({ ...rest, tags: underTodaysSpelling(tags) });
  }
}

beforeEach(() => {
  resetLocks();
  travelTo(ZONE);
  setNow(NOW);
});

test.each(['merge', 'replace'])(
  'the backup gives a new phone the same figures by %s',
  async (mode) => {
    const { db } = await testLogbook({ profiles: [] });
    const backup = await readBackupText(String(fixture('backup.json')));
    await restoreBackup(db, await prepareRestore(db, backup), mode);
    await expectReleasedFigures(db);
    expect((await listProfiles(db)).map(({ locked }) => locked)).toEqual([false, true, false]);
  },
);

describe('the phone', () => {
  let db, asha, ravi, mira;

  beforeEach(async () => {
    for (const [key, value] of Object.entries(phone.secureStorage)) keychain.set(key, value);
    db = connect(() => openInMemory(fixture('logbook.db')));
    [asha, ravi, mira] = await listProfiles(db);
  });

  const readingAt = async (profile, time) =>
    (await storedReadings({ db, profile })).find(({ takenAt }) => takenAt.startsWith(time));
  const responseTo = (notification, action) =>
    readResponse(system.rawResponse(notification, action));

  test('gives the same figures', () => expectReleasedFigures(db));

  test('opens on the same profile and theme', async () => {
    await AsyncStorage.multiSet(Object.entries(phone.asyncStorage));
    await useActiveProfileId.persist.rehydrate();
    await useThemeChoice.persist.rehydrate();
    expect(useActiveProfileId.getState().id).toBe(asha.id);
    expect(useThemeChoice.getState().choice).toBe('dark');
  });

  test('keeps the lock, which opens with its PIN or recovery code alone', async () => {
    expect((await listProfiles(db)).map(({ locked }) => locked)).toEqual([false, true, false]);
    await eraseUnusedPins(db);
    expect(keychain.get(`lock.${ravi.id}`)).not.toMatch(/[0-9a-f]{64}/);
    expect(await loadLockStatus(ravi)).toMatchObject({ wrongTries: 1 });
    expect(await trySecret(ravi, 'pin', '1357')).toBe(false);
    expect(await trySecret(ravi, 'pin', PIN)).toBe(true);
    expect(await trySecret(ravi, 'recovery', RECOVERY_CODE)).toBe(true);
  });

  test('gives the profile its lock to take along, with the stamp that it had', async () => {
    const { salt, pinHash, recoveryHash } = JSON.parse(phone.secureStorage[`lock.${ravi.id}`]);
    answerPinRequests(PIN);
    expect(JSON.parse(await backUp(db, [ravi])).profiles).toMatchObject([
      { pinHash: `${salt}:${pinHash}:${recoveryHash}`, updatedAt: '2026-10-19T04:05:00.000Z' },
    ]);
  });

  test('brings back a half-written reading, which can be finished', async () => {
    const { draft } = (await openNewReading(db, asha, {})).kept;
    expect(draft).toMatchObject({ numbers: { mgdl: '7,' }, typedTag: 'fest' });
    expect(await addReading(db, asha, { ...draft, numbers: { mgdl: '7,5' } })).toMatchObject({
      values: { mgdl: 135 },
      takenAt: '2026-11-01T19:50:00.000+01:00',
      context: 'afterMeal',
      meal: 'dinner',
      hoursAfter: 1,
      note: 'Half writ',
      tags: ['Walk', 'fest'],
    });
  });

  test('brings back a half-written edit of a reading', async () => {
    const { id } = await readingAt(asha, '2026-10-26T07:00');
    const { opened, draft } = (await openStoredReading(db, asha, id)).kept;
    expect(await editReading(db, asha, id, opened, draft)).toMatchObject({
      values: { mgdl: 115.2 },
      context: 'fasting',
      note: 'Checked again',
    });
  });

  test('brings back a half-written medicine', async () => {
    expect((await keptDraft().read(db, asha.id)).draft).toMatchObject({
      name: 'Glimepiride',
      strength: '2 m',
      times: [{ time: '07:30' }, { time: '20:00' }],
      days: [1, 2, 3, 4, 5],
      startDate: '2026-11-01',
      endDate: '2026-11-20',
    });
  });

  test('brings back a half-written edit of a medicine', async () => {
    const metformin = (await listMedicines(db, asha.id)).find(({ name }) => name === 'Metformin');
    const { opened, draft } = await keptDraft(metformin.id).read(db, asha.id);
    expect(await editMedicine(db, metformin, changedFields(opened, draft))).toMatchObject({
      strength: '850 mg',
      times: ['09:30', '21:00'],
    });
  });

  test('can undo its Replace', async () => {
    expect(await findLastReplace(db)).toMatchObject({
      at: '2026-10-30T07:00:00.000Z',
      profiles: [{ name: 'Mira' }],
    });
    expect(await undoReplace(db)).toBe(true);
    expect((await householdFigures(db)).Mira).toEqual(released.miraAfterUndoOfReplace);
  });

  test('can undo its import', async () => {
    const finished = await lastImport.read(db, mira.id);
    expect(finished).toMatchObject({ fileName: 'diary.csv', count: 3 });
    expect(await undoImport(db, mira.id, finished)).toBe(3);
    expect(await figuresOf(db, mira)).toEqual(released.miraAfterUndoOfImport);
  });

  test('does not get its deleted readings back from an older backup', async () => {
    const file = JSON.parse(fixture('backup.json'));
    const older = file.readings.find(({ profileId }) => profileId === asha.id);
    file.profiles = file.profiles.filter(({ id }) => id === asha.id);
    file.readings = file.readings
      .filter(({ deleted, profileId }) => deleted && profileId === asha.id)
      .map(({ id }) => ({ ...older, id }));
    expect(file.readings).toHaveLength(2);
    const backup = await readBackupText(JSON.stringify({ ...file, medicines: [], doseEvents: [] }));
    await restoreBackup(db, await prepareRestore(db, backup), 'merge');
    await expectReleasedFigures(db);
  });

  test('is still signed in, and sends what it had not sent', async () => {
    expect(await tokenStore.read()).toBe(phone.secureStorage['sync.token']);
    const account = await signedInAccount(db);
    expect(account).toMatchObject({
      email: 'household@example.org',
      lastSyncAt: Date.parse('2026-10-31T11:00:00Z'),
      choices: { [asha.id]: true, [ravi.id]: true, [mira.id]: true },
    });
    expect(await hasUnsent(db)).toBe(true);
    const request = await commit(db, (trx) => nextRequest(trx, account));
    const { cursor, ...unsent } = JSON.parse(
      readFileSync('server/test/fixtures/version1-household.json'),
    ).unsentRequest;
    for (const [kind, records] of Object.entries({ ...unsent, profiles: [mira] })) {
      const ids = (list) => list.map(({ id }) => id);
      expect(ids(request[kind])).toEqual(expect.arrayContaining(ids(records)));
    }
  });

  test('answers the reminders that it had scheduled', async () => {
    const [snoozed, evening] = phone.notifications;
    for (const notification of [snoozed, evening]) {
      const { reminderId, subject } = responseTo(notification, 'taken');
      expect(await answerReminder(db, reminderId, subject, 'taken')).toBe(1);
    }
    const { Asha, Ravi } = await householdFigures(db);
    expect(Ravi.doses).toContainEqual(
      expect.stringMatching(/^2026-11-01 20:00 . Amlodipine . taken/),
    );
    expect(Asha.doses).toContainEqual(
      expect.stringMatching(/^2026-11-01 20:30 . Metformin . taken/),
    );

    const { reminderId, subject } = responseTo(phone.answeredNotification, 'taken');
    expect(await answerReminder(db, reminderId, subject, 'taken')).toBe(0);
  });

  test('still reminds of the sugar test, and opens the same form from it', async () => {
    const scheduled = phone.notifications.find(({ identifier }) => identifier.startsWith('once/'));
    const { subject } = responseTo(scheduled, 'open');
    expect(subject).toMatchObject({
      profileId: asha.id,
      form: { type: 'glucose', context: 'afterMeal', meal: 'dinner', hoursAfter: 2 },
    });
    expect(await measurementReminders(db, asha, { now: NOW, lastDay: '2026-11-08' })).toMatchObject(
      [{ id: scheduled.identifier, at: Date.parse('2026-11-01T21:30:00+01:00'), subject }],
    );
  });

  test('knows its meters, and the records that they left waiting', async () => {
    expect(await listMeters(db, asha.id)).toMatchObject([
      { name: 'Pocket meter', bookmark: { sequence: 2 } },
    ]);
    const [cuff] = await listMeters(db, ravi.id);
    expect(userQuestions(cuff)).toMatchObject([{ user: 2, latest: { values: { sys: 121 } } }]);
    expect(timeQuestions(cuff)).toMatchObject([{ doubt: 'noClock', values: { sys: 131 } }]);
  });

  test('keeps its health link, with the weight that it had yet to send', async () => {
    expect((await linkedProfile(db)).id).toBe(asha.id);
    expect(await readLink(db, asha.id)).toMatchObject({
      on: { weight: { bookmark: '{"changesToken":"Weight@2"}' }, steps: { since: '2026-10-21' } },
      refused: ['heartRate'],
      unsent: [{ readingId: (await readingAt(asha, '2026-11-01T07:30')).id }],
      importedSteps: { '2026-10-27': 5000 },
    });
  });

  test('remembers the critical reading, the last backup and an answered offer', async () => {
    expect(await criticalReadings(db, ravi.id)).toMatchObject([{ values: { sys: 185, dia: 110 } }]);
    expect(await backupDueSince(db, asha.id, '2027-01-01')).toBeNull();
    expect(await shouldOfferTargets(db, ravi)).toBe(false);
    expect(await shouldOfferTargets(db, mira)).toBe(true);
  });
});
