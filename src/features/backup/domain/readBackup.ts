import type { DoseEvent } from '@/features/medicines/domain/dose';
import { adoptDoseEvent, plainDoseEventSchema } from '@/features/medicines/domain/doseEventSchema';
import {
  forEachKind,
  isParentKind,
  parentId,
  schemaFor,
  STORED_KINDS,
  type ParentKind,
  type RecordOf,
} from '@/features/records/domain/kinds';
import { lastWrite } from '@/shared/records/lastWrite';
import { isLive, ownerOf, RECORD_KINDS, type RecordKind } from '@/shared/records/record';
import { batchesOf, letScreenDraw, type OnProgress } from '@/shared/utils/batches';
import { sameData } from '@/shared/utils/canonicalJson';
import type { FileBytes } from '@/shared/utils/fileBytes';

import { InvalidBackup, type Backup, type Logbook } from './backup';
import { LIMITS, totalOf } from './limits';
import { itemsOf, outlineOf, type Piece } from './outline';
import { parseAt, readHeader } from './readHeader';

/** All that is kept in memory of a file's records. */
interface Index {
  ids: Record<RecordKind, Set<string>>;
  parents: { [Kind in ParentKind]: Map<string, RecordOf<Kind>> };
  logbooks: Map<string, Logbook>;
  /** The dose events that other programs wrote, under the ids of the doses that they answer. */
  adopted: Map<string, DoseEvent>;
}

// Finding the lists takes about this share of the time.
const OUTLINE_SHARE = 0.1;

const isPlainDose = (kind: RecordKind, input: unknown): boolean =>
  kind === 'doseEvents' &&
  input instanceof Object &&
  !('slotId' in input) &&
  !('deleted' in input && input.deleted);

/** A restore never deletes a profile, so a deleted one is passed over, as are orphans. */
function isRestorable({ parents }: Index, kind: RecordKind, record: RecordOf): boolean {
  if (kind === 'profiles') return !record.deleted;
  return STORED_KINDS[kind].parents.every((link) => {
    const id = parentId(record, link);
    return id === undefined || parents[link.kind].get(id)?.deleted === false;
  });
}

function noteId({ ids }: Index, kind: RecordKind, id: string, place: string): void {
  if (ids[kind].has(id)) throw new InvalidBackup(`${place} has the same id as an earlier one.`);
  ids[kind].add(id);
}

const missingParent = (kind: ParentKind, place: string): InvalidBackup =>
  new InvalidBackup(
    `${place} belongs to a ${STORED_KINDS[kind].noun.toLowerCase()} that is not in the file.`,
  );

function noteRecord(index: Index, kind: RecordKind, record: RecordOf, place: string): void {
  for (const link of STORED_KINDS[kind].parents) {
    const id = parentId(record, link);
    if (id === undefined) continue;
    const parent = index.parents[link.kind].get(id);
    if (!parent || ownerOf(parent) !== ownerOf(record)) throw missingParent(link.kind, place);
  }
  noteId(index, kind, record.id, place);
  if (isParentKind(kind)) (index.parents[kind] as Map<string, RecordOf>).set(record.id, record);
  const profile = kind === 'profiles' ? index.parents.profiles.get(record.id) : undefined;
  if (isLive(profile)) index.logbooks.set(profile.id, { profile, counts: forEachKind(() => 0) });
  const logbook = index.logbooks.get(ownerOf(record));
  if (logbook && isLive(record) && isRestorable(index, kind, record)) logbook.counts[kind] += 1;
}

function notePlainDose(index: Index, input: unknown, place: string): void {
  const plain = parseAt(place, plainDoseEventSchema, input);
  const medicine = index.parents.medicines.get(plain.medicineId);
  if (!medicine) throw missingParent('medicines', place);
  noteId(index, 'doseEvents', plain.id, place);
  const dose = isLive(medicine) && adoptDoseEvent(plain, medicine);
  const logbook = index.logbooks.get(medicine.profileId);
  if (!dose || !logbook) return;
  // Two plain events may answer the same dose.
  const rival = index.adopted.get(dose.id);
  if (!rival) logbook.counts.doseEvents += 1;
  if (index.adopted.set(dose.id, lastWrite(rival ?? dose, dose)).size > LIMITS.plainDoses) {
    throw new InvalidBackup('A file from another program can hold at most 200,000 doses.');
  }
}

/** Checks the whole file. It must stay readable for as long as the result is used. */
export async function readBackup(file: FileBytes, onProgress?: OnProgress): Promise<Backup> {
  const outline = await outlineOf(file, (done, all) => onProgress?.(done * OUTLINE_SHARE, all));
  const { version, exportedAt, pieces } = readHeader(outline);
  const size = totalOf(Object.values(pieces).flat()).count;
  const schemas = forEachKind((kind) => schemaFor(kind, version));
  const index: Index = {
    ids: forEachKind(() => new Set<string>()),
    parents: { profiles: new Map(), medicines: new Map() },
    logbooks: new Map(),
    adopted: new Map(),
  };
  // A schema is slow on a phone, so what passed it unchanged does not pass it again.
  const unchanged = new Set<Piece>();

  let done = 0;
  for (const kind of RECORD_KINDS) {
    let position = 0;
    for (const piece of pieces[kind]) {
      unchanged.add(piece);
      for (const input of await itemsOf(file, piece)) {
        const place = `${STORED_KINDS[kind].noun} ${++position}`;
        const record = isPlainDose(kind, input) ? undefined : parseAt(place, schemas[kind], input);
        if (record) noteRecord(index, kind, record, place);
        else notePlainDose(index, input, place);
        if (!sameData(record, input)) unchanged.delete(piece);
      }
      done += piece.count;
      onProgress?.(size * OUTLINE_SHARE + done * (1 - OUTLINE_SHARE), size);
      await letScreenDraw();
    }
  }
  if (index.logbooks.size === 0) throw new InvalidBackup('It holds no profile.');

  async function recordsOf(kind: RecordKind, piece: Piece): Promise<RecordOf[]> {
    const inputs = await itemsOf(file, piece);
    if (unchanged.has(piece)) return inputs as RecordOf[];
    return inputs.flatMap((input) => (isPlainDose(kind, input) ? [] : schemas[kind].parse(input)));
  }

  async function eachBatch(
    kind: RecordKind,
    visit: (records: RecordOf[]) => Promise<void>,
  ): Promise<void> {
    const adopted = new Map(kind === 'doseEvents' ? index.adopted : []);
    function withAdopted(record: RecordOf): RecordOf {
      const rival = adopted.get(record.id);
      adopted.delete(record.id);
      return rival ? lastWrite<RecordOf>(record, rival) : record;
    }
    for (const piece of pieces[kind]) {
      const records = await recordsOf(kind, piece);
      await visit(records.filter((record) => isRestorable(index, kind, record)).map(withAdopted));
    }
    for (const batch of batchesOf([...adopted.values()])) await visit(batch);
  }

  return {
    exportedAt,
    logbooks: [...index.logbooks.values()],
    size,
    holds: (kind, id) => index.ids[kind].has(id),
    holdsLiveMedicine: (id) => isLive(index.parents.medicines.get(id)),
    eachBatch: eachBatch as Backup['eachBatch'],
  };
}
