import { localState } from '@/shared/db/localState';

import type { ReadingDraft } from '../domain/draft';

export interface KeptDraft {
  draft: ReadingDraft;
  /** Set when the draft is an edit: the reading, and the form as it was opened. */
  editing?: { id: string; opened: ReadingDraft };
}

/** A profile's half-written reading, which outlives the app being closed. */
export const keptDraft = localState<KeptDraft>('readingDraft');
