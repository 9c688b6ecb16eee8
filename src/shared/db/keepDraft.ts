import type { LocalState } from './localState';
import type { Db } from './tables';

/** Stores a form's unsaved contents, or forgets them when there are none. */
export function keepDraft<Draft>(
  db: Db,
  memory: LocalState<Draft>,
  profileId: string,
  unsaved: Draft | undefined,
): void {
  // The form still holds everything if this fails, and Save reports a failing disk.
  (unsaved ? memory.write(db, unsaved, profileId) : memory.clear(db, profileId)).catch(
    console.warn,
  );
}
