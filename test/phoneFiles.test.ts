import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import * as SQLite from 'expo-sqlite';

import { createBackup } from '@/features/backup/application/createBackup';
import { prepareRestore, restoreBackup } from '@/features/backup/application/restoreBackup';
import { readBackup } from '@/features/backup/domain/readBackup';
import { deleteAllData } from '@/features/profiles/application/deleteData';
import { whenReady } from '@/features/records/infrastructure/connect';
import { logbook, rescueLogbook } from '@/features/records/infrastructure/logbook';
import { lastRescue } from '@/features/records/infrastructure/rescue/lastRescue';
import { chooseFile } from '@/shared/files/chooseFile';
import { removePickedFiles } from '@/shared/files/pickedFile';
import { shareWritten } from '@/shared/files/shareFile';
import { isDamage } from '@/shared/utils/errors';

import { testLogbook } from './database';
import { randomReadings } from './logbooks';
import { disk } from './stand-ins/expo-file-system';

jest.mock('expo-file-system', () => jest.requireActual('./stand-ins/expo-file-system'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const readings = randomReadings({ count: 200 });

beforeEach(() => disk.clear());

test('a backup goes out through the share sheet, and comes back through the picker', async () => {
  const { db, profile } = await testLogbook({ readings });
  await createBackup(db, [profile]);
  const [shared] = shareAsync.mock.calls.at(-1);
  const uri = 'cache/DocumentPicker/copy.json';
  getDocumentAsync.mockImplementation(async () => {
    disk.set(uri, disk.get(shared));
    return { assets: [{ uri, name: 'backup.json' }] };
  });

  const fresh = await testLogbook({ profiles: [] });
  const prepared = await prepareRestore(fresh.db, await readBackup(await chooseFile()));
  expect(await restoreBackup(fresh.db, prepared, 'merge')).toMatchObject({ added: 201 });
  removePickedFiles();
  expect([...disk.keys()]).toEqual([shared]);
});

test('a file that could not be finished is neither shared nor left behind', async () => {
  shareAsync.mockClear();
  const writing = shareWritten('backup', 'json', async (append) => {
    append('{');
    throw new Error('no space');
  });
  await expect(writing).rejects.toThrow('no space');
  expect([disk.size, shareAsync.mock.calls]).toEqual([0, []]);
});

test('a damaged logbook is kept aside, even if the first rescue fails', async () => {
  const path = (name) => `documents/SQLite/${name}`;
  const { file } = await testLogbook({ readings });
  const damaged = Buffer.from(file.sqlite.export()).subarray(0, -4096);
  disk.set(path('logbook.db'), damaged);
  let failures = 1;
  jest.spyOn(SQLite, 'openDatabaseAsync').mockImplementation(async (name) => {
    if (name !== 'logbook.db' && failures-- > 0) throw new Error('disk is full');
    if (!disk.has(path(name))) disk.set(path(name), Buffer.alloc(0));
    return SQLite.openInMemory(Uint8Array.from(disk.get(path(name))));
  });

  expect(await whenReady(logbook).catch(isDamage)).toBe(true);
  await expect(rescueLogbook()).rejects.toThrow('disk is full');
  await rescueLogbook();
  expect((await lastRescue.read(logbook)).saved.readings).toBeGreaterThan(180);
  expect([...disk.keys()].sort()).toEqual(['logbook-damaged.db', 'logbook.db'].map(path));
  expect(disk.get(path('logbook-damaged.db'))).toBe(damaged);
  await deleteAllData(logbook);
  expect([...disk.keys()]).toEqual([path('logbook.db')]);
});
