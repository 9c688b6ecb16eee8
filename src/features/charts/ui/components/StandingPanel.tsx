import type { ReactElement } from 'react';

import { mainScale } from '@/features/readings/domain/wording';
import { describeDeviation } from '@/features/sugar/domain/contextFigures';
import { Panel } from '@/shared/ui/Panel';

import type { ChartView } from '../../application/loadChartView';
import { describeStandings, describeWithin } from '../../domain/chartWords';
import { changeLine } from './ContextsPanel';
import { Remarks } from './Remarks';
import { StandingBar } from './StandingBar';

export function StandingPanel({ view }: { view: ChartView }): ReactElement | null {
  const { type, summary, measure, period, units, sugar } = view;
  const title = describeWithin(summary, measure);
  if (!title) return null;
  const scale = mainScale(type, units);
  // An average over mixed contexts moves with when the person tested, so its change is not given.
  const only = sugar?.contexts.length === 1 ? sugar.contexts[0] : undefined;
  return (
    <Panel title={title}>
      <StandingBar standings={summary.standings} />
      <Remarks
        lines={[
          describeStandings(summary),
          only && changeLine(only, scale, period),
          sugar && describeDeviation(summary, scale),
        ]}
      />
    </Panel>
  );
}
