import type { DayRange } from '@/features/readings/domain/period';
import { derivedId } from '@/shared/records/derivedId';
import type { LiveRecord, Stamp } from '@/shared/records/record';
import {
  addDays,
  clockOf,
  daysBetween,
  HOUR_MS,
  localDay,
  localInstant,
  MINUTE_MS,
  type ClockTime,
  type Day,
  type ZonedTime,
} from '@/shared/utils/days';

import type { Medicine } from './medicine';
import { slotsOn } from './schedule';

export const SNOOZE_MS = 10 * MINUTE_MS;
const MISSED_AFTER_MS = 2 * HOUR_MS;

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
}

export interface Dose extends DoseKey {
  medicine: Medicine;
  time: ClockTime;
  scheduledAt: number;
  /** When it rings: its time, or the end of its snooze. */
  dueAt: number;
  event?: DoseEvent;
}

export const doseId = ({ medicineId, day, slotId }: DoseKey): string =>
  derivedId('dose', medicineId, day, slotId);

/** Tells doses apart without the cost of hashing an id. */
export const doseName = ({ medicineId, day, slotId }: DoseKey): string =>
  `${medicineId}/${day}/${slotId}`;

export const isSettled = ({ event }: Dose): boolean =>
  event !== undefined && event.status !== 'snoozed';

const isOver = ({ dueAt }: Dose, now: number): boolean => now >= dueAt + MISSED_AFTER_MS;

export function statusOf(dose: Dose, now: number): DoseStatus {
  if (dose.event && isSettled(dose)) return dose.event.status;
  if (isOver(dose, now)) return 'missed';
  // A snooze no longer counts once the dose has been moved past it.
  return dose.dueAt > dose.scheduledAt ? 'snoozed' : 'pending';
}

/** Its time has come, and it is neither settled nor missed. */
export const isDue = (dose: Dose, now: number): boolean =>
  !isSettled(dose) && dose.scheduledAt <= now && !isOver(dose, now);

/** Today's doses, and last night's until they would count as missed. */
export function todaysDoses(doses: readonly Dose[], now: number): Dose[] {
  const today = localDay(now);
  return doses.filter((dose) => dose.day === today || (dose.day < today && !isOver(dose, now)));
}

/** Nothing rings for a medicine that is no longer taken, or for a dose of days ago. */
export const canSnooze = (dose: Dose, now: number): boolean =>
  !isSettled(dose) && dose.medicine.active && dose.day >= addDays(localDay(now), -1);

function withEvent(medicine: Medicine, event: DoseEvent, planned?: Dose): Dose {
  // A snoozed dose follows a change of time; one that is settled stays where it was answered.
  const { time, scheduledAt } = (event.status === 'snoozed' && planned) || {
    time: clockOf(event.scheduledAt),
    scheduledAt: Date.parse(event.scheduledAt),
  };
  const dueAt = Math.max(scheduledAt, event.snoozeUntil ? Date.parse(event.snoozeUntil) : 0);
  const { medicineId, day, slotId } = event;
  return { medicineId, day, slotId, medicine, time, scheduledAt, dueAt, event };
}

/** The scheduled doses and every answered one, in the order of the wall clock. */
export function dosesBetween(
  medicines: readonly Medicine[],
  events: readonly DoseEvent[],
  { from, to }: DayRange,
): Dose[] {
  const doses = new Map<string, Dose>();
  for (let offset = 0, last = daysBetween(from, to); offset <= last; offset++) {
    const day = addDays(from, offset);
    for (const medicine of medicines) {
      for (const { id, time } of slotsOn(medicine.schedules, day)) {
        const key = { medicineId: medicine.id, day, slotId: id };
        const scheduledAt = localInstant(day, time);
        doses.set(doseName(key), { ...key, medicine, time, scheduledAt, dueAt: scheduledAt });
      }
    }
  }
  const byId = new Map(medicines.map((medicine) => [medicine.id, medicine]));
  for (const event of events) {
    const medicine = byId.get(event.medicineId);
    if (!medicine || event.day < from || event.day > to) continue;
    doses.set(doseName(event), withEvent(medicine, event, doses.get(doseName(event))));
  }
  const order = ({ day, time, medicine }: Dose): string => `${day}${time}${medicine.name}`;
  return [...doses.values()].sort((a, b) => (order(a) < order(b) ? -1 : 1));
}
