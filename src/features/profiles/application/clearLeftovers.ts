import { committed } from '@/shared/db/commit';
import type { Db } from '@/shared/db/tables';
import { removePickedFiles } from '@/shared/files/pickedFile';
import { removeSharedFiles } from '@/shared/files/shareFile';
import { stopAll } from '@/shared/utils/stopAll';

import { dataWiped, eraseUnusedPins } from './deleteData';

function removeCachedFiles(): void {
  removeSharedFiles();
  removePickedFiles();
}

/** Removes what is left outside the database and no longer needed. Returns the function that stops. */
export function clearLeftovers(db: Db, onFailure: (error: unknown) => void): () => void {
  // An iPhone's keychain outlives the app.
  eraseUnusedPins(db).then(removeCachedFiles).catch(onFailure);
  return stopAll(
    dataWiped.listen(removeCachedFiles),
    committed.listen((kinds) => kinds.has('profiles') && eraseUnusedPins(db).catch(onFailure)),
  );
}
