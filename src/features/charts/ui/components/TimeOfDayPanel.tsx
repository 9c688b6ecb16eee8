import type { ReactElement } from 'react';

import { formatStored } from '@/features/readings/domain/scale';
import { mainScale } from '@/features/readings/domain/wording';
import { Figures } from '@/shared/ui/Figures';
import { Panel } from '@/shared/ui/Panel';

import type { ChartView } from '../../application/loadChartView';
import { CLOCK_TICKS } from '../../domain/axes';
import { dayParts } from '../../domain/dayParts';
import { PickablePlot } from './PickablePlot';
import { Remarks } from './Remarks';

export function TimeOfDayPanel({ view }: { view: ChartView }): ReactElement | null {
  const { type, timeOfDay, targets, units } = view;
  const parts = dayParts(timeOfDay?.averages ?? []);
  if (!timeOfDay || parts.length < 2) return null;
  const scale = mainScale(type, units);
  const figures = parts.map(({ hours, average }) => ({
    label: hours,
    value: formatStored(average, scale),
    unit: scale.unit,
  }));
  const inWords = figures.map(({ label, value, unit }) => `${label}, ${value} ${unit}`).join('; ');
  const dots = timeOfDay.thinned ? 'its lowest and highest reading' : 'your readings';
  return (
    <Panel title="Time of day">
      <PickablePlot
        label={`All days laid over 24 hours. Averages: ${inWords}.`}
        series={timeOfDay}
        line={timeOfDay.averages}
        ticks={CLOCK_TICKS}
        targets={targets}
        scale={scale}
      >
        <Remarks
          size="caption"
          lines={[
            `All days laid over 24 hours. The line is the average of each hour; the dots are ${dots}. Averages:`,
          ]}
        />
      </PickablePlot>
      <Figures figures={figures} />
    </Panel>
  );
}
