import type { Reading } from '@/features/readings/domain/reading';
import type { Day } from '@/shared/utils/days';
import { createPort } from '@/shared/utils/port';

import type { HealthType, SampleType } from '../domain/healthLink';
import type { HealthSample } from '../domain/healthSample';

export interface SamplePage {
  samples: HealthSample[];
  /** Continues after this page, now or at a later import. */
  bookmark?: string;
  more: boolean;
}

export interface DailySteps {
  day: Day;
  count: number;
}

/** The phone's health store. Nothing that it reads includes this app's own writes. */
export interface HealthBridge {
  name: string;
  /** Where the person changes this app's permissions. */
  permissionsPlace: string;
  /** Asks to read and write a type. Refuses, with the reason, on a phone without the platform. */
  requestAccess(type: HealthType): Promise<boolean>;
  hasAccess(type: HealthType): Promise<boolean>;
  read(type: SampleType, since: Date, bookmark?: string): Promise<SamplePage>;
  /** One total for each day from a midnight on, with overlapping sources counted once. */
  readSteps(since: Date): Promise<DailySteps[]>;
  /** Adds a reading or replaces its earlier version. False if the platform will never take it. */
  write(type: HealthType, reading: Reading): Promise<boolean>;
  /** Succeeds also when the reading is not there. */
  remove(type: HealthType, readingId: string): Promise<void>;
}

/** Null in a browser. */
export const healthBridge = createPort<HealthBridge | null>('health bridge');
