import { ALWAYS } from '../rules';
import { plainScale } from '../scale';
import { numberField, type ReadingKind } from './kind';

export const water: ReadingKind = {
  label: 'Water',
  icon: 'coffee',
  fields: [numberField('ml', 'Water', plainScale('ml', 1, 5000))],
  perDay: 'summed',
  toldAs: 'dayTotals',
  categoryRules: ({ waterGoalMl }) => [
    { when: ['dayTotal', '>=', waterGoalMl], then: 'goalReached' },
    { when: ALWAYS, then: 'belowGoal' },
  ],
  bands: ({ waterGoalMl }) => [
    { category: 'belowGoal', range: `a day’s total below ${waterGoalMl} ml` },
    { category: 'goalReached', range: `a day’s total of ${waterGoalMl} ml or more` },
  ],
  describeTarget: ({ waterGoalMl }) => `${waterGoalMl} ml a day`,
  targetKeys: () => ['waterGoalMl'],
  targetNoun: 'goal',
  targetBands: ({ waterGoalMl }) => [{ low: waterGoalMl }],
};

export const insulin: ReadingKind = {
  label: 'Insulin',
  icon: 'syringe',
  fields: [numberField('units', 'Insulin', plainScale('units', 0.01, 500, 2))],
  extras: ['kind'],
  toldAs: 'dayTotals',
};

export const meal: ReadingKind = {
  label: 'Meal',
  icon: 'cutlery',
  fields: [numberField('carbsG', 'Carbs', plainScale('g', 0, 1000, 1), true)],
  extras: ['foodIds'],
  toldAs: 'dayTotals',
};

export const steps: ReadingKind = {
  label: 'Steps',
  icon: 'map',
  fields: [numberField('count', 'Steps', plainScale('steps', 0, 200_000))],
  perDay: 'single',
  toldAs: 'dayTotals',
};
