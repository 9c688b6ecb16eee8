import type { Targets } from '@/features/profiles/domain/targets';
import { quoted } from '@/features/readings/domain/filterWords';
import { formatStored, withUnit, type Units } from '@/features/readings/domain/scale';
import type { Amounts } from '@/features/readings/domain/summary';
import { targetOf } from '@/features/readings/domain/target';
import { formatAmounts, mainScale } from '@/features/readings/domain/wording';
import { countOf } from '@/shared/utils/numbers';

import { subjectOf, type Measure, type RankedTag, type Ranking, type Spread } from './ranking';

export const NO_CAUSE =
  'Many things affect a reading. A difference here does not show what caused it.';

export const HEADINGS: Record<Measure, string> = {
  afterMeal: 'Average after meal, by tag',
  rise: 'Average rise after meal, by tag',
  fasting: 'Average fasting sugar, by tag',
  beforeMeal: 'Average before meal, by tag',
  bedtime: 'Average at bedtime, by tag',
  random: 'Average random sugar, by tag',
  bp: 'Average blood pressure, by tag',
};

/** "8.6" or "135/85". A rise has its sign: "+2.1", "−0.4". */
function formatFigure(measure: Measure, units: Units, { amount, secondAmount }: Amounts): string {
  if (measure !== 'rise')
    return formatAmounts(subjectOf(measure).type, units, amount, secondAmount);
  const size = formatStored(Math.abs(amount), mainScale('glucose', units));
  return Number(size) === 0 ? size : `${amount < 0 ? '−' : '+'}${size}`;
}

export interface SpreadWords {
  /** "8.6", or HI or LO where there is no number. */
  average: string;
  /** "8.6 mmol/L". */
  averageWithUnit: string;
  /** "6.1 to HI". */
  range: string;
  /** "14 readings", or for a rise "14 meals". */
  count: string;
  /** "11 of 14 above target, 1 below". */
  standing: string;
  /** "The average leaves out 1 HI and 2 LO." */
  leftOut?: string;
}

export function wordsFor(spread: Spread, measure: Measure, units: Units): SpreadWords {
  const { count, above, below, offScale, numbers } = spread;
  const figure = (key: 'average' | 'lowest' | 'highest'): string | undefined =>
    numbers && formatFigure(measure, units, numbers[key]);
  const beyond = (['HI', 'LO'] as const).filter((end) => offScale[end] > 0);
  const average = figure('average') ?? beyond.join(' and ');
  const lowest = offScale.LO > 0 ? 'LO' : (figure('lowest') ?? 'HI');
  const highest = offScale.HI > 0 ? 'HI' : (figure('highest') ?? 'LO');
  const [aboveCount, total] = [above, count].map((number) => countOf(number, '', '').trim());
  return {
    average,
    averageWithUnit: numbers
      ? withUnit(average, mainScale(subjectOf(measure).type, units).unit)
      : average,
    range: `${lowest} to ${highest}`,
    count: countOf(count, measure === 'rise' ? 'meal' : 'reading'),
    standing: `${aboveCount} of ${total} above target${below > 0 ? `, ${below} below` : ''}`,
    leftOut:
      numbers && beyond.length > 0
        ? `The average leaves out ${beyond.map((end) => `${offScale[end]} ${end}`).join(' and ')}.`
        : undefined,
  };
}

/** "Average of all 214 readings: 6.9 mmol/L". */
export function describeAll({ all, measure }: Ranking, units: Units): string {
  const { count, averageWithUnit } = wordsFor(all, measure, units);
  return `${all.count > 1 ? 'Average of all ' : ''}${count}: ${averageWithUnit}`;
}

/** How to read the rows. */
export function explainRanking(
  { measure, unranked }: Ranking,
  person: Units & { targets: Targets },
): string[] {
  const { type, ...timing } = subjectOf(measure);
  const target = targetOf(type, person.targets, person, timing);
  const lines = [
    'The dot is the average, and the line runs from the lowest to the highest.',
    measure === 'bp' && 'They show the systolic (upper) number.',
    measure === 'rise'
      ? 'A rise is the reading after a meal minus the one before it. HI and LO readings are left out. The upright line marks no change.'
      : target && `The shaded part is ${target.name}, ${target.range}.`,
    timing.context === 'afterMeal' &&
      person.targets.glucoseTwoHourMax !== undefined &&
      'Readings taken 2 hours after a meal are counted against their own target.',
    unranked > 0 &&
      `${countOf(unranked, 'more tag has', 'more tags have')} fewer than three readings.`,
  ];
  return [lines.filter(Boolean).join(' '), NO_CAUSE];
}

/** For the report: the tags with the highest and the lowest average after a meal. */
export function describeExtremes({ tags, measure }: Ranking, units: Units): string[] {
  const averaged = tags.filter(({ numbers }) => numbers);
  const [highest, lowest] = [averaged[0], averaged.at(-1)];
  if (!highest || !lowest) return [];
  const said = (tag: RankedTag): string => {
    const { averageWithUnit, count, leftOut } = wordsFor(tag, measure, units);
    return [`${quoted(tag.name)}: ${averageWithUnit} from ${count}.`, leftOut].join(' ').trim();
  };
  if (highest === lowest)
    return [`Only one tag has enough after-meal readings for an average, ${said(highest)}`];
  return [
    `The tag with the highest after-meal average was ${said(highest)}`,
    `The one with the lowest was ${said(lowest)}`,
  ];
}
