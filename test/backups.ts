import { createBackup } from '@/features/backup/application/createBackup';
import { prepareRestore, restoreBackup } from '@/features/backup/application/restoreBackup';
import { readBackup } from '@/features/backup/domain/readBackup';
import { listProfiles } from '@/features/profiles/infrastructure/profileTable';
import * as sharing from '@/shared/files/shareFile';

import { fileOf } from './files';

export const readBackupText = (text) => readBackup(fileOf(text));
export const prepare = async (db, text) => prepareRestore(db, await readBackupText(text));
export const restore = async (db, text, mode) => restoreBackup(db, await prepare(db, text), mode);

/** Takes the place of the share sheet. Gives the pieces that are written from now on. */
export function catchSharedFile() {
  const pieces = [];
  jest
    .spyOn(sharing, 'shareWritten')
    .mockImplementation((_title, _type, write) => write((piece) => pieces.push(piece)));
  return pieces;
}

/** The text of a backup of these profiles, by default all. */
export async function backUp(db, profiles = undefined) {
  const pieces = catchSharedFile();
  await createBackup(db, profiles ?? (await listProfiles(db)));
  return pieces.join('');
}
