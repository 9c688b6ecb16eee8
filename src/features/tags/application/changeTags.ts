import { tagSpeller } from '@/features/readings/application/storeReadings';
import { tagRenamed } from '@/features/readings/application/tagRenamed';
import { READING_PARTS } from '@/features/readings/domain/readingParts';
import { cleanTag, tagKey } from '@/features/readings/domain/tags';
import type { Owner } from '@/features/readings/infrastructure/filterSql';
import { idsOfReadings } from '@/features/readings/infrastructure/readingQueries';
import { listTags } from '@/features/readings/infrastructure/tagQueries';
import { commit } from '@/shared/db/commit';
import type { Db, Trx } from '@/shared/db/tables';
import { revise } from '@/shared/records/parts';
import { checked, textSchema } from '@/shared/records/schemas';
import type { OnProgress } from '@/shared/utils/batches';
import { Refusal } from '@/shared/utils/errors';

import type { TagChange } from '../domain/tagChange';
import { applyEdit, nameProblem, type TagEdit } from '../domain/tagEdits';
import { retag } from './retag';
import { keepForUndo } from './undoTagChange';

/**
 * Edits the chosen readings, or else every one with the tag, in one transaction with its Undo.
 * Only the tags and their stamp are touched.
 */
function change(
  db: Db,
  owner: Owner,
  plan: (trx: Trx) => Promise<TagEdit> | TagEdit,
  { chosen, onProgress }: { chosen?: readonly string[]; onProgress?: OnProgress },
): Promise<TagChange> {
  return commit(db, async (trx) => {
    const edit = await plan(trx);
    const tagged = { tags: { match: 'any', names: [edit.tag] } } as const;
    const before: [string, string[]][] = [];
    const counts = await retag(trx, {
      profileId: owner.id,
      ids: chosen ? [...new Set(chosen)] : await idsOfReadings(trx, owner, tagged),
      tagsFor: ({ tags }) => applyEdit(edit, tags),
      revised(reading, tags) {
        before.push([reading.id, reading.tags]);
        return revise(READING_PARTS, reading, { tags });
      },
      onProgress,
    });
    const made = { edit, ...counts };
    if (made.changed > 0) await keepForUndo(trx, owner.id, made, before);
    return made;
  });
}

function nameFrom(typed: string): string {
  const name = cleanTag(checked(textSchema(typed.length), typed));
  const problem = nameProblem(name);
  if (problem) throw new Refusal(problem);
  return name;
}

export function addTag(
  db: Db,
  owner: Owner,
  chosen: readonly string[],
  typed: string,
  onProgress?: OnProgress,
): Promise<TagChange> {
  const plan = async (trx: Trx): Promise<TagEdit> => {
    const spell = await tagSpeller(trx, owner.id);
    return { does: 'add', tag: spell(nameFrom(typed)) };
  };
  return change(db, owner, plan, { chosen, onProgress });
}

export function removeTag(
  db: Db,
  owner: Owner,
  chosen: readonly string[],
  tag: string,
  onProgress?: OnProgress,
): Promise<TagChange> {
  return change(db, owner, () => ({ does: 'remove', tag }), { chosen, onProgress });
}

/** Renaming onto another tag merges the two, under that tag's spelling. */
export async function renameTag(
  db: Db,
  owner: Owner,
  tag: string,
  typed: string,
  onProgress?: OnProgress,
): Promise<TagChange> {
  const name = nameFrom(typed);
  const wanted = tagKey(name);
  const other =
    wanted === tagKey(tag)
      ? undefined
      : (await listTags(db, owner.id)).find(({ key }) => key === wanted);
  const edit = { does: other ? 'merge' : 'rename', tag, to: other?.name ?? name } as const;
  const made = await change(db, owner, () => edit, { onProgress });
  tagRenamed.emit(edit);
  return made;
}

/** Takes the tag off every reading. The readings stay. */
export function deleteTag(
  db: Db,
  owner: Owner,
  tag: string,
  onProgress?: OnProgress,
): Promise<TagChange> {
  return change(db, owner, () => ({ does: 'remove', tag }), { onProgress });
}
