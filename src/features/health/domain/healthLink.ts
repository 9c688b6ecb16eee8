import type { ReadingType } from '@/features/readings/domain/reading';
import type { Stamp } from '@/shared/records/record';
import type { Day } from '@/shared/utils/days';

export const HEALTH_TYPES = ['glucose', 'bp', 'weight', 'heartRate', 'steps'] as const;
export type HealthType = (typeof HEALTH_TYPES)[number];
/** The types that come as separate readings. Steps come as daily totals. */
export type SampleType = Exclude<HealthType, 'steps'>;

export const isHealthType = (type: ReadingType): type is HealthType =>
  (HEALTH_TYPES as readonly ReadingType[]).includes(type);

/** Health Connect shows an app no more than this of the time before it was given permission. */
export const HISTORY_DAYS = 30;

/** How far one type has been imported. */
export interface Position {
  since: Day;
  /** The platform's own mark of what has been read. */
  bookmark?: string;
}

/** A typed reading that was added, edited or deleted, of which the platform has yet to hear. */
export interface Change {
  /** Tells a change from a later one to the same reading. */
  id: string;
  readingId: string;
  type: HealthType;
}

export interface HealthLink {
  /** The types that are switched on. */
  on: Partial<Record<HealthType, Position>>;
  /** Switched off because permission was refused or taken away. */
  refused: HealthType[];
  unsent: Change[];
  /** Readings whose values the platform does not take. */
  unsuitable: Change[];
  /** The step totals as last imported, which tell a corrected total from an untouched one. */
  importedSteps?: Record<Day, number>;
  lastImportAt?: Stamp;
  /** Why the last import fell short. */
  problem?: string;
}

export const typesOn = (link: HealthLink): HealthType[] =>
  HEALTH_TYPES.filter((type) => link.on[type]);
