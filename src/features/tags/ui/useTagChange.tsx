import { useState, type ReactElement } from 'react';

import { MAX_TAGS_PER_READING } from '@/features/readings/domain/tags';
import { useAction } from '@/shared/hooks/useAction';
import { Problem } from '@/shared/ui/Notice';
import { ProgressLine } from '@/shared/ui/ProgressLine';
import { showMessage } from '@/shared/ui/snackbar';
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
  const undone = await change.undo((done, total) => {
    if (done === 0) showMessage(`Undoing on ${countOf(total, 'reading')}…`);
  });
  showMessage(describeChange(undone, (readings) => `Undone on ${readings}`));
}

export interface TagChanger {
  run(work: Work, words: Wording): void;
  busy: boolean;
  /** The progress or the failure, to show beside the button. */
  status: ReactElement;
}

/** Runs a change of tags, then says what it did and offers Undo. */
export function useTagChange(onDone: () => void): TagChanger {
  const [progress, setProgress] = useState<{ done: number; total: number }>();
  const { run, busy, problem } = useAction(async (work: Work, words: Wording) => {
    setProgress(undefined);
    const change = await work((done, total) => setProgress({ done, total }));
    const offer = change.changed > 0 ? { label: 'Undo', run: () => undo(change) } : undefined;
    showMessage(describeChange(change, words), offer);
    onDone();
  });
  const status =
    busy && progress ? (
      <ProgressLine label={`Changing ${countOf(progress.total, 'reading')}…`} {...progress} />
    ) : (
      <Problem text={problem} />
    );
  return { run, busy, status };
}
