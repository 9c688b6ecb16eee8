import { roundTo, toAsciiDigits } from '@/shared/utils/numbers';

import { isSettled, type Dose } from './dose';
import type { CurrentMedicine } from './medicine';

/** The supply is low when it does not cover today and the seven days after it. */
export const LOW_SUPPLY_DAYS = 7;
const LOW_WHEN_NEEDED_DOSES = 3;

export interface Supply {
  medicine: CurrentMedicine;
  /** The last count, less the doses taken since. */
  left: number;
  low: boolean;
  /** When it is low, the first dose that it does not cover. */
  runsOutOn?: Dose['day'];
}

const FRACTIONS: Record<string, string> = {
  '¼': '1/4',
  '⅓': '1/3',
  '½': '1/2',
  '⅔': '2/3',
  '¾': '3/4',
};

/** The number that an amount begins with: 1.5 for "1½ tablets". Without one, a dose counts as 1. */
export function quantityOf(amount: string): number {
  const text = toAsciiDigits(amount)
    .replace(/[¼⅓½⅔¾]/, (sign) => ` ${FRACTIONS[sign]}`)
    .replace(/^\s*half\b/i, '1/2')
    .trim();
  const [, whole = 0, top, bottom] = /^(?:(\d+)\s+)?(\d+)\s*[/⁄]\s*([1-9]\d*)/.exec(text) ?? [];
  if (bottom) return Number(whole) + Number(top) / Number(bottom);
  return Number(/^\d*[.,]?\d+/.exec(text)?.[0].replace(',', '.') ?? 1);
}

/** `ahead` holds the medicine's doses from now to the end of `LOW_SUPPLY_DAYS`. */
export function supplyOf(
  medicine: CurrentMedicine,
  inHand: number,
  ahead: readonly Dose[],
): Supply {
  const left = Math.max(0, roundTo(inHand, 2));
  if (medicine.whenNeeded) {
    return { medicine, left, low: left < LOW_WHEN_NEEDED_DOSES * quantityOf(medicine.amount) };
  }
  let needed = 0;
  const uncovered = ahead.find(
    (dose) => !isSettled(dose) && roundTo((needed += quantityOf(dose.amount)), 2) > left,
  );
  return { medicine, left, low: uncovered !== undefined, runsOutOn: uncovered?.day };
}
