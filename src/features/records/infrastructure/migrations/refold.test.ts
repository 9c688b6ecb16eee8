import { openInMemory } from '@test/stand-ins/expo-sqlite';
import { DEFAULT_TARGETS } from '@/features/profiles/domain/targets';
import { deleteReading } from '@/features/readings/application/deleteReading';
import { idsOfReadings } from '@/features/readings/infrastructure/readingQueries';
import { listTags } from '@/features/readings/infrastructure/tagQueries';

import { connect } from '../connect';
import { version1 } from './version1';

const STAMP = '2026-01-01T00:00:00.000Z';
const owner = { id: 'p', targets: DEFAULT_TARGETS };

/** Each row holds the keys and the search text that version 1 worked out for it. */
const ROWS = {
  hearts: { tags: ['❤️', 'x', '❤'], tagKeys: ['❤️', 'x', '❤'], searchText: '\n❤\nx\n❤' },
  heart: { tags: ['❤'], tagKeys: ['❤'], searchText: '\n❤' },
  secret: { tags: ['sır'], tagKeys: ['sir'], searchText: '\nsir' },
  sir: { tags: ['sir'], tagKeys: ['sir'], searchText: '\nsir' },
  invisible: { tags: ['\u200b'], tagKeys: ['\u200b'], searchText: '\n\u200b' },
  noted: { note: 'Ещё', searchText: 'ещё' },
  meal: { type: 'meal', values: { foodIds: ['white-rice'] } },
};

async function upgraded() {
  const file = await openInMemory();
  await file.execAsync(`${version1.join(';')}; pragma user_version = 1;
    insert into profiles values ('p', '${STAMP}', 0, 'Test', 'mgdl', 'kg', 0, '{}', '${STAMP}')`);
  for (const [instant, [id, row]] of Object.entries(ROWS).entries()) {
    const { type = 'glucose', values = { mgdl: 100 }, tags = [], tagKeys = [] } = row;
    const lists = [values, tags, tagKeys].map((value) => JSON.stringify(value));
    await file.getAllAsync(
      `insert into readings (updatedAt, tagsUpdatedAt, takenAt, unsent, profileId, day, source,
        id, instant, type, note, searchText, valuesJson, tags, tagKeys)
      values ('${STAMP}', '${STAMP}', '${STAMP}', 0, 'p', '2026-01-01', 'manual', ?, ?, ?, ?, ?, ?, ?, ?)`,
      [id, instant, type, row.note ?? null, row.searchText ?? null, ...lists],
    );
  }
  return { db: connect(async () => file), file };
}

const counted = async (db) => (await listTags(db, 'p')).map(({ name, uses }) => `${name} ${uses}`);

test('the upgrade joins and parts tags by today’s rules, and changes no stamp', async () => {
  const { db, file } = await upgraded();
  expect(await counted(db)).toEqual(['❤️ 2', 'sir 1', 'sır 1', 'x 1']);
  expect(await file.getAllAsync('select distinct updatedAt, stamps, unsent from readings')).toEqual(
    [{ updatedAt: STAMP, stamps: null, unsent: 0 }],
  );
  await deleteReading(db, owner.id, 'hearts');
  expect(await counted(db)).toEqual(['sir 1', 'sır 1', '❤ 1']);
});

test.each([
  ['еще', 'noted'],
  ['rice', 'meal'],
])('after the upgrade a search for %s finds what version 1 stored', async (text, id) => {
  const { db } = await upgraded();
  expect(await idsOfReadings(db, owner, { text })).toEqual([id]);
});
