import { FORMAT, schemaFor, type RecordOf } from '@/features/records/domain/kinds';
import { localState, type LocalState } from '@/shared/db/localState';
import type { Db, Trx } from '@/shared/db/tables';
import { markDeleted, ownerOf, type RecordKind, type Stamp } from '@/shared/records/record';

import type { Change } from '../domain/changes';

/** A record as it was before a Replace, and the stamp that the Replace left on it. */
interface CopiedRecord<Kind extends RecordKind = RecordKind> {
  before: RecordOf<Kind>;
  replacedAt: Stamp;
}

/** The copy is kept in pieces, each of one kind, so that none is large. */
interface CopyIndex {
  madeAt: Stamp;
  /** The format of its records. Version 1 did not write it. */
  format?: number;
  pieces: RecordKind[];
}

const copyIndex = localState<CopyIndex>('replaceCopy');
const piece = <Kind extends RecordKind>(position: number): LocalState<CopiedRecord<Kind>[]> =>
  localState(`replaceCopy.${position}`);

export const copyMadeAt = async (db: Db, profileId: string): Promise<Stamp | undefined> =>
  (await copyIndex.read(db, profileId))?.madeAt;

function copyOf({ before, after }: Change): CopiedRecord {
  const absent = after.deleted ? after : markDeleted(after);
  // Hashes stay out of the database.
  const unhashed = before &&
    'locked' in before && { ...before, pinHash: undefined, lockFamily: undefined };
  return { before: unhashed || (before ?? absent), replacedAt: after.updatedAt };
}

/**
 * Gives the function that copies what one Replace changes. A profile keeps its earlier copy
 * unless this Replace changes something of it.
 */
export function startCopy(trx: Trx): (kind: RecordKind, changes: Change[]) => Promise<void> {
  const madeAt = new Date().toISOString();
  const piecesOf = new Map<string, RecordKind[]>();
  return async (kind, changes) => {
    for (const profileId of new Set(changes.map(({ after }) => ownerOf(after)))) {
      if (!piecesOf.has(profileId)) await discardCopy(trx, profileId);
      const pieces = [...(piecesOf.get(profileId) ?? []), kind];
      piecesOf.set(profileId, pieces);
      const own = changes.filter(({ after }) => ownerOf(after) === profileId);
      await piece(pieces.length - 1).write(trx, own.map(copyOf), profileId);
      await copyIndex.write(trx, { madeAt, format: FORMAT, pieces }, profileId);
    }
  };
}

export async function eachPieceOfCopy<Kind extends RecordKind>(
  trx: Trx,
  profileId: string,
  kind: Kind,
  visit: (records: CopiedRecord<Kind>[]) => Promise<void>,
): Promise<void> {
  const { pieces = [], format = 1 } = (await copyIndex.read(trx, profileId)) ?? {};
  const schema = schemaFor(kind, format);
  for (const [position, held] of pieces.entries()) {
    if (held !== kind) continue;
    const copies = (await piece<Kind>(position).read(trx, profileId)) ?? [];
    await visit(copies.map((copy) => ({ ...copy, before: schema.parse(copy.before) })));
  }
}

export async function discardCopy(trx: Trx, profileId: string): Promise<void> {
  const pieces = (await copyIndex.read(trx, profileId))?.pieces ?? [];
  for (const position of pieces.keys()) await piece(position).clear(trx, profileId);
  await copyIndex.clear(trx, profileId);
}
