import type { Db } from '@/shared/db/tables';
import { removeSharedFiles } from '@/shared/files/shareFile';

import { dataWiped, eraseLocksWithoutProfile } from './deleteData';

/** Removes what an earlier run or a wipe left outside the database. Returns the function that stops. */
export function clearLeftovers(db: Db, onFailure: (error: unknown) => void): () => void {
  eraseLocksWithoutProfile(db).then(removeSharedFiles).catch(onFailure);
  return dataWiped.listen(removeSharedFiles);
}
