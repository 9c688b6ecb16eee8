import { KINDS } from '@/features/readings/domain/kinds';
import type { ReadingType } from '@/features/readings/domain/reading';
import type { Summary } from '@/features/readings/domain/summary';
import { countOf } from '@/shared/utils/numbers';

import { nameStretch, type Measure, type Series } from './series';

export const TOO_FEW_POINTS = 'Add more readings to see a trend';

/** "9 of 12 within your target". Undefined where the type has no target. */
export function describeWithin(
  { count, standings }: Summary,
  measure: Measure,
): string | undefined {
  const { below, within, above } = standings;
  // The entries of one day all share that day's standing, so counting them says nothing.
  if (below + within + above === 0 || measure === 'runningTotal') return undefined;
  return `${within} of ${measure === 'dayTotal' ? countOf(count, 'day') : count} within your target`;
}

export const describeStandings = ({ standings }: Summary): string =>
  `${standings.below} below · ${standings.within} within · ${standings.above} above`;

/** Says what the average leaves out, if anything. */
export function describeOffScale({ offScale }: Summary): string | undefined {
  const parts = (['HI', 'LO'] as const)
    .filter((end) => offScale[end] > 0)
    .map((end) => `${offScale[end]} ${end}`);
  return parts.length > 0
    ? `${parts.join(' and ')} counted, but left out of the average.`
    : undefined;
}

/** How to read the line and the dots, wherever they are not simply one reading each. */
export function explainPlot(
  type: ReadingType,
  measure: Measure,
  { thinned, stretch }: Series,
): string | undefined {
  const { fields, pairedWith } = KINDS[type];
  const second = fields.find(({ key }) => key === pairedWith);
  const noun = measure === 'dayTotal' ? 'day' : 'reading';
  const sentences = [
    second && `${fields[0].label} above, ${second.label.toLowerCase()} below.`,
    thinned
      ? `The line is the average of each ${nameStretch(stretch)}; the dots are its lowest and highest ${noun}.`
      : {
          reading: undefined,
          dayTotal: 'Each dot is a day’s total.',
          runningTotal: 'Each dot is the total so far.',
        }[measure],
  ];
  return sentences.filter(Boolean).join(' ') || undefined;
}
