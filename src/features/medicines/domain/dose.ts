import type { DayRange } from '@/features/readings/domain/period';
import { derivedId } from '@/shared/records/derivedId';
import type { LiveRecord, Stamp } from '@/shared/records/record';
import {
  addDays,
  HOUR_MS,
  localDay,
  MINUTE_MS,
  type ClockTime,
  type Day,
  type ZonedTime,
} from '@/shared/utils/days';

import type { FoodRule, Medicine } from './medicine';
import { MISSED_AFTER_MINUTES } from './schedule';

export const SNOOZE_MS = 10 * MINUTE_MS;
const EARLY_MS = 2 * HOUR_MS;
/** Begins the slot id of a dose that no schedule asked for. */
export const EXTRA_SLOT = 'extra:';

export const ANSWERS = ['taken', 'skipped', 'snoozed'] as const;
export type Answer = (typeof ANSWERS)[number];
export type DoseStatus = Answer | 'pending' | 'missed';

/** What makes a dose the same dose on every phone and in every time zone. */
interface DoseKey {
  medicineId: string;
  day: Day;
  slotId: string;
}

/** What a person did about a dose. Pending and missed are never stored. */
export interface DoseEvent extends DoseKey, LiveRecord {
  profileId: string;
  scheduledAt: ZonedTime;
  status: Answer;
  actedAt?: Stamp;
  snoozeUntil?: Stamp;
  /** Unknown for a dose that was marked on a later day, until the person gives it. */
  takenAt?: ZonedTime;
  /** The change in the medicine's history whose strength and amount the person saw. */
  dosingId?: string;
  /** An extra dose's own amount. */
  amount?: string;
  note?: string;
  notedAt?: Stamp;
}

export interface Dose extends DoseKey {
  medicine: Pick<Medicine, 'id' | 'profileId' | 'name' | 'active'>;
  time: ClockTime;
  scheduledAt: number;
  /** When it rings: its time, or the end of its snooze. */
  dueAt: number;
  /** These three are as they were prescribed for this dose, whatever they are now. */
  strength: string;
  amount: string;
  food?: FoodRule;
  dosingId: string;
  event?: DoseEvent;
}

export const doseId = ({ medicineId, day, slotId }: DoseKey): string =>
  derivedId('dose', medicineId, day, slotId);

/** Tells doses apart without the cost of hashing an id. */
export const doseName = ({ medicineId, day, slotId }: DoseKey): string =>
  `${medicineId}/${day}/${slotId}`;

/** Taken when needed, or on top of the schedule. It never rings, and is outside adherence. */
export const isExtra = ({ slotId }: DoseKey): boolean => slotId.startsWith(EXTRA_SLOT);

export const isSettled = ({ event }: Dose): boolean =>
  event !== undefined && event.status !== 'snoozed';

export const missedAt = ({ dueAt }: Dose): number => dueAt + MISSED_AFTER_MINUTES * MINUTE_MS;

const isOver = (dose: Dose, now: number): boolean => now >= missedAt(dose);

export function statusOf(dose: Dose, now: number): DoseStatus {
  if (dose.event && isSettled(dose)) return dose.event.status;
  if (isOver(dose, now)) return 'missed';
  // A snooze no longer counts once the dose has been moved past it.
  return dose.dueAt > dose.scheduledAt ? 'snoozed' : 'pending';
}

/** Its time has come, and it is neither settled nor missed. */
export const isDue = (dose: Dose, now: number): boolean =>
  !isSettled(dose) && dose.scheduledAt <= now && !isOver(dose, now);

/** So far ahead that marking it is more likely a slip. */
export const isEarly = (dose: Dose, now: number): boolean =>
  !isSettled(dose) && dose.scheduledAt - now > EARLY_MS;

/** Nothing rings for a medicine that is paused or stopped. */
export const willRing = (dose: Dose): boolean => !isSettled(dose) && dose.medicine.active;

/** Its snooze is still running, and will end with a ring. */
export const isSnoozing = (dose: Dose, now: number): boolean =>
  statusOf(dose, now) === 'snoozed' && now < dose.dueAt && willRing(dose);

export const canSnooze = (dose: Dose, now: number): boolean =>
  willRing(dose) && dose.day >= addDays(localDay(now), -1);

/** The days whose doses can be due today. Yesterday's can be snoozed past midnight, hence two back. */
export const daysStillDue = (today: Day): DayRange => ({ from: addDays(today, -2), to: today });

/** Today's doses, and last night's until they would count as missed. */
export function todaysDoses(doses: readonly Dose[], now: number): Dose[] {
  const today = localDay(now);
  return doses.filter((dose) => dose.day === today || (dose.day < today && !isOver(dose, now)));
}
