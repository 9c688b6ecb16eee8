import { createSignal } from '@/shared/utils/signal';

/** Whether eight in the evening is shown as "8:00 pm" or as "20:00". */
export type HourStyle = '12' | '24';

export interface Clock {
  /** Such as `Asia/Kolkata`. Unset, it is the JavaScript engine's own zone. */
  timeZone?: string;
  hourStyle: HourStyle;
}

// Rules and the server import this file, so it asks the phone nothing. `phoneClock` hands that in.
let clock: Clock = { hourStyle: '24' };

/** Fires after the time zone or the hour style has changed. */
export const clockChanged = createSignal();

/** The same object until the clock changes. */
export const currentClock = (): Clock => clock;

export function setClock(next: Clock): void {
  if (next.timeZone === clock.timeZone && next.hourStyle === clock.hourStyle) return;
  clock = next;
  clockChanged.emit();
}
