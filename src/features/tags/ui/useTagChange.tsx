import { useEffect, useRef, type ReactNode } from 'react';

import { MAX_TAGS_PER_READING } from '@/features/readings/domain/tags';
import { useAction } from '@/shared/hooks/useAction';
import { Problem } from '@/shared/ui/Notice';
import { showMessage } from '@/shared/ui/snackbar';
import { useProgress } from '@/shared/ui/useProgress';
import type { OnProgress } from '@/shared/utils/batches';
import { countOf } from '@/shared/utils/numbers';

import type { TagChange } from '../application/changeTags';

type Work = (onProgress: OnProgress) => Promise<TagChange>;
/** Words the result, given "3 readings". */
type Wording = (readings: string) => string;

function describeChange({ changed, full }: TagChange, words: Wording): string {
  const done = changed > 0 ? words(countOf(changed, 'reading')) : 'Nothing changed';
  if (full === 0) return done;
  return `${done}. Skipped ${countOf(full, 'reading')} with ${MAX_TAGS_PER_READING} tags already.`;
}

async function undo(change: TagChange): Promise<void> {
  // Repeating the message keeps it on screen for as long as the work lasts.
  const undone = await change.undo((_, total) =>
    showMessage(`Undoing on ${countOf(total, 'reading')}…`),
  );
  showMessage(describeChange(undone, (readings) => `Undone on ${readings}`));
}

export interface TagChanger {
  run(work: Work, words: Wording): void;
  busy: boolean;
  /** The progress or the failure, to show beside the button. */
  status: ReactNode;
}

/** Runs a change of tags, then says what it did and offers Undo. */
export function useTagChange(onDone: () => void): TagChanger {
  const progress = useProgress();
  const onScreen = useRef(false);
  useEffect(() => {
    onScreen.current = true;
    return () => void (onScreen.current = false);
  }, []);

  const { run, busy, problem } = useAction(async (work: Work, words: Wording) => {
    const change = await work(progress.begin('Changing the tags…'));
    // The profile may have locked meanwhile, and its tags must not show on the Lock screen.
    if (!onScreen.current) return;
    const offer = change.changed > 0 ? { label: 'Undo', run: () => undo(change) } : undefined;
    showMessage(describeChange(change, words), offer);
    onDone();
  });
  return { run, busy, status: busy ? progress.line : <Problem text={problem} /> };
}
