import { foldForSearch } from '@/shared/utils/text';

import { cleanTag, tidyTags } from './tags';

interface UsedTag {
  name: string;
  uses: number;
  lastInstant: number;
}

const STARTERS = ['exercise', 'ate out', 'unwell', 'stress', 'missed medicine', 'festival'];
const MOST_USED = 4;
const OFFERED = 8;

const namesBy = (used: readonly UsedTag[], key: 'uses' | 'lastInstant'): string[] =>
  [...used].sort((a, b) => b[key] - a[key]).map(({ name }) => name);

/** The most used, then the most recent, then a few useful ones to start with. */
export function suggestTags(used: readonly UsedTag[]): string[] {
  const favourites = namesBy(used, 'uses').slice(0, MOST_USED);
  return tidyTags([
    ...favourites,
    ...namesBy(used, 'lastInstant').slice(0, OFFERED),
    ...STARTERS,
  ]).slice(0, OFFERED);
}

/** Known tags that hold what was typed; those that start with it come first. */
export function completeTag(used: readonly UsedTag[], typed: string): string[] {
  const wanted = foldForSearch(cleanTag(typed));
  const found = tidyTags([...namesBy(used, 'uses'), ...STARTERS])
    .map((name) => ({ name, at: foldForSearch(name).indexOf(wanted) }))
    .filter(({ at }) => at >= 0);
  return found
    .sort((a, b) => Math.sign(a.at) - Math.sign(b.at))
    .slice(0, OFFERED)
    .map(({ name }) => name);
}
