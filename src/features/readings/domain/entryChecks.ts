import { MINUTE_MS, type ZonedTime } from '@/shared/utils/days';
import { parseNumber, roundTo, toAsciiDigits } from '@/shared/utils/numbers';
import { characterCount } from '@/shared/utils/text';

import type { NumberField } from './kinds/kind';
import { MAX_NOTE_LENGTH } from './reading';
import { formatInUnit, withOtherUnit, withUnit, type Scale, type Units } from './scale';

export interface NumberFault {
  problem: string;
  /** The meter may really show such a value, so the screen points to the emergency number. */
  outOfRange?: boolean;
  /** The units in which the value would be accepted. It is never converted silently. */
  fitsUnits?: Units;
  /** More digits cannot mend it, so it is worth showing while the person types. */
  settled?: boolean;
}

const fits = (value: number, { min, max }: Scale): boolean => value >= min && value <= max;

type Checked = { stored: number } | NumberFault;

function checkLimits(label: string, value: number, scale: Scale): Checked {
  if (fits(value, scale)) return { stored: scale.toStored(value) };
  const limits = `${formatInUnit(scale.min, scale)} and ${withUnit(formatInUnit(scale.max, scale), scale.unit)}`;
  return {
    problem: `${label} must be between ${limits}`,
    outOfRange: true,
    settled: value > scale.max || !Number.isInteger(value),
  };
}

function decimalsFault(
  label: string,
  value: number,
  { decimals, typedDecimals = decimals }: Scale,
): NumberFault | undefined {
  const allowed = ['be a whole number', 'have at most one decimal', 'have at most two decimals'];
  return roundTo(value, typedDecimals) === value
    ? undefined
    : { problem: `${label} must ${allowed[typedDecimals]}` };
}

/** Checks typed text against a scale's decimals and limits. */
export function checkInScale(label: string, typed: string, scale: Scale): Checked {
  const parsed = parseNumber(typed);
  if ('problem' in parsed) return parsed;
  return decimalsFault(label, parsed.value, scale) ?? checkLimits(label, parsed.value, scale);
}

/** Adds the question "Did you mean…?" to the result for a value that fits the other unit instead. */
function offerOtherUnit(field: NumberField, value: number, units: Units, result: Checked): Checked {
  const fitsUnits = field.unitSetting && withOtherUnit(units, field.unitSetting);
  if (!fitsUnits || !fits(value, field.scale(fitsUnits))) return result;
  const question = `Did you mean ${field.scale(fitsUnits).unit}?`;
  if ('problem' in result)
    return { ...result, problem: `${result.problem}. ${question}`, fitsUnits };
  // 25.5 is within both limits, but no meter shows mg/dL with a decimal.
  return field.scale(units).decimals === 0 && !Number.isInteger(value)
    ? { problem: question, fitsUnits, settled: true }
    : result;
}

/** Checks a number against the entry limits of the unit that it is in. */
export function checkNumber(field: NumberField, value: number, units: Units): Checked {
  return offerOtherUnit(field, value, units, checkLimits(field.label, value, field.scale(units)));
}

export function checkTypedNumber(field: NumberField, typed: string, units: Units): Checked {
  const parsed = parseNumber(typed);
  if ('problem' in parsed) return parsed;
  const scale = field.scale(units);
  // Outside the limits the unit may be the fault, which matters more than a decimal too many.
  return (
    (fits(parsed.value, scale) && decimalsFault(field.label, parsed.value, scale)) ||
    checkNumber(field, parsed.value, units)
  );
}

/** Whether one more digit could still give a number within the limits, as 2 may become 22. */
export function mayGrow(typed: string, { max }: Scale): boolean {
  const digits = toAsciiDigits(typed.trim());
  return /^\d+$/.test(digits) && Number(digits) * 10 <= max;
}

/** Whether nothing can follow, so that the cursor may move on. */
export function isComplete(typed: string, scale: Scale): boolean {
  const whole = (scale.typedDecimals ?? scale.decimals) === 0;
  return whole && 'stored' in checkInScale('', typed, scale) && !mayGrow(typed, scale);
}

/** A later time than this is in the future. Clocks differ by a few minutes. */
export const latestPossible = (now: number): number => now + 5 * MINUTE_MS;

export function timeProblem(takenAt: ZonedTime, now: number): string | undefined {
  return Date.parse(takenAt) > latestPossible(now)
    ? 'The time cannot be more than 5 minutes in the future'
    : undefined;
}

export function noteProblem(note: string): string | undefined {
  const excess = characterCount(note) - MAX_NOTE_LENGTH;
  return excess > 0
    ? `A note can have at most ${MAX_NOTE_LENGTH} characters. Remove ${excess}.`
    : undefined;
}
