import { SUGAR_UNITS } from '@/features/profiles/domain/profile';
import { checkNumber } from '@/features/readings/domain/entryChecks';
import { KINDS } from '@/features/readings/domain/kinds';
import type { OffScale, ReadingValues } from '@/features/readings/domain/reading';
import { SUGAR_SCALES } from '@/features/readings/domain/scale';
import { roundTo } from '@/shared/utils/numbers';

import { toNarrow } from '../words/phrases';

/** French meters and laboratories write g/L. */
export const FILE_UNITS = { ...SUGAR_UNITS, gramsPerLitre: 'g/L' };
export type FileUnit = keyof typeof FILE_UNITS;

const MGDL_PER_GRAM_PER_LITRE = 100;
// No meter or sensor gives up between these, so ">200" is somebody's estimate.
const METER_RANGE_MGDL = { low: 40, high: 400 };

const PER = '\\s?(?:[/_.-]|per)?\\s?';
const UNIT_PATTERNS: [FileUnit, RegExp][] = [
  [
    'mgdl',
    new RegExp(
      `mg${PER}(?:dl|%|100\\s?ml)|мг${PER}(?:дл|%)|毫克/分升|मि\\S*ग्रा\\S*/\\s?डी\\S*`,
      'i',
    ),
  ],
  [
    'mmol',
    new RegExp(
      `mmols?(?:<[\\d.]+>)?(?:${PER}l(?:it(?:re|er))?)?|ммоль(?:/л)?|毫摩尔/升|मिलीमोल`,
      'i',
    ),
  ],
  ['gramsPerLitre', /\bg\s?\/\s?l\b/i],
];
// HbA1c, a sensor's rate of change, an insulin sensitivity.
const UNIT_OF_SOMETHING_ELSE = /(?:mmol|ммоль)\s?[/_]\s?(?:mol|моль)|\/\s?(?:d?l|д?л)\s?\/\s?\S/i;

export const namesOtherUnit = (text: string): boolean =>
  UNIT_OF_SOMETHING_ELSE.test(text) && unitsIn(text).length < 2;

export const unitsIn = (text: string): FileUnit[] =>
  UNIT_PATTERNS.filter(([, pattern]) => pattern.test(toNarrow(text))).map(([unit]) => unit);

/** The sugar unit that a text names, if it names exactly one. */
export function unitIn(text: string): FileUnit | undefined {
  const units = unitsIn(text);
  return units.length === 1 && !namesOtherUnit(text) ? units[0] : undefined;
}

export const withoutUnits = (text: string): string =>
  UNIT_PATTERNS.reduce((rest, [, pattern]) => rest.replace(pattern, ' '), toNarrow(text)).trim();

/** With a point or a comma. Nothing that this reads is large enough for a thousands separator. */
export function readDecimal(cell: string): number | undefined {
  if (cell === '') return undefined;
  const text = toNarrow(cell).replace(/[,\u066b]/, '.');
  return /^\+?(\d+\.?\d*|\.\d+)(e[+-]?\d\d?)?$/i.test(text) ? Number(text) : undefined;
}

interface SugarCell {
  amount: number | OffScale;
  unit?: FileUnit;
  /** From a sign before the number, as in ">600". */
  beyond?: OffScale;
}

/** Apps write 0 or a dash on rows where nothing was measured. */
export const holdsNothing = (cell: string): boolean =>
  /^(?:[-–—./]*|0+(?:[.,]0*)?|#?n\/?a|null|none|nan|nil)$/i.test(cell);

export function readSugarCell(cell: string): SugarCell | undefined {
  if (cell.length > 40 || namesOtherUnit(cell)) return undefined;
  const unit = unitIn(cell);
  const text = withoutUnits(cell);
  if (/^(hi|high|hoch|élevée?|alto|высокий)$/i.test(text)) return { amount: 'HI' };
  if (/^(lo|low|niedrig|bas|bajo|низкий)$/i.test(text)) return { amount: 'LO' };
  const beyond = ({ '>': 'HI', '<': 'LO' } as const)[text.charAt(0)];
  const amount = readDecimal(beyond ? text.slice(1).trim() : text);
  return amount === undefined ? undefined : { amount, unit, beyond };
}

/** Holds a number to the same limits as one that is typed. */
export function sugarValues(
  { amount, beyond }: SugarCell,
  unit: FileUnit,
): ReadingValues | { problem: string } {
  if (typeof amount === 'string') return { offScale: amount };
  const unitGlucose = unit === 'gramsPerLitre' ? 'mgdl' : unit;
  const value = unit === unitGlucose ? amount : roundTo(amount * MGDL_PER_GRAM_PER_LITRE, 2);
  if (beyond) {
    const mgdl = SUGAR_SCALES[unitGlucose].toStored(value);
    const offScale =
      beyond === 'HI' ? mgdl >= METER_RANGE_MGDL.high - 1 : mgdl <= METER_RANGE_MGDL.low;
    return offScale ? { offScale: beyond } : { problem: 'It is not an exact value' };
  }
  const result = checkNumber(KINDS.glucose.fields[0], value, { unitGlucose, unitWeight: 'kg' });
  return 'stored' in result ? { mgdl: result.stored } : { problem: result.problem };
}
