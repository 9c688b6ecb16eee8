import type { ReadingType, SugarTiming } from '@/features/readings/domain/reading';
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

/** Readings to take. It opens the form for the first of them. */
interface MeasurementSubject {
  kind: 'measurements';
  profileId: string;
  ids: string[];
  form: SugarTiming & { type: ReadingType };
}

export type Subject = DoseSubject | MeasurementSubject | { kind: 'notice' };

/** Decides which reminders get the phone's slots. A `timer` was asked for a moment ago. */
export type Purpose = 'timer' | 'dose' | 'measurement' | 'secondRing' | 'notice';

export interface Reminder {
  /** Names one ring: a snoozed or moved dose gets a new id. */
  id: string;
  purpose: Purpose;
  at: number;
  /** Once it has rung, it may stay on show until then. */
  until: number;
  /** Set for a time on the wall clock, which stays the same in another time zone. */
  followsClock?: boolean;
  /** It first rings this many days from now, and again each time that as many have passed. */
  everyDays?: number;
  /** Set when its profile is locked, so that its words say nothing about the person's health. */
  locked?: boolean;
  title: string;
  body: string;
  subject: Subject;
}

export interface ReminderResponse {
  reminderId: string;
  subject: Subject;
  action: DoseAction | 'open';
}

/** Whether two reminders ask for one and the same dose or reading. */
export const overlap = (a: Subject, b: Subject): boolean =>
  a.kind !== 'notice' && b.kind === a.kind && a.ids.some((id) => b.ids.includes(id));
