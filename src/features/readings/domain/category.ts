import type { Tone } from '@/shared/utils/tone';

/** `severity` orders categories when the worst one has to be named. */
export const CATEGORIES = {
  logged: { label: 'Logged', tone: 'grey', severity: 0 },
  normal: { label: 'Normal', tone: 'green', severity: 0 },
  atGoal: { label: 'At goal', tone: 'green', severity: 0 },
  goalReached: { label: 'Goal reached', tone: 'green', severity: 0 },
  belowGoal: { label: 'Below goal', tone: 'blue', severity: 1 },
  aboveGoal: { label: 'Above goal', tone: 'yellow', severity: 1 },
  elevated: { label: 'Elevated', tone: 'yellow', severity: 2 },
  preDiabetic: { label: 'Pre-diabetic', tone: 'yellow', severity: 2 },
  borderline: { label: 'Borderline', tone: 'yellow', severity: 2 },
  stage1: { label: 'Stage 1', tone: 'orange', severity: 3 },
  stage2: { label: 'Stage 2', tone: 'red', severity: 4 },
  high: { label: 'High', tone: 'red', severity: 4 },
  low: { label: 'Low', tone: 'blue', severity: 4 },
  veryLow: { label: 'Very low', tone: 'crimson', severity: 5 },
  crisis: { label: 'Crisis', tone: 'crimson', severity: 5 },
} satisfies Record<string, { label: string; tone: Tone; severity: number }>;

export type Category = keyof typeof CATEGORIES;

/** Where a reading lies against the person's target. */
export type Standing = 'below' | 'within' | 'above';

/** Which way a critical reading is dangerous. */
export const DANGERS = ['low', 'high'] as const;
export type Danger = (typeof DANGERS)[number];

export const EMERGENCY_POINTER = 'If you feel unwell, call your local emergency number.';

export const criticalMessage = (danger: Danger): string =>
  `This reading is very ${danger}. ${EMERGENCY_POINTER}`;
