import type { ReadingFilter } from '@/features/readings/domain/filter';
import type { ReadingType } from '@/features/readings/domain/reading';
import type { Owner } from '@/features/readings/infrastructure/filterSql';
import { compareTag } from '@/features/tags/application/compareTag';
import { averagesOf, COMPARED_TYPES, type Comparison } from '@/features/tags/domain/comparison';
import { mostUsedTags } from '@/features/tags/infrastructure/mostUsedTags';
import type { Db } from '@/shared/db/tables';

export interface TagFinding {
  tag: string;
  /** Only those with enough readings on both sides. */
  comparisons: Comparison[];
}

/** The one tag that is filtered by, or without a tag filter the most used among like readings. */
async function tagToCompare(
  db: Db,
  owner: Owner,
  filter: ReadingFilter,
): Promise<string | undefined> {
  const { tags, types, contexts } = filter;
  if (tags) return tags.names.length === 1 ? tags.names[0] : undefined;
  if (types?.includes('glucose') && !contexts) return undefined;
  return (await mostUsedTags(db, owner, filter, 1))[0]?.name;
}

export async function loadTagFinding(
  db: Db,
  owner: Owner,
  type: ReadingType,
  filter: ReadingFilter,
): Promise<TagFinding | undefined> {
  if (!COMPARED_TYPES.some((compared) => compared === type)) return undefined;
  const ofType = { ...filter, types: [type] };
  const tag = await tagToCompare(db, owner, ofType);
  if (tag === undefined) return undefined;
  const comparisons = (await compareTag(db, owner, tag, ofType)).filter(averagesOf);
  return comparisons.length > 0 ? { tag, comparisons } : undefined;
}
