import { localState } from '@/shared/db/localState';
import type { RecordKind } from '@/shared/records/record';

export interface Rescue {
  saved: Record<RecordKind, number>;
  /** The kinds of which some records could not be read. */
  incomplete: RecordKind[];
  /** The names given to profiles that were lost while some of their records were not. */
  renamed: string[];
  /** Some of what only this phone keeps was lost, such as its sign-in or its health link. */
  settingsLost: boolean;
}

/** Kept until someone has been told. */
export const lastRescue = localState<Rescue>('rescue');
