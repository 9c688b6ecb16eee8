import { commit } from '@/shared/db/commit';
import type { Db, Trx } from '@/shared/db/tables';
import { revise } from '@/shared/records/parts';
import { checked } from '@/shared/records/schemas';
import { sameData } from '@/shared/utils/canonicalJson';
import { dayOf } from '@/shared/utils/days';
import { Refusal } from '@/shared/utils/errors';

import { checkDraft } from '../domain/checkDraft';
import { carryChanges, type ReadingDraft } from '../domain/draft';
import { noteProblem } from '../domain/entryChecks';
import { KINDS } from '../domain/kinds';
import type { Reading, ReadingEntry } from '../domain/reading';
import { READING_PARTS } from '../domain/readingParts';
import { readingSchema } from '../domain/readingSchema';
import { tagsProblem, tidyTags } from '../domain/tags';
import { clearDraft } from '../infrastructure/draftStore';
import type { Owner } from '../infrastructure/filterSql';
import { insulinKinds, spellKind } from '../infrastructure/insulinQueries';
import { findReading, pageOfReadings } from '../infrastructure/readingQueries';
import { readingTable } from '../infrastructure/readingTable';
import { noteIfCritical } from './criticalReading';
import { readingChanged } from './readingChanged';
import { storeNewReadings, tagSpeller } from './storeReadings';

interface Saved {
  before?: Reading;
  after: Reading;
}

function entriesOf(draft: ReadingDraft, stored?: Reading): [ReadingEntry, ...ReadingEntry[]] {
  const {
    entries: [first, ...rest],
    faults,
    otherFaults,
  } = checkDraft(draft, Date.now(), stored);
  if (first) return [first, ...rest];
  throw new Refusal([faults, ...otherFaults].flatMap(Object.values).find(Boolean)?.problem);
}

async function withKnownKind(trx: Trx, owner: Owner, entry: ReadingEntry): Promise<ReadingEntry> {
  if (!entry.values.kind) return entry;
  const kind = spellKind(await insulinKinds(trx, owner), entry.values.kind);
  return { ...entry, values: { ...entry.values, kind } };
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

/** A day's new total takes the place of the old one, and keeps its note and tags. */
function joinedWith(total: Reading, entry: ReadingEntry): ReadingEntry {
  const notes = [...new Set([total.note, entry.note])].filter(Boolean);
  const note = notes.join('\n');
  const tags = tidyTags([...total.tags, ...entry.tags]);
  const tooLong = notes.length > 1 && noteProblem(note);
  if (tooLong)
    throw new Refusal(`This note is added to the one that the day already has. ${tooLong}`);
  const tooMany = tags.length > total.tags.length && tagsProblem(tags);
  if (tooMany)
    throw new Refusal(`These tags are added to those that the day already has. ${tooMany}.`);
  return { ...entry, note: note || undefined, tags };
}

async function add(trx: Trx, owner: Owner, entry: ReadingEntry): Promise<Saved> {
  const total = await totalOnSameDay(trx, owner, entry);
  if (total) return overwrite(trx, total, joinedWith(total, entry));
  const typed = { ...(await withKnownKind(trx, owner, entry)), source: 'manual' } as const;
  const [after] = (await storeNewReadings(trx, owner.id, [typed])) as [Reading];
  return { after };
}

/** Stores all or none, and ends the draft in the same transaction. Gives the last reading. */
async function save(
  db: Db,
  owner: Owner,
  draftId: string | undefined,
  write: (trx: Trx) => Promise<Saved[]>,
): Promise<Reading> {
  const saved = await commit(db, async (trx) => {
    if (draftId) await clearDraft(trx, owner.id, draftId);
    const written = await write(trx);
    for (const { before, after } of written) {
      const same = before?.takenAt === after.takenAt && sameData(before.values, after.values);
      if (!same) await noteIfCritical(trx, after);
    }
    return written;
  });
  saved.forEach(readingChanged.emit);
  return (saved.at(-1) as Saved).after;
}

/** Stores each filled part of the form as a reading of its own, and gives the main one. */
export function addReading(
  db: Db,
  owner: Owner,
  draft: ReadingDraft,
  draftId?: string,
): Promise<Reading> {
  return save(db, owner, draftId, async (trx) => {
    const saved: Saved[] = [];
    for (const entry of entriesOf(draft)) saved.push(await add(trx, owner, entry));
    return saved;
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
  return save(db, owner, id, async (trx) => {
    const stored = await findReading(trx, owner.id, id);
    if (!stored) throw new Refusal('This reading has been deleted.');
    const [entry] = entriesOf(carryChanges(opened, edited, stored, opened.units), stored);
    const moved = dayOf(entry.takenAt) !== dayOf(stored.takenAt);
    if (moved && (await totalOnSameDay(trx, owner, entry)))
      throw new Refusal('That day already has a total. Edit that one instead.');
    return [await overwrite(trx, stored, entry)];
  });
}
