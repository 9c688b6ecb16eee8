import type { Targets } from '@/features/profiles/domain/targets';
import { DAY_MS } from '@/shared/utils/days';

import { CATEGORIES, type Category, type Danger, type Standing } from './category';
import { KINDS } from './kinds';
import type { LoggedReading, ReadingType, SugarTiming } from './reading';
import { decide, type Facts, type Rule } from './rules';

export type Assessable = Pick<LoggedReading, 'type' | 'values' | 'dayTotal'> & SugarTiming;

export function factsOf({ type, values, context, hoursAfter, dayTotal }: Assessable): Facts {
  const { fields, pairedWith } = KINDS[type];
  const amount = values[fields[0].key];
  return {
    amount,
    secondAmount: pairedWith && values[pairedWith],
    dayTotal: dayTotal ?? amount,
    offScale: values.offScale,
    context,
    hoursAfter,
  };
}

const STANDINGS: Partial<Record<Category, Standing>> = {
  veryLow: 'below',
  low: 'below',
  belowGoal: 'below',
  normal: 'within',
  atGoal: 'within',
  goalReached: 'within',
};

interface Rulebook {
  category: Rule<Category>[];
  standing: Rule<Standing>[];
}

// Exports assess many thousands of readings against the same targets.
const rulebooks = new WeakMap<Targets, Partial<Record<ReadingType, Rulebook>>>();

export function rulebookFor(type: ReadingType, targets: Targets): Rulebook {
  const known = rulebooks.get(targets) ?? {};
  if (known[type]) return known[type];
  const category = KINDS[type].categoryRules?.(targets) ?? [];
  const standing =
    KINDS[type].standingRules?.(targets) ??
    category.map(({ when, then }) => ({ when, then: STANDINGS[then] ?? 'above' }));
  rulebooks.set(targets, { ...known, [type]: { category, standing } });
  return { category, standing };
}

/** Categories are worked out whenever they are shown, and never stored. */
export function categoryOf(reading: Assessable, targets: Targets): Category {
  return decide(rulebookFor(reading.type, targets).category, factsOf(reading)) ?? 'logged';
}

/** "Normal", or "Total: Normal" where the category says nothing of the reading's other numbers. */
export function labelCategory(type: ReadingType, category: Category): string {
  const { ratedPart } = KINDS[type];
  return `${ratedPart ? `${ratedPart}: ` : ''}${CATEGORIES[category].label}`;
}

/** Undefined where the type has no target. */
export function standingOf(reading: Assessable, targets: Targets): Standing | undefined {
  return decide(rulebookFor(reading.type, targets).standing, factsOf(reading));
}

/** Set when the reading is critical. */
export function dangerOf(reading: Assessable): Danger | undefined {
  return decide(KINDS[reading.type].dangerRules ?? [], factsOf(reading));
}

/** The banner asks how the person feels now, which a reading from over a day ago cannot. */
export function bannerFor(
  reading: Assessable & Pick<LoggedReading, 'takenAt'>,
  now: number,
): Danger | undefined {
  return now - Date.parse(reading.takenAt) <= DAY_MS ? dangerOf(reading) : undefined;
}
