import {
  DEFAULT_TARGETS,
  SUGAR_TARGET_LIMITS,
  sugarTargetFaults,
  type Targets,
} from '@/features/profiles/domain/targets';
import { checkInScale } from '@/features/readings/domain/entryChecks';
import type { SugarTiming } from '@/features/readings/domain/reading';
import {
  formatStored,
  HBA1C_SCALES,
  plainScale,
  SUGAR_SCALES,
  WEIGHT_SCALES,
  type Scale,
  type Units,
} from '@/features/readings/domain/scale';

export type TargetKey = keyof Targets;
export type TypedTargets = Record<TargetKey, string>;

interface TargetField {
  /** Where the label is the start of a sentence, the number in the box ends it. */
  label: string;
  /** What a message calls it. */
  name: string;
  scale(units: Units): Scale;
  /** The readings whose ranges a sugar maximum moves. */
  timing?: SugarTiming;
}

function sugarScale({ unitGlucose }: Units): Scale {
  const scale = SUGAR_SCALES[unitGlucose];
  const shown = (mgdl: number): number => Number(formatStored(mgdl, scale));
  return { ...scale, min: shown(SUGAR_TARGET_LIMITS.min), max: shown(SUGAR_TARGET_LIMITS.max) };
}

export const TARGET_FIELDS: Record<TargetKey, TargetField> = {
  glucoseFastingMin: {
    label: 'Sugar is low when it is below',
    name: 'limit for low sugar',
    scale: sugarScale,
  },
  glucoseFastingMax: {
    label: 'Fasting target is up to',
    name: 'fasting target',
    scale: sugarScale,
    timing: { context: 'fasting' },
  },
  glucosePostMax: {
    label: 'After-meal target is below',
    name: 'after-meal target',
    scale: sugarScale,
    timing: { context: 'afterMeal' },
  },
  glucoseBeforeMealMax: {
    label: 'Before-meal target is up to',
    name: 'before-meal target',
    scale: sugarScale,
    timing: { context: 'beforeMeal' },
  },
  glucoseTwoHourMax: {
    label: 'Target 2 hours after a meal is below',
    name: 'target for 2 hours after a meal',
    scale: sugarScale,
    timing: { context: 'afterMeal', hoursAfter: 2 },
  },
  glucoseBedtimeMax: {
    label: 'Bedtime target is below',
    name: 'bedtime target',
    scale: sugarScale,
    timing: { context: 'bedtime' },
  },
  sysMax: {
    label: 'Systolic (upper) target is below',
    name: 'systolic target',
    scale: () => plainScale('mmHg', 90, 180),
  },
  diaMax: {
    label: 'Diastolic (lower) target is below',
    name: 'diastolic target',
    scale: () => plainScale('mmHg', 50, 120),
  },
  hba1cMax: {
    label: 'HbA1c target is below',
    name: 'HbA1c target',
    scale: (units) => HBA1C_SCALES[units.unitHba1c ?? 'percent'],
  },
  weightGoal: {
    label: 'Weight goal',
    name: 'weight goal',
    scale: (units) => WEIGHT_SCALES[units.unitWeight],
  },
  waterGoalMl: {
    label: 'Water goal for a day',
    name: 'water goal',
    scale: () => plainScale('ml', 100, 10_000),
  },
};

const TARGET_KEYS = Object.keys(TARGET_FIELDS) as TargetKey[];

export const isOptional = (key: TargetKey): boolean => DEFAULT_TARGETS[key] === undefined;

export function typedTargetsOf(targets: Targets, units: Units): TypedTargets {
  const entries = TARGET_KEYS.map((key) => {
    const target = targets[key];
    return [key, target === undefined ? '' : formatStored(target, TARGET_FIELDS[key].scale(units))];
  });
  return Object.fromEntries(entries) as TypedTargets;
}

/** A target whose text still reads as in `base` keeps its exact stored value. */
export function readTargets(
  typed: TypedTargets,
  base: Targets,
  units: Units,
): { targets: Targets; problems: Partial<TypedTargets> } {
  const untouched = typedTargetsOf(base, units);
  const changes: Partial<Targets> = {};
  const problems: Partial<TypedTargets> = {};
  for (const key of TARGET_KEYS) {
    const text = typed[key].trim();
    if (text === untouched[key]) continue;
    const result =
      text === '' && isOptional(key)
        ? { stored: undefined }
        : checkInScale('The target', text, TARGET_FIELDS[key].scale(units));
    if ('stored' in result) changes[key] = result.stored;
    else problems[key] = result.problem;
  }
  const targets = { ...base, ...changes };
  for (const key of Object.keys(sugarTargetFaults(targets)) as TargetKey[]) {
    problems[key] ??= `The target must be higher than the ${TARGET_FIELDS.glucoseFastingMin.name}`;
  }
  if (targets.sysMax <= targets.diaMax)
    problems.sysMax ??= 'Systolic must be higher than diastolic';
  return { targets, problems };
}
