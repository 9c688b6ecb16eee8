import { tagSpeller } from '@/features/readings/application/storeReadings';
import { tagRenamed } from '@/features/readings/application/tagRenamed';
import type { Reading } from '@/features/readings/domain/reading';
import { READING_PARTS } from '@/features/readings/domain/readingParts';
import { cleanTag, tagKey } from '@/features/readings/domain/tags';
import type { Owner } from '@/features/readings/infrastructure/filterSql';
import { idsOfReadings } from '@/features/readings/infrastructure/readingQueries';
import { readingTable } from '@/features/readings/infrastructure/readingTable';
import { listTags } from '@/features/readings/infrastructure/tagQueries';
import { commit } from '@/shared/db/commit';
import type { Db, Trx } from '@/shared/db/tables';
import { revise } from '@/shared/records/parts';
import { isLive } from '@/shared/records/record';
import { checked, textSchema } from '@/shared/records/schemas';
import { batchesOf, type OnProgress } from '@/shared/utils/batches';
import { sameData } from '@/shared/utils/canonicalJson';
import { Refusal } from '@/shared/utils/errors';

import {
  adding,
  nameProblem,
  overfills,
  removing,
  replacing,
  undoing,
  type TagEdit,
} from '../domain/tagEdits';

// Small enough that the screen gets its turns on a slow phone.
const READINGS_AT_ONCE = 500;

export interface TagChange {
  changed: number;
  /** Readings left as they were, because they have no room for another tag. */
  full: number;
  undo(onProgress?: OnProgress): Promise<TagChange>;
}

interface Step {
  id: string;
  edit: TagEdit;
  /** How many tags the reading had before the change that this step undoes. */
  held?: number;
}

const stepsFor = (ids: readonly string[], edit: TagEdit): Step[] =>
  [...new Set(ids)].map((id) => ({ id, edit }));

/** Plans and applies the steps in one transaction. Only the tags and their stamp are touched. */
function retag(
  db: Db,
  owner: Owner,
  plan: (trx: Trx) => Promise<Step[]> | Step[],
  onProgress?: OnProgress,
): Promise<TagChange> {
  return commit(db, async (trx) => {
    const steps = await plan(trx);
    const waysBack: Step[] = [];
    let full = 0;
    for (const [index, batch] of batchesOf(steps, READINGS_AT_ONCE).entries()) {
      onProgress?.(index * READINGS_AT_ONCE, steps.length);
      const stored = await readingTable.find(
        trx,
        batch.map(({ id }) => id),
      );
      const revised: Reading[] = [];
      for (const { id, edit, held = 0 } of batch) {
        const reading = stored.get(id);
        if (!isLive(reading) || reading.profileId !== owner.id) continue;
        const tags = edit(reading.tags);
        if (overfills(Math.max(held, reading.tags.length), tags)) full++;
        else if (!sameData(tags, reading.tags)) {
          revised.push(revise(READING_PARTS, reading, { tags }));
          waysBack.push({ id, edit: undoing(reading.tags, tags), held: reading.tags.length });
        }
      }
      await readingTable.put(trx, revised);
    }
    return {
      changed: waysBack.length,
      full,
      undo: (onUndoProgress) => retag(db, owner, () => waysBack, onUndoProgress),
    };
  });
}

function nameFrom(typed: string): string {
  const name = cleanTag(checked(textSchema(typed.length), typed));
  const problem = nameProblem(name);
  if (problem) throw new Refusal(problem);
  return name;
}

const everyTagged = async (trx: Trx, owner: Owner, tag: string, edit: TagEdit): Promise<Step[]> =>
  stepsFor(await idsOfReadings(trx, owner, { tags: { match: 'any', names: [tag] } }), edit);

export function addTag(
  db: Db,
  owner: Owner,
  ids: readonly string[],
  typed: string,
  onProgress?: OnProgress,
): Promise<TagChange> {
  const plan = async (trx: Trx): Promise<Step[]> => {
    const spell = await tagSpeller(trx, owner.id);
    return stepsFor(ids, adding(spell(nameFrom(typed))));
  };
  return retag(db, owner, plan, onProgress);
}

export function removeTag(
  db: Db,
  owner: Owner,
  ids: readonly string[],
  tag: string,
  onProgress?: OnProgress,
): Promise<TagChange> {
  return retag(db, owner, () => stepsFor(ids, removing(tag)), onProgress);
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
  const other = (await listTags(db, owner.id)).find(
    ({ key }) => key === tagKey(name) && key !== tagKey(tag),
  );
  const to = other?.name ?? name;
  const change = await retag(
    db,
    owner,
    (trx) => everyTagged(trx, owner, tag, replacing(tag, to)),
    onProgress,
  );
  tagRenamed.emit({ from: tag, to });
  return {
    ...change,
    async undo(onUndoProgress) {
      const undone = await change.undo(onUndoProgress);
      // After a merge is undone, both tags exist.
      if (!other) tagRenamed.emit({ from: to, to: tag });
      return undone;
    },
  };
}

/** Takes the tag off every reading. The readings stay. */
export function deleteTag(
  db: Db,
  owner: Owner,
  tag: string,
  onProgress?: OnProgress,
): Promise<TagChange> {
  return retag(db, owner, (trx) => everyTagged(trx, owner, tag, removing(tag)), onProgress);
}
