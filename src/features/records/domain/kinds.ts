import { z } from 'zod';

import type { DoseEvent } from '@/features/medicines/domain/dose';
import { storedDoseEventSchema } from '@/features/medicines/domain/doseEventSchema';
import type { Medicine } from '@/features/medicines/domain/medicine';
import { DOSE_PARTS, MEDICINE_PARTS } from '@/features/medicines/domain/medicineParts';
import { storedMedicineSchema } from '@/features/medicines/domain/medicineSchema';
import type { Profile } from '@/features/profiles/domain/profile';
import { PROFILE_PARTS } from '@/features/profiles/domain/profileParts';
import { storedProfileSchema } from '@/features/profiles/domain/profileSchema';
import { settleLock } from '@/features/profiles/domain/travellingLock';
import type { Reading } from '@/features/readings/domain/reading';
import { READING_PARTS } from '@/features/readings/domain/readingParts';
import { storedReadingSchema } from '@/features/readings/domain/readingSchema';
import type { RoutineTest } from '@/features/routine/domain/routineTest';
import { storedRoutineTestSchema } from '@/features/routine/domain/routineTestSchema';
import { mergeParts, type Parts } from '@/shared/records/parts';
import { isLive, RECORD_KINDS, type RecordKind, type Stored } from '@/shared/records/record';

import {
  medicineAsVersion1,
  profileFromVersion1,
  readingAsVersion1,
  readingFromVersion1,
} from './version1';

/** The format in which this code writes records: in the database, in backups and in sync. */
export const FORMAT = 2;

export interface LiveOfKind {
  profiles: Profile;
  readings: Reading;
  medicines: Medicine;
  doseEvents: DoseEvent;
  routineTests: RoutineTest;
}

/** A record or its deletion marker; without a kind, any record. */
export type RecordOf<Kind extends RecordKind = RecordKind> = Stored<LiveOfKind[Kind]>;

export type RecordLists = { [Kind in RecordKind]: RecordOf<Kind>[] };

export type ParentKind = 'profiles' | 'medicines';

interface StoredKind<Kind extends RecordKind> {
  /** What a message calls one of them. */
  noun: string;
  schema: z.ZodType<RecordOf<Kind>>;
  /** The records that it cannot exist without, outermost first, and the fields that name them. */
  parents: readonly { kind: ParentKind; field: string }[];
  parts: Parts<LiveOfKind[Kind]>;
  /** Corrects a merge, for a part that a later write may not always displace. */
  guard?(
    merged: LiveOfKind[Kind],
    held: LiveOfKind[Kind],
    sent: LiveOfKind[Kind],
  ): LiveOfKind[Kind];
  /** Reshapes an unchecked record of format 1 for `schema`. Without it, the shape is the same. */
  fromVersion1?(record: Record<string, unknown>): object;
  /** For an account that only apps of format 1 have written to. They ignore unknown fields. */
  asVersion1?(record: LiveOfKind[Kind]): object;
}

const PROFILE = { kind: 'profiles', field: 'profileId' } as const;

/** What backup, sync and the server know of each kind. Its table has the kind's name. */
export const STORED_KINDS: { [Kind in RecordKind]: StoredKind<Kind> } = {
  profiles: {
    noun: 'Profile',
    schema: storedProfileSchema,
    parents: [],
    parts: PROFILE_PARTS,
    guard: settleLock,
    fromVersion1: profileFromVersion1,
  },
  readings: {
    noun: 'Reading',
    schema: storedReadingSchema,
    parents: [PROFILE],
    parts: READING_PARTS,
    fromVersion1: readingFromVersion1,
    asVersion1: readingAsVersion1,
  },
  medicines: {
    noun: 'Medicine',
    schema: storedMedicineSchema,
    parents: [PROFILE],
    parts: MEDICINE_PARTS,
    asVersion1: medicineAsVersion1,
  },
  doseEvents: {
    noun: 'Dose',
    schema: storedDoseEventSchema,
    parents: [PROFILE, { kind: 'medicines', field: 'medicineId' }],
    parts: DOSE_PARTS,
  },
  routineTests: {
    noun: 'Routine test',
    schema: storedRoutineTestSchema,
    parents: [PROFILE],
    parts: {},
  },
};

/** Reads a record that was written in this format, and gives it in the current one. */
export function schemaFor<Kind extends RecordKind>(
  kind: Kind,
  format: number,
): z.ZodType<RecordOf<Kind>> {
  const { schema, fromVersion1 } = STORED_KINDS[kind];
  if (format === FORMAT || !fromVersion1) return schema;
  return z.preprocess(
    (input) =>
      input && typeof input === 'object' ? fromVersion1(input as Record<string, unknown>) : input,
    schema,
  );
}

export function writtenIn<Kind extends RecordKind>(
  format: number,
  kind: Kind,
  record: RecordOf<Kind>,
): object {
  const { asVersion1 } = STORED_KINDS[kind];
  return format < FORMAT && asVersion1 && isLive(record) ? asVersion1(record) : record;
}

/** Only for a profile's lock does it matter which version was held and which is sent. */
export function mergeRecords<Kind extends RecordKind>(
  kind: Kind,
  held: RecordOf<Kind>,
  sent: RecordOf<Kind>,
): RecordOf<Kind> {
  const { parts, guard } = STORED_KINDS[kind];
  const merged = mergeParts(parts, held, sent);
  return guard && isLive(merged) && isLive(held) && isLive(sent)
    ? guard(merged, held, sent)
    : merged;
}

/** A deletion marker names only its profile. */
export const parentId = (record: RecordOf, { field }: { field: string }): string | undefined =>
  (record as unknown as Record<string, string | undefined>)[field];

export const medicineOf = (record: RecordOf): string | undefined =>
  'medicineId' in record ? record.medicineId : undefined;

export const isParentKind = (kind: RecordKind): kind is ParentKind =>
  RECORD_KINDS.some((child) => STORED_KINDS[child].parents.some((parent) => parent.kind === kind));

/** An object with one entry for each kind. */
export const forEachKind = <Value>(make: (kind: RecordKind) => Value): Record<RecordKind, Value> =>
  Object.fromEntries(RECORD_KINDS.map((kind) => [kind, make(kind)])) as Record<RecordKind, Value>;

export const noRecords = (): RecordLists => forEachKind((): never[] => []);

export const countRecords = (lists: Record<RecordKind, readonly unknown[]>): number =>
  RECORD_KINDS.reduce((count, kind) => count + lists[kind].length, 0);
