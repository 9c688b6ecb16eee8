import { commit } from '@/shared/db/commit';
import type { Db, Trx } from '@/shared/db/tables';
import { revise } from '@/shared/records/parts';
import { checked } from '@/shared/records/schemas';
import { sameData } from '@/shared/utils/canonicalJson';
import { dayOf } from '@/shared/utils/days';
import { Refusal } from '@/shared/utils/errors';

import { carryChanges, checkDraft, type ReadingDraft } from '../domain/draft';
import { KINDS } from '../domain/kinds';
import type { Reading, ReadingEntry } from '../domain/reading';
import { READING_PARTS } from '../domain/readingParts';
import { readingSchema } from '../domain/readingSchema';
import { tidyTags } from '../domain/tags';
import type { Owner } from '../infrastructure/filterSql';
import { findReading, pageOfReadings } from '../infrastructure/readingQueries';
import { readingTable } from '../infrastructure/readingTable';
import { noteIfCritical } from './criticalReading';
import { keptDraft, lastTypeUsed } from './formMemory';
import { readingChanged } from './readingChanged';
import { storeNewReadings, tagSpeller } from './storeReadings';

interface Saved {
  before?: Reading;
  after: Reading;
}

function entryOf(draft: ReadingDraft, stored?: Reading): ReadingEntry {
  const result = checkDraft(draft, Date.now(), stored);
  if ('faults' in result) throw new Refusal(Object.values(result.faults)[0]?.problem);
  return result.entry;
}

/** For a type with one total a day, the reading that already holds this entry's day. */
export async function totalOnSameDay(
  db: Db,
  owner: Owner,
  { type, takenAt }: ReadingEntry,
): Promise<Reading | undefined> {
  if (KINDS[type].perDay !== 'single') return undefined;
  const day = dayOf(takenAt);
  return (await pageOfReadings(db, owner, { types: [type], from: day, to: day }, { limit: 1 }))
    .readings[0];
}

async function overwrite(trx: Trx, before: Reading, entry: ReadingEntry): Promise<Saved> {
  const spell = await tagSpeller(trx, before.profileId);
  const tags = entry.tags.map((tag) => (before.tags.includes(tag) ? tag : spell(tag)));
  const after = checked(readingSchema, revise(READING_PARTS, before, { ...entry, tags }));
  await readingTable.put(trx, [after]);
  return { before, after };
}

async function save(db: Db, write: (trx: Trx) => Promise<Saved>): Promise<Reading> {
  const saved = await commit(db, async (trx) => {
    const { before, after } = await write(trx);
    if (!sameData(before?.values, after.values)) await noteIfCritical(trx, after);
    return { before, after };
  });
  readingChanged.emit(saved);
  return saved.after;
}

export async function addReading(db: Db, owner: Owner, draft: ReadingDraft): Promise<Reading> {
  const entry = entryOf(draft);
  return save(db, async (trx) => {
    // In the same transaction, so that a saved reading never comes back as a draft.
    await keptDraft().clear(trx, owner.id);
    await lastTypeUsed.write(trx, entry.type, owner.id);
    const total = await totalOnSameDay(trx, owner, entry);
    if (total) {
      const note = [total.note, entry.note].filter(Boolean).join('\n') || undefined;
      return overwrite(trx, total, {
        ...entry,
        note,
        tags: tidyTags([...total.tags, ...entry.tags]),
      });
    }
    const [after] = (await storeNewReadings(trx, owner.id, [{ ...entry, source: 'manual' }])) as [
      Reading,
    ];
    return { after };
  });
}

/** Writes only what differs between the form as it was opened and as it is now. */
export function editReading(
  db: Db,
  owner: Owner,
  id: string,
  opened: ReadingDraft,
  edited: ReadingDraft,
): Promise<Reading> {
  return save(db, async (trx) => {
    await keptDraft(id).clear(trx, owner.id);
    const stored = await findReading(trx, owner.id, id);
    if (!stored) throw new Refusal('This reading has been deleted.');
    const entry = entryOf(carryChanges(opened, edited, stored, opened.units), stored);
    const moved = dayOf(entry.takenAt) !== dayOf(stored.takenAt);
    if (moved && (await totalOnSameDay(trx, owner, entry)))
      throw new Refusal('That day already has a total. Edit that one instead.');
    return overwrite(trx, stored, entry);
  });
}
