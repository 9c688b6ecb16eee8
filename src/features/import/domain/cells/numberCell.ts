import type { OffScale } from '@/features/readings/domain/reading';

import { UNITS } from '../words/measureWords';
import { plainWords, toNarrow } from '../words/phrases';

const LONGEST_NUMBER_CELL = 40;
const NUMBERS = /^([<>]?)\s*(\+?[\d.,\u066b]+(?:e[+-]?\d+)?)(?:\s*\/\s*([\d.,]+))?([^\d]*)$/i;

/** The units that a text names, and its other words. */
export function splitUnits(text: string): { units: string[]; words: string } {
  let words = plainWords(text.replace(/[%％]/g, ' percent '));
  const units = Object.entries(UNITS).flatMap(([unit, spellings]) => {
    if (!spellings.occurIn(words)) return [];
    words = spellings.removeFrom(words);
    return unit;
  });
  return { units, words };
}

/** The unit, when a text is one and nothing more. */
export function readUnit(text: string): string | undefined {
  const { units, words } = splitUnits(text);
  return units.length === 1 && words === '' ? units[0] : undefined;
}

/** With a point or a comma. */
export function readDecimal(cell: string): number | undefined {
  if (cell === '' || cell.length > LONGEST_NUMBER_CELL) return undefined;
  const text = toNarrow(cell).replace(/[,\u066b]/, '.');
  return /^\+?(\d+\.?\d*|\.\d+)(e[+-]?\d\d?)?$/i.test(text) ? Number(text) : undefined;
}

export const isBlank = (cell: string): boolean => /^(?:[-–—./]*|#?n\/a|null|nan)$/i.test(cell);

/** Apps also write 0 on rows where nothing was measured. */
export const holdsNothing = (cell: string): boolean =>
  isBlank(cell) || /^(?:0+(?:[.,]0*)?|na|none|nil)$/i.test(cell);

export interface NumberCell {
  amount: number;
  /** The 84 of "132/84". */
  second?: number;
  unit?: string;
  /** From a sign before the number, as in ">600". */
  beyond?: OffScale;
  /** "1,200" may be a thousand times its `amount`. */
  mayBeThousands: boolean;
}

export function readNumberCell(cell: string): NumberCell | undefined {
  if (cell.length > LONGEST_NUMBER_CELL) return undefined;
  const [, sign = '', first = '', lower, rest = ''] = NUMBERS.exec(toNarrow(cell)) ?? [];
  const [amount, second] = [readDecimal(first), lower ? readDecimal(lower) : undefined];
  const unit = rest ? readUnit(rest) : undefined;
  if (amount === undefined || (lower && second === undefined) || (rest && !unit)) return undefined;
  const beyond = ({ '>': 'HI', '<': 'LO' } as const)[sign];
  return { amount, second, unit, beyond, mayBeThousands: /^[1-9]\d{0,2}[.,]\d{3}$/.test(first) };
}

export function readOffScale(cell: string): OffScale | undefined {
  if (/^(hi|high|hoch|élevée?|alto|высокий)$/i.test(cell)) return 'HI';
  return /^(lo|low|niedrig|bas|bajo|низкий)$/i.test(cell) ? 'LO' : undefined;
}
