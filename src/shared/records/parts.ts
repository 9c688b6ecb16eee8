import { changedFields, sameData } from '@/shared/utils/canonicalJson';

import { lastWrite } from './lastWrite';
import {
  isLive,
  markDeleted,
  nextStamp,
  type DeletionMarker,
  type LiveRecord,
  type Stamp,
  type Stored,
} from './record';

/** Fields that change together, and merge apart from the rest of their record. */
interface Part<Live> {
  fields: readonly (keyof Live & string)[];
  /** Whether changing it after a deletion on another phone brings the record back. */
  revives?: boolean;
  /** For a part that keeps what both versions hold, instead of the later one. */
  join?(earlier: Live, later: Live): Partial<Live>;
  /**
   * How a joined part goes back to an earlier state, since a join would undo a plain return.
   * A record that was deleted here has no `current`, but other phones may still hold one.
   */
  revert?(current: Live | undefined, wanted: Live): Partial<Live>;
}

/** Every field that no part names belongs to `main`, which always revives. */
export type Parts<Live> = Readonly<Record<string, Part<Live>>>;

export const MAIN = 'main';

type Fields = Record<string, unknown>;
type PartStamps = Record<string, Stamp>;

const latest = (stamps: Stamp[]): Stamp => stamps.reduce((a, b) => (a > b ? a : b));

function partOfField<Live>(parts: Parts<Live>, field: string): string {
  const named = Object.entries(parts).find(([, { fields }]) => fields.some((own) => own === field));
  return named?.[0] ?? MAIN;
}

function fieldsOfPart<Live extends LiveRecord>(
  parts: Parts<Live>,
  name: string,
  { updatedAt, stamps, ...content }: Live,
): Fields {
  const entries = Object.entries(content);
  return Object.fromEntries(entries.filter(([field]) => partOfField(parts, field) === name));
}

/** When each part last changed. */
export function stampsOf<Live extends LiveRecord>(parts: Parts<Live>, record: Live): PartStamps {
  const names = [MAIN, ...Object.keys(parts)];
  return Object.fromEntries(names.map((name) => [name, record.stamps?.[name] ?? record.updatedAt]));
}

/** Writes the stamps in their stored form: the latest as `updatedAt`, and only the others by name. */
export function withStamps<Live extends LiveRecord>(record: Live, stamps: PartStamps): Live {
  const updatedAt = latest(Object.values(stamps));
  const older = Object.entries(stamps).filter(([, stamp]) => stamp < updatedAt);
  return { ...record, updatedAt, stamps: older.length > 0 ? Object.fromEntries(older) : undefined };
}

/** For a record from outside, whose stamps may not be in their stored form. */
export const withTidyStamps = <Live extends LiveRecord>(parts: Parts<Live>, record: Live): Live =>
  record.stamps ? withStamps(record, stampsOf(parts, record)) : record;

/** Applies changes, and stamps only the parts that they alter. */
export function revise<Live extends LiveRecord>(
  parts: Parts<Live>,
  current: Live,
  changes: Partial<Live>,
): Live {
  const revised = { ...current, ...changes, updatedAt: current.updatedAt, stamps: current.stamps };
  const stamps = stampsOf(parts, current);
  const now = nextStamp(current.updatedAt);
  for (const field of Object.keys(changedFields(current, revised))) {
    stamps[partOfField(parts, field)] = now;
  }
  return withStamps(revised, stamps);
}

/** Undoes a deletion. The other parts keep their stamps, so edits made elsewhere still count. */
export function revive<Live extends LiveRecord>(
  parts: Parts<Live>,
  record: Live,
  marker: DeletionMarker,
): Live {
  const now = nextStamp(latest([record.updatedAt, marker.updatedAt]));
  return withStamps(record, { ...stampsOf(parts, record), [MAIN]: now });
}

/** The wanted version, stamped as if a person had just made it out of the local one. */
export function asFreshEdit<Live extends LiveRecord>(
  parts: Parts<Live>,
  local: Stored<Live> | undefined,
  wanted: Stored<Live>,
): Stored<Live> {
  if (!isLive(wanted)) return isLive(local) ? markDeleted(local) : (local ?? wanted);
  const current = isLive(local) ? local : undefined;
  const reverted = local ? Object.values(parts).map(({ revert }) => revert?.(current, wanted)) : [];
  if (current)
    return revise(parts, current, Object.assign(changedFields(current, wanted), ...reverted));
  const returning: Live = Object.assign({ ...wanted }, ...reverted);
  return { ...returning, updatedAt: nextStamp(local?.updatedAt), stamps: undefined };
}

function outlives<Live extends LiveRecord>(
  parts: Parts<Live>,
  record: Live,
  marker: DeletionMarker,
): boolean {
  return Object.entries(stampsOf(parts, record)).some(
    ([name, stamp]) => stamp > marker.updatedAt && (name === MAIN || parts[name]?.revives),
  );
}

function mergeLive<Live extends LiveRecord>(parts: Parts<Live>, a: Live, b: Live): Live {
  const merged = {};
  const stamps: PartStamps = {};
  for (const name of [MAIN, ...Object.keys(parts)]) {
    const partOf = (record: Live): { updatedAt: Stamp; fields: Fields } => ({
      updatedAt: record.stamps?.[name] ?? record.updatedAt,
      fields: fieldsOfPart(parts, name, record),
    });
    const ofA = partOf(a);
    const last = lastWrite(ofA, partOf(b));
    const join = parts[name]?.join;
    Object.assign(merged, last.fields, last === ofA ? join?.(b, a) : join?.(a, b));
    stamps[name] = last.updatedAt;
  }
  return withStamps(merged as Live, stamps);
}

/** Settles two versions of a record, whatever their order: the last write wins for each part. */
export function mergeParts<Live extends LiveRecord>(
  parts: Parts<Live>,
  a: Stored<Live>,
  b: Stored<Live>,
): Stored<Live> {
  if (isLive(a) && isLive(b)) return sameData(a, b) ? a : mergeLive(parts, a, b);
  if (isLive(a)) return mergeParts(parts, b, a);
  return isLive(b) ? (outlives(parts, b, a) ? b : a) : lastWrite(a, b);
}
