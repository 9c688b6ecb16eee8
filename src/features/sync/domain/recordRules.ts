import type { z } from 'zod';

import type { DoseEvent } from '@/features/medicines/domain/dose';
import { storedDoseEventSchema } from '@/features/medicines/domain/doseEventSchema';
import type { Medicine } from '@/features/medicines/domain/medicine';
import { storedMedicineSchema } from '@/features/medicines/domain/medicineSchema';
import type { Profile } from '@/features/profiles/domain/profile';
import { storedProfileSchema } from '@/features/profiles/domain/profileSchema';
import { mergeReadings } from '@/features/readings/domain/mergeReadings';
import type { Reading } from '@/features/readings/domain/reading';
import { storedReadingSchema } from '@/features/readings/domain/readingSchema';
import { lastWrite } from '@/shared/records/lastWrite';
import type { RecordKind, Stored } from '@/shared/records/record';

export interface LiveOfKind {
  profiles: Profile;
  readings: Reading;
  medicines: Medicine;
  doseEvents: DoseEvent;
}

/** A record or its deletion marker; without a kind, any record. */
export type RecordOf<Kind extends RecordKind = RecordKind> = Stored<LiveOfKind[Kind]>;

export type RecordLists = { [Kind in RecordKind]: RecordOf<Kind>[] };

/** Parents come before their children. */
export const RECORD_KINDS: readonly RecordKind[] = [
  'profiles',
  'readings',
  'medicines',
  'doseEvents',
];

interface RecordRule<Version> {
  schema: z.ZodType<Version>;
  /** Settles two versions of one record, whatever their order. */
  merge(a: Version, b: Version): Version;
}

/** Shared by backups, sync and the server. */
export const RECORD_RULES: { [Kind in RecordKind]: RecordRule<RecordOf<Kind>> } = {
  profiles: { schema: storedProfileSchema, merge: lastWrite },
  readings: { schema: storedReadingSchema, merge: mergeReadings },
  medicines: { schema: storedMedicineSchema, merge: lastWrite },
  doseEvents: { schema: storedDoseEventSchema, merge: lastWrite },
};
