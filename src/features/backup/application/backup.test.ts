import fc from 'fast-check';

import { datedChanges } from '@/features/medicines/domain/datedChanges';
import { deleteProfile } from '@/features/profiles/application/deleteData';
import { listProfiles } from '@/features/profiles/infrastructure/profileTable';
import { READING_PARTS } from '@/features/readings/domain/readingParts';
import { RECORD_TABLES } from '@/features/records/infrastructure/recordTables';
import { commit } from '@/shared/db/commit';
import { revise } from '@/shared/records/parts';
import { markDeleted, nextStamp, RECORD_KINDS } from '@/shared/records/record';
import { backUp, catchSharedFile, prepare, restore } from '@test/backups';
import { setNow, travelTo, ZONES } from '@test/clock';
import { testLogbook } from '@test/database';
import { fileOf } from '@test/files';
import { answerPinRequests, givePin, PIN, resetLocks } from '@test/locks';
import { aProfile, aReading, randomReadings } from '@test/logbooks';
import { aDoseEvent, aMedicine, prescribed, randomMedicines, withMedicines } from '@test/medicines';

import { describeReplace, describeRestore } from '../domain/changes';
import { LIMITS } from '../domain/limits';
import { readBackup } from '../domain/readBackup';
import { createBackup } from './createBackup';
import { prepareRestore, restoreBackup } from './restoreBackup';
import { findLastReplace, undoReplace } from './undoReplace';

beforeEach(() => {
  resetLocks();
  setNow('2026-06-03T12:00:00Z');
});

const me = aProfile();
const ravi = aProfile({ name: 'Ravi', createdAt: '2021-01-01T00:00:00.000Z' });
const medicine = aMedicine();
const emptyPhone = () => testLogbook({ profiles: [] });
const put = (db, kind, ...records) => commit(db, (trx) => RECORD_TABLES[kind].put(trx, records));
const edited = (record, changes) => ({
  ...record,
  ...changes,
  updatedAt: nextStamp(record.updatedAt),
});
const stored = async (db, kind, { id }) => (await RECORD_TABLES[kind].find(db, [id])).get(id);

async function everything(db) {
  const all = [];
  for (const { id } of await listProfiles(db)) {
    for (const kind of RECORD_KINDS)
      await RECORD_TABLES[kind].eachBatch(db, id, (batch) => void all.push(...batch));
  }
  return all.sort((a, b) => (a.id < b.id ? -1 : 1));
}

// A medicine that comes back has its prescription said again, which changes nothing that it tells.
const asTold = (record) =>
  record.history ? { ...record, history: datedChanges(record, '9999-01-01') } : record;

/** What a person sees: no stamps and no markers. */
const contents = async (db) =>
  (await everything(db))
    .filter(({ deleted }) => !deleted)
    .map(({ updatedAt, stamps, ...rest }) => asTold(rest));

async function randomPhone(seed, count) {
  const readings = [me, ravi].flatMap(({ id }) => randomReadings({ count, seed, profileId: id }));
  const phone = await testLogbook({
    profiles: [me, ravi],
    readings,
    also: withMedicines(randomMedicines({ days: 2, seed })),
  });
  await put(
    phone.db,
    'readings',
    ...readings.filter((_, index) => index % 7 === 3).map(markDeleted),
  );
  return phone;
}

/** Deletes, edits, retags and adds, as a week of use might. */
async function liveOn(db, seed) {
  const records = (await everything(db)).filter(({ deleted }) => !deleted);
  for (const [index, reading] of records.filter(({ takenAt }) => takenAt).entries()) {
    const retagged = revise(READING_PARTS, reading, { tags: ['later'] });
    const change = [markDeleted(reading), edited(reading, { note: 'later' }), retagged][
      (index + seed) % 5
    ];
    if (change) await put(db, 'readings', change);
  }
  const added = aMedicine({ name: 'Added' });
  await put(db, 'profiles', edited(me, { unitGlucose: 'mmol' }));
  await put(db, 'readings', aReading());
  await put(db, 'medicines', added, markDeleted(medicine));
  await put(db, 'doseEvents', aDoseEvent(added));
}

describe('a backup', () => {
  it('gives an empty install the same records, in any time zone', () =>
    fc.assert(
      fc.asyncProperty(
        fc.nat(),
        fc.nat(60),
        fc.constantFrom(...ZONES),
        fc.constantFrom(...ZONES),
        fc.constantFrom('replace', 'merge'),
        async (seed, count, from, to, mode) => {
          travelTo(from);
          const { db } = await randomPhone(seed, count);
          const text = await backUp(db);
          travelTo(to);
          const fresh = await emptyPhone();
          await restore(fresh.db, text, mode);
          expect(await everything(fresh.db)).toEqual(await everything(db));
        },
      ),
      { numRuns: 12 },
    ));

  it('holds four flat lists across batches, and reports its progress to the end', async () => {
    const { db } = await testLogbook({ readings: randomReadings({ count: 2001 }) });
    const [onProgress, pieces] = [jest.fn(), catchSharedFile()];
    await createBackup(db, [me], onProgress);
    const file = JSON.parse(pieces.join(''));
    expect(Object.keys(file)).toEqual(['version', 'exportedAt', ...RECORD_KINDS]);
    expect(file).toMatchObject({ version: 2, exportedAt: '2026-06-03T12:00:00.000Z' });
    expect(file.readings).toHaveLength(2001);
    expect(onProgress).toHaveBeenLastCalledWith(2002, 2002);
  });

  it('is written and read in pieces, and refused if it could not be restored', async () => {
    const { db } = await testLogbook({ readings: randomReadings({ count: 4500 }) });
    const text = await backUp(db);
    const file = fileOf(text);
    const backup = await readBackup(file);
    const read = jest.spyOn(file, 'read');
    const fresh = await emptyPhone();
    await restoreBackup(fresh.db, await prepareRestore(fresh.db, backup), 'merge');
    expect(await everything(fresh.db)).toEqual(await everything(db));
    const longest = Math.max(...read.mock.calls.map(([start, end]) => end - start));
    expect(longest).toBeLessThan(text.length / 2);

    const limit = jest.replaceProperty(LIMITS, 'records', 4500);
    await expect(backUp(db)).rejects.toThrow('A backup can hold at most');
    await expect(prepare(db, text)).rejects.toThrow('not a valid backup');
    limit.replaceValue(4501);
    await prepare(db, await backUp(db));
    limit.restore();
  });
});

describe('a restore', () => {
  it.each(['replace', 'merge'])(
    'by %s leaves the old data whole if any write fails',
    async (mode) => {
      const source = await randomPhone(5, 6);
      const text = await backUp(source.db);
      const { db, file } = await testLogbook({ readings: randomReadings({ count: 3, seed: 9 }) });
      const prepared = await prepare(db, text);
      const before = await everything(db);

      // Every row that is inserted, the copy for Undo included, burns down the fuse.
      await file.execAsync('create table fuse (length integer); insert into fuse values (0)');
      for (const table of [...RECORD_KINDS, 'deletions', 'localState']) {
        await file.execAsync(`create trigger ${table}Fuse before insert on ${table} begin
        update fuse set length = length - 1;
        select raise(abort, 'disk is full') from fuse where length < 0; end`);
      }
      let rows = 0;
      for (; ; rows++) {
        await file.execAsync(`update fuse set length = ${rows}`);
        const failure = await restoreBackup(db, prepared, mode).then(() => undefined, String);
        if (!failure) break;
        expect(failure).toContain('disk is full');
        expect(await everything(db)).toEqual(before);
        expect(await findLastReplace(db)).toBeNull();
      }
      expect(rows).toBeGreaterThanOrEqual((await everything(source.db)).length - 1);
    },
  );

  it.each(['replace', 'merge'])('by %s of an unchanged logbook changes nothing', async (mode) => {
    const { db } = await randomPhone(3, 20);
    const before = await everything(db);
    expect(await restore(db, await backUp(db), mode)).toEqual({
      added: 0,
      changed: 0,
      removed: 0,
      leftDeleted: 0,
    });
    expect(await everything(db)).toEqual(before);
  });
});

describe('Replace', () => {
  it('does what it said, brings back the backup, and is undone exactly', () =>
    fc.assert(
      fc.asyncProperty(fc.nat(1000), async (seed) => {
        const { db } = await randomPhone(seed, 15);
        const [backedUp, text] = [await contents(db), await backUp(db)];
        await liveOn(db, seed);
        const justBefore = await contents(db);

        const prepared = await prepare(db, text);
        expect(await contents(db)).toEqual(justBefore);
        expect(await restoreBackup(db, prepared, 'replace')).toEqual(prepared.replacing);
        expect(await contents(db)).toEqual(backedUp);

        // A second Replace changes nothing, and leaves the first one's Undo.
        const again = await prepare(db, text);
        expect(describeReplace(again.replacing, again.hasUndo)).toBe(
          'Replace will change nothing.',
        );
        setNow(Date.now() + 60_000);
        await restoreBackup(db, again, 'replace');

        expect(await undoReplace(db)).toBe(true);
        expect(await contents(db)).toEqual(justBefore);
        expect(await undoReplace(db)).toBe(false);
      }),
      { numRuns: 5 },
    ));

  it('compares nothing twice, unless the logbook has changed since the preview', async () => {
    const reading = aReading();
    const { db } = await testLogbook({ readings: [reading] });
    const text = await backUp(db);
    const [first, find] = [await prepare(db, text), jest.spyOn(RECORD_TABLES.readings, 'find')];
    await restoreBackup(db, first, 'replace');
    expect(find).not.toHaveBeenCalled();
    find.mockRestore();

    const second = await prepare(db, text);
    await put(db, 'readings', markDeleted(reading));
    expect(await restoreBackup(db, second, 'replace')).toMatchObject({ added: 1 });
  });

  it('changes a medicine once, however often it is repeated', async () => {
    const { db } = await testLogbook({ also: withMedicines({ medicines: [medicine] }) });
    const text = await backUp(db);
    await put(db, 'medicines', edited(prescribed(medicine, { strength: '1 g' }, Date.now())));
    for (const changed of [1, 0]) {
      setNow(Date.now() + 60_000);
      expect(await restore(db, text, 'replace')).toMatchObject({ changed });
    }
    await undoReplace(db);
    expect(await stored(db, 'medicines', medicine)).toMatchObject({ strength: '1 g' });
  });

  it('ends an earlier Undo only for the profiles that it changes, and says so first', async () => {
    const { db } = await testLogbook({ profiles: [me, ravi] });
    const [mine, his] = [await backUp(db, [me]), await backUp(db, [ravi])];
    const [first, second, ravis] = [aReading(), aReading(), aReading({ profileId: ravi.id })];
    await put(db, 'readings', first, ravis);
    await restore(db, his, 'replace');
    setNow(Date.now() + 60_000);
    await restore(db, mine, 'replace');

    await put(db, 'readings', second);
    const prepared = await prepare(db, mine);
    expect(describeReplace(prepared.replacing, prepared.hasUndo)).toContain(
      'no longer be able to undo the earlier Replace',
    );
    await restoreBackup(db, prepared, 'replace');
    const readingIds = async () =>
      (await contents(db)).filter(({ takenAt }) => takenAt).map(({ id }) => id);
    await undoReplace(db, ravi.id);
    expect(await readingIds()).toEqual([ravis.id]);
    await undoReplace(db, ravi.id);
    expect(new Set(await readingIds())).toEqual(new Set([ravis.id, second.id]));
  });

  it('foretells the records of a deleted profile that it brings back', async () => {
    const { db } = await randomPhone(1, 15);
    const text = await backUp(db);
    await deleteProfile(db, ravi.id);
    const prepared = await prepare(db, text);
    expect(prepared.replacing.added).toBeGreaterThan(10);
    expect(await restoreBackup(db, prepared, 'replace')).toEqual(prepared.replacing);
  });

  it('touches only the profiles in the file', async () => {
    const { db } = await testLogbook({ profiles: [me, ravi] });
    const text = await backUp(db, [me]);
    const ravis = aReading({ profileId: ravi.id });
    await put(db, 'readings', ravis, aReading(), aReading());
    expect((await prepare(db, text)).replacing.removed).toBe(2);
    await restore(db, text, 'replace');
    expect((await contents(db)).map(({ id }) => id).sort()).toEqual(
      [me.id, ravi.id, ravis.id].sort(),
    );
  });

  it('keeps newer dose answers and corrections', async () => {
    const [snoozed, cleared] = ['2026-06-01', '2026-06-02'].map((day) =>
      aDoseEvent(medicine, { day, status: 'snoozed' }),
    );
    const { db } = await testLogbook({
      also: withMedicines({ medicines: [medicine], doseEvents: [snoozed, cleared] }),
    });
    const text = await backUp(db);
    await put(
      db,
      'doseEvents',
      aDoseEvent(medicine),
      edited(snoozed, { status: 'taken' }),
      markDeleted(cleared),
    );
    const answered = await everything(db);
    await restore(db, text, 'replace');
    expect(await everything(db)).toEqual(answered);
  });

  it('makes fresh edits of the parts that it changes, and of no others', async () => {
    const [same, deleted, retagged] = [aReading(), aReading(), aReading({ tags: ['walk'] })];
    const { db } = await testLogbook({ readings: [same, deleted, retagged] });
    const text = await backUp(db);
    const marker = markDeleted(deleted);
    await put(db, 'readings', marker, revise(READING_PARTS, retagged, { tags: [] }));
    for (const table of ['profiles', 'readings', 'deletions'])
      await db.updateTable(table).set({ unsent: 0 }).execute();

    await restore(db, text, 'replace');
    const justAfter = nextStamp(marker.updatedAt);
    expect(await RECORD_TABLES.profiles.unsent(db, me.id, 9)).toEqual([]);
    expect(new Set(await RECORD_TABLES.readings.unsent(db, me.id, 9))).toEqual(
      new Set([
        { ...deleted, updatedAt: justAfter },
        {
          ...retagged,
          updatedAt: justAfter,
          stamps: { main: retagged.updatedAt, note: retagged.updatedAt },
        },
      ]),
    );
  });

  it('brings back a deleted profile, which Merge leaves deleted', async () => {
    const { db } = await testLogbook({ readings: [aReading()] });
    const [before, text] = [await contents(db), await backUp(db)];
    await deleteProfile(db, me.id);
    expect((await prepare(db, text)).deletedIds).toEqual([me.id]);
    expect(describeRestore(await restore(db, text, 'merge'), 'merge')).toBe(
      'Nothing was restored. Merge left out 2 records that you deleted. Replace brings back what was deleted.',
    );
    expect(await restore(db, text, 'replace')).toMatchObject({ added: 2, leftDeleted: 0 });
    expect(await contents(db)).toEqual(before);
  });

  it('is undone without losing what was added or edited since', async () => {
    const [first, later] = [aReading({ note: 'in the backup' }), aReading()];
    const { db } = await testLogbook({ readings: [first] });
    const text = await backUp(db);
    await put(db, 'readings', edited(first, { note: 'before the Replace' }));
    await restore(db, text, 'replace');
    await put(
      db,
      'readings',
      later,
      edited(await stored(db, 'readings', first), { note: 'since' }),
    );
    await undoReplace(db);
    expect(await stored(db, 'readings', first)).toMatchObject({ note: 'since' });
    expect(await stored(db, 'readings', later)).toEqual(later);
  });
});

it('Merge keeps the last write of each record, and counts what it did', async () => {
  const [newerHere, newerThere, goneHere, goneThere, onlyHere, onlyThere] = Array.from(
    { length: 6 },
    () => aReading(),
  );
  const medicines = withMedicines({ medicines: [medicine], doseEvents: [aDoseEvent(medicine)] });
  const there = await testLogbook({
    readings: [
      newerHere,
      edited(newerThere, { note: 'there' }),
      goneHere,
      markDeleted(goneThere),
      onlyThere,
    ],
    also: medicines,
  });
  const { db } = await testLogbook({
    readings: [
      edited(newerHere, { note: 'here' }),
      newerThere,
      markDeleted(goneHere),
      goneThere,
      onlyHere,
    ],
    also: withMedicines({ medicines: [markDeleted(medicine)] }),
  });
  expect(await restore(db, await backUp(there.db), 'merge')).toEqual({
    added: 1,
    changed: 1,
    removed: 1,
    leftDeleted: 3,
  });
  expect(Object.fromEntries((await contents(db)).map(({ id, note }) => [id, note ?? '']))).toEqual({
    [me.id]: '',
    [newerHere.id]: 'here',
    [newerThere.id]: 'there',
    [onlyHere.id]: '',
    [onlyThere.id]: '',
  });
});

describe('a locked profile', () => {
  const secret = aReading({ profileId: ravi.id, note: 'a secret' });
  let db, oldText;
  beforeEach(async () => {
    ({ db } = await testLogbook({ profiles: [me, ravi] }));
    oldText = await backUp(db);
    await put(db, 'readings', secret);
    await givePin(db, ravi);
  });

  it('enters a backup only with its PIN, and then with its hashes', async () => {
    answerPinRequests('0000');
    expect(await backUp(db)).not.toMatch(/Ravi|a secret/);
    answerPinRequests(PIN);
    const text = await backUp(db);
    expect(JSON.parse(text)).toMatchObject({
      profiles: [{ locked: false }, { locked: true, pinHash: expect.any(String) }],
      readings: [{ note: 'a secret' }],
    });
    expect(text).not.toMatch(/wrongTries|fingerprint|pinIds/);
  });

  it('is neither counted nor replaced without its PIN', async () => {
    answerPinRequests('0000');
    const prepared = await prepare(db, oldText);
    expect(prepared).toMatchObject({ leftOut: ['Ravi'], replacing: { removed: 0 } });
    await restoreBackup(db, prepared, 'replace');
    expect(await stored(db, 'readings', secret)).toEqual(secret);
  });

  it('stays locked through a Replace from before its PIN, whose undoing needs the PIN', async () => {
    answerPinRequests(PIN);
    await restore(db, oldText, 'replace');
    expect(await stored(db, 'profiles', ravi)).toMatchObject({ locked: true });
    answerPinRequests('0000');
    expect(await undoReplace(db)).toBe(false);
  });

  it('keeps a record that a file claims for another profile', async () => {
    const claimed = { ...markDeleted(secret), profileId: me.id };
    const text = JSON.stringify({ ...JSON.parse(oldText), profiles: [me], readings: [claimed] });
    await expect(restore(db, text, 'merge')).rejects.toThrow('This file is not a valid backup');
    expect(await stored(db, 'readings', secret)).toEqual(secret);
  });
});
