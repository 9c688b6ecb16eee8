import { ladderBands, ladderRules, type Ladder } from '../ladder';
import type { NumberKey } from '../reading';
import { ALWAYS } from '../rules';
import { formatWithUnit, HBA1C_SCALES, lipidScales, plainScale, WEIGHT_SCALES } from '../scale';
import { fixedRanges, numberField, type NumberField, type ReadingKind } from './kind';
import { PULSE_SCALE } from './pressure';

const GOAL_MARGIN_KG = 0.5;
// Both ends of the margin count as at goal.
const ONE_GRAM = 0.001;

const weightLadder = (goal: number): Ladder => [
  { category: 'belowGoal' },
  { category: 'atGoal', from: goal - GOAL_MARGIN_KG - ONE_GRAM },
  { category: 'aboveGoal', from: goal + GOAL_MARGIN_KG + ONE_GRAM },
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
  unitSetting: 'unitHba1c',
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

const CHOLESTEROL_MGDL_PER_MMOL = 38.67;
const TRIGLYCERIDES_MGDL_PER_MMOL = 88.57;

function lipid(key: NumberKey, label: string, scales: ReturnType<typeof lipidScales>): NumberField {
  return { key, label, optional: true, scale: (units) => scales[units.unitCholesterol ?? 'mgdl'] };
}

// From 20 mg/dL, so that a result in mmol/L is never taken for a Normal one in mg/dL.
const total: NumberField = {
  ...lipid(
    'total',
    'Total cholesterol',
    lipidScales(CHOLESTEROL_MGDL_PER_MMOL, [20, 2000], [0.6, 40]),
  ),
  optional: false,
  unitSetting: 'unitCholesterol',
};
const ldl = lipid('ldl', 'LDL', lipidScales(CHOLESTEROL_MGDL_PER_MMOL, [1, 2000], [0.03, 40]));
const hdl = lipid('hdl', 'HDL', lipidScales(CHOLESTEROL_MGDL_PER_MMOL, [1, 500], [0.03, 12]));
const triglycerides = lipid(
  'trig',
  'Triglycerides',
  lipidScales(TRIGLYCERIDES_MGDL_PER_MMOL, [1, 10_000], [0.02, 110]),
);

export const cholesterol: ReadingKind = {
  label: 'Cholesterol',
  icon: 'layers',
  fields: [total, ldl, hdl, triglycerides],
  extras: ['typedIn'],
  entryConflict(values) {
    const above = [ldl, hdl].find(({ key }) => (values[key] ?? 0) > (values.total ?? Infinity));
    return (
      above && { key: above.key, message: `${above.label} cannot be higher than total cholesterol` }
    );
  },
  ratedPart: 'Total',
  ...fixedRanges(total, [
    { category: 'normal' },
    { category: 'borderline', from: 200 },
    // Above 239, which takes in 6.2 mmol/L.
    { category: 'high', from: 239.01 },
  ]),
  toldAs: 'results',
  targetBands: () => [{ high: 200 }],
};
