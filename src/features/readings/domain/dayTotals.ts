import type { Profile } from '@/features/profiles/domain/profile';
import type { Day } from '@/shared/utils/days';
import { roundTo } from '@/shared/utils/numbers';
import { foldCase } from '@/shared/utils/text';

import { categoryOf, standingOf } from './assess';
import { KINDS } from './kinds';
import type { ReadingType } from './reading';
import { summaryOf, type Summary } from './summary';
import { mainScale } from './wording';

/** What was logged on one day. Only insulin has kinds; elsewhere `kind` is empty. */
export interface DayTotal {
  day: Day;
  kind: string;
  total: number;
}

function addUp(totals: readonly DayTotal[]): DayTotal[] {
  const byDay = new Map<Day, number>();
  for (const { day, total } of totals) byDay.set(day, (byDay.get(day) ?? 0) + total);
  return [...byDay].map(([day, total]) => ({ day, kind: '', total }));
}

interface KindTotals {
  key: string;
  /** The first spelling. */
  label: string;
  /** One total a day. */
  days: DayTotal[];
}

/** Spellings that differ only in case are one kind. The most used comes first. */
export function totalsByKind(totals: readonly DayTotal[]): KindTotals[] {
  const kinds = new Map<string, KindTotals>();
  for (const total of totals) {
    const name = total.kind.trim();
    const key = `kind/${foldCase(name)}`;
    const known = kinds.get(key) ?? { key, label: name || 'No name', days: [] };
    known.days.push(total);
    kinds.set(key, known);
  }
  return [...kinds.values()]
    .map((kind) => ({ ...kind, days: addUp(kind.days) }))
    .sort((a, b) => b.days.length - a.days.length);
}

/** A summary that counts and averages days, by their totals, in place of readings. */
export function summariseDays(
  type: ReadingType,
  profile: Profile,
  totals: readonly DayTotal[],
): Summary {
  const { targets } = profile;
  const summary = summaryOf(
    addUp(totals).map(({ total }) => {
      const asReading = { type, values: { [KINDS[type].fields[0].key]: total } };
      return {
        category: categoryOf(asReading, targets),
        standing: standingOf(asReading, targets) ?? null,
        danger: null,
        offScale: null,
        count: 1,
        measured: 1,
        sum: total,
        squares: total ** 2,
        secondSum: null,
        lowest: total,
        highest: total,
      };
    }),
  );
  // A pump's hundredths of a unit mean nothing in an average.
  const decimals = Math.min(mainScale(type, profile).decimals, 1);
  const average = summary.numbers?.average;
  if (average) average.amount = roundTo(average.amount, decimals);
  return summary;
}
