import { servingsOf } from '@/features/foods/domain/food';
import { quoted } from '@/features/readings/domain/filterWords';
import type { LoggedReading } from '@/features/readings/domain/reading';

import type { Printing } from './contents';
import { markup, typed, type Markup } from './markup';

/** "Chapati × 2, Dal". Empty for anything but a meal with foods. */
export const foodsOf = ({ values }: LoggedReading, { foods }: Printing): string =>
  servingsOf(foods, values.foodIds ?? [])
    .map(({ id, food, portions }) => `${food?.name ?? id}${portions > 1 ? ` × ${portions}` : ''}`)
    .join(', ');

/** The one place where a note gets onto paper, so that switching notes off holds everywhere. */
export function noteAndTags(
  { note, tags }: LoggedReading,
  { includeNotes }: Printing,
): Markup | undefined {
  const shownNote = includeNotes && note && markup`<bdi class="note">${note}</bdi>`;
  if (!shownNote && tags.length === 0) return undefined;
  const shownTags = tags.length > 0 && ['Tags:', tags.map((tag) => [' ', typed(quoted(tag))])];
  return markup`${shownNote}${shownNote && shownTags && ' · '}${shownTags}`;
}
