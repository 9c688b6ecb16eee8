import type { SQLiteDatabase } from 'expo-sqlite';

import {
  awaitsRescue,
  eraseLogbookFile,
  noteRescued,
  openDamagedFile,
  setLogbookAside,
} from '@/shared/db/damagedFile';
import { closeLogbookFile, openLogbookFile } from '@/shared/db/openFile';

import { connect, reopen } from './connect';
import { rescue } from './rescue/rescue';

/** A rescue is part of opening, so one that was cut short starts again and never shows half. */
async function open(): Promise<SQLiteDatabase> {
  const file = await openLogbookFile();
  if (!(await awaitsRescue())) return file;
  await closeLogbookFile();
  await eraseLogbookFile();
  const fresh = await openLogbookFile();
  const damaged = await openDamagedFile();
  await rescue(damaged, fresh).finally(() => damaged.closeAsync());
  await noteRescued();
  return fresh;
}

/** The app's one connection, shared by the screens and by background tasks. */
export const logbook = connect(open);

/** Sets a damaged file aside, and goes on with a new one that holds what could be read of it. */
export const rescueLogbook = (): Promise<void> =>
  reopen(logbook, async () => {
    await closeLogbookFile();
    // After a rescue that failed, the logbook's file is the unfinished new one.
    if (!(await awaitsRescue())) await setLogbookAside();
  });
