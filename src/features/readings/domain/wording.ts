import { countOf } from '@/shared/utils/numbers';

import { factsOf, type Assessable } from './assess';
import { KINDS } from './kinds';
import {
  CONTEXTS,
  MEALS,
  type ReadingEntry,
  type ReadingType,
  type ReadingValues,
  type SugarTiming,
} from './reading';
import { formatStored, formatWithUnit, withUnit, type Scale, type Units } from './scale';

/** The scale of the number that is charted and averaged. */
export const mainScale = (type: ReadingType, units: Units): Scale =>
  KINDS[type].fields[0].scale(units);

/** The person's units, except that a laboratory result reads back in the unit in which it was typed. */
export function unitsOf(
  { values: { typedIn } }: Pick<ReadingEntry, 'values'>,
  { unitGlucose, unitWeight }: Units,
): Units {
  return {
    unitGlucose,
    unitWeight,
    unitHba1c: typedIn === 'mmolMol' ? typedIn : undefined,
    unitCholesterol: typedIn === 'mmol' ? typedIn : undefined,
  };
}

/** What a reading that is typed in these units keeps of them, for `unitsOf`. */
export function typedInOf(type: ReadingType, units: Units): ReadingValues['typedIn'] {
  const {
    extras,
    fields: [{ unitSetting }],
  } = KINDS[type];
  const unit = extras?.includes('typedIn') && unitSetting && units[unitSetting];
  return unit === 'mmolMol' || unit === 'mmol' ? unit : undefined;
}

/** "96" or "128/82": a stored amount or pair, such as an average, without its unit. */
export function formatAmounts(
  type: ReadingType,
  units: Units,
  amount: number,
  secondAmount?: number,
): string {
  const scale = mainScale(type, units);
  const first = formatStored(amount, scale);
  return secondAmount === undefined ? first : `${first}/${formatStored(secondAmount, scale)}`;
}

/** False for a meal without carbs, whose headline is the name of its type. */
export function hasFigure(reading: Assessable): boolean {
  const { amount, offScale } = factsOf(reading);
  return amount !== undefined || offScale !== undefined;
}

/** A reading's headline: "135/85" and "mmHg", or "HI" and no unit. */
export function headlineOf(
  reading: Assessable,
  personUnits: Units,
): { figure: string; unit: string } {
  const { amount, secondAmount, offScale } = factsOf(reading);
  if (amount === undefined) return { figure: offScale ?? KINDS[reading.type].label, unit: '' };
  const units = unitsOf(reading, personUnits);
  return {
    figure: formatAmounts(reading.type, units, amount, secondAmount),
    unit: mainScale(reading.type, units).unit,
  };
}

/** "135/85 mmHg". */
export function describeValue(reading: Assessable, units: Units): string {
  const { figure, unit } = headlineOf(reading, units);
  return withUnit(figure, unit);
}

/** "Fasting", "Before dinner", "2 hours after lunch", or for a meal "Lunch". */
export function describeTiming({ context, meal, hoursAfter }: SugarTiming): string | undefined {
  if (context === 'beforeMeal') return `Before ${meal ?? 'meal'}`;
  if (context === 'afterMeal')
    return `${hoursAfter ? `${countOf(hoursAfter, 'hour')} after` : 'After'} ${meal ?? 'meal'}`;
  return context ? CONTEXTS[context] : meal && MEALS[meal];
}

/** Everything beside the headline, note and tags: "After lunch", "Pulse 72 bpm", "Below 90/60". */
export function detailsOf(reading: Assessable, units: Units): string[] {
  const { fields, pairedWith, remark, perDay } = KINDS[reading.type];
  const { values, dayTotal } = reading;
  const otherNumbers = fields.slice(1).map(({ key, label, scale }) => {
    const value = values[key];
    return (
      key !== pairedWith &&
      value !== undefined &&
      `${label} ${formatWithUnit(value, scale(unitsOf(reading, units)))}`
    );
  });
  return [
    describeTiming(reading),
    ...otherNumbers,
    values.kind,
    values.foodIds?.length ? countOf(values.foodIds.length, 'portion') : undefined,
    perDay === 'summed' &&
      dayTotal !== undefined &&
      `${formatWithUnit(dayTotal, fields[0].scale(units))} that day`,
    remark?.(values),
  ].filter((detail): detail is string => Boolean(detail));
}
