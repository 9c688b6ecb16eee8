import type { Figures } from '@/features/charts/domain/figures';
import {
  amountsInWords,
  countFor,
  isDaily,
  wasOrWere,
  type Subject,
} from '@/features/charts/domain/figureWords';
import { factsOf } from '@/features/readings/domain/assess';
import { CATEGORIES, type Category } from '@/features/readings/domain/category';
import { describeDirection, directionOf } from '@/features/readings/domain/change';
import { KINDS } from '@/features/readings/domain/kinds';
import type { LoggedReading, ReadingType } from '@/features/readings/domain/reading';
import type { Summary } from '@/features/readings/domain/summary';
import { summaryFigures } from '@/features/readings/domain/summaryFigures';
import { describeValue, mainScale } from '@/features/readings/domain/wording';
import { formatDay } from '@/shared/utils/dateWords';
import { dayOf } from '@/shared/utils/days';
import { withCommas } from '@/shared/utils/numbers';

/** The categories that occur, from the mildest to the worst. */
export function categoryCounts({ categories }: Summary): { category: Category; count: number }[] {
  return (Object.keys(CATEGORIES) as Category[]).flatMap((category) => {
    const count = categories[category];
    return count ? [{ category, count }] : [];
  });
}

/** A category as it reads after "was". */
const inSentence = (category: Category): string =>
  category === 'crisis' ? `in the ${CATEGORIES.crisis.label} range` : CATEGORIES[category].label;

/** "3 of 14 readings were Stage 1". High and Low are equally bad, so both are named. */
function worstClause(type: ReadingType, summary: Summary): string {
  const counts = categoryCounts(summary);
  const worst = Math.max(...counts.map(({ category }) => CATEGORIES[category].severity));
  return counts
    .filter(({ category }) => CATEGORIES[category].severity === worst)
    .map(({ category, count }, index) => {
      const share = withCommas(count) + (index === 0 ? ` of ${countFor(type, summary.count)}` : '');
      return `${share} ${wasOrWere(count)} ${inSentence(category)}`;
    })
    .join(' and ');
}

/** What follows the average: ", mostly Elevated; 3 of 14 readings were Stage 1". */
function verdict(type: ReadingType, summary: Summary): string {
  const all = countFor(type, summary.count);
  const usual = categoryCounts(summary).find(({ count }) => count > summary.count / 2);
  if (!usual) return `, with mixed results; ${worstClause(type, summary)}`;
  if (usual.category === 'logged') return `, from ${all}`;
  const label = inSentence(usual.category);
  if (usual.count < summary.count) return `, mostly ${label}; ${worstClause(type, summary)}`;
  return `; ${summary.count === 2 ? 'both readings' : `all ${all}`} were ${label}`;
}

/** A type as it reads inside a sentence. */
function nounOf(type: ReadingType): string {
  const { label } = KINDS[type].fields[0];
  if (type === 'hba1c') return label;
  return (type === 'bp' ? KINDS.bp.label : label).toLowerCase();
}

export function averageSentence(subject: Subject, summary: Summary): string {
  const { type, units } = subject;
  const noun = nounOf(type);
  const average = summary.numbers && amountsInWords(subject, summary.numbers.average);
  if (isDaily(type)) {
    return average
      ? `You logged ${noun} on ${countFor(type, summary.count)}${summary.count > 1 ? `, with an average of ${average}` : `: ${average.replace(' a day', '')}`}.`
      : 'You logged meals, but not their carbs.';
  }
  if (summary.count === 1) {
    const [only] = categoryCounts(summary);
    const value = average ?? summaryFigures(type, units, summary).highest.value;
    const named =
      only && only.category !== 'logged' ? `, which is ${inSentence(only.category)}` : '';
    return `You logged one ${noun} reading: ${value}${named}.`;
  }
  const opening = average ? `Your average ${noun} was ${average}` : `Your ${noun} has no average`;
  return `${opening}${verdict(type, summary)}.`;
}

/** "Your HbA1c was 6.9% on 3 Jun 2026, down from 8.1% on 1 Mar 2026." Results are never averaged. */
export function resultSentence({
  type,
  units,
  results,
  earlierResult,
}: Figures): string | undefined {
  const [latest, previous] = [results.at(-1), results.at(-2) ?? earlierResult];
  if (!latest) return undefined;
  const amountOf = (result: LoggedReading) => ({ amount: factsOf(result).amount ?? 0 });
  const on = (result: LoggedReading): string => `on ${formatDay(dayOf(result.takenAt))}`;
  const change =
    previous &&
    describeDirection(
      directionOf(amountOf(previous), amountOf(latest), mainScale(type, units)),
      amountsInWords({ type, units }, amountOf(previous)),
    );
  return `Your ${nounOf(type)} was ${describeValue(latest, units)} ${on(latest)}${previous ? `, ${change} ${on(previous)}` : ''}.`;
}
