import { quoted } from '@/features/readings/domain/filterWords';
import { MAX_TAGS_PER_READING } from '@/features/readings/domain/tags';
import { countOf } from '@/shared/utils/numbers';

import type { TagEdit } from './tagEdits';

/** What an edit, or its Undo, came to. */
export interface TagChange {
  edit: TagEdit;
  changed: number;
  /** Readings left as they were, because they have no room for another tag. */
  full: number;
  /** Readings that needed no change. For an Undo, those that were changed or deleted since. */
  untouched: number;
}

/** "Merged “stroll” into “walk” on 12 readings". */
export function describeEdit({ edit, changed }: Pick<TagChange, 'edit' | 'changed'>): string {
  const [tag, readings] = [quoted(edit.tag), countOf(changed, 'reading')];
  switch (edit.does) {
    case 'add':
      return `Added ${tag} to ${readings}`;
    case 'remove':
      return `Removed ${tag} from ${readings}`;
    case 'rename':
      return `Renamed ${tag} to ${quoted(edit.to)} on ${readings}`;
    case 'merge':
      return `Merged ${tag} into ${quoted(edit.to)} on ${readings}`;
  }
}

function report({ changed, full }: TagChange, done: string, alsoSkipped?: string): string {
  const skipped = [
    full > 0 &&
      `Skipped ${countOf(full, 'reading')} that already had ${MAX_TAGS_PER_READING} tags.`,
    alsoSkipped,
  ].filter(Boolean);
  const start = changed > 0 ? done : 'Nothing changed';
  return skipped.length > 0 ? `${start}. ${skipped.join(' ')}` : start;
}

export const describeChange = (change: TagChange): string => report(change, describeEdit(change));

export const describeUndo = (undone: TagChange): string =>
  report(
    undone,
    `Undone on ${countOf(undone.changed, 'reading')}`,
    undone.untouched > 0
      ? `Skipped ${countOf(undone.untouched, 'reading')} that had been changed or deleted since.`
      : undefined,
  );
