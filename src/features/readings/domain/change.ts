import { roundTo } from '@/shared/utils/numbers';

import { nameLength, periodNameOf, type DayRange } from './period';
import type { Scale } from './scale';
import type { Amounts } from './summary';

/** The difference of two stored averages as they are shown, so that the person's own sum agrees. */
export function shownChange(from: number, to: number, scale: Scale): number {
  const shown = (stored: number): number => roundTo(scale.fromStored(stored), scale.decimals);
  return roundTo(shown(to) - shown(from), scale.decimals);
}

/** A pressure is `mixed` when one of its numbers rose and the other fell. */
export type Direction = 'up' | 'down' | 'same' | 'mixed';

export function directionOf(from: Amounts, to: Amounts, scale: Scale): Direction {
  const changes = [
    shownChange(from.amount, to.amount, scale),
    shownChange(from.secondAmount ?? 0, to.secondAmount ?? 0, scale),
  ];
  const [up, down] = [changes.some((change) => change > 0), changes.some((change) => change < 0)];
  if (up) return down ? 'mixed' : 'up';
  return down ? 'down' : 'same';
}

/** "down from 141/86", to follow the newer figure. */
export const describeDirection = (direction: Direction, earlier: string): string =>
  ({
    up: `up from ${earlier}`,
    down: `down from ${earlier}`,
    same: 'the same as',
    mixed: `partly up and partly down from ${earlier}`,
  })[direction];

/** "the week before", "in the 90 days before". */
export const inPeriodBefore = (range: DayRange): string =>
  `${periodNameOf(range) ? '' : 'in '}the ${nameLength(range)} before`;
