import { Mutex } from 'async-mutex';

import { commit } from '@/shared/db/commit';
import type { Db } from '@/shared/db/tables';

import type { KeptDraft } from '../domain/keptDraft';
import { clearDraft, writeDraft } from '../infrastructure/draftStore';

const held = new Set<string>();

/** A draft that one form is showing must not be opened in a second, or both could save it. */
export const isHeld = (draftId: string): boolean => held.has(draftId);

/** One draft, from its first keystroke to Save or Discard. */
export interface DraftLife {
  /** False during a save, and for good once the draft has been saved or discarded. */
  takesChanges(): boolean;
  /** Stores the form's contents, or forgets them when there are none. */
  keep(kept: KeptDraft | undefined): void;
  /** Ends the draft if `work` says that it saved, which it must do together with `clearDraft`. */
  save(work: () => Promise<boolean>): Promise<void>;
  discard(): void;
  /** For as long as a form shows the draft. Returns the function that lets go. */
  hold(): () => void;
}

export function draftLife(db: Db, profileId: string, id: string): DraftLife {
  const queue = new Mutex();
  let open = true;
  let changed = false;
  // The form still holds everything if a write fails, and Save reports a failing disk.
  const inTurn = (work: () => Promise<unknown>): void =>
    void queue.runExclusive(work).catch(console.warn);

  return {
    takesChanges: () => open,
    keep(kept) {
      changed = true;
      inTurn(() => (kept ? writeDraft(db, profileId, kept) : clearDraft(db, profileId, id)));
    },
    async save(work) {
      if (!open) return;
      open = false;
      let saved = false;
      try {
        saved = await queue.runExclusive(work);
      } finally {
        open = !saved;
        if (saved) changed = false;
      }
    },
    discard() {
      open = changed = false;
      inTurn(() => commit(db, (trx) => clearDraft(trx, profileId, id)));
    },
    hold() {
      held.add(id);
      return () =>
        inTurn(async () => {
          held.delete(id);
          // A keystroke reloads no screen, so Home hears only now what became of the draft.
          if (changed) await commit(db, async () => undefined);
        });
    },
  };
}
