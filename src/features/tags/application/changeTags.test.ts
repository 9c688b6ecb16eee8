import fc from 'fast-check';

import { testLogbook } from '@test/database';
import { aProfile, aReading, daysAgo } from '@test/logbooks';
import { openInMemory } from '@test/stand-ins/expo-sqlite';
import { storeNewReadings } from '@/features/readings/application/storeReadings';
import { READING_PARTS } from '@/features/readings/domain/readingParts';
import { tagKey } from '@/features/readings/domain/tags';
import { countReadings } from '@/features/readings/infrastructure/readingQueries';
import { readingTable } from '@/features/readings/infrastructure/readingTable';
import { listTags, tagsOnReadings } from '@/features/readings/infrastructure/tagQueries';
import { connect } from '@/features/records/infrastructure/connect';
import { commit } from '@/shared/db/commit';
import { mergeParts, revise, stampsOf } from '@/shared/records/parts';
import { markDeleted } from '@/shared/records/record';

import { describeEdit, describeUndo } from '../domain/tagChange';
import { revertEdit } from '../domain/tagEdits';
import { addTag, deleteTag, removeTag, renameTag } from './changeTags';
import { lastTagChange, undoTagChange } from './undoTagChange';

const other = aProfile({ name: 'Other' });
const manyTags = (count) => Array.from({ length: count }, (_, index) => `t${index}`);

async function logbookTagged(...tagLists) {
  const readings = tagLists.map((tags, index) =>
    aReading({ tags, note: `note ${index}`, takenAt: daysAgo(tagLists.length - index) }),
  );
  const foreign = aReading({ profileId: other.id, tags: ['Walk', 'private'] });
  const logbook = await testLogbook({
    profiles: [aProfile(), other],
    readings: [...readings, foreign],
  });
  const { db, profile } = logbook;
  const ids = readings.map(({ id }) => id);
  const stored = async (wanted = ids) => {
    const found = await readingTable.find(db, wanted);
    return wanted.map((id) => found.get(id));
  };
  return {
    ...logbook,
    readings,
    foreign,
    ids,
    stored,
    undo: () => undoTagChange(db, profile.id),
    tags: async () => (await stored()).map((reading) => reading.tags),
    listed: async () => (await listTags(db, profile.id)).map(({ name, uses }) => [name, uses]),
    put: (...records) => commit(db, (trx) => readingTable.put(trx, records)),
  };
}

test('“Walk” and “ walk ” are one tag, shown in its first spelling', async () => {
  const { db, profile, ids, tags, listed } = await logbookTagged(['Walk'], []);
  expect(await addTag(db, profile, ids, ' walk ')).toMatchObject({ changed: 1, full: 0 });
  await commit(db, (trx) =>
    storeNewReadings(trx, profile.id, [aReading({ tags: ['WALK', 'walk'], takenAt: daysAgo(90) })]),
  );
  expect(await tags()).toEqual([['Walk'], ['Walk']]);
  expect(await listed()).toEqual([['Walk', 3]]);
});

test.each([
  ['café', 'CAFE\u0301'],
  ['сахар', 'САХАР'],
  ['Straße', 'STRAẞE'],
  ['त्योहार', ' त्योहार'],
  ['🏃‍♀️', '🏃‍♀️ '],
  ['late, heavy', 'Late,  heavy'],
  ['Nan\'s "cake"', 'nan\'s "CAKE"'],
])('%s is kept as typed and equals %s', async (name, sameName) => {
  const { db, profile, ids, listed } = await logbookTagged([], []);
  await addTag(db, profile, [ids[0]], name);
  await addTag(db, profile, ids, sameName);
  expect(await listed()).toEqual([[name, 2]]);
  expect((await deleteTag(db, profile, sameName)).changed).toBe(2);
});

test('a name holds 1 to 40 characters, an emoji counting as one', async () => {
  const { db, profile, ids, tags } = await logbookTagged(['a']);
  await expect(addTag(db, profile, ids, 'x'.repeat(41))).rejects.toThrow('at most 40 characters');
  await expect(renameTag(db, profile, 'a', 'x'.repeat(41))).rejects.toThrow('at most 40');
  await expect(renameTag(db, profile, 'a', ' \n')).rejects.toThrow('Enter a name');
  await addTag(db, profile, ids, '🍰'.repeat(40));
  expect(await tags()).toEqual([['a', '🍰'.repeat(40)]]);
});

test('adding skips a reading with 20 tags and counts it', async () => {
  const { db, profile, ids, tags } = await logbookTagged(manyTags(19), manyTags(20), [
    'new',
    ...manyTags(19),
  ]);
  expect(await addTag(db, profile, ids, 'new')).toMatchObject({ changed: 1, full: 1 });
  expect((await tags()).map(({ length }) => length)).toEqual([20, 20, 20]);
});

test('Undo keeps to the limit too, yet gives a restored reading all its tags back', async () => {
  const { db, profile, tags, stored, put, undo } = await logbookTagged(manyTags(20), manyTags(25));
  await deleteTag(db, profile, 't0');
  const [first] = await stored();
  await put(revise(READING_PARTS, first, { tags: [...first.tags, 'new'] }));
  expect(await undo()).toMatchObject({ changed: 1, full: 1 });
  expect(await tags()).toEqual([[...manyTags(20).slice(1), 'new'], manyTags(25)]);
});

test('renaming onto an existing tag merges the two, and Undo parts them', async () => {
  const before = [['stroll'], ['Walk'], ['stroll', 'x', 'Walk']];
  const { db, profile, tags, listed, undo } = await logbookTagged(...before);
  const merge = await renameTag(db, profile, 'stroll', 'WALK');
  expect(merge.changed).toBe(2);
  expect(await listed()).toEqual([
    ['Walk', 3],
    ['x', 1],
  ]);
  await undo();
  expect(await tags()).toEqual(before);
});

test('renaming can change only the spelling', async () => {
  const { db, profile, tags } = await logbookTagged(['walk'], ['WALK']);
  await renameTag(db, profile, 'walk', 'Walk');
  expect(await tags()).toEqual([['Walk'], ['Walk']]);
});

test('tags never cross profiles', async () => {
  const { db, profile, foreign, stored, listed } = await logbookTagged(['Walk', 'a']);
  await renameTag(db, profile, 'a', 'PRIVATE');
  await deleteTag(db, profile, 'Walk');
  expect((await addTag(db, profile, [foreign.id], 'mine')).changed).toBe(0);
  expect(await listed()).toEqual([['PRIVATE', 1]]);
  expect(await tagsOnReadings(db, profile.id, [foreign.id])).toEqual([]);
  expect(await stored([foreign.id])).toEqual([foreign]);
});

test('Undo keeps later edits and revives no deleted reading', async () => {
  const { db, profile, stored, put, undo } = await logbookTagged(['a'], ['a'], ['a']);
  await renameTag(db, profile, 'a', 'b');
  const [first, second, third] = await stored();
  await put(
    revise(READING_PARTS, first, { note: 'later', tags: ['b', 'c'] }),
    markDeleted(second),
    revise(READING_PARTS, third, { tags: [] }),
  );
  expect(describeUndo(await undo())).toBe(
    'Undone on 1 reading. Skipped 2 readings that had been changed or deleted since.',
  );
  expect(await stored()).toMatchObject([
    { note: 'later', tags: ['a', 'c'] },
    { deleted: true },
    { tags: [] },
  ]);
});

test.each([
  ['add', 'x', 'x a y', 'x y'],
  ['remove', 'A x', 'y', 'y A'],
  ['rename', 'A', 'c', 'c'],
  ['rename', 'A', 'B', 'B'],
  ['merge', 'a b', 'b y', 'b y a'],
  ['merge', 'a b', 'y', 'y'],
  ['merge', 'a', 'y b', 'y a'],
])('undoing “%s a” on a reading that had “%s” and has “%s” leaves “%s”', (does, ...lists) => {
  const [before, now, left] = lists.map((list) => list.split(' '));
  const edit = /add|remove/.test(does) ? { does, tag: 'a' } : { does, tag: 'a', to: 'b' };
  expect(revertEdit(edit, before, now)).toEqual(left);
});

test('the latest change can be undone once, in its own profile, after a restart', async () => {
  const { db, profile, file, tags } = await logbookTagged(['a', 'x'], ['a']);
  await deleteTag(db, profile, 'x');
  await renameTag(db, profile, 'a', 'b');
  await deleteTag(db, profile, 'on no reading');

  const reopened = connect(() => openInMemory(file.sqlite.export()));
  expect(describeEdit(await lastTagChange.read(reopened, profile.id))).toBe(
    'Renamed “a” to “b” on 2 readings',
  );
  await expect(undoTagChange(reopened, other.id)).rejects.toThrow('undone already');
  await undoTagChange(reopened, profile.id);
  expect(await listTags(reopened, profile.id)).toMatchObject([{ name: 'a', uses: 2 }]);
  await expect(undoTagChange(reopened, profile.id)).rejects.toThrow('undone already');
  expect(await tags()).toEqual([['b'], ['b']]);
});

test('a rename waits for sync, where it neither undoes a correction nor revives a deletion', async () => {
  const { db, profile, readings, stored } = await logbookTagged(['a'], ['a'], ['z']);
  await commit(db, (trx) => readingTable.put(trx, readings, { onServer: true }));
  const corrected = revise(READING_PARTS, readings[0], { values: { mgdl: 140 } });
  const deleted = markDeleted(readings[1]);
  await renameTag(db, profile, 'a', 'b');

  const [first, second] = await stored();
  expect(await readingTable.unsent(db, profile.id, 9)).toEqual([first, second]);
  expect(mergeParts(READING_PARTS, first, corrected)).toMatchObject({
    values: { mgdl: 140 },
    tags: ['b'],
  });
  expect(mergeParts(READING_PARTS, second, deleted)).toEqual(deleted);
});

test('a long change reports progress, and a failure part of the way changes nothing', async () => {
  const { db, profile, file, listed } = await logbookTagged(...Array(600).fill(['a']));
  await file.execAsync(`create trigger failing before update on readings
    when (select uses from tagCounts where tagKey = 'b') = 550
    begin select raise(abort, 'database or disk is full'); end`);
  const onProgress = jest.fn();
  await expect(renameTag(db, profile, 'a', 'b', onProgress)).rejects.toThrow('disk is full');
  expect(onProgress.mock.calls).toEqual([
    [0, 600],
    [500, 600],
  ]);
  expect(await listed()).toEqual([['a', 600]]);
});

const name = fc.constantFrom('Walk', ' walk ', 'café', 'CAFE\u0301', 'चाय', '🍰', 'a, "b"', 'new');
const rows = fc.subarray([0, 1, 2, 3, 4]);
const step = fc.oneof(
  fc.record({ does: fc.constant('rename'), name, to: name }),
  fc.record({ does: fc.constant('delete'), name }),
  fc.record({ does: fc.constantFrom('add', 'remove'), name, rows }),
  fc.constant({ does: 'undo' }),
);
const keysOf = (tags) => [...new Set(tags.map(tagKey))].sort();
const expectedTags = ({ does, name: tag, to, rows: picked }, tags, row) => {
  if (picked && !picked.includes(row)) return tags;
  const rest = tags.filter((one) => tagKey(one) !== tagKey(tag));
  if (does === 'add') return [...rest, tag];
  return does === 'rename' && rest.length < tags.length ? [...rest, to] : rest;
};

test('any run of rename, merge, delete and undo loses no reading or note and repeats no tag', async () => {
  const start = fc.array(fc.array(name, { maxLength: 4 }), { minLength: 5, maxLength: 5 });
  const run = fc.asyncProperty(
    start,
    fc.array(step, { maxLength: 12, size: 'max' }),
    async (tagLists, steps) => {
      const { db, profile, readings, foreign, ids, stored, tags, undo } = await logbookTagged(
        ...tagLists,
      );
      const withoutTags = (all) =>
        all.map((reading) => ({
          ...reading,
          tags: [],
          updatedAt: '',
          stamps: { ...stampsOf(READING_PARTS, reading), tags: '' },
        }));
      let beforeLastChange;

      for (const next of steps) {
        const before = await tags();
        if (next.does === 'undo') {
          if (!beforeLastChange) continue;
          await undo();
          expect(await tags()).toEqual(beforeLastChange);
          beforeLastChange = undefined;
        } else {
          const picked = next.rows?.map((row) => ids[row]);
          const change = await {
            rename: () => renameTag(db, profile, next.name, next.to),
            delete: () => deleteTag(db, profile, next.name),
            add: () => addTag(db, profile, picked, next.name),
            remove: () => removeTag(db, profile, picked, next.name),
          }[next.does]();
          if (change.changed > 0) beforeLastChange = before;
          expect((await tags()).map(keysOf)).toEqual(
            before.map((own, row) => keysOf(expectedTags(next, own, row))),
          );
        }

        const now = await stored();
        expect(withoutTags(now)).toEqual(withoutTags(readings));
        for (const reading of now) expect(keysOf(reading.tags)).toHaveLength(reading.tags.length);
        const keys = now.flatMap((reading) => reading.tags.map(tagKey));
        const counted = (await listTags(db, profile.id)).flatMap(({ key, uses }) =>
          Array(uses).fill(key),
        );
        expect(counted.sort()).toEqual(keys.sort());
      }
      expect(await countReadings(db, profile, {})).toBe(readings.length);
      expect(await stored([foreign.id])).toEqual([foreign]);
      await db.destroy();
    },
  );
  await fc.assert(run, { numRuns: 60 });
});
