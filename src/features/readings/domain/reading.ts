import type { LiveRecord } from '@/shared/records/record';
import type { ZonedTime } from '@/shared/utils/days';

/** In the order that screens list them. */
export const READING_TYPES = [
  'glucose',
  'bp',
  'weight',
  'heartRate',
  'water',
  'hba1c',
  'cholesterol',
  'spo2',
  'insulin',
  'meal',
  'steps',
] as const;
export type ReadingType = (typeof READING_TYPES)[number];

export const CONTEXTS = {
  fasting: 'Fasting',
  beforeMeal: 'Before meal',
  afterMeal: 'After meal',
  bedtime: 'Bedtime',
  random: 'Random',
};
export type SugarContext = keyof typeof CONTEXTS;

export const MEALS = { breakfast: 'Breakfast', lunch: 'Lunch', dinner: 'Dinner' };
export type Meal = keyof typeof MEALS;

/** What a meter shows when the sugar is beyond what it can measure. */
export type OffScale = 'HI' | 'LO';

export type NumberKey =
  | 'sys'
  | 'dia'
  | 'pulse'
  | 'mgdl'
  | 'bpm'
  | 'kg'
  | 'ml'
  | 'percent'
  | 'total'
  | 'ldl'
  | 'hdl'
  | 'trig'
  | 'units'
  | 'carbsG'
  | 'count';

/** Which of these a reading has depends on its type; see `kinds/`. */
export interface ReadingValues extends Partial<Record<NumberKey, number>> {
  /** Sugar, in place of `mgdl`. */
  offScale?: OffScale;
  /** HbA1c typed in mmol/mol, or cholesterol in mmol/L, which reads back that way. */
  typedIn?: 'mmolMol' | 'mmol';
  /** The kind of insulin. */
  kind?: string;
  foodIds?: string[];
}

/** When, in relation to meals, sugar was measured. */
export interface SugarTiming {
  context?: SugarContext;
  meal?: Meal;
  hoursAfter?: 1 | 2;
}

/** What a person, a file or a device says about a reading. */
export interface ReadingEntry extends SugarTiming {
  type: ReadingType;
  takenAt: ZonedTime;
  values: ReadingValues;
  note?: string;
  tags: string[];
  /** The foods of the meal before it were offered as tags, so its tags say which of them count. */
  foodsOffered?: true;
}

export const SOURCES = ['manual', 'health', 'ble', 'import'] as const;

export interface Reading extends ReadingEntry, LiveRecord {
  profileId: string;
  source: (typeof SOURCES)[number];
  sourceId?: string;
}

/** A reading as queries give it. Water also carries the day's total, which decides its category. */
export interface LoggedReading extends Reading {
  dayTotal?: number;
}

/** What lies longer than this before an after-meal reading belongs to another meal. */
export const MAX_HOURS_AFTER_MEAL = 4;

export const MAX_NOTE_LENGTH = 500;
export const MAX_KIND_LENGTH = 200;

/** Keeps only the parts of a timing that make sense for this type and context. */
export function timingFor(
  type: ReadingType,
  { context, meal, hoursAfter }: SugarTiming,
): SugarTiming {
  if (type !== 'glucose')
    return { context: undefined, meal: type === 'meal' ? meal : undefined, hoursAfter: undefined };
  return {
    context,
    meal: context === 'beforeMeal' || context === 'afterMeal' ? meal : undefined,
    hoursAfter: context === 'afterMeal' ? hoursAfter : undefined,
  };
}

/** Whether two timings have one context, and differ in no meal or hour that both name. */
export function timingsAgree(a: SugarTiming, b: SugarTiming): boolean {
  const agree = (key: 'meal' | 'hoursAfter'): boolean => !a[key] || !b[key] || a[key] === b[key];
  return a.context === b.context && agree('meal') && agree('hoursAfter');
}
