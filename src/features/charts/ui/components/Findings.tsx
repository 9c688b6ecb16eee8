import type { ReactElement } from 'react';

import { LowsPanel } from '@/features/sugar/ui/components/LowsPanel';
import { MealRisesPanel } from '@/features/sugar/ui/components/MealRisesPanel';
import { NotedReading } from '@/features/sugar/ui/components/NotedReading';
import { useClock } from '@/shared/hooks/useClock';
import { Panel } from '@/shared/ui/Panel';

import type { ChartView } from '../../application/loadChartView';
import { ContextsPanel } from './ContextsPanel';
import { StandingPanel } from './StandingPanel';
import { TagPanel } from './TagPanel';
import { TimeOfDayPanel } from './TimeOfDayPanel';

/** The cards under the chart. Each leaves itself out when it has nothing to say. */
export function Findings({ view }: { view: ChartView }): ReactElement {
  useClock();
  const { sugar, filter, summary, period, units } = view;
  return (
    <>
      <StandingPanel view={view} />
      <TagPanel view={view} />
      {sugar && (
        <>
          <ContextsPanel contexts={sugar.contexts} period={period} units={units} />
          <LowsPanel
            key={JSON.stringify(filter)}
            filter={filter}
            latest={sugar.latestLows}
            count={summary.categories.low ?? 0}
          />
          <TimeOfDayPanel view={view} />
          <MealRisesPanel filter={filter} rises={sugar.rises} />
          {sugar.hba1c && (
            <Panel title="Latest measured HbA1c">
              <NotedReading reading={sugar.hba1c} />
            </Panel>
          )}
        </>
      )}
    </>
  );
}
