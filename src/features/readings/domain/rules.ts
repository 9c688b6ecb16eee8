import type { OffScale, SugarContext } from './reading';

/**
 * Categories are rules written as data, so that one definition serves both `decide` here and
 * the SQL that filters and counts by category.
 */
export interface Facts {
  /** The main number in its stored unit; systolic for pressure. */
  amount?: number;
  /** Diastolic. */
  secondAmount?: number;
  dayTotal?: number;
  offScale?: OffScale;
  context?: SugarContext;
  hoursAfter?: number;
}

/** A comparison with a missing fact is false. */
export type Condition =
  | readonly [fact: keyof Facts, is: '<' | '<=' | '>' | '>=' | '=', value: number | string]
  | { all: readonly Condition[] }
  | { any: readonly Condition[] };

export const ALWAYS: Condition = { all: [] };

export interface Rule<Outcome> {
  when: Condition;
  then: Outcome;
}

export function holds(condition: Condition, facts: Facts): boolean {
  if ('all' in condition) return condition.all.every((part) => holds(part, facts));
  if ('any' in condition) return condition.any.some((part) => holds(part, facts));
  const [name, is, value] = condition;
  const fact = facts[name];
  if (fact === undefined) return false;
  if (fact === value) return is.endsWith('=');
  return is.startsWith(fact < value ? '<' : '>');
}

/** The outcome of the first rule that holds. */
export function decide<Outcome>(
  rules: readonly Rule<Outcome>[],
  facts: Facts,
): Outcome | undefined {
  return rules.find((rule) => holds(rule.when, facts))?.then;
}
