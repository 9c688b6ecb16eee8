import { HOUR_MS } from '@/shared/utils/days';

import type { ReadingEntry, SugarTiming } from './reading';

export interface TestReminder {
  at: number;
  timing: SugarTiming & { hoursAfter: 1 | 2 };
}

/** The after-meal tests that can still follow a meal or a before-meal reading. */
export function testRemindersAfter(
  { type, context, meal, takenAt }: Omit<ReadingEntry, 'values' | 'tags'>,
  now: number,
): TestReminder[] {
  if (type !== 'meal' && !(type === 'glucose' && context === 'beforeMeal')) return [];
  return ([1, 2] as const)
    .map((hoursAfter): TestReminder => ({
      at: Date.parse(takenAt) + hoursAfter * HOUR_MS,
      timing: { context: 'afterMeal', meal, hoursAfter },
    }))
    .filter(({ at }) => at > now);
}
