import type { SUGAR_MAXIMA, Targets } from '@/features/profiles/domain/targets';

import type { Category } from '../category';
import { firstShownFrom, ladderBands, ladderRules, lastShownBelow, type Ladder } from '../ladder';
import type { SugarTiming } from '../reading';
import { ALWAYS, holds, type Condition, type Rule } from '../rules';
import { formatInUnit, SUGAR_SCALES, withUnit, type Units } from '../scale';
import type { ReadingKind } from './kind';

interface SugarTarget {
  when: Condition;
  /** The setting for the maximum, and the one that it follows while unset. */
  own?: (typeof SUGAR_MAXIMA)[number];
  usual: 'glucoseFastingMax' | 'glucosePostMax';
  /** "Up to" the maximum, as opposed to "below" it. */
  inclusive: boolean;
  middle: Category;
  highFrom: number;
}

const FASTING = { usual: 'glucoseFastingMax', inclusive: true, highFrom: 126 } as const;
const AFTER_MEAL = {
  usual: 'glucosePostMax',
  inclusive: false,
  middle: 'elevated',
  highFrom: 200,
} as const;
const OTHERWISE: SugarTarget = {
  ...AFTER_MEAL,
  when: ALWAYS,
};

/** The first that fits a reading's timing applies. */
const SUGAR_TARGETS: SugarTarget[] = [
  {
    ...FASTING,
    when: ['context', '=', 'fasting'],
    middle: 'preDiabetic',
  },
  {
    ...FASTING,
    when: ['context', '=', 'beforeMeal'],
    middle: 'elevated',
    own: 'glucoseBeforeMealMax',
  },
  {
    ...AFTER_MEAL,
    when: {
      all: [
        ['context', '=', 'afterMeal'],
        ['hoursAfter', '=', 2],
      ],
    },
    own: 'glucoseTwoHourMax',
  },
  {
    ...AFTER_MEAL,
    when: ['context', '=', 'bedtime'],
    own: 'glucoseBedtimeMax',
  },
  OTHERWISE,
];

const targetFor = (timing: SugarTiming): SugarTarget =>
  SUGAR_TARGETS.find(({ when }) => holds(when, timing)) ?? OTHERWISE;

const maxOf = ({ own, usual }: SugarTarget, targets: Targets): number =>
  (own && targets[own]) ?? targets[usual];

// Readings and targets are compared as whole mg/dL, so a band that starts at 100 starts at 99.5.
const roundsTo = (whole: number): number => whole - 0.5;
const normalFrom = (targets: Targets): number => roundsTo(Math.round(targets.glucoseFastingMin));
const aboveFrom = (target: SugarTarget, targets: Targets): number =>
  roundsTo(Math.round(maxOf(target, targets)) + (target.inclusive ? 1 : 0));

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

/** "70–139 mg/dL": the first and the last number that are within target. */
function describeSugarTarget(targets: Targets, units: Units, timing: SugarTiming): string {
  const scale = SUGAR_SCALES[units.unitGlucose];
  const low = firstShownFrom(normalFrom(targets), scale);
  const high = lastShownBelow(aboveFrom(targetFor(timing), targets), scale);
  return withUnit(`${formatInUnit(low, scale)}–${formatInUnit(high, scale)}`, scale.unit);
}

export const sugar: ReadingKind = {
  label: 'Blood sugar',
  icon: 'droplet',
  fields: [
    {
      key: 'mgdl',
      label: 'Blood sugar',
      scale: (units) => SUGAR_SCALES[units.unitGlucose],
      unitSetting: 'unitGlucose',
    },
  ],
  extras: ['offScale'],
  categoryRules,
  describeTarget: describeSugarTarget,
  targetKeys: (targets, timing) => {
    const { own, usual } = targetFor(timing);
    return ['glucoseFastingMin', own && targets[own] ? own : usual];
  },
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
    { low: targets.glucoseFastingMin, high: maxOf(targetFor(timing), targets) },
  ],
};
