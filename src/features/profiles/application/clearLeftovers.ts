import type { Db } from '@/shared/db/tables';
import { removePickedFiles } from '@/shared/files/pickedFile';
import { removeSharedFiles } from '@/shared/files/shareFile';

import { dataWiped, eraseLocksWithoutProfile } from './deleteData';

function removeCachedFiles(): void {
  removeSharedFiles();
  removePickedFiles();
}

/** Removes what an earlier run or a wipe left outside the database. Returns the function that stops. */
export function clearLeftovers(db: Db, onFailure: (error: unknown) => void): () => void {
  eraseLocksWithoutProfile(db).then(removeCachedFiles).catch(onFailure);
  return dataWiped.listen(removeCachedFiles);
}
