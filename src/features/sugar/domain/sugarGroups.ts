import type { Targets } from '@/features/profiles/domain/targets';
import type { ReadingFilter } from '@/features/readings/domain/filter';
import { CONTEXTS, type SugarContext, type SugarTiming } from '@/features/readings/domain/reading';
import type { Selection } from '@/features/readings/domain/selection';

/** Readings that share a target: a context, or the two-hour ones once they have their own. */
export type SugarGroup = SugarContext | 'twoHours';

export const SUGAR_GROUPS: SugarGroup[] = [
  'fasting',
  'beforeMeal',
  'afterMeal',
  'twoHours',
  'bedtime',
  'random',
];

export const hasTwoHourGroup = ({ glucoseTwoHourMax }: Targets): boolean =>
  glucoseTwoHourMax !== undefined;

export const nameGroup = (group: SugarGroup): string =>
  group === 'twoHours' ? '2 hours after' : CONTEXTS[group];

export const timingOf = (group: SugarGroup): SugarTiming =>
  group === 'twoHours' ? { context: 'afterMeal', hoursAfter: 2 } : { context: group };

export function selectGroup(
  { context = 'random', hoursAfter }: SugarTiming,
  filter: ReadingFilter,
  targets: Targets,
): Selection {
  const split = context === 'afterMeal' && hasTwoHourGroup(targets);
  return {
    filter: { ...filter, types: ['glucose'], contexts: [context] },
    only: split ? { hoursAfter: hoursAfter ? [2] : [1, null] } : undefined,
  };
}
