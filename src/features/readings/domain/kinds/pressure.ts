import type { Category } from '../category';
import { ALWAYS, holds, type Condition } from '../rules';
import { plainScale } from '../scale';
import { numberField, type ReadingKind } from './kind';

export const MMHG_PER_KPA = 7.50062;

export const PULSE_SCALE = plainScale('bpm', 30, 220);

const either = (is: '<' | '>' | '>=', sys: number, dia: number): Condition => ({
  any: [
    ['amount', is, sys],
    ['secondAmount', is, dia],
  ],
});

const CRISIS = either('>', 180, 120);

// The stages have no name for a low pressure, so it stays Normal and gets words of its own.
const FLOOR = { sys: 90, dia: 60 };
export const LOW_PRESSURE = either('<', FLOOR.sys, FLOOR.dia);
export const LOW_PRESSURE_WORDS = `Below ${FLOOR.sys}/${FLOOR.dia}`;

/** The highest stage that applies comes first. Targets never move these. */
const STAGES: { category: Category; when: Condition; range: string }[] = [
  { category: 'crisis', when: CRISIS, range: 'systolic above 180 or diastolic above 120' },
  {
    category: 'stage2',
    when: either('>=', 140, 90),
    range: 'systolic 140 or more, or diastolic 90 or more',
  },
  { category: 'stage1', when: either('>=', 130, 80), range: 'systolic 130–139 or diastolic 80–89' },
  {
    category: 'elevated',
    when: ['amount', '>=', 120],
    range: 'systolic 120–129 and diastolic below 80',
  },
  { category: 'normal', when: ALWAYS, range: 'below 120/80 mmHg' },
];

export const pressure: ReadingKind = {
  label: 'Blood pressure',
  icon: 'heart',
  fields: [
    numberField('sys', 'Systolic', plainScale('mmHg', 60, 260)),
    numberField('dia', 'Diastolic', plainScale('mmHg', 30, 160)),
    numberField('pulse', 'Pulse', PULSE_SCALE, true),
  ],
  pairedWith: 'dia',
  conflict: ({ sys, dia }) =>
    sys !== undefined && dia !== undefined && sys <= dia
      ? { key: 'sys', message: 'Systolic must be higher than diastolic' }
      : undefined,
  categoryRules: () => STAGES.map(({ category, when }) => ({ when, then: category })),
  standingRules: ({ sysMax, diaMax }) => [
    { when: either('>=', sysMax, diaMax), then: 'above' },
    { when: LOW_PRESSURE, then: 'below' },
    { when: ALWAYS, then: 'within' },
  ],
  dangerRules: [{ when: CRISIS, then: 'high' }],
  bands: () => STAGES.map(({ category, range }) => ({ category, range })).reverse(),
  targetBands: ({ sysMax, diaMax }) => [
    { low: FLOOR.sys, high: sysMax },
    { low: FLOOR.dia, high: diaMax },
  ],
  describeTarget: ({ sysMax, diaMax }) => `below ${sysMax}/${diaMax} mmHg`,
  targetKeys: () => ['sysMax', 'diaMax'],
  remark: ({ sys, dia }) =>
    holds(LOW_PRESSURE, { amount: sys, secondAmount: dia }) ? LOW_PRESSURE_WORDS : undefined,
};
