export const TIMES_OF_DAY = { morning: 'Morning', afternoon: 'Afternoon', evening: 'Evening' };
export type TimeOfDay = keyof typeof TIMES_OF_DAY;

export const TIME_OF_DAY_ORDER = Object.keys(TIMES_OF_DAY) as TimeOfDay[];

/** The hour at which each begins. The evening runs on past midnight. */
export const STARTS = { morning: 4, afternoon: 12, evening: 17 };

export function timeOfDayAt(hour: number): TimeOfDay {
  if (hour < STARTS.morning || hour >= STARTS.evening) return 'evening';
  return hour < STARTS.afternoon ? 'morning' : 'afternoon';
}

export const hoursOf = (time: TimeOfDay): number[] =>
  Array.from({ length: 24 }, (_, hour) => hour).filter((hour) => timeOfDayAt(hour) === time);
