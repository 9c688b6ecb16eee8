import type { Meal } from '@/features/readings/domain/reading';
import { describeTiming } from '@/features/readings/domain/wording';
import { DAY_MS, HOUR_MS } from '@/shared/utils/days';

import { readTimeCell, type TimeOfDay } from './cells/timeCell';
import { readWhen, saysWhen, type When } from './cells/whenCell';
import { cite, type Fault } from './outcome';
import type { Ask } from './questions';
import { remembering, toNarrow } from './words/phrases';

// Each of these falls within the twelve hours that start at its hour here.
const MEAL_FROM: Record<Meal, number> = { breakfast: 3, lunch: 7, dinner: 15 };
const FROM = { morning: 1, noon: 7, afternoon: 12, night: 18 };
const NIGHT = '22:00';
const HALVES = { written: 'Morning', other: 'Afternoon or evening', mixed: 'Some of each' };
const AROUND_NOON = { ...HALVES, written: 'Midday', other: 'After midnight' };

function earliestHour({ context, meal, roughTime }: When): number | undefined {
  if (roughTime === '12:00') return FROM.noon;
  if (roughTime === NIGHT || context === 'bedtime') return FROM.night;
  if (roughTime) return roughTime < '12:00' ? FROM.morning : FROM.afternoon;
  return context === 'fasting' ? FROM.morning : meal && MEAL_FROM[meal];
}

/** A 24-hour clock shows in times such as 08:00 and 19:05. One of them among many proves nothing. */
function isTwentyFourHour(times: readonly string[]): boolean {
  const bare = times.filter((text) => !/[ap]\.?\s?m/i.test(text) && readTimeCell(text));
  const plain = bare.filter((text) => toNarrow(text)[0] === '0' || !readTimeCell(text)?.eitherHalf);
  return plain.length > 0 && plain.length * 4 >= bare.length;
}

type TimeReader = (text: string, when: When, line: number) => TimeOfDay | Fault | undefined;

/** Gives undefined for a word such as "Morning". `times` show how the column is written. */
export function timeReader(
  ask: Ask,
  column: number,
  times: readonly string[] | '24-hour',
): TimeReader {
  const timeOf = remembering(readTimeCell);
  const twentyFourHour = times === '24-hour' || isTwentyFourHour(times);
  return (text, when, line) => {
    const time = timeOf(text);
    if (!time) {
      const word = readWhen(text);
      if (!saysWhen(word) || word.hoursAfter) return { problem: `${cite(text)} is not a time` };
      return word.roughTime === NIGHT
        ? { problem: `${cite(text)} could be before or after midnight. Write the time` }
        : undefined;
    }
    const hour = Math.floor(time.sinceMidnightMs / HOUR_MS);
    const from = earliestHour(when);
    const fits = from === undefined ? twentyFourHour : (hour - from + 24) % 24 < 12;
    if (!time.eitherHalf || times === '24-hour' || fits) return time;

    const timing = from && describeTiming(when)?.toLowerCase();
    const answer = ask({
      key: `half/${from ?? `column ${column}`}/${hour === 12}`,
      title: `When in the day are times such as ${cite(text)}${timing ? ` (${timing})` : ''}?`,
      hint: `The time on line ${line} has no AM or PM.`,
      options: hour === 12 ? AROUND_NOON : HALVES,
    });
    if (answer === 'mixed') return { problem: `${cite(text)} needs AM or PM. Add it in the file` };
    return answer === 'written'
      ? time
      : { sinceMidnightMs: (time.sinceMidnightMs + DAY_MS / 2) % DAY_MS };
  };
}
