import { EVERY_DAY } from '@/features/medicines/domain/medicine';
import { typicalClock } from '@/features/readings/domain/habit';
import { MEALS, type Meal, type SugarTiming } from '@/features/readings/domain/reading';
import type { LiveRecord } from '@/shared/records/record';
import {
  addDays,
  clockOf,
  dayOf,
  type ClockTime,
  type Day,
  type ZonedTime,
} from '@/shared/utils/days';

export const TESTED_TYPES = ['glucose', 'bp', 'weight'] as const;
export type TestedType = (typeof TESTED_TYPES)[number];

/** What is measured. Only sugar has a timing. */
export interface Tested extends SugarTiming {
  type: TestedType;
}

/** What the person chooses about one test of their routine. */
export interface TestPlan extends Tested {
  times: ClockTime[];
  /** 0 is Sunday. */
  days: number[];
  /** Inclusive. */
  endDate?: Day;
}

export interface RoutineTest extends TestPlan, LiveRecord {
  profileId: string;
  /** When its times were chosen. It asks for nothing before that. */
  setAt: ZonedTime;
}

/** The same for two tests of the same thing. */
export const testedKey = ({ type, context, meal, hoursAfter }: Tested): string =>
  [type, context, meal, hoursAfter].join('.');

export const hasEnded = ({ endDate }: TestPlan, today: Day): boolean =>
  endDate !== undefined && endDate < today;

/** A test of this thing on every day, at the time that is typical of it. */
export const dailyTest = (tested: Tested): TestPlan => ({
  ...tested,
  times: [tested.type === 'glucose' ? typicalClock(tested) : '07:00'],
  days: EVERY_DAY,
});

export interface StartingPoint {
  name: string;
  tests: TestPlan[];
}

export function startingPoints(now: ZonedTime): StartingPoint[] {
  const fasting = dailyTest({ type: 'glucose', context: 'fasting' });
  const afterMeals = (Object.keys(MEALS) as Meal[]).map((meal) =>
    dailyTest({ type: 'glucose', context: 'afterMeal', meal }),
  );
  const [morning, evening] = ['07:00', '19:00'];
  // Seven whole days, so today counts only while its morning lies ahead.
  const endDate = addDays(dayOf(now), clockOf(now) <= morning ? 6 : 7);
  return [
    { name: 'Fasting sugar each morning', tests: [fasting] },
    { name: 'Fasting sugar and sugar after each meal', tests: [fasting, ...afterMeals] },
    {
      name: 'Pressure morning and evening for 7 days',
      tests: [{ type: 'bp', times: [morning, evening], days: EVERY_DAY, endDate }],
    },
  ];
}

/** Those of the tests that the routine does not already have. */
export const missingFrom = (
  routine: readonly TestPlan[],
  tests: readonly TestPlan[],
  today: Day,
): TestPlan[] =>
  tests.filter(
    (test) => !routine.some((had) => testedKey(had) === testedKey(test) && !hasEnded(had, today)),
  );

/** What keeps a test from being saved, by field. */
export function faultsOf(plan: TestPlan, today: Day): { days?: string; endDate?: string } {
  return {
    ...(plan.days.length === 0 && { days: 'Choose at least one day' }),
    ...(hasEnded(plan, today) && { endDate: 'The end date has already passed' }),
  };
}
