import type { Targets } from '@/features/profiles/domain/targets';

import type { Category } from '../category';
import { firstShownFrom, ladderBands, ladderRules, lastShownBelow, type Ladder } from '../ladder';
import type { SugarTiming } from '../reading';
import { ALWAYS, holds, type Condition, type Rule } from '../rules';
import { formatInUnit, SUGAR_SCALES, withUnit, type Units } from '../scale';
import type { ReadingKind } from './kind';

interface SugarTarget {
  when: Condition;
  max(targets: Targets): number;
  /** "Up to" the maximum, as opposed to "below" it. */
  inclusive: boolean;
  middle: Category;
  highFrom: number;
}

const FASTING = { inclusive: true, highFrom: 126 };
const AFTER_MEAL = { inclusive: false, middle: 'elevated', highFrom: 200 } as const;
const OTHERWISE: SugarTarget = {
  ...AFTER_MEAL,
  when: ALWAYS,
  max: (targets) => targets.glucosePostMax,
};

/** The first that fits a reading's timing applies. */
const SUGAR_TARGETS: SugarTarget[] = [
  {
    ...FASTING,
    when: ['context', '=', 'fasting'],
    middle: 'preDiabetic',
    max: (targets) => targets.glucoseFastingMax,
  },
  {
    ...FASTING,
    when: ['context', '=', 'beforeMeal'],
    middle: 'elevated',
    max: (targets) => targets.glucoseBeforeMealMax ?? targets.glucoseFastingMax,
  },
  {
    ...AFTER_MEAL,
    when: {
      all: [
        ['context', '=', 'afterMeal'],
        ['hoursAfter', '=', 2],
      ],
    },
    max: (targets) => targets.glucoseTwoHourMax ?? targets.glucosePostMax,
  },
  {
    ...AFTER_MEAL,
    when: ['context', '=', 'bedtime'],
    max: (targets) => targets.glucoseBedtimeMax ?? targets.glucosePostMax,
  },
  OTHERWISE,
];

const targetFor = (timing: SugarTiming): SugarTarget =>
  SUGAR_TARGETS.find(({ when }) => holds(when, timing)) ?? OTHERWISE;

// Readings and targets are compared as whole mg/dL, so a band that starts at 100 starts at 99.5.
const roundsTo = (whole: number): number => whole - 0.5;
const normalFrom = (targets: Targets): number => roundsTo(Math.round(targets.glucoseFastingMin));
const aboveFrom = (target: SugarTarget, targets: Targets): number =>
  roundsTo(Math.round(target.max(targets)) + (target.inclusive ? 1 : 0));

function ladderOf(target: SugarTarget, targets: Targets): Ladder {
  const above = aboveFrom(target, targets);
  return [
    { category: 'low' },
    { category: 'normal', from: normalFrom(targets) },
    { category: target.middle, from: above },
    { category: 'high', from: Math.max(above, roundsTo(target.highFrom)) },
  ];
}

function categoryRules(targets: Targets): Rule<Category>[] {
  return [
    { when: ['offScale', '=', 'HI'], then: 'high' },
    { when: ['offScale', '=', 'LO'], then: 'low' },
    ...SUGAR_TARGETS.flatMap((target) =>
      ladderRules(ladderOf(target, targets)).map(({ when, then }) => ({
        when: { all: [target.when, when] },
        then,
      })),
    ),
  ];
}

/** "70–99 mg/dL" before food, "70 to below 140 mg/dL" after it. */
export function describeSugarTarget(targets: Targets, units: Units, timing: SugarTiming): string {
  const scale = SUGAR_SCALES[units.unitGlucose];
  const target = targetFor(timing);
  const low = formatInUnit(firstShownFrom(normalFrom(targets), scale), scale);
  const above = aboveFrom(target, targets);
  const range = target.inclusive
    ? `${low}–${formatInUnit(lastShownBelow(above, scale), scale)}`
    : `${low} to below ${formatInUnit(firstShownFrom(above, scale), scale)}`;
  return withUnit(range, scale.unit);
}

export const sugar: ReadingKind = {
  label: 'Blood sugar',
  icon: 'droplet',
  fields: [
    { key: 'mgdl', label: 'Blood sugar', scale: (units) => SUGAR_SCALES[units.unitGlucose] },
  ],
  extras: ['offScale'],
  categoryRules,
  describeTarget: describeSugarTarget,
  dangerRules: [
    {
      when: {
        any: [
          ['offScale', '=', 'LO'],
          ['amount', '<', roundsTo(54)],
        ],
      },
      then: 'low',
    },
    {
      when: {
        any: [
          ['offScale', '=', 'HI'],
          ['amount', '>=', roundsTo(400)],
        ],
      },
      then: 'high',
    },
  ],
  bands: (targets, units, timing) =>
    ladderBands(ladderOf(targetFor(timing), targets), SUGAR_SCALES[units.unitGlucose]),
  targetBands: (targets, timing) => [
    { low: targets.glucoseFastingMin, high: targetFor(timing).max(targets) },
  ],
};
