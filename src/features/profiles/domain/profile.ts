import type { LiveRecord, Stamp } from '@/shared/records/record';
import { characterCount, foldCase } from '@/shared/utils/text';

import type { Targets } from './targets';

export const SUGAR_UNITS = { mgdl: 'mg/dL', mmol: 'mmol/L' };
export const WEIGHT_UNITS = { kg: 'kg', lb: 'lb' };
export type SugarUnit = keyof typeof SUGAR_UNITS;
export type WeightUnit = keyof typeof WEIGHT_UNITS;

const MAX_NAME_LENGTH = 60;

export interface Profile extends LiveRecord {
  name: string;
  unitGlucose: SugarUnit;
  unitWeight: WeightUnit;
  /** True without a PIN only for a profile that came from version 1, where no PIN travelled. */
  locked: boolean;
  /** In a whole record: the salted hashes, which travel in backups and sync. See `pinHash.ts`. */
  pinHash?: string;
  /** In a listed profile, instead of `pinHash`: which of secure storage's PINs are its own. */
  pinIds?: string[];
  /** Shared by a first PIN and all that was made of it by changing and removing. */
  lockFamily?: string;
  targets: Targets;
  createdAt: Stamp;
}

/** "Asha Rao" gives "AR". */
export function initialsOf(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

export const tidyName = (typed: string): string => typed.trim().replace(/\s+/g, ' ');

/** Two profiles of one name could not be told apart in the picker or in a reminder. */
export function nameFault(name: string, others: readonly Profile[]): string | undefined {
  if (name === '') return 'Enter a name';
  if (characterCount(name) > MAX_NAME_LENGTH) return `Use at most ${MAX_NAME_LENGTH} characters`;
  const taken = others.some((other) => foldCase(other.name) === foldCase(name));
  return taken ? 'Another profile has this name' : undefined;
}
