import type { Profile } from '@/features/profiles/domain/profile';
import type { RecordLists } from '@/features/records/domain/kinds';
import type { Stamp } from '@/shared/records/record';
import { Refusal } from '@/shared/utils/errors';

/** One profile's part of a backup. `records.profiles` holds just that profile. */
export interface Logbook {
  profile: Profile;
  records: RecordLists;
}

export interface Backup {
  exportedAt: Stamp;
  logbooks: Logbook[];
}

export class InvalidBackup extends Refusal {
  constructor(readonly reason: string) {
    super('This file is not a valid backup');
  }
}

export const sizeOf = ({ records }: Logbook): number =>
  Object.values(records).reduce((sum, list) => sum + list.length, 0);

/** Leaves out the deletion markers. */
export const liveSizeOf = ({ records }: Logbook): number =>
  Object.values(records)
    .flat()
    .filter((record) => !record.deleted).length;
