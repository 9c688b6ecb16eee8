import { nameHour } from '@/shared/utils/dateWords';

import type { StretchAverage } from './series';

const PART_HOURS = 6;

interface DayPart {
  /** "06:00–12:00" or "6 am–12 pm". */
  hours: string;
  average: number;
}

/** Gathers hourly averages into the quarters of the day that have a number. */
export function dayParts(hourly: readonly StretchAverage[]): DayPart[] {
  return [0, 6, 12, 18].flatMap((start) => {
    const end = start + PART_HOURS;
    const within = hourly.filter(({ minute }) => minute >= start * 60 && minute < end * 60);
    const measured = within.reduce((sum, hour) => sum + hour.measured, 0);
    const total = within.reduce((sum, hour) => sum + hour.amount * hour.measured, 0);
    return measured > 0
      ? [{ hours: `${nameHour(start)}–${nameHour(end)}`, average: total / measured }]
      : [];
  });
}
