import type { TagFilter } from './filter';
import { hasTag, tidyTags, withTagReplaced } from './tags';

/** The filter after a tap on a row's tag: the readings that it let through, if they have the tag. */
export function narrowedToTag(filter: TagFilter | undefined, tag: string): TagFilter {
  const { match = 'any', names = [], also = [] } = filter ?? {};
  const staysApart =
    names.length > 0 &&
    (match === 'without' || (match === 'any' && names.length > 1 && !hasTag(names, tag)));
  if (staysApart) return { match, names, also: tidyTags([...also, tag]) };
  const required = match === 'all' || names.length === 1 ? names : [];
  return requiring([...required, ...also, tag]);
}

/** The filter for readings with every one of these tags. */
export function requiring(tags: readonly string[]): TagFilter {
  const names = tidyTags(tags);
  return { match: names.length > 1 ? 'all' : 'any', names };
}

export interface Renaming {
  does: 'rename' | 'merge';
  tag: string;
  to: string;
  undone?: boolean;
}

function replacing(filter: TagFilter, tag: string, to: string): TagFilter {
  const { match, names, also } = filter;
  if (!hasTag([...names, ...(also ?? [])], tag)) return filter;
  const replaced = { match, names: withTagReplaced(names, tag, to) };
  return also ? { ...replaced, also: withTagReplaced(also, tag, to) } : replaced;
}

/** Gives the same filter back if the renaming does not concern it. */
export function followRenaming(filter: TagFilter, { does, tag, to, undone }: Renaming): TagFilter {
  if (does === 'rename') return undone ? replacing(filter, to, tag) : replacing(filter, tag, to);
  // Once a merge is undone both tags exist, so only a filter that had followed it goes back.
  if (undone) return filter.beforeMerge?.tag === tag ? filter.beforeMerge.filter : filter;
  const merged = replacing(filter, tag, to);
  return merged === filter ? filter : { ...merged, beforeMerge: { tag, filter } };
}
