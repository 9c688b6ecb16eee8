import type { Day } from '@/shared/utils/days';

import type { Category } from './category';
import type { ReadingType, SugarContext } from './reading';

export const TAG_MATCHES = { any: 'Any of', all: 'All of', without: 'Without' };

export interface TagFilter {
  match: keyof typeof TAG_MATCHES;
  names: readonly string[];
  /** Tags that a reading must have as well. */
  also?: readonly string[];
  /** What the filter was before it followed a merge of this tag. */
  beforeMerge?: { tag: string; filter: TagFilter };
}

/** Narrows one profile's readings. A part that is unset or empty lets everything through. */
export interface ReadingFilter {
  types?: readonly ReadingType[];
  /** Only sugar has a context. Sugar without one counts as Random. */
  contexts?: readonly SugarContext[];
  categories?: readonly Category[];
  tags?: TagFilter;
  /** Every word must occur in the note, the tags or a meal's foods. */
  text?: string;
  hasNote?: boolean;
  /** Only readings that call for the critical banner. */
  critical?: boolean;
  from?: Day;
  to?: Day;
}
