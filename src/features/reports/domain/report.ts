import type { Adherence } from '@/features/medicines/domain/adherence';
import { quoted } from '@/features/readings/domain/filterWords';
import { CONTEXTS, type LoggedReading } from '@/features/readings/domain/reading';
import type { Units } from '@/features/readings/domain/scale';
import type { Amounts } from '@/features/readings/domain/summary';
import { describeValue, mainScale } from '@/features/readings/domain/wording';
import { describeChange, type ContextFigures } from '@/features/sugar/domain/contextFigures';
import { formatDay, nameTimeOf } from '@/shared/utils/dateWords';
import { dayOf } from '@/shared/utils/days';
import { countOf } from '@/shared/utils/numbers';

import { amountsInWords, type TypeFigures } from './figures';
import { averageSentence, changeSentence, offScaleSentence, wasOrWere } from './sentences';

export type ReportPeriod = 'week' | 'month';

export interface SugarDetail {
  contexts: ContextFigures[];
  latestLow?: LoggedReading;
  /** How many readings called for the critical banner, at either end. */
  critical: Record<'low' | 'high', number>;
}

export interface TypeReport extends TypeFigures {
  previousAverage?: Amounts;
  /** Sugar is compared with the period before by context, since its mix of contexts may differ. */
  sugar?: SugarDetail;
}

export interface TagCount {
  name: string;
  uses: number;
}

function lowsSentence({ summary, units }: TypeReport, latest: LoggedReading | undefined): string {
  if (!latest) return 'No reading was low.';
  const count = summary.categories.low ?? 0;
  const when = `${formatDay(dayOf(latest.takenAt), 'ddd D MMM')} at ${nameTimeOf(latest.takenAt)}`;
  return `You had ${countOf(count, 'low')}${count > 1 ? '; the latest was' : ':'} ${describeValue(latest, units)} on ${when}.`;
}

export function typeSentences(report: TypeReport, period: ReportPeriod): string[] {
  const { summary, previousAverage, sugar } = report;
  return [
    averageSentence(report, summary),
    changeSentence(report, summary.numbers?.average, previousAverage, period),
    sugar && lowsSentence(report, sugar.latestLow),
    ...Object.entries(sugar?.critical ?? {}).map(
      ([end, count]) =>
        count > 0 && `${countOf(count, 'reading')} ${wasOrWere(count)} very ${end}.`,
    ),
    offScaleSentence(summary),
    ...report.remarks.map(
      ({ remark, count }) =>
        `${countOf(count, 'reading')} ${wasOrWere(count)} ${remark.toLowerCase()}.`,
    ),
  ].filter((sentence): sentence is string => Boolean(sentence));
}

export function contextSentence(
  figures: ContextFigures,
  units: Units,
  period: ReportPeriod,
): { title: string; sentence: string } {
  const { numbers, count, standings } = figures.summary;
  const change = describeChange(figures, mainScale('glucose', units), period);
  const average = numbers && amountsInWords({ type: 'glucose', units }, numbers.average);
  const opening = average
    ? `Your average was ${[average, change].filter(Boolean).join(', ')}. `
    : '';
  return {
    title: CONTEXTS[figures.context],
    sentence: `${opening}${standings.within} of ${countOf(count, 'reading')} ${wasOrWere(count === 1 ? 1 : standings.within)} within your target.`,
  };
}

export function tagsSentence(tags: readonly TagCount[]): string {
  const list = tags.map(({ name, uses }) => `${quoted(name)} (${countOf(uses, 'reading')})`);
  return `Your most used ${tags.length === 1 ? 'tag was' : 'tags were'} ${list.join(', ')}.`;
}

export function dosesSentence({ taken, skipped, missed, total, percent }: Adherence): string {
  if (percent === undefined) return 'There are no doses to count yet.';
  const untaken = Object.entries({ skipped, missed })
    .filter(([, count]) => count > 0)
    .map(([word, count]) => `${count} ${wasOrWere(count)} ${word}`)
    .join(' and ');
  return `You took ${taken} of ${countOf(total, 'dose')} (${percent}%)${untaken && `; ${untaken}`}.`;
}

export function medicinesSentences(
  now: Adherence,
  before: Adherence,
  period: ReportPeriod,
): string[] {
  const comparable = now.percent !== undefined && before.percent !== undefined;
  return [
    dosesSentence(now),
    ...(comparable ? [`The ${period} before, you took ${before.percent}%.`] : []),
  ];
}
