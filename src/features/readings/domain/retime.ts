import {
  localInstant,
  offsetOf,
  toZonedTime,
  MINUTE_MS,
  type ClockTime,
  type Day,
  type ZonedTime,
} from '@/shared/utils/days';

/** Moves a reading to another day or time. One taken in another time zone stays in that zone. */
export function retime(takenAt: ZonedTime, day: Day, clock: ClockTime): ZonedTime {
  const offset = offsetOf(takenAt);
  const takenHere = offset === offsetOf(toZonedTime(Date.parse(takenAt)));
  if (takenHere) return toZonedTime(localInstant(day, clock));
  return toZonedTime(Date.parse(`${day}T${clock}Z`) - offset * MINUTE_MS, offset);
}
