import {
  hasTag,
  MAX_TAGS_PER_READING,
  tagKey,
  tagsProblem,
  tidyTags,
  withoutTag,
  withTagReplaced,
} from '@/features/readings/domain/tags';
import { sameData } from '@/shared/utils/canonicalJson';

/** A change to the tags of many readings. */
export type TagEdit =
  { does: 'add' | 'remove'; tag: string } | { does: 'rename' | 'merge'; tag: string; to: string };

export function applyEdit(edit: TagEdit, tags: readonly string[]): string[] {
  if ('to' in edit) return withTagReplaced(tags, edit.tag, edit.to);
  return edit.does === 'add' ? tidyTags([...tags, edit.tag]) : withoutTag(tags, edit.tag);
}

const spellingIn = (tags: readonly string[], tag: string): string =>
  tags.find((own) => tagKey(own) === tagKey(tag)) ?? tag;

/** Takes an edit back on a reading that had `before`, and keeps whatever was changed since. */
export function revertEdit(edit: TagEdit, before: string[], now: string[]): string[] {
  const after = applyEdit(edit, before);
  if (sameData(now, after)) return before;
  if (edit.does === 'add') return withoutTag(now, edit.tag);
  const original = spellingIn(before, edit.tag);
  if (!('to' in edit)) return tidyTags([...now, original]);
  // The new name has been taken off or renamed again, and that later choice stands.
  if (!now.includes(spellingIn(after, edit.to))) return now;
  const hadBoth = hasTag(withoutTag(before, edit.tag), edit.to);
  return hadBoth ? tidyTags([...now, original]) : withTagReplaced(now, edit.to, original);
}

/** A restored reading may hold more than the limit already; it can lose tags but gain none. */
export const overfills = (most: number, after: readonly string[]): boolean =>
  after.length > Math.max(most, MAX_TAGS_PER_READING);

/** Why this tidy text cannot be a tag. */
export const nameProblem = (name: string): string | undefined =>
  name === '' ? 'Enter a name for the tag' : tagsProblem([name]);
