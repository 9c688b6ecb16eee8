import { READING_TYPES, type ReadingType } from '../reading';
import { cholesterol, hba1c, heartRate, oxygen, weight } from './body';
import { insulin, meal, steps, water } from './daily';
import type { ReadingKind } from './kind';
import { pressure } from './pressure';
import { sugar } from './sugar';

export const KINDS: Record<ReadingType, ReadingKind> = {
  glucose: sugar,
  bp: pressure,
  weight,
  heartRate,
  water,
  hba1c,
  cholesterol,
  spo2: oxygen,
  insulin,
  meal,
  steps,
};

export const TYPE_OPTIONS = READING_TYPES.map((value) => ({ value, label: KINDS[value].label }));
