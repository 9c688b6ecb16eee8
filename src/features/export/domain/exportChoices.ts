import { EARLIEST_DAY, PERIOD_DAYS, rangeOf, type Period } from '@/features/readings/domain/period';
import type { ReadingFilter } from '@/features/readings/domain/filter';
import { READING_TYPES } from '@/features/readings/domain/reading';
import { addDays, daysBetween, type Day } from '@/shared/utils/days';

export const DOCUMENTS = {
  doctor: 'Doctor’s page',
  logbook: 'Sugar logbook',
  diary: 'Pressure diary',
};

/** Everything on the Export screen apart from whose readings they are. */
export interface ExportChoices extends Pick<ReadingFilter, 'types' | 'contexts' | 'tags'> {
  /** Unset means all dates. */
  period: Period | undefined;
  format: 'pdf' | 'csv';
  /** Which PDF. */
  document: keyof typeof DOCUMENTS;
  includeNotes: boolean;
  leaveOutFirstDay: boolean;
}

/** What Charts or Reports was showing. In a browser it comes from the address, unchecked. */
export type ExportRequest = Partial<
  Record<'from' | 'to' | 'type' | 'sheet' | 'firstDay', string>
> & {
  days?: string | number;
};

const asDay = (text: string = ''): Day | undefined =>
  /^[12]\d{3}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text) &&
  addDays(text, 0) === text &&
  text >= EARLIEST_DAY
    ? text
    : undefined;

function requestedPeriod(request: ExportRequest, today: Day): Period {
  const [from, to, days] = [asDay(request.from), asDay(request.to), Number(request.days)];
  if (from) return { from, to };
  const possible =
    Number.isInteger(days) && days > 0 && days <= daysBetween(EARLIEST_DAY, today) + 1;
  return { days: possible ? days : PERIOD_DAYS.month, to };
}

export function startingChoices(request: ExportRequest, today: Day): ExportChoices {
  const types = READING_TYPES.filter((known) => known === request.type);
  return {
    period: requestedPeriod(request, today),
    types: types.length > 0 ? types : undefined,
    format: 'pdf',
    document: request.sheet === 'logbook' || request.sheet === 'diary' ? request.sheet : 'doctor',
    includeNotes: true,
    leaveOutFirstDay: request.firstDay !== 'counted',
  };
}

/** The sugar logbook or the pressure diary, when one of them is what will be made. */
export const sheetOf = ({ format, document }: ExportChoices): 'logbook' | 'diary' | undefined =>
  format === 'pdf' && document !== 'doctor' ? document : undefined;

/** A sheet has its own type, so the choices of type and context do not apply to it. */
export function filterOf(choices: ExportChoices, today: Day): ReadingFilter {
  const { period, types, contexts, tags } = choices;
  const sheet = sheetOf(choices);
  return {
    ...(period && rangeOf(period, today)),
    tags,
    ...(sheet ? { types: [sheet === 'logbook' ? 'glucose' : 'bp'] } : { types, contexts }),
  };
}
