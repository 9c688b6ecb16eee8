import { doseEventTable } from '@/features/medicines/infrastructure/doseEventTable';
import { medicineTable } from '@/features/medicines/infrastructure/medicineTable';
import { profileTable } from '@/features/profiles/infrastructure/profileTable';
import { readingTable } from '@/features/readings/infrastructure/readingTable';
import { routineTable } from '@/features/routine/infrastructure/routineTable';
import type { RecordTable } from '@/shared/db/recordTable';
import type { RecordKind } from '@/shared/records/record';

import type { LiveOfKind } from '../domain/kinds';

export const RECORD_TABLES: { [Kind in RecordKind]: RecordTable<LiveOfKind[Kind]> } = {
  profiles: profileTable,
  readings: readingTable,
  medicines: medicineTable,
  doseEvents: doseEventTable,
  routineTests: routineTable,
};
