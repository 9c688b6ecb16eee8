import type { SugarTiming } from '@/features/readings/domain/reading';
import type { ClockTime } from '@/shared/utils/days';

import { NOT_SUGAR, SUGAR, VALUE } from '../words/measureWords';
import { plainWords, type Phrases } from '../words/phrases';
import * as WORDS from '../words/whenWords';
import { holdsNothing } from './numberCell';

export interface When extends SugarTiming {
  /** From a word such as "morning". */
  roughTime?: ClockTime;
}

export const saysWhen = (when: When | undefined): when is When =>
  Boolean(when?.context ?? when?.meal ?? when?.roughTime);

const STANDALONE = [
  ['fasting', WORDS.FASTING],
  ['bedtime', WORDS.BEDTIME],
  ['random', WORDS.RANDOM],
] as const;

const spaced = (text: string): string =>
  plainWords(text).replace(
    /\b(pre|post|before|after)(?=meal|prandial|breakfast|lunch|dinner|bed)/g,
    '$1 ',
  );

/** Undefined unless every word is accounted for: "after walk" and "non-fasting" say nothing. */
function readPhrase(words: string, needsFood: boolean): When | undefined {
  let rest = words;
  function take(list: Phrases): boolean {
    const found = list.occurIn(rest);
    if (found) rest = list.removeFrom(rest);
    return found;
  }
  function takeHours(): number | undefined {
    const [count] = /\d+(?: \d+)?/.exec(rest) ?? [];
    const perHour = count && (take(WORDS.HOUR) ? 1 : take(WORDS.MINUTE) && 60);
    if (!count || !perHour) return undefined;
    rest = plainWords(rest.replace(count, ''));
    return Number(count.replace(' ', '.')) / perHour;
  }

  const standalone = STANDALONE.find(([, list]) => take(list))?.[0];
  const meal = WORDS.MEAL.find(([, list]) => take(list))?.[0];
  const roughTime = WORDS.DAY_PART.find(([, list]) => take(list))?.[0];
  const hours = takeHours();
  const hoursAfter = hours === 1 || hours === 2 ? hours : undefined;
  const before = take(WORDS.BEFORE);
  const after = !before && (take(WORDS.AFTER) || hoursAfter !== undefined);
  const relative = before ? 'beforeMeal' : after ? 'afterMeal' : undefined;
  const food = (relative !== undefined || meal !== undefined) && take(WORDS.FOOD);
  take(WORDS.JOINING);

  const unclear =
    (standalone && after) ||
    (hours !== undefined && !relative) ||
    (needsFood && relative && !standalone && !meal && !food);
  const context = standalone ?? relative;
  return rest === '' && !unclear ? { context, meal, hoursAfter, roughTime } : undefined;
}

/** Reads a mark or a heading: "Post-meal", "2 h nach dem Mittagessen", "Fasting glucose". */
export function readWhen(text: string): When | undefined {
  const words = spaced(text);
  if (WORDS.UNMARKED.match(words)) return {};
  return readPhrase(VALUE.removeFrom(SUGAR.removeFrom(words)), false);
}

export const mentionsWhen = (text: string): boolean =>
  [WORDS.FASTING, WORDS.BEDTIME, WORDS.BEFORE, WORDS.AFTER].some((one) =>
    one.occurIn(spaced(text)),
  );

/** A tag can be about anything, so it must spell its context out: "after" alone is not one. */
export const readWhenInTag = (tag: string): When | undefined =>
  [readPhrase(spaced(tag), true)].find(saysWhen);

/** "Control solution, level 2" and "Blood ketone" are such records. "Good control" is not. */
export const namesOtherRecord = (text: string): boolean =>
  [WORDS.CONTROL, NOT_SUGAR].some((list) => {
    const words = plainWords(text);
    const rest = list.removeFrom(words).replace(/\d|β|\b(beta|low|normal|high)\b/g, '');
    return list.occurIn(words) && readWhen(rest) !== undefined;
  });

export const isTicked = (cell: string): boolean =>
  !holdsNothing(cell) && (plainWords(cell) === '' || WORDS.TICK.match(plainWords(cell)));

export const isTick = (cell: string): boolean =>
  isTicked(cell) || WORDS.UNTICKED.match(plainWords(cell));
