import { ladderBands, ladderRules, type Ladder } from '../ladder';
import { ALWAYS } from '../rules';
import { formatWithUnit, HBA1C_SCALES, plainScale, WEIGHT_SCALES } from '../scale';
import { fixedRanges, numberField, type NumberField, type ReadingKind } from './kind';
import { PULSE_SCALE } from './pressure';

const GOAL_MARGIN_KG = 0.5;

const weightLadder = (goal: number): Ladder => [
  { category: 'belowGoal' },
  { category: 'atGoal', from: goal - GOAL_MARGIN_KG },
  { category: 'aboveGoal', from: goal + GOAL_MARGIN_KG },
];

export const weight: ReadingKind = {
  label: 'Weight',
  icon: 'user',
  fields: [{ key: 'kg', label: 'Weight', scale: (units) => WEIGHT_SCALES[units.unitWeight] }],
  categoryRules: ({ weightGoal }) => (weightGoal ? ladderRules(weightLadder(weightGoal)) : []),
  bands: ({ weightGoal }, units) =>
    weightGoal ? ladderBands(weightLadder(weightGoal), WEIGHT_SCALES[units.unitWeight]) : [],
  describeTarget: ({ weightGoal }, units) =>
    weightGoal ? formatWithUnit(weightGoal, WEIGHT_SCALES[units.unitWeight]) : undefined,
  targetKeys: () => ['weightGoal'],
  targetNoun: 'goal',
  targetBands: ({ weightGoal }) =>
    weightGoal ? [{ low: weightGoal - GOAL_MARGIN_KG, high: weightGoal + GOAL_MARGIN_KG }] : [],
};

const beats = numberField('bpm', 'Heart rate', PULSE_SCALE);

export const heartRate: ReadingKind = {
  label: 'Heart rate',
  icon: 'activity',
  fields: [beats],
  ...fixedRanges(beats, [
    { category: 'low' },
    { category: 'normal', from: 60 },
    { category: 'high', from: 101 },
  ]),
  targetBands: () => [{ low: 60, high: 100 }],
};

const saturation = numberField('percent', 'Oxygen level', plainScale('%', 70, 100));

export const oxygen: ReadingKind = {
  label: 'Oxygen level',
  icon: 'wind',
  fields: [saturation],
  ...fixedRanges(saturation, [
    { category: 'veryLow' },
    { category: 'low', from: 90 },
    { category: 'normal', from: 95 },
  ]),
  dangerRules: [{ when: ['amount', '<', 90], then: 'low' }],
  targetBands: () => [{ low: 95, high: 100 }],
};

const glycated: NumberField = {
  key: 'percent',
  label: 'HbA1c',
  scale: (units) => HBA1C_SCALES[units.unitHba1c ?? 'percent'],
};

export const hba1c: ReadingKind = {
  label: 'HbA1c',
  icon: 'percent',
  fields: [glycated],
  extras: ['typedIn'],
  ...fixedRanges(glycated, [
    { category: 'normal' },
    { category: 'preDiabetic', from: 5.7 },
    { category: 'high', from: 6.5 },
  ]),
  toldAs: 'results',
  standingRules: ({ hba1cMax }) =>
    hba1cMax
      ? [
          { when: ['amount', '<', hba1cMax], then: 'within' },
          { when: ALWAYS, then: 'above' },
        ]
      : undefined,
  describeTarget: ({ hba1cMax }, units) =>
    hba1cMax ? `below ${formatWithUnit(hba1cMax, glycated.scale(units))}` : undefined,
  targetKeys: () => ['hba1cMax'],
  targetBands: ({ hba1cMax = 5.7 }) => [{ high: hba1cMax }],
};

// From 20, so that a result in mmol/L is refused instead of being called Normal.
const total = numberField('total', 'Total cholesterol', plainScale('mg/dL', 20, 2000, 1));

export const cholesterol: ReadingKind = {
  label: 'Cholesterol',
  icon: 'layers',
  fields: [
    total,
    numberField('ldl', 'LDL', plainScale('mg/dL', 1, 2000, 1), true),
    numberField('hdl', 'HDL', plainScale('mg/dL', 1, 500, 1), true),
    numberField('trig', 'Triglycerides', plainScale('mg/dL', 1, 10_000, 1), true),
  ],
  ...fixedRanges(total, [
    { category: 'normal' },
    { category: 'borderline', from: 200 },
    { category: 'high', from: 240 },
  ]),
  toldAs: 'results',
  targetBands: () => [{ high: 200 }],
};
