import { characterCount, foldCase } from '@/shared/utils/text';

export const MAX_TAG_LENGTH = 40;
export const MAX_TAGS_PER_READING = 20;

const tidySpaces = (text: string): string => text.replace(/[\s\0-\x1f]+/g, ' ').trim();
const tidySpelling = (typed: string): string => tidySpaces(typed).normalize('NFC');

/** Two spellings are the same tag when their keys are equal. */
export const tagKey = (tag: string): string => tidySpaces(foldCase(tag));

/** Empty when nothing of it can be seen. */
export const cleanTag = (typed: string): string => tagKey(typed) && tidySpelling(typed);

export const hasTag = (tags: readonly string[], tag: string): boolean =>
  tags.some((other) => tagKey(other) === tagKey(tag));

export const withoutTag = (tags: readonly string[], tag: string): string[] =>
  tags.filter((other) => tagKey(other) !== tagKey(tag));

export const toggleTag = (tags: readonly string[], tag: string): string[] =>
  hasTag(tags, tag) ? withoutTag(tags, tag) : [...tags, tag];

/** Cleans each tag and drops blanks and repeats; the first spelling stays. */
export function tidyTags(tags: readonly string[]): string[] {
  const byKey = new Map<string, string>();
  for (const tag of tags) {
    const key = tagKey(tag);
    if (key && !byKey.has(key)) byKey.set(key, tidySpelling(tag));
  }
  return [...byKey.values()];
}

/** A list that has both tags ends with one, where the earlier of them stood. */
export function withTagReplaced(tags: readonly string[], from: string, to: string): string[] {
  const key = tagKey(from);
  return tidyTags(tags.map((tag) => (tagKey(tag) === key ? to : tag)));
}

/** Why these tidy tags cannot go on one reading. */
export function tagsProblem(tags: readonly string[]): string | undefined {
  if (tags.length > MAX_TAGS_PER_READING)
    return `A reading can have at most ${MAX_TAGS_PER_READING} tags`;
  if (tags.some((tag) => characterCount(tag) > MAX_TAG_LENGTH))
    return `A tag can have at most ${MAX_TAG_LENGTH} characters`;
  return undefined;
}
