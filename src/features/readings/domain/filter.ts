import type { Day } from '@/shared/utils/days';

import type { Category } from './category';
import type { ReadingType, SugarContext } from './reading';

export const TAG_MATCHES = { any: 'Any of', all: 'All of', without: 'Without' };

export interface TagFilter {
  match: keyof typeof TAG_MATCHES;
  names: readonly string[];
}

/** Narrows one profile's readings. A part that is unset or empty lets everything through. */
export interface ReadingFilter {
  types?: readonly ReadingType[];
  /** Only sugar has a context. Sugar without one counts as Random. */
  contexts?: readonly SugarContext[];
  categories?: readonly Category[];
  tags?: TagFilter;
  /** Every word must occur in the note or the tags. */
  text?: string;
  hasNote?: boolean;
  /** Only readings that call for the critical banner. */
  critical?: boolean;
  from?: Day;
  to?: Day;
}
