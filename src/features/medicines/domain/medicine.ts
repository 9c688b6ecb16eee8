import type { LiveRecord } from '@/shared/records/record';
import type { ClockTime, Day } from '@/shared/utils/days';

/** A day and time on the wall clock, wherever the phone is: `2026-03-05T15:00`. */
export type WallTime = string;

/** One of the daily times. Its id survives a change of time. */
export interface Slot {
  id: string;
  time: ClockTime;
}

export interface Course {
  /** 0 is Sunday. */
  days: number[];
  startDate: Day;
  /** Inclusive. */
  endDate?: Day;
  active: boolean;
}

export interface Schedule extends Course {
  /** It governs the doses from this minute on. */
  from: WallTime;
  slots: Slot[];
}

/** `times` and the course repeat the last of `schedules`. */
export interface Medicine extends Course, LiveRecord {
  profileId: string;
  name: string;
  strength: string;
  times: ClockTime[];
  /** In the order that they were set. */
  schedules: Schedule[];
}

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

export type MedicineState = 'current' | 'paused' | 'stopped';

export function stateOf({ active, endDate }: Course, today: Day): MedicineState {
  if (endDate && (active ? endDate < today : endDate <= today)) return 'stopped';
  return active ? 'current' : 'paused';
}
