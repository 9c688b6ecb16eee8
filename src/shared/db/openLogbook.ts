import { connect } from './connect';
import { openFile } from './openFile';
import type { Db } from './tables';

let opening: Promise<Db> | undefined;

/** The app's one connection, shared by the screens and by background tasks. */
export function openLogbook(): Promise<Db> {
  opening ??= openFile('logbook.db')
    .then(connect)
    .catch((error: unknown) => {
      opening = undefined;
      throw error;
    });
  return opening;
}
