import type { ReadingFilter } from '@/features/readings/domain/filter';
import { periodEnding, PERIODS, type PeriodName } from '@/features/readings/domain/period';
import { READING_TYPES } from '@/features/readings/domain/reading';
import { addDays, type Day } from '@/shared/utils/days';

/** What Charts or Reports was showing. In a browser it comes from the address, unchecked. */
export interface ExportRequest {
  period?: string;
  to?: string;
  type?: string;
}

const isDay = (text: string): boolean =>
  /^[12]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text) && addDays(text, 0) === text;

export function startingFilter({ period, to, type }: ExportRequest, today: Day): ReadingFilter {
  const length =
    (Object.keys(PERIODS) as PeriodName[]).find((known) => known === period) ?? 'month';
  const types = READING_TYPES.filter((known) => known === type);
  return {
    ...periodEnding(length, to && isDay(to) ? to : today),
    types: types.length > 0 ? types : undefined,
  };
}
