import type { LiveRecord, Stamp } from '@/shared/records/record';

import type { Targets } from './targets';

export const SUGAR_UNITS = { mgdl: 'mg/dL', mmol: 'mmol/L' };
export const WEIGHT_UNITS = { kg: 'kg', lb: 'lb' };
export type SugarUnit = keyof typeof SUGAR_UNITS;
export type WeightUnit = keyof typeof WEIGHT_UNITS;

export const MAX_NAME_LENGTH = 60;

export interface Profile extends LiveRecord {
  name: string;
  unitGlucose: SugarUnit;
  unitWeight: WeightUnit;
  /** "Was locked", which travels in backups and sync. The PIN itself never leaves secure storage. */
  locked: boolean;
  targets: Targets;
  createdAt: Stamp;
}

/** "Asha Rao" gives "AR". */
export function initialsOf(name: string): string {
  const words = name.split(/\s+/).slice(0, 2);
  return words
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
