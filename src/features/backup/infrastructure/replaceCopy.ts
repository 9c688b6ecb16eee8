import { FORMAT, schemaFor, type RecordOf } from '@/features/records/domain/kinds';
import { localState, type LocalState } from '@/shared/db/localState';
import type { Db, Trx } from '@/shared/db/tables';
import type { RecordKind, Stamp } from '@/shared/records/record';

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

export async function addToCopy(
  trx: Trx,
  profileId: string,
  kind: RecordKind,
  records: CopiedRecord[],
): Promise<void> {
  const index = (await copyIndex.read(trx, profileId)) ?? {
    madeAt: new Date().toISOString(),
    format: FORMAT,
    pieces: [],
  };
  await piece(index.pieces.length).write(trx, records, profileId);
  await copyIndex.write(trx, { ...index, pieces: [...index.pieces, kind] }, profileId);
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
