import { MINUTE_MS, type ZonedTime } from '@/shared/utils/days';
import { parseNumber, roundTo } from '@/shared/utils/numbers';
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
}

const fits = (value: number, { min, max }: Scale): boolean => value >= min && value <= max;

function sugarUnitHint(
  value: number,
  units: Units,
): (Pick<NumberFault, 'fitsUnits'> & { question: string }) | undefined {
  const other = units.unitGlucose === 'mgdl' ? 'mmol' : 'mgdl';
  // 25.5 is within both limits, but no meter shows mg/dL with a decimal.
  const plausible =
    other === 'mmol'
      ? !fits(value, SUGAR_SCALES.mgdl) || !Number.isInteger(value)
      : !fits(value, SUGAR_SCALES.mmol);
  if (!plausible || !fits(value, SUGAR_SCALES[other])) return undefined;
  return {
    question: `Did you mean ${SUGAR_SCALES[other].unit}?`,
    fitsUnits: { ...units, unitGlucose: other },
  };
}

/** Checks a number against the entry limits of the unit that it is in. */
export function checkNumber(
  field: NumberField,
  value: number,
  units: Units,
): { stored: number } | NumberFault {
  const scale = field.scale(units);
  const hint = field.key === 'mgdl' ? sugarUnitHint(value, units) : undefined;
  if (!fits(value, scale)) {
    const limits = `${formatInUnit(scale.min, scale)} and ${withUnit(formatInUnit(scale.max, scale), scale.unit)}`;
    const problem = `${field.label} must be between ${limits}`;
    return {
      problem: hint ? `${problem}. ${hint.question}` : problem,
      outOfRange: true,
      fitsUnits: hint?.fitsUnits,
    };
  }
  if (hint) return { problem: hint.question, fitsUnits: hint.fitsUnits };
  return { stored: scale.toStored(value) };
}

export function checkTypedNumber(
  field: NumberField,
  typed: string,
  units: Units,
): { stored: number } | NumberFault {
  const parsed = parseNumber(typed);
  if ('problem' in parsed) return parsed;
  const { decimals, typedDecimals = decimals } = field.scale(units);
  if (roundTo(parsed.value, typedDecimals) === parsed.value)
    return checkNumber(field, parsed.value, units);
  const allowed = ['be a whole number', 'have at most one decimal', 'have at most two decimals'][
    typedDecimals
  ];
  return { problem: `${field.label} must ${allowed}` };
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
