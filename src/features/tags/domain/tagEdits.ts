import {
  hasTag,
  MAX_TAGS_PER_READING,
  tagsProblem,
  tidyTags,
  withoutTag,
  withTagReplaced,
} from '@/features/readings/domain/tags';

/** What becomes of one reading's tags. */
export type TagEdit = (tags: readonly string[]) => string[];

export const adding =
  (name: string): TagEdit =>
  (tags) =>
    tidyTags([...tags, name]);

export const removing =
  (name: string): TagEdit =>
  (tags) =>
    withoutTag(tags, name);

export const replacing =
  (from: string, to: string): TagEdit =>
  (tags) =>
    withTagReplaced(tags, from, to);

/** Takes back the step from `before` to `after`, and keeps whatever was changed since. */
export function undoing(before: readonly string[], after: readonly string[]): TagEdit {
  return (tags) => {
    if (tags.length === after.length && tags.every((tag, index) => tag === after[index])) {
      return [...before];
    }
    const added = after.filter((tag) => !before.includes(tag));
    const removed = before.filter((tag) => !after.includes(tag));
    return tidyTags([...tags.filter((tag) => !hasTag(added, tag)), ...removed]);
  };
}

/** A restored reading may hold more than the limit already; it can lose tags but gain none. */
export const overfills = (most: number, after: readonly string[]): boolean =>
  after.length > Math.max(most, MAX_TAGS_PER_READING);

/** Why this tidy text cannot be a tag. */
export const nameProblem = (name: string): string | undefined =>
  name === '' ? 'Enter a name for the tag' : tagsProblem([name]);
