import { CATEGORIES, type Category } from '@/features/readings/domain/category';
import { KINDS } from '@/features/readings/domain/kinds';
import type { ReadingType } from '@/features/readings/domain/reading';
import type { Amounts, Summary } from '@/features/readings/domain/summary';
import { mainScale } from '@/features/readings/domain/wording';
import { shownChange } from '@/features/sugar/domain/contextFigures';
import { countOf } from '@/shared/utils/numbers';

import { amountsInWords, countFor, type Subject } from './figures';

export const wasOrWere = (count: number): string => (count === 1 ? 'was' : 'were');

/** The categories that occur, from the mildest to the worst. */
export function categoryCounts({ categories }: Summary): { category: Category; count: number }[] {
  return (Object.keys(CATEGORIES) as Category[]).flatMap((category) => {
    const count = categories[category];
    return count ? [{ category, count }] : [];
  });
}

/** "3 of 14 readings were Stage 1". High and Low are equally bad, so both are named. */
function worstClause(type: ReadingType, summary: Summary): string {
  const counts = categoryCounts(summary);
  const worst = Math.max(...counts.map(({ category }) => CATEGORIES[category].severity));
  return counts
    .filter(({ category }) => CATEGORIES[category].severity === worst)
    .map(({ category, count }, index) => {
      const share = index === 0 ? `${count} of ${countFor(type, summary.count)}` : count;
      return `${share} ${wasOrWere(count)} ${CATEGORIES[category].label}`;
    })
    .join(' and ');
}

/** What follows the average: ", mostly Elevated; 3 of 14 readings were Stage 1". */
function verdict(type: ReadingType, summary: Summary): string {
  const all = countFor(type, summary.count);
  if (KINDS[type].perDay && !summary.categories.logged) {
    return `; you reached your goal on ${summary.standings.within} of ${all} logged`;
  }
  const usual = categoryCounts(summary).find(({ count }) => count > summary.count / 2);
  if (!usual) return `, with mixed results; ${worstClause(type, summary)}`;
  if (usual.category === 'logged') return `, from ${all}`;
  const { label } = CATEGORIES[usual.category];
  if (usual.count < summary.count) return `, mostly ${label}; ${worstClause(type, summary)}`;
  return summary.count === 1 ? `; the only reading was ${label}` : `; all ${all} were ${label}`;
}

/** Where a type's label does not read well after "Your average". */
const NOUNS: Partial<Record<ReadingType, string>> = {
  hba1c: 'HbA1c',
  cholesterol: 'total cholesterol',
  insulin: 'insulin entry',
};

export function averageSentence(subject: Subject, summary: Summary): string {
  const { type } = subject;
  const average = summary.numbers && amountsInWords(subject, summary.numbers.average);
  if (type === 'meal') {
    const among =
      summary.measured < summary.count ? ` in the ${summary.measured} with carbs noted` : '';
    const carbs = average ? `, with an average of ${average} of carbs${among}` : '';
    return `You logged ${countOf(summary.count, 'meal')}${carbs}.`;
  }
  const noun = KINDS[type].perDay
    ? 'daily total'
    : (NOUNS[type] ?? KINDS[type].label.toLowerCase());
  const opening = average ? `Your average ${noun} was ${average}` : `Your ${noun} has no average`;
  return `${opening}${verdict(type, summary)}.`;
}

/** "That is down from 132/84 the week before." */
export function changeSentence(
  subject: Subject,
  now: Amounts | undefined,
  before: Amounts | undefined,
  periodName: string,
): string | undefined {
  if (!now || !before) return undefined;
  const scale = mainScale(subject.type, subject.units);
  const changes = [
    shownChange(before.amount, now.amount, scale),
    shownChange(before.secondAmount ?? 0, now.secondAmount ?? 0, scale),
  ];
  const up = changes.some((change) => change > 0);
  const down = changes.some((change) => change < 0);
  const earlier = amountsInWords(subject, before);
  if (up && down) return `The ${periodName} before, the average was ${earlier}.`;
  if (!up && !down) return `The average is the same as the ${periodName} before.`;
  return `The average is ${up ? 'up' : 'down'} from ${earlier} the ${periodName} before.`;
}

export function offScaleSentence({ offScale }: Summary): string | undefined {
  const shown = Object.entries(offScale)
    .filter(([, count]) => count > 0)
    .map(([word, count]) => `${word} ${['once', 'twice'][count - 1] ?? countOf(count, 'time')}`);
  if (shown.length === 0) return undefined;
  return `The meter showed ${shown.join(' and ')}. Such readings are counted, but not averaged.`;
}
