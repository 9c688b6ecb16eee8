const PART_HOURS = 6;

export interface DayPart {
  fromHour: number;
  toHour: number;
  average: number;
}

/** Gathers the totals of a few hours each into the quarters of the day that have a number. */
export function dayParts(
  hours: readonly { minute: number | null; measured: number; sum: number }[],
): DayPart[] {
  return [0, 6, 12, 18].flatMap((fromHour) => {
    const toHour = fromHour + PART_HOURS;
    const within = hours.filter(
      ({ minute }) => minute !== null && minute >= fromHour * 60 && minute < toHour * 60,
    );
    const measured = within.reduce((count, hour) => count + hour.measured, 0);
    const sum = within.reduce((total, hour) => total + hour.sum, 0);
    return measured > 0 ? [{ fromHour, toHour, average: sum / measured }] : [];
  });
}
