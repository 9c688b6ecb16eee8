import type { Targets } from '@/features/profiles/domain/targets';
import { roundTo } from '@/shared/utils/numbers';

import { categoryOf, type Assessable } from './assess';
import { CATEGORIES } from './category';
import { KINDS } from './kinds';
import { formatStored, withUnit, type Units } from './scale';

/** Set where the number shown lies in the next range, as 199 mg/dL does when it is shown as 11.1. */
export function explainRounding(
  reading: Assessable,
  units: Units,
  targets: Targets,
): string | undefined {
  const [{ key, scale: scaleIn }] = KINDS[reading.type].fields;
  const [stored, scale] = [reading.values[key], scaleIn(units)];
  if (stored === undefined) return undefined;
  const shown = formatStored(stored, scale);
  const category = categoryOf(reading, targets);
  const asShown = {
    ...reading,
    values: { ...reading.values, [key]: scale.toStored(Number(shown)) },
  };
  if (categoryOf(asShown, targets) === category) return undefined;
  const exact = withUnit(String(roundTo(scale.fromStored(stored), scale.decimals + 2)), scale.unit);
  return `This reading is rounded to ${shown} on the screen. Before rounding it is ${exact}, which is ${CATEGORIES[category].label}.`;
}
