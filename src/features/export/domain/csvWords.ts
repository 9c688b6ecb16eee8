import type { Category } from '@/features/readings/domain/category';
import type { Meal, ReadingType, SugarContext } from '@/features/readings/domain/reading';
import type { Units } from '@/features/readings/domain/scale';

// These words are the file format: people keep old exports and build spreadsheets on them.
// Add to them, but never change one, whatever the screens come to say.

export const CSV_TYPES: Record<ReadingType, string> = {
  glucose: 'Blood sugar',
  bp: 'Blood pressure',
  weight: 'Weight',
  heartRate: 'Heart rate',
  water: 'Water',
  hba1c: 'HbA1c',
  cholesterol: 'Cholesterol',
  spo2: 'Oxygen level',
  insulin: 'Insulin',
  meal: 'Meal',
  steps: 'Steps',
};

export const STORED_UNITS: Units = { unitGlucose: 'mgdl', unitWeight: 'kg' };

/** A unit's word, and how it differs from `STORED_UNITS`. */
type CsvUnit = readonly [word: string, choice?: Partial<Units>];

/** The units of each type's main number, the stored one first. */
export const CSV_UNITS: Record<ReadingType, readonly [CsvUnit, ...CsvUnit[]]> = {
  glucose: [['mg/dL'], ['mmol/L', { unitGlucose: 'mmol' }]],
  bp: [['mmHg']],
  weight: [['kg'], ['lb', { unitWeight: 'lb' }]],
  heartRate: [['bpm']],
  water: [['ml']],
  hba1c: [['%'], ['mmol/mol', { unitHba1c: 'mmolMol' }]],
  cholesterol: [['mg/dL'], ['mmol/L', { unitCholesterol: 'mmol' }]],
  spo2: [['%']],
  insulin: [['units']],
  meal: [['g']],
  steps: [['steps']],
};

export function csvUnit(type: ReadingType, units: Units): string {
  const [stored, ...others] = CSV_UNITS[type];
  const chosen = others.find(([, choice = {}]) =>
    Object.entries(choice).every(([name, value]) => units[name as keyof Units] === value),
  );
  return (chosen ?? stored)[0];
}

export const CSV_CONTEXTS: Record<SugarContext, string> = {
  fasting: 'Fasting',
  beforeMeal: 'Before meal',
  afterMeal: 'After meal',
  bedtime: 'Bedtime',
  random: 'Random',
};

export const CSV_MEALS: Record<Meal, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
};

export const CSV_CATEGORIES: Record<Category, string> = {
  logged: 'Logged',
  normal: 'Normal',
  atGoal: 'At goal',
  goalReached: 'Goal reached',
  belowGoal: 'Below goal',
  aboveGoal: 'Above goal',
  elevated: 'Elevated',
  preDiabetic: 'Pre-diabetic',
  borderline: 'Borderline',
  stage1: 'Stage 1',
  stage2: 'Stage 2',
  high: 'High',
  low: 'Low',
  veryLow: 'Very low',
  crisis: 'Crisis',
};
