import type { SugarContext, SugarTiming } from '@/features/readings/domain/reading';
import type { ClockTime } from '@/shared/utils/days';

import {
  AFTER_WORDS,
  BEDTIME_WORDS,
  BEFORE_WORDS,
  CONTROL_WORDS,
  DAY_PART_WORDS,
  FASTING_WORDS,
  FILLER_WORDS,
  HOUR_WORDS,
  MEAL_WORDS,
  MINUTE_WORDS,
  RANDOM_WORDS,
  UNMARKED_WORDS,
} from '../words/contextWords';
import { KETONE_WORDS, SUGAR_WORDS, VALUE_WORDS } from '../words/headingWords';
import { plainWords, type Phrases } from '../words/phrases';
import { withoutUnits } from './sugarCell';

export interface Meaning extends SugarTiming {
  /** From a word such as "morning". */
  roughTime?: ClockTime;
}

interface ReadWords {
  meaning: Meaning;
  /** False when any word is strange: "after walk" and "non-fasting" must not pass for a context. */
  understood: boolean;
}

export const saysWhen = ({ context, meal, roughTime }: Meaning): boolean =>
  Boolean(context ?? meal ?? roughTime);

/** Reads "Post-meal", "2 h nach dem Mittagessen", "Fasting glucose (mg/dL)" and the like. */
export function readContext(text: string): ReadWords {
  let rest = plainWords(withoutUnits(text)).replace(
    /\b(pre|post|before|after)(?=meal|prandial|breakfast|lunch|dinner|bed)/g,
    '$1 ',
  );
  if (UNMARKED_WORDS.match(rest)) return { meaning: {}, understood: true };

  function take(words: Phrases): boolean {
    const found = words.occurIn(rest);
    if (found) rest = words.removeFrom(rest);
    return found;
  }
  function takeHours(): number | undefined {
    const [count] = /\d+(?: \d+)?/.exec(rest) ?? [];
    const perHour = count && (take(HOUR_WORDS) ? 1 : take(MINUTE_WORDS) && 60);
    if (!count || !perHour) return undefined;
    rest = plainWords(rest.replace(count, ''));
    return Number(count.replace(' ', '.')) / perHour;
  }

  const standalone = (
    [
      ['fasting', FASTING_WORDS],
      ['bedtime', BEDTIME_WORDS],
      ['random', RANDOM_WORDS],
    ] as const
  ).find(([, words]) => take(words))?.[0];
  const meal = MEAL_WORDS.find(([, words]) => take(words))?.[0];
  const roughTime = DAY_PART_WORDS.find(([, words]) => take(words))?.[0];
  const hours = takeHours();
  const hoursAfter = hours === 1 || hours === 2 ? hours : undefined;
  const before = take(BEFORE_WORDS);
  const after = !before && take(AFTER_WORDS);
  const afterMeal = after || (hoursAfter && !before);
  const context: SugarContext | undefined =
    standalone ?? (before ? 'beforeMeal' : afterMeal ? 'afterMeal' : undefined);

  for (const words of [FILLER_WORDS, SUGAR_WORDS, VALUE_WORDS]) take(words);
  const contradictory = (standalone && after) || (hours !== undefined && !context);
  return {
    meaning: { context, meal, hoursAfter, roughTime },
    understood: !contradictory && rest === '',
  };
}

export const IN_BRACKETS = /\(.*?\)|\[.*?\]/g;

/** A heading may add something in brackets, as "Fasting (70–100)" does. */
export function readHeading(heading: string): ReadWords {
  const whole = readContext(heading);
  return whole.understood ? whole : readContext(heading.replace(IN_BRACKETS, ' '));
}

export const NOT_SUGAR = {
  noValue: 'no sugar value',
  control: 'control solution',
  ketone: 'ketones',
  other: 'another kind of record',
};
export type NotSugar = keyof typeof NOT_SUGAR;

/** A mark speaks of the test itself. A tag or a note counts only when that is all it says. */
export function testOfSomethingElse(
  text: string,
  is: 'mark' | 'tag' | 'note',
): NotSugar | undefined {
  const words = plainWords(text);
  // "Control solution, level 2" names a test. "Good control" and "ketones present" do not.
  const names = (test: Phrases): boolean =>
    test.occurIn(words) &&
    readContext(test.removeFrom(words).replace(/\d|β|\b(beta|low|normal|high)\b/g, '')).understood;
  if (is === 'mark')
    return names(KETONE_WORDS) ? 'ketone' : names(CONTROL_WORDS) ? 'control' : undefined;
  // A note of one word, such as "Kontrolle", is more often a check-up.
  const specific = is === 'tag' || / |lo?e?sung|vloeistof/.test(words);
  return specific && CONTROL_WORDS.match(words) ? 'control' : undefined;
}
