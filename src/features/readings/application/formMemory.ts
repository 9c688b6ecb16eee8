import { localState, type LocalState } from '@/shared/db/localState';

import type { ReadingDraft } from '../domain/draft';
import type { ReadingType } from '../domain/reading';

export interface KeptDraft {
  /** The form as it was opened, so that an edit still writes only what changed. */
  opened: ReadingDraft;
  draft: ReadingDraft;
}

/** A half-written new reading, or edit of one, which outlives the app being closed. */
export const keptDraft = (readingId: string = 'new'): LocalState<KeptDraft> =>
  localState(`readingDraft/${readingId}`);

export const lastTypeUsed = localState<ReadingType>('lastTypeUsed');
