import { figureColumns } from '@/features/charts/domain/figureColumns';
import { comparedRows, type FigureRow, type Figures } from '@/features/charts/domain/figures';
import {
  amountsInWords,
  countFor,
  describeChange,
  isDaily,
  lowPressureSentence,
  offScaleSentence,
  wasOrWere,
  withinSentence,
} from '@/features/charts/domain/figureWords';
import type { Adherence } from '@/features/medicines/domain/adherence';
import { inPeriodBefore } from '@/features/readings/domain/change';
import { quoted } from '@/features/readings/domain/filterWords';
import { KINDS } from '@/features/readings/domain/kinds';
import type { DayRange } from '@/features/readings/domain/period';
import type { LoggedReading } from '@/features/readings/domain/reading';
import { withUnit } from '@/features/readings/domain/scale';
import { labelTarget } from '@/features/readings/domain/target';
import { describeValue } from '@/features/readings/domain/wording';
import { formatDay, nameTimeOf } from '@/shared/utils/dateWords';
import { dayOf } from '@/shared/utils/days';
import { countOf } from '@/shared/utils/numbers';
import { capitalise } from '@/shared/utils/text';

import { averageSentence, resultSentence } from './sentences';

export interface TypeReport extends Figures {
  latestLow?: LoggedReading;
}

export interface TagCount {
  name: string;
  uses: number;
}

function sugarSentences({ all: { summary }, units, latestLow }: TypeReport): string[] {
  const count = summary.categories.low ?? 0;
  const when = (low: LoggedReading): string =>
    `${formatDay(dayOf(low.takenAt), 'ddd D MMM')} at ${nameTimeOf(low.takenAt)}`;
  return [
    latestLow
      ? `You had ${countOf(count, 'low reading')}${count > 1 ? '. The latest was' : ':'} ${describeValue(latestLow, units)} on ${when(latestLow)}.`
      : 'No reading was low.',
    ...Object.entries(summary.dangers)
      .filter(([, critical]) => critical > 0)
      .map(
        ([end, critical]) => `${countOf(critical, 'reading')} ${wasOrWere(critical)} very ${end}.`,
      ),
  ];
}

function allSentences(report: TypeReport): (string | false | undefined)[] {
  const { type, all } = report;
  if (KINDS[type].toldAs === 'results')
    return [resultSentence(report), all.target && `${labelTarget(all.target)}.`];
  const change = comparedRows(report).includes(all) && describeChange(report, all);
  return [
    averageSentence(report, all.summary),
    change && `${all.summary.count > 1 ? 'The average' : 'That'} is ${change}.`,
    // Elsewhere the categories have said it already.
    (type === 'bp' || isDaily(type)) && withinSentence(type, all),
    ...(type === 'glucose' ? sugarSentences(report) : []),
    offScaleSentence(all.summary),
    lowPressureSentence(all),
  ];
}

export const typeSentences = (report: TypeReport): string[] =>
  allSentences(report).filter((sentence): sentence is string => Boolean(sentence));

/** What is said under a sugar context, a time of day or a kind of insulin. */
export function rowSentences(figures: Figures, row: FigureRow): string {
  const { type } = figures;
  const { numbers, count } = row.summary;
  const { value, unit = '' } = figureColumns(figures).total.of(row);
  const told =
    numbers &&
    [amountsInWords(figures, numbers.average), describeChange(figures, row)]
      .filter(Boolean)
      .join(', ');
  const closing =
    type === 'glucose'
      ? withinSentence(type, row)
      : isDaily(type)
        ? `That is ${withUnit(value, unit)} in all, on ${countFor(type, count)}.`
        : count > 1 && `You logged ${countFor(type, count)} at this time of day.`;
  return [
    told && `${count > 1 || isDaily(type) ? 'Your average' : 'Your one reading'} was ${told}.`,
    closing,
  ]
    .filter(Boolean)
    .join(' ');
}

export function tagsSentence(tags: readonly TagCount[]): string {
  const list = tags.map(({ name, uses }) => `${quoted(name)} (${countOf(uses, 'reading')})`);
  const last = list.pop();
  return `Your most used ${list.length === 0 ? 'tag was' : `tags were ${list.join(', ')} and`} ${last}.`;
}

export function dosesSentence({ taken, skipped, missed, total, percent }: Adherence): string {
  if (percent === undefined) return 'There are no doses to count yet.';
  const untaken = Object.entries({ skipped, missed })
    .filter(([, count]) => count > 0)
    .map(([word, count]) => `${count} ${wasOrWere(count)} ${word}`)
    .join(' and ');
  return `You took ${taken} of ${countOf(total, 'dose')} (${percent}%)${untaken && `; ${untaken}`}.`;
}

export function medicinesSentences(now: Adherence, before: Adherence, range: DayRange): string[] {
  const comparable = now.percent !== undefined && before.percent !== undefined;
  return [
    dosesSentence(now),
    ...(comparable
      ? [`${capitalise(inPeriodBefore(range))}, you took ${before.percent}% of your doses.`]
      : []),
  ];
}
