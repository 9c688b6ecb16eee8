import { DEFAULT_TARGETS, type Targets } from '@/features/profiles/domain/targets';
import { capitalise } from '@/shared/utils/text';

import { KINDS } from './kinds';
import type { ReadingType, SugarTiming } from './reading';
import type { Units } from './scale';

/** What a reading is held against. */
export interface Target {
  /** "Your" is said only of what the person changed. */
  name: `${'your' | 'the default'} ${'target' | 'goal'}` | 'the Normal range';
  /** "70–99 mg/dL", "below 120/80 mmHg". */
  range: string;
}

/** Undefined for a type that has neither a target nor a Normal range. */
export function targetOf(
  type: ReadingType,
  targets: Targets,
  units: Units,
  timing: SugarTiming = {},
): Target | undefined {
  const { describeTarget, targetKeys, targetNoun = 'target', bands } = KINDS[type];
  const range = describeTarget?.(targets, units, timing);
  if (range) {
    const own = targetKeys?.(targets, timing).some((key) => targets[key] !== DEFAULT_TARGETS[key]);
    return { name: `${own ? 'your' : 'the default'} ${targetNoun}`, range };
  }
  const normal = bands?.(targets, units, timing).find(({ category }) => category === 'normal');
  return normal && { name: 'the Normal range', range: normal.range };
}

/** "Your target: 4.4–7.5 mmol/L", "Default target: below 120/80 mmHg", "Normal range: 60–100 bpm". */
export const labelTarget = ({ name, range }: Target): string =>
  `${capitalise(name.replace(/^the /, ''))}: ${range}`;
