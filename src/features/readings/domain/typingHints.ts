import type { Targets } from '@/features/profiles/domain/targets';

import { factsOf, type Assessable } from './assess';
import { KINDS } from './kinds';
import { formatWithUnit, type Units } from './scale';
import { labelTarget, targetOf } from './target';
import { mainScale } from './wording';

const otherUnits = ({ unitGlucose, unitWeight, unitHba1c }: Units): Units => ({
  unitGlucose: unitGlucose === 'mgdl' ? 'mmol' : 'mgdl',
  unitWeight,
  unitHba1c: unitHba1c === 'mmolMol' ? 'percent' : 'mmolMol',
});

/** The lines under the number: its value in the other unit, the target, and the day so far. */
export function hintsWhileTyping(
  reading: Assessable,
  units: Units,
  targets: Targets,
  restOfDay: number,
): string[] {
  const { perDay, remark } = KINDS[reading.type];
  const { amount } = factsOf(reading);
  const scale = mainScale(reading.type, units);
  const other = mainScale(reading.type, otherUnits(units));
  const target = targetOf(reading.type, targets, units, reading);
  const meaning = [
    amount !== undefined && other.unit !== scale.unit && formatWithUnit(amount, other),
    target && labelTarget(target),
  ];
  return [
    meaning.filter(Boolean).join(' · '),
    remark?.(reading.values),
    perDay === 'summed' && `Total for the day: ${formatWithUnit(restOfDay + (amount ?? 0), scale)}`,
    perDay === 'single' &&
      restOfDay > 0 &&
      `Replaces the day’s total of ${formatWithUnit(restOfDay, scale)}`,
  ].filter((hint): hint is string => Boolean(hint));
}
