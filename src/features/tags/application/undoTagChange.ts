import { tagRenamed } from '@/features/readings/application/tagRenamed';
import type { Reading } from '@/features/readings/domain/reading';
import { READING_PARTS } from '@/features/readings/domain/readingParts';
import { commit } from '@/shared/db/commit';
import { localState } from '@/shared/db/localState';
import type { Db, Trx } from '@/shared/db/tables';
import { stampsOf, withStamps } from '@/shared/records/parts';
import type { OnProgress } from '@/shared/utils/batches';
import { Refusal } from '@/shared/utils/errors';

import type { TagChange } from '../domain/tagChange';
import { revertEdit } from '../domain/tagEdits';
import { retag } from './retag';

type Before = [readingId: string, tags: string[]][];

/** The change that can still be undone. */
export const lastTagChange = localState<TagChange & { madeAt: number }>('lastTagChange');
// Kept apart, since it can be long and only the Undo itself reads it.
const tagsBefore = localState<Before>('tagsBeforeLastChange');

export async function keepForUndo(
  trx: Trx,
  profileId: string,
  change: TagChange,
  before: Before,
): Promise<void> {
  await lastTagChange.write(trx, { ...change, madeAt: Date.now() }, profileId);
  await tagsBefore.write(trx, before, profileId);
}

/**
 * An Undo is dated a millisecond after what it undoes, not now. An edit that another phone made in
 * between then still wins, however late it arrives.
 */
function reverted(reading: Reading, tags: string[]): Reading {
  const stamps = stampsOf(READING_PARTS, reading);
  const justAfter = new Date(Date.parse(stamps.tags ?? reading.updatedAt) + 1).toISOString();
  return withStamps({ ...reading, tags }, { ...stamps, tags: justAfter });
}

export async function undoTagChange(
  db: Db,
  profileId: string,
  onProgress?: OnProgress,
): Promise<TagChange> {
  const undone = await commit(db, async (trx) => {
    const last = await lastTagChange.read(trx, profileId);
    if (!last) throw new Refusal('This change has been undone already.');
    const before = new Map(await tagsBefore.read(trx, profileId));
    const counts = await retag(trx, {
      profileId,
      ids: [...before.keys()],
      tagsFor: ({ id, tags }) => revertEdit(last.edit, before.get(id) ?? tags, tags),
      revised: reverted,
      held: ({ id }) => before.get(id)?.length ?? 0,
      onProgress,
    });
    await lastTagChange.clear(trx, profileId);
    await tagsBefore.clear(trx, profileId);
    return { edit: last.edit, ...counts };
  });
  if ('to' in undone.edit && undone.changed > 0) tagRenamed.emit({ ...undone.edit, undone: true });
  return undone;
}
