import { HOUR_MS } from '@/shared/utils/days';

import type { ReadingEntry, SugarSlot } from './reading';

export interface TestReminder {
  at: number;
  slot: SugarSlot & { hoursAfter: 1 | 2 };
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
      slot: { context: 'afterMeal', meal, hoursAfter },
    }))
    .filter(({ at }) => at > now);
}
