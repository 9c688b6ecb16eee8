import { MINUTE_MS, type ZonedTime } from '@/shared/utils/days';
import { parseNumber, roundTo, type ParsedNumber } from '@/shared/utils/numbers';
import { characterCount } from '@/shared/utils/text';

import type { NumberField } from './kinds/kind';
import { MAX_NOTE_LENGTH } from './reading';
import { formatInUnit, SUGAR_SCALES, withUnit, type Scale, type Units } from './scale';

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

function readTyped(
  label: string,
  typed: string,
  { decimals, typedDecimals = decimals }: Scale,
): ParsedNumber {
  const parsed = parseNumber(typed);
  if ('problem' in parsed || roundTo(parsed.value, typedDecimals) === parsed.value) return parsed;
  const allowed = ['be a whole number', 'have at most one decimal', 'have at most two decimals'];
  return { problem: `${label} must ${allowed[typedDecimals]}` };
}

/** Checks typed text against a scale's decimals and limits. */
export function checkInScale(label: string, typed: string, scale: Scale): Checked {
  const parsed = readTyped(label, typed, scale);
  return 'problem' in parsed ? parsed : checkLimits(label, parsed.value, scale);
}

/** Checks a number against the entry limits of the unit that it is in. */
export function checkNumber(field: NumberField, value: number, units: Units): Checked {
  const result = checkLimits(field.label, value, field.scale(units));
  const other = units.unitGlucose === 'mgdl' ? 'mmol' : 'mgdl';
  if (field.key !== 'mgdl' || !fits(value, SUGAR_SCALES[other])) return result;

  const question = `Did you mean ${SUGAR_SCALES[other].unit}?`;
  const fitsUnits: Units = { ...units, unitGlucose: other };
  if ('problem' in result)
    return { ...result, problem: `${result.problem}. ${question}`, fitsUnits };
  // 25.5 is within both limits, but no meter shows mg/dL with a decimal.
  return other === 'mmol' && !Number.isInteger(value)
    ? { problem: question, fitsUnits, settled: true }
    : result;
}

export function checkTypedNumber(field: NumberField, typed: string, units: Units): Checked {
  const parsed = readTyped(field.label, typed, field.scale(units));
  return 'problem' in parsed ? parsed : checkNumber(field, parsed.value, units);
}

export function timeProblem(takenAt: ZonedTime, now: number): string | undefined {
  return Date.parse(takenAt) > now + 5 * MINUTE_MS
    ? 'The time may not be more than 5 minutes in the future'
    : undefined;
}

export function noteProblem(note: string): string | undefined {
  const excess = characterCount(note) - MAX_NOTE_LENGTH;
  return excess > 0
    ? `A note can have at most ${MAX_NOTE_LENGTH} characters. Remove ${excess}.`
    : undefined;
}
