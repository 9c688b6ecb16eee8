import { formatStored } from '@/features/readings/domain/scale';
import type { Part } from '@/features/readings/domain/summary';
import { summaryFigures } from '@/features/readings/domain/summaryFigures';
import { mainScale } from '@/features/readings/domain/wording';
import { withCommas } from '@/shared/utils/numbers';

import { isDaily, shareWithin, type Subject } from './figureWords';

export interface Shown {
  value: string;
  unit?: string;
}

export interface FigureColumn {
  label: string;
  of(part: Part): Shown;
}

export type ColumnName =
  'average' | 'lowest' | 'highest' | 'count' | 'below' | 'within' | 'above' | 'pulse' | 'total';

/** Every column that a table of figures can have, on screen or on paper. */
export function figureColumns({ type, units }: Subject): Record<ColumnName, FigureColumn> {
  const scale = mainScale(type, units);
  const figure = (label: string, name: 'average' | 'lowest' | 'highest'): FigureColumn => ({
    label,
    of: ({ summary }) => summaryFigures(type, units, summary)[name],
  });
  const outside = (label: string, side: 'below' | 'above'): FigureColumn => ({
    label,
    of: ({ summary }) => ({ value: withCommas(summary.standings[side]) }),
  });
  return {
    average: figure(isDaily(type) ? 'Daily average' : 'Average', 'average'),
    lowest: figure(isDaily(type) ? 'Lowest day' : 'Lowest', 'lowest'),
    highest: figure(isDaily(type) ? 'Highest day' : 'Highest', 'highest'),
    count: {
      label: isDaily(type) ? 'Days' : 'Readings',
      of: ({ summary }) => ({ value: withCommas(summary.count) }),
    },
    below: outside('Below', 'below'),
    above: outside('Above', 'above'),
    within: { label: 'In target', of: ({ summary }) => ({ value: shareWithin(summary) }) },
    pulse: {
      label: 'Pulse',
      of: ({ pulse }) =>
        pulse === undefined ? { value: '–' } : { value: String(Math.round(pulse)), unit: 'bpm' },
    },
    total: {
      label: 'Total',
      of: ({ summary }) => ({
        value: formatStored(summary.numbers?.sum ?? 0, scale),
        unit: scale.unit,
      }),
    },
  };
}
