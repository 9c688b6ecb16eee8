import type { Targets } from '@/features/profiles/domain/targets';

import { factsOf, type Assessable } from './assess';
import { KINDS } from './kinds';
import { formatWithUnit, withOtherUnit, type Units } from './scale';
import { labelTarget, targetOf } from './target';
import { mainScale } from './wording';

/** The lines under the number: its value in the other unit, the target, and the day so far. */
export function hintsWhileTyping(
  reading: Assessable,
  units: Units,
  targets: Targets,
  restOfDay: number,
): string[] {
  const {
    perDay,
    remark,
    fields: [{ unitSetting }],
  } = KINDS[reading.type];
  const { amount } = factsOf(reading);
  const scale = mainScale(reading.type, units);
  const other = unitSetting && mainScale(reading.type, withOtherUnit(units, unitSetting));
  const target = targetOf(reading.type, targets, units, reading);
  const label = target && labelTarget(target);
  const inOtherUnit = amount !== undefined && other && formatWithUnit(amount, other);
  return [
    // Together they take two lines, which must not break in the middle of the range.
    inOtherUnit && label ? `${inOtherUnit} · ${label.replace(': ', ':\n')}` : inOtherUnit || label,
    remark?.(reading.values),
    perDay === 'summed' && `Total for the day: ${formatWithUnit(restOfDay + (amount ?? 0), scale)}`,
    perDay === 'single' &&
      restOfDay > 0 &&
      `Replaces the day’s total of ${formatWithUnit(restOfDay, scale)}`,
  ].filter((hint): hint is string => Boolean(hint));
}
