import { localState, type LocalState } from '@/shared/db/localState';
import type { Db } from '@/shared/db/tables';
import { newId } from '@/shared/records/newId';

import { isFilled, type ReadingDraft } from '../domain/draft';
import type { KeptDraft } from '../domain/keptDraft';
import { hasTag, tidyTags } from '../domain/tags';
import { findReading } from './readingQueries';
import { carriersOf, type TagCarrier } from './tagQueries';

/** Release 1.0.0 stored only `opened` and `draft`. */
type StoredDraft = Pick<KeptDraft, 'opened' | 'draft'> &
  Partial<KeptDraft> & {
    /** A reading that had each of the draft's tags, which shows what has become of the tag since. */
    carriers?: TagCarrier[];
  };

const PREFIX = 'readingDraft/';
const NEW = 'new';

const stateOf = (id: string): LocalState<StoredDraft> => localState(`${PREFIX}${id}`);

export const newDraftId = (): string => `${NEW}-${newId()}`;

function fromVersion1(id: string, { opened, draft }: StoredDraft): KeptDraft {
  // It dated every draft, also one that was no reading yet.
  const takenAt = isFilled(draft) ? draft.takenAt : opened.takenAt;
  return {
    id,
    request: {},
    opened: { ...opened, others: [] },
    draft: { ...draft, others: [], takenAt },
    keptAt: Date.parse(draft.takenAt ?? ''),
  };
}

const upgraded = (id: string, stored: StoredDraft): KeptDraft =>
  stored.id === undefined ? fromVersion1(id, stored) : (stored as KeptDraft);

export async function writeDraft(db: Db, profileId: string, kept: KeptDraft): Promise<void> {
  const carriers = await carriersOf(db, profileId, kept.draft.tags);
  await stateOf(kept.id).write(db, { ...kept, carriers }, profileId);
}

export const clearDraft = (db: Db, profileId: string, id: string): Promise<void> =>
  stateOf(id).clear(db, profileId);

/** A tag that has since been renamed, merged or deleted, on any phone, is so in the draft too. */
async function todaysTags(
  db: Db,
  profileId: string,
  { tags }: ReadingDraft,
  carriers: readonly TagCarrier[],
): Promise<string[]> {
  const inUse = (await carriersOf(db, profileId, tags)).map(({ tag }) => tag);
  const today: string[] = [];
  for (const tag of tags) {
    const then = hasTag(inUse, tag)
      ? undefined
      : carriers.find((carrier) => hasTag([carrier.tag], tag));
    const now = then && (await findReading(db, profileId, then.readingId));
    today.push(...(then && now ? now.tags.filter((other) => !hasTag(then.tags, other)) : [tag]));
  }
  return tidyTags(today);
}

export async function readDraft(
  db: Db,
  profileId: string,
  id: string,
): Promise<KeptDraft | undefined> {
  const stored = await stateOf(id).read(db, profileId);
  if (!stored) return undefined;
  const kept = upgraded(id, stored);
  const tags = await todaysTags(db, profileId, kept.draft, stored.carriers ?? []);
  return { ...kept, draft: { ...kept.draft, tags } };
}

/** The half-written new readings, the latest first. */
export async function listNewDrafts(db: Db, profileId: string): Promise<KeptDraft[]> {
  const rows = await db
    .selectFrom('localState')
    .select('value')
    // As a range, the search uses the table's key.
    .where('key', '>', `${PREFIX}${NEW}`)
    .where('key', '<', `${PREFIX}${NEW}0`)
    .where('profileId', '=', profileId)
    .execute();
  return rows
    .map(({ value }) => upgraded(NEW, JSON.parse(value) as StoredDraft))
    .sort((a, b) => b.keptAt - a.keptAt);
}
