import { formatDay } from '@/shared/utils/dateWords';
import { daysBetween, type Day } from '@/shared/utils/days';
import { countOf } from '@/shared/utils/numbers';
import { foldForSearch, matcherFor } from '@/shared/utils/text';

export const TAG_ORDERS = { uses: 'Most used', recent: 'Recent', name: 'A to Z' };
export type TagOrder = keyof typeof TAG_ORDERS;

interface Listed {
  name: string;
  uses: number;
  lastDay: Day;
  lastInstant: number;
}

const COMPARERS: Record<TagOrder, (a: Listed, b: Listed) => number> = {
  uses: (a, b) => b.uses - a.uses,
  recent: (a, b) => b.lastInstant - a.lastInstant,
  name: (a, b) => (foldForSearch(a.name) < foldForSearch(b.name) ? -1 : 1),
};

export function arrangeTags<Tag extends Listed>(
  tags: readonly Tag[],
  search: string,
  order: TagOrder,
): Tag[] {
  const matches = matcherFor(search);
  return tags.filter(({ name }) => matches(name)).sort(COMPARERS[order]);
}

/** "12 readings · last used yesterday". */
export function describeUse({ uses, lastDay }: Listed, today: Day): string {
  const day = ['today', 'yesterday'][daysBetween(lastDay, today)] ?? formatDay(lastDay);
  return `${countOf(uses, 'reading')} · last used ${day}`;
}
