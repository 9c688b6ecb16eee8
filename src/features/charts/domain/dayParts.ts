import type { StretchAverage } from './series';

const PARTS = ['Night', 'Morning', 'Afternoon', 'Evening'];
const PART_HOURS = 24 / PARTS.length;

export interface DayPart {
  name: string;
  /** "06:00–12:00". */
  hours: string;
  measured: number;
  average: number;
}

const clock = (hour: number): string => `${String(hour).padStart(2, '0')}:00`;

/** Gathers hourly averages into the quarters of the day that have a number. */
export function dayParts(hourly: readonly StretchAverage[]): DayPart[] {
  return PARTS.flatMap((name, index) => {
    const within = hourly.filter(({ minute }) => Math.floor(minute / 60 / PART_HOURS) === index);
    const measured = within.reduce((sum, hour) => sum + hour.measured, 0);
    if (measured === 0) return [];
    const total = within.reduce((sum, hour) => sum + hour.amount * hour.measured, 0);
    const hours = `${clock(index * PART_HOURS)}–${clock((index + 1) * PART_HOURS)}`;
    return [{ name, hours, measured, average: total / measured }];
  });
}
