import { useEffect, useRef, type ReactNode } from 'react';

import { useOpenProfile } from '@/features/profiles/ui/useOpenProfile';
import { useAction } from '@/shared/hooks/useAction';
import { useDb } from '@/shared/hooks/useDb';
import { Problem } from '@/shared/ui/Notice';
import { showMessage } from '@/shared/ui/snackbar';
import { useProgress } from '@/shared/ui/useProgress';
import type { OnProgress } from '@/shared/utils/batches';
import { countOf } from '@/shared/utils/numbers';

import { undoTagChange } from '../application/undoTagChange';
import { describeChange, describeUndo, type TagChange } from '../domain/tagChange';

type Work = (onProgress: OnProgress) => Promise<TagChange>;

/** Gives the function that undoes the open profile's last change of tags, and says how it went. */
export function useTagUndo(): () => Promise<void> {
  const db = useDb();
  const { id } = useOpenProfile();
  return async () => {
    // Repeating the message keeps it on screen for as long as the work lasts.
    const undone = await undoTagChange(db, id, (_, total) =>
      showMessage(`Undoing on ${countOf(total, 'reading')}…`),
    );
    showMessage(describeUndo(undone));
  };
}

export interface TagChanger {
  run(work: Work): void;
  busy: boolean;
  /** The progress or the failure, to show beside the button. */
  status: ReactNode;
}

/** Runs a change of tags, then says what it did and offers Undo. */
export function useTagChange(onDone: () => void): TagChanger {
  const progress = useProgress();
  const undo = useTagUndo();
  const onScreen = useRef(false);
  useEffect(() => {
    onScreen.current = true;
    return () => void (onScreen.current = false);
  }, []);

  const { run, busy, problem } = useAction(async (work: Work) => {
    const change = await work(progress.begin('Changing the tags…'));
    // The profile may have locked meanwhile, and its tags must not show on the Lock screen.
    if (!onScreen.current) return;
    showMessage(
      describeChange(change),
      change.changed > 0 ? { label: 'Undo', run: undo } : undefined,
    );
    onDone();
  });
  return { run, busy, status: busy ? progress.line : <Problem text={problem} /> };
}
