import { formatDay, nameDayRange } from '@/shared/utils/dateWords';

import { CATEGORIES } from './category';
import type { ReadingFilter, TagFilter } from './filter';
import { KINDS } from './kinds';
import type { DayRange } from './period';
import { CONTEXTS } from './reading';

/** "A", "A or B", "A, B or C". */
function listWith(joiner: 'and' | 'or', items: readonly string[] = []): string | undefined {
  if (items.length < 2) return items[0];
  return `${items.slice(0, -1).join(', ')} ${joiner} ${items.at(-1)}`;
}

// Quotes keep a tag that holds a comma or an "or" apart from its neighbours.
export const quoted = (text: string): string => `“${text}”`;

function describeTags({ match, names }: TagFilter): string | undefined {
  const list = listWith(match === 'all' ? 'and' : 'or', names.map(quoted));
  return list && `${match === 'without' ? 'Not tagged' : 'Tagged'} ${list}`;
}

export function describeDates({ from, to }: Partial<DayRange>): string | undefined {
  if (from && to) return nameDayRange(from, to);
  if (from) return `From ${formatDay(from)}`;
  return to && `Up to ${formatDay(to)}`;
}

/** The active parts of a filter, in words. It is empty when everything gets through. */
export function describeFilter(filter: ReadingFilter): string[] {
  const { types = [], contexts = [], categories = [], tags, hasNote, critical } = filter;
  const text = filter.text?.trim();
  const picked = [
    types.map((type) => KINDS[type].label),
    contexts.map((context) => CONTEXTS[context]),
    categories.map((category) => CATEGORIES[category].label),
  ];
  return [
    ...picked.map((labels) => listWith('or', labels)),
    tags?.also && describeTags({ match: 'all', names: tags.also }),
    tags && describeTags(tags),
    text && `Containing ${quoted(text)}`,
    hasNote && 'Has a note',
    critical && 'Very high or very low',
    describeDates(filter),
  ].filter((part): part is string => Boolean(part));
}
