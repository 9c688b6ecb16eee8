import type { ReactElement } from 'react';

import { NotedReading } from '@/features/readings/ui/components/NotedReading';
import { LowsPanel } from '@/features/sugar/ui/components/LowsPanel';
import { MealRisesPanel } from '@/features/sugar/ui/components/MealRisesPanel';
import { useClock } from '@/shared/hooks/useClock';
import { Gradually } from '@/shared/ui/Gradually';
import { Panel } from '@/shared/ui/Panel';

import type { ChartView } from '../../application/loadChartView';
import { TagPanel } from './TagPanel';
import { TimeOfDayPanel } from './TimeOfDayPanel';

/** The cards under the figures. Each leaves itself out when it has nothing to say. */
export function Findings({ view, width }: { view: ChartView; width: number }): ReactElement {
  useClock();
  const {
    filter,
    figures,
    findings: { tagFinding, sugar },
  } = view;
  return (
    <Gradually>
      {tagFinding && <TagPanel finding={tagFinding} subject={figures} />}
      {sugar && (
        <LowsPanel
          key={JSON.stringify(filter)}
          filter={filter}
          latest={sugar.lows}
          count={figures.all.summary.categories.low ?? 0}
        />
      )}
      {sugar?.timeOfDay && <TimeOfDayPanel {...sugar.timeOfDay} width={width} />}
      {sugar && <MealRisesPanel filter={filter} rises={sugar.rises} />}
      {sugar?.hba1c && (
        <Panel title="Latest HbA1c">
          <NotedReading reading={sugar.hba1c} />
        </Panel>
      )}
    </Gradually>
  );
}
