import type { Profile } from '@/features/profiles/domain/profile';
import type { RecordOf } from '@/features/records/domain/kinds';
import type { RecordKind, Stamp } from '@/shared/records/record';
import { Refusal } from '@/shared/utils/errors';

/** One profile's part of a backup. */
export interface Logbook {
  profile: Profile;
  /** How many records of each kind it holds, without the deletion markers. */
  counts: Record<RecordKind, number>;
}

/** A file that has been checked. Its records stay in the file, and are read again when needed. */
export interface Backup {
  exportedAt: Stamp;
  logbooks: Logbook[];
  /** About how many records and deletion markers `eachBatch` gives, over all kinds. */
  size: number;
  /** Whether the file has this record or its deletion marker. */
  holds(kind: RecordKind, id: string): boolean;
  holdsLiveMedicine(id: string): boolean;
  eachBatch<Kind extends RecordKind>(
    kind: Kind,
    visit: (records: RecordOf<Kind>[]) => Promise<void>,
  ): Promise<void>;
}

export class InvalidBackup extends Refusal {
  constructor(readonly reason: string) {
    super('This file is not a valid backup');
  }
}

export const liveSizeOf = ({ counts }: Logbook): number =>
  Object.values(counts).reduce((sum, count) => sum + count, 0);
