import { connect } from './connect';
import { logbookFile } from './logbookFile';
import type { Db } from './tables';

let opening: Promise<Db> | undefined;

/** The app's one connection, shared by the screens and by background tasks. */
export function openLogbook(): Promise<Db> {
  opening ??= logbookFile()
    .then(connect)
    .catch((error: unknown) => {
      opening = undefined;
      throw error;
    });
  return opening;
}
