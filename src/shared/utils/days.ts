import { DAY_MS, MINUTE_MS } from '@/shared/clock/durations';
import { offsetAt } from '@/shared/clock/zoneOffsets';

export * from '@/shared/clock/durations';

/** A calendar day, `YYYY-MM-DD`. Days sort as text. */
export type Day = string;
/** A wall-clock time as it is stored, `HH:mm`. People are shown `nameTime` of it. */
export type ClockTime = string;
/** A moment with the UTC offset of the place where it happened: `2026-03-05T00:15:00.000+05:30`. */
export type ZonedTime = string;

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** Writes a moment at a UTC offset in minutes east, by default the phone's at that moment. */
export function toZonedTime(instant: number, offset: number = offsetAt(instant)): ZonedTime {
  const wall = new Date(instant + offset * MINUTE_MS).toISOString().slice(0, -1);
  const size = Math.abs(offset);
  return `${wall}${offset < 0 ? '-' : '+'}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
}

/** Minutes east of UTC. */
export function offsetOf(time: ZonedTime): number {
  if (time.endsWith('Z')) return 0;
  const size = minuteOfDay(time.slice(-5));
  return time.at(-6) === '-' ? -size : size;
}

export const dayOf = (time: ZonedTime): Day => time.slice(0, 10);
export const clockOf = (time: ZonedTime): ClockTime => time.slice(11, 16);
export const localDay = (instant: number = Date.now()): Day => dayOf(toZonedTime(instant));

export function minuteOfDay(clock: ClockTime): number {
  return Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3, 5));
}

/**
 * When the phone's clock shows this time on this day. A time that daylight saving skips moves
 * forward, and one that it repeats is the first of the two.
 */
export function localInstant(day: Day, clock: ClockTime): number {
  const wall = Date.parse(day) + minuteOfDay(clock) * MINUTE_MS;
  const [earlier, later] = [offsetAt(wall - DAY_MS), offsetAt(wall + DAY_MS)];
  const holds = (offset: number): boolean => offsetAt(wall - offset * MINUTE_MS) === offset;
  return wall - (holds(earlier) || !holds(later) ? earlier : later) * MINUTE_MS;
}

export function addDays(day: Day, count: number): Day {
  return dayOf(new Date(Date.parse(day) + count * DAY_MS).toISOString());
}

export const daysBetween = (from: Day, to: Day): number =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;
