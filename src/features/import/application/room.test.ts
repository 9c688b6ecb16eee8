import { MOST_AFTER_IMPORT } from '@/features/records/domain/capacity';
import { bringIn, previewOf } from '@test/csvFiles';
import { testLogbook } from '@test/database';

import { lastImport } from './importMemory';
import { undoImport } from './importReadings';

const TOO_LARGE = 'too large for a backup';

/** Each day's row gives two readings. */
const fileOf = (days, note = 'walk') =>
  [
    'Date,Time,Sugar,Weight (kg),Note',
    ...days.map((day) => `2026-05-${day},07:10,104,71,${note}`),
  ].join('\n');

afterEach(() => jest.restoreAllMocks());

it('counts readings rather than rows, together with what the logbook holds', async () => {
  jest.replaceProperty(MOST_AFTER_IMPORT, 'count', 5);
  const logbook = await testLogbook();
  await expect(previewOf(fileOf([18, 19, 20]), {}, logbook)).rejects.toThrow(TOO_LARGE);
  await bringIn(logbook, fileOf([18, 19]));
  await expect(previewOf(fileOf([20]), {}, logbook)).rejects.toThrow(TOO_LARGE);
  expect(await bringIn(logbook, fileOf([18, 19]))).toMatchObject({ alreadyThere: 4 });
});

it('has room again for a file whose import was undone', async () => {
  jest.replaceProperty(MOST_AFTER_IMPORT, 'count', 5);
  const logbook = await testLogbook();
  const { db, profile } = logbook;
  await bringIn(logbook, fileOf([18, 19]));
  await undoImport(db, profile.id, await lastImport.read(db, profile.id));
  expect((await bringIn(logbook, fileOf([18, 19]))).toAdd).toHaveLength(4);
});

it('counts the bytes of a note once for each reading that gets it', async () => {
  jest.replaceProperty(MOST_AFTER_IMPORT, 'bytes', 1000);
  const logbook = await testLogbook();
  const note = 'च'.repeat(100);
  await bringIn(logbook, fileOf([18], note));
  await expect(previewOf(fileOf([19], note), {}, logbook)).rejects.toThrow(TOO_LARGE);
});
