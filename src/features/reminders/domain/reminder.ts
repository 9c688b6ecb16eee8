import type { SugarTiming } from '@/features/readings/domain/reading';
import type { Day } from '@/shared/utils/days';

export const DOSE_ACTIONS = { taken: 'Taken', skipped: 'Skipped', snoozed: 'Snooze' };
export type DoseAction = keyof typeof DOSE_ACTIONS;

/** Some of one day's doses. */
export interface DoseSubject {
  kind: 'doses';
  profileId: string;
  day: Day;
  ids: string[];
}

interface SugarTestSubject {
  kind: 'sugarTest';
  profileId: string;
  /** Notifications that are already scheduled carry it under this name. */
  slot: SugarTiming;
}

export type Subject = DoseSubject | SugarTestSubject | { kind: 'notice' };

export interface Reminder {
  /** Names one ring: a snoozed or moved dose gets a new id. */
  id: string;
  at: number;
  title: string;
  body: string;
  subject: Subject;
}

export interface ReminderResponse {
  reminderId: string;
  subject: Subject;
  action: DoseAction | 'open';
}
