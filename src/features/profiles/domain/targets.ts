/** Sugar in mg/dL, pressure in mmHg, weight in kg. */
export interface Targets {
  sysMax: number;
  diaMax: number;
  glucoseFastingMin: number;
  /** "Up to": the value itself is within target. */
  glucoseFastingMax: number;
  /** "Below": the value itself is above target. */
  glucosePostMax: number;
  /** "Up to". Unset, it follows the fasting maximum. */
  glucoseBeforeMealMax?: number;
  /** "Below". Unset, these two follow the after-meal maximum. */
  glucoseTwoHourMax?: number;
  glucoseBedtimeMax?: number;
  /** "Below", in %. Unset, HbA1c is held against its Normal range. */
  hba1cMax?: number;
  weightGoal?: number;
  waterGoalMl: number;
}

export const DEFAULT_TARGETS: Targets = {
  sysMax: 120,
  diaMax: 80,
  glucoseFastingMin: 70,
  glucoseFastingMax: 99,
  glucosePostMax: 140,
  waterGoalMl: 2000,
};

export const SUGAR_MAXIMA = [
  'glucoseFastingMax',
  'glucosePostMax',
  'glucoseBeforeMealMax',
  'glucoseTwoHourMax',
  'glucoseBedtimeMax',
] as const;

/** Narrow enough that a slip of the finger cannot turn a dangerous reading green. */
export const SUGAR_TARGET_LIMITS = { min: 54, max: 250 };

type SugarTargetFault = 'outOfLimits' | 'notAboveMinimum';

export function sugarTargetFaults(
  targets: Targets,
): Partial<Record<keyof Targets, SugarTargetFault>> {
  const faults: Partial<Record<keyof Targets, SugarTargetFault>> = {};
  for (const key of ['glucoseFastingMin', ...SUGAR_MAXIMA] as const) {
    const target = targets[key];
    if (target === undefined) continue;
    const whole = Math.round(target);
    if (whole < SUGAR_TARGET_LIMITS.min || whole > SUGAR_TARGET_LIMITS.max)
      faults[key] = 'outOfLimits';
    else if (key !== 'glucoseFastingMin' && whole <= Math.round(targets.glucoseFastingMin)) {
      faults[key] = 'notAboveMinimum';
    }
  }
  return faults;
}
