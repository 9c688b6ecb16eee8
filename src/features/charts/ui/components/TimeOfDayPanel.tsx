import type { ReactElement } from 'react';

import { formatStored, formatWithUnit } from '@/features/readings/domain/scale';
import { mainScale } from '@/features/readings/domain/wording';
import { Figures } from '@/shared/ui/Figures';
import { Panel } from '@/shared/ui/Panel';

import type { ChartView } from '../../application/loadChartView';
import { clockTicks } from '../../domain/axes';
import { dayParts } from '../../domain/dayParts';
import { PickablePlot } from './PickablePlot';
import { Remarks } from './Remarks';

export function TimeOfDayPanel({ view }: { view: ChartView }): ReactElement | null {
  const { type, timeOfDay, targets, units } = view;
  const parts = dayParts(timeOfDay?.averages ?? []);
  if (!timeOfDay || parts.length < 2) return null;
  const scale = mainScale(type, units);
  const figures = parts.map(({ hours, average }) => ({
    label: `Average\n${hours}`,
    value: formatStored(average, scale),
    unit: scale.unit,
  }));
  const inWords = parts
    .map(({ hours, average }) => `${hours}, ${formatWithUnit(average, scale)}`)
    .join('; ');
  const sample = timeOfDay.thinned ? ' The dots are a sample that keeps the extremes.' : '';
  return (
    <Panel title="Time of day">
      <PickablePlot
        label={`All days laid over 24 hours. Averages: ${inWords}.`}
        series={timeOfDay}
        line={timeOfDay.averages}
        ticks={clockTicks()}
        targets={targets}
        scale={scale}
      />
      <Figures figures={figures} />
      <Remarks
        size="caption"
        lines={[`All days over 24 hours, with each hour’s average as the line.${sample}`]}
      />
    </Panel>
  );
}
